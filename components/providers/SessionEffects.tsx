import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useAppSwitcherCover } from '@/hooks/session/useAppSwitcherCover';
import { useIdleSignOut } from '@/hooks/session/useIdleSignOut';
import { useOfflineReads } from '@/hooks/session/useOfflineReads';
import { usePushRegistration } from '@/hooks/session/usePushRegistration';
import { useSignedInWorkerSync } from '@/hooks/session/useSignedInWorkerSync';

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
