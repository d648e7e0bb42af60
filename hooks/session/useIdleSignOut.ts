import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToUserActivity } from '@/lib/userActivity';
import { signOut } from '@/store/session';
import { getRemainingIdleMs, saveActivityTime, useSharedDeviceStore } from '@/store/sharedDevice';
import { showToast } from '@/utils/toast';

const CHECK_INTERVAL_MS = 3000;
const ACTIVITY_THROTTLE_MS = 1000;
const WARNING_PERIOD_MS = 30_000;

async function enforceIdleTimeout(): Promise<void> {
  const remainingMs = await getRemainingIdleMs();
  if (remainingMs === 0) await signOut('idle');
  else if (remainingMs <= WARNING_PERIOD_MS) {
    showToast('Signing out soon', { tone: 'warning', detail: 'Touch the screen to stay signed in.' });
  }
}

// Timers stop while a device sleeps, so the next user's first touch may arrive before the next check.
async function extendIdleTimeout(): Promise<void> {
  if ((await getRemainingIdleMs()) === 0) await signOut('idle');
  else await saveActivityTime();
}

/** On a shared device, ends the session after the idle timeout. Time in the background counts as idle. */
export function useIdleSignOut(): void {
  const isSharedDevice = useSharedDeviceStore((state) => state.isSharedDevice);

  useEffect(() => {
    if (!isSharedDevice) return;
    const interval = setInterval(enforceIdleTimeout, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', enforceIdleTimeout);
    const unsubscribeFromActivity = subscribeToUserActivity(
      throttle(extendIdleTimeout, ACTIVITY_THROTTLE_MS, { trailing: false }),
    );
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribeFromActivity();
    };
  }, [isSharedDevice]);
}
