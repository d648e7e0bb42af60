import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getDateAtUtcOffset } from '@/domain/rules/dates';
import { useSignedInWorker } from './useSignedInWorker';

const CLOCK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Text derived from the current time. The component renders again when the text changes. */
export function useClockValue(deriveText: (now: Date) => string): string {
  return useSyncExternalStore(subscribeToClock, () => deriveText(new Date()));
}

/** Today as `YYYY-MM-DD` in the tenant's time zone. The component renders again when the date changes. */
export function useToday(): string {
  const { utcOffsetMinutes } = useSignedInWorker().tenant;
  return useClockValue((now) => getDateAtUtcOffset(now, utcOffsetMinutes));
}
