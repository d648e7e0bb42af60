import sql from 'sql-template-tag';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { canCancelRequest } from '@/domain/rules/timeOff';
import { isAuthorizedUser } from '@/server/features/accounts/conditions';
import { buildCancellationNotice, deleteApprovalItems } from '@/server/features/approvals/notifications';
import { buildReleaseFilter, reconcileCarryOver } from '@/server/features/grants/carryOver';
import { sendNotification } from '@/server/features/inbox/notifications';
import { isBelowPath } from '@/server/features/workers/conditions';
import type { TenantContext, ViewerContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';
import { ForbiddenError, RuleError } from '@/server/platform/errors';
import { auditStatusChanges } from './audit';
import { joinWorkerAndType } from './conditions';
import {
  lockRequests,
  REQUEST_COLUMNS,
  requireRequest,
  type LockedRequest,
  type RequestRow,
} from './queries';

async function saveCancellations(context: TenantContext, requests: RequestRow[]): Promise<void> {
  const ids = requests.map(({ id }) => id);
  context.db.enqueue(sql`
    UPDATE time_off_requests SET status = 'cancelled'
    WHERE tenant_id = ${context.tenantId} AND id = ${matchAnyId(ids)}`);
  deleteApprovalItems(context, ids);
  auditStatusChanges(context, requests, 'cancelled');
  await reconcileCarryOver(context, buildReleaseFilter(requests));
}

/** Tells the approver and the current manager, if they may read the request, and otherwise the admins. */
async function notifyOfCancellation(context: ViewerContext, request: LockedRequest): Promise<void> {
  const { db, tenantId, today, viewer } = context;
  const overseers = await db.queryRows<{ id: string }>(sql`
    SELECT overseer.id FROM workers overseer
    JOIN workers worker ON worker.tenant_id = overseer.tenant_id AND worker.id = ${viewer.id}
    WHERE overseer.tenant_id = ${tenantId} AND overseer.id IN (${request.approverId}, ${viewer.managerId})
      AND ${isAuthorizedUser('overseer', today)}
      AND (overseer.role = 'admin' OR ${isBelowPath('worker', sql`overseer.path`)})`);
  const candidateIds = overseers.length > 0 ? overseers.map(({ id }) => id) : request.deciderIds;
  const recipientIds = candidateIds.filter((id) => id !== viewer.id);
  await sendNotification(context, buildCancellationNotice(request, recipientIds, today));
}

export async function cancelOwnRequest(context: ViewerContext, id: string): Promise<TimeOffRequest> {
  const request = requireRequest(await lockRequests(context, [id]));
  if (request.workerId !== context.viewer.id)
    throw new ForbiddenError('Only the person who made a request can cancel it.');
  if (request.status === 'cancelled') return request;
  if (!canCancelRequest(request, context.today)) {
    const message =
      request.status === 'denied'
        ? 'This request was denied, so there is nothing to cancel.'
        : 'Approved time off can only be cancelled before its start date.';
    throw new RuleError('not_cancellable', message);
  }
  await saveCancellations(context, [request]);
  if (request.status === 'approved') await notifyOfCancellation(context, request);
  return { ...request, status: 'cancelled', assigneeName: null };
}

/**
 * Cancels the pending requests that a leaver will never take and can no longer cancel. Approved requests
 * stay, so that a mistyped exit date loses no decision.
 */
export async function cancelRequestsAfterExit(context: TenantContext, workerIds: string[]): Promise<void> {
  const { db, tenantId, today } = context;
  const requests = await db.queryRows<RequestRow>(sql`
    SELECT ${REQUEST_COLUMNS} FROM time_off_requests request ${joinWorkerAndType('request')}
    WHERE request.tenant_id = ${tenantId} AND request.worker_id = ANY(${workerIds}::uuid[])
      AND request.status = 'pending' AND worker.exit_date <= ${today} AND request.start_date >= worker.exit_date`);
  if (requests.length > 0) await saveCancellations(context, requests);
}
