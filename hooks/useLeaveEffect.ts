import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onLeave` when `isActive` turns false, on unmount, and when the app goes to the background.
 * Screens hide pay and ratings with it, since somebody else may be holding the device when they reopen.
 */
export function useLeaveEffect(isActive: boolean, onLeave: () => void): void {
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleLeave();
    });
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, [isActive]);
}
