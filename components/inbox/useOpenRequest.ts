import { useEffect, useEffectEvent } from 'react';
import type { PendingApproval } from '@/domain/api/approvals';
import type { PendingApprovalsQuery } from '@/hooks/inbox/approvals';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

interface OpenRequestOptions {
  /** The request that the address names. */
  addressedRequestId: string | undefined;
  /** Opens the longest waiting request when the address names none. */
  opensFirstByDefault: boolean;
  approvalsQuery: PendingApprovalsQuery;
  setAddressedRequestId: (requestId: string) => void;
  markRequestRead: (requestId: string) => void;
}

/** Resolves the request that the Inbox's pane shows, and marks it read. */
export function useOpenRequest({
  addressedRequestId,
  opensFirstByDefault,
  approvalsQuery,
  setAddressedRequestId,
  markRequestRead,
}: OpenRequestOptions): { openRequestId?: string; openApproval?: PendingApproval } {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const approvals = approvalsQuery.data?.items ?? [];
  const openRequestId = addressedRequestId ?? (opensFirstByDefault ? approvals[0]?.id : undefined);
  const openApproval = approvals.find(({ id }) => id === openRequestId);

  // Once it is in the address, a request that is settled elsewhere says so and is not replaced by the next.
  const defaultRequestId = isVisible && !addressedRequestId && !approvalsQuery.isFetching && openRequestId;
  const saveToAddress = useEffectEvent(setAddressedRequestId);
  useEffect(() => {
    if (defaultRequestId) saveToAddress(defaultRequestId);
  }, [defaultRequestId]);

  const unreadRequestId = isVisible && isOnline && openApproval?.read === false && addressedRequestId;
  const markRead = useEffectEvent(markRequestRead);
  useEffect(() => {
    if (unreadRequestId) markRead(unreadRequestId);
  }, [unreadRequestId]);

  return { openRequestId, openApproval };
}
