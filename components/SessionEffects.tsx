import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useAppSwitcherCover } from '@/hooks/useAppSwitcherCover';
import { useIdleSignOut } from '@/hooks/useIdleSignOut';
import { useOfflineReads } from '@/hooks/useOfflineReads';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useSignedInWorkerSync } from '@/hooks/useSignedInWorkerSync';

/** Runs the background work of a session, from sign-in to sign-out. */
export function SessionEffects(): null {
  useSignedInWorkerSync();
  useOfflineReads();
  usePushRegistration();
  useAppSwitcherCover();
  useIdleSignOut();
  // A toast may name a colleague, so it must not outlast the session.
  useEffect(() => () => Toast.hide(), []);
  return null;
}
