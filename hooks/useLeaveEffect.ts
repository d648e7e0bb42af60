import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onLeave` when `isActive` turns false, on unmount, and when the app goes to the background.
 * Screens hide pay and ratings with it, since somebody else may be holding the device when they reopen.
 * `isActive` is evaluated after every render and every navigation, so a navigation causes no render by itself.
 */
export function useLeaveEffect(
  isActive: (rootState: NavigationState | undefined) => boolean,
  onLeave: () => void,
): void {
  const container = useContext(NavigationContainerRefContext);
  const wasActive = useRef(false);

  const leaveIfActive = useEffectEvent(() => {
    if (wasActive.current) onLeave();
  });
  const updateActivity = useEffectEvent(() => {
    const isNowActive = isActive(container?.getRootState());
    // As a transition, the hidden screen's render does not delay the next screen.
    if (!isNowActive) startTransition(() => leaveIfActive());
    wasActive.current = isNowActive;
  });

  useEffect(() => updateActivity());
  useEffect(() => {
    const removeStateListener = container?.addListener('state', () => updateActivity());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leaveIfActive();
    });
    return () => {
      removeStateListener?.();
      subscription.remove();
      leaveIfActive();
    };
  }, [container]);
}
