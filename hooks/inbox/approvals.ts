import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { approvalRoutes, type Approval, type ApprovalDetail, type Decision } from '@/domain/api/approvals';
import type { RouteOutput } from '@/domain/api/route';
import { formatFullName } from '@/domain/rules/names';
import { formatCount } from '@/domain/rules/text';
import { formatRequestSummary } from '@/domain/rules/timeOff';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import {
  usePagedRouteQuery,
  useRouteQuery,
  type PagedQueryResult,
  type ReadOptions,
} from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import { getErrorMessage } from '@/lib/apiError';
import { updateCachedItems } from '@/lib/queryClient';
import { showToast } from '@/utils/toast';
import { INBOX_POLLING, INBOX_READ_ROUTES } from './items';

const { approveRequests, decideRequest, getApproval, listApprovals } = approvalRoutes;

const DECISION_READ_ROUTES = [...INBOX_READ_ROUTES, getApproval];

export type PendingApprovalsQuery = PagedQueryResult<RouteOutput<typeof listApprovals>>;

export function usePendingApprovals(options: ReadOptions = INBOX_POLLING): PendingApprovalsQuery {
  return usePagedRouteQuery(listApprovals, { query: {} }, { ...options, persist: true });
}

export function useApprovalDetail(requestId: string): UseQueryResult<ApprovalDetail> {
  return useRouteQuery(getApproval, { params: { id: requestId } }, INBOX_POLLING);
}

export interface Decisions {
  /** Rejects with the server's refusal, for a form to show. */
  sendDecision: (approval: Approval, decision: Decision) => Promise<unknown>;
  /** Reports failures through `errorMessage`, and resolves to false when the call itself failed. */
  submitApprovals: (approvals: Approval[]) => Promise<boolean>;
  approvingIds: string[];
  errorMessage: string | null;
  clearError: () => void;
}

function formatFailure({ requester }: Approval, message: string): string {
  return `${formatFullName(requester)}: ${message}`;
}

export function useDecisions(onDecided: (requestIds: string[]) => void): Decisions {
  const queryClient = useQueryClient();
  const viewer = useSignedInWorker();
  const today = useToday();
  const [approvingIds, setApprovingIds] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  // An effect calls the latest `onDecided`, since the screen may change while a decision is in flight.
  const reportDecided = useEffectEvent(onDecided);
  useEffect(() => reportDecided(decidedIds), [decidedIds]);

  function removeDecided(requestIds: string[]): void {
    updateCachedItems<Approval>(queryClient, listApprovals, (items) =>
      items.filter(({ id }) => !requestIds.includes(id)),
    );
    setDecidedIds(requestIds);
  }

  const singleDecision = useRouteMutation(decideRequest, {
    invalidates: DECISION_READ_ROUTES,
    onSuccess(request) {
      const { id, status, approverId, approverName } = request;
      const detail = formatRequestSummary(request, today);
      if (approverId === viewer.id) showToast(`Request ${status}`, { detail });
      else showToast(`Already ${status} by ${approverName ?? 'someone else'}`, { detail, tone: 'info' });
      removeDecided([id]);
    },
  });

  const bulkApproval = useRouteMutation(approveRequests, {
    invalidates: DECISION_READ_ROUTES,
    onSuccess({ items }) {
      const approvedIds = items.filter(({ error }) => !error).map(({ id }) => id);
      if (approvedIds.length > 0) showToast(`${formatCount(approvedIds.length, 'request')} approved`);
      removeDecided(approvedIds);
    },
  });

  function sendDecision({ id }: Approval, decision: Decision): Promise<unknown> {
    return singleDecision.mutateAsync({ params: { id }, body: decision });
  }

  async function sendBulkApproval(approvals: Approval[]): Promise<void> {
    const { items } = await bulkApproval.mutateAsync({ body: { ids: approvals.map(({ id }) => id) } });
    const refusals = approvals.flatMap((approval) => {
      const error = items.find(({ id }) => id === approval.id)?.error;
      return error ? [formatFailure(approval, error.message)] : [];
    });
    setErrorMessage(refusals.join('\n') || null);
  }

  async function submitApprovals(approvals: Approval[]): Promise<boolean> {
    const ids = approvals.map(({ id }) => id);
    const onlyApproval = approvals.length === 1 ? approvals[0] : undefined;
    setErrorMessage(null);
    setApprovingIds((current) => [...current, ...ids]);
    try {
      await (onlyApproval
        ? sendDecision(onlyApproval, { decision: 'approved' })
        : sendBulkApproval(approvals));
      return true;
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(onlyApproval ? formatFailure(onlyApproval, message) : message);
      return false;
    } finally {
      setApprovingIds((current) => current.filter((id) => !ids.includes(id)));
    }
  }

  return {
    sendDecision,
    submitApprovals,
    approvingIds,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
