import { getStateFromPath, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useSessionStore } from '@/store/session';
import type { StackParamList } from '@/types/navigation';
import { linking, SIGNED_OUT_PATHS } from './linking';

const URL_PREFIX = /^(https?:\/\/[^/]+|orrery:\/\/)/;

type LinkState = ReturnType<typeof getStateFromPath>;

function parseSignedInLink(url: string | null): LinkState {
  if (!url || !URL_PREFIX.test(url)) return undefined;
  const state = getStateFromPath(url.replace(URL_PREFIX, ''), linking.config);
  return state?.routes.some((route) => route.name in SIGNED_OUT_PATHS) ? undefined : state;
}

/**
 * After sign-in, opens the address that was requested before it. That includes an address that was opened
 * with a stored session which the server then refused.
 */
export function usePendingLink(navigationRef: NavigationContainerRefWithCurrent<StackParamList>): void {
  const isSignedIn = useSessionStore((state) => state.worker !== null);
  const isVerified = useSessionStore((state) => state.isVerified);
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const pendingLink = useRef<LinkState>(undefined);
  const wasSignedIn = useRef(isSignedIn);

  useEffect(() => {
    function storePendingLink(url: string | null): void {
      if (!useSessionStore.getState().isVerified) pendingLink.current = parseSignedInLink(url);
    }
    void Linking.getInitialURL().then(storePendingLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storePendingLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isSignedIn && !wasSignedIn.current && pendingLink.current)
      navigationRef.resetRoot(pendingLink.current);
    if (isVerified || signOutReason === 'requested') pendingLink.current = undefined;
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, isVerified, signOutReason, navigationRef]);
}
