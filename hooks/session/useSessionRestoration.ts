import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { SignedInWorker } from '@/domain/api/sessions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { startConnectivityMonitoring } from '@/lib/connectivity';
import { revokePendingSession } from '@/lib/sessionRevocation';
import { readStoredValue, STORAGE_KEYS } from '@/lib/storage';
import { restoreSession, useSessionStore } from '@/store/session';
import { restoreSharedDeviceSetting } from '@/store/sharedDevice';

/** Browser tabs share one cookie, so a tab follows a sign-in or a sign-out in another. */
async function reloadIfWorkerChanged(): Promise<void> {
  const storedWorker = await readStoredValue<SignedInWorker>(STORAGE_KEYS.worker);
  const { worker } = useSessionStore.getState();
  if (worker?.id !== storedWorker?.id) window.location.reload();
}

/** Starts the session's services at launch. Returns true once the stored session has been read. */
export function useSessionRestoration(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const isOnline = useIsOnline();

  useEffect(() => {
    startConnectivityMonitoring();
    void restoreSession().finally(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (isOnline) void revokePendingSession();
  }, [isOnline]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('storage', reloadIfWorkerChanged);
    window.addEventListener('storage', restoreSharedDeviceSetting);
    return () => {
      window.removeEventListener('storage', reloadIfWorkerChanged);
      window.removeEventListener('storage', restoreSharedDeviceSetting);
    };
  }, []);

  return isRestored;
}
