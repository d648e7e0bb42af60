import { getYear } from '@/domain/rules/dates';
import { usePendingApprovals } from '@/hooks/inbox/approvals';
import { useInboxItems } from '@/hooks/inbox/items';
import { useWorkerProfile } from '@/hooks/profile/useWorkerProfile';
import { useBalances, useRequests } from '@/hooks/timeOff/queries';
import { useIsFirstLoadComplete } from '@/hooks/useIsFirstLoadComplete';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';

// A write or a new inbox item invalidates these queries sooner.
const STALE_TIME_MS = 10 * 60_000;

/** Keeps the viewer's profile, time off and inbox in the read cache, even if their screens never open. */
export function useOfflineReads(): void {
  const year = getYear(useToday());
  const options = { enabled: useIsFirstLoadComplete(), staleTime: STALE_TIME_MS };
  useWorkerProfile(useSignedInWorker().id, options);
  useBalances(year, undefined, options);
  useRequests(year, undefined, options);
  useInboxItems('notification', options);
  useInboxItems('alert', options);
  usePendingApprovals(options);
}
