import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useAppSwitcherCover } from '@/hooks/useAppSwitcherCover';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useSignedInWorkerSync } from '@/hooks/useSignedInWorkerSync';

/** Runs the background work of a session, from sign-in to sign-out. */
export function SessionEffects(): null {
  useSignedInWorkerSync();
  usePushRegistration();
  useAppSwitcherCover();
  // A toast may name a colleague, so it must not outlast the session.
  useEffect(() => () => Toast.hide(), []);
  return null;
}
