import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True while the server is reachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Why a write is disabled, or null while it is allowed. Fits a confirmation's `disabledReason`. */
export function useOfflineReason(): string | null {
  return useIsOnline() ? null : 'Connect to continue';
}
