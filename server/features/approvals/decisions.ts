import uniqBy from 'lodash/uniqBy';
import sql from 'sql-template-tag';
import type { Decision } from '@/domain/api/approvals';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { getYear } from '@/domain/rules/dates';
import { LOW_BALANCE_HOURS } from '@/domain/rules/timeOff';
import { buildReleaseFilter, reconcileCarryOver } from '@/server/features/grants/carryOver';
import { sendNotifications, type NewNotification } from '@/server/features/inbox/notifications';
import { auditStatusChanges } from '@/server/features/timeOff/audit';
import {
  createUnknownRequestError,
  lockRequests,
  requireRequest,
  type LockedRequest,
} from '@/server/features/timeOff/queries';
import type { ViewerContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';
import { ForbiddenError, RuleError, type ApiError } from '@/server/platform/errors';
import { buildDecisionNotice, buildLowBalanceAlert, deleteApprovalItems } from './notifications';

/** Repeating the decision that a request already has is not refused. */
function findRefusal(request: LockedRequest, viewerId: string, { decision }: Decision): ApiError | undefined {
  const { status, workerId, deciderIds, approverId, approverName } = request;
  if (status === decision && approverId === viewerId) return undefined;
  if (!deciderIds.includes(viewerId)) {
    const message =
      workerId === viewerId
        ? 'You cannot decide your own request.'
        : 'This request is for someone else to decide.';
    return new ForbiddenError(message, 'not_approver');
  }
  if (status === 'pending' || status === decision) return undefined;
  if (status === 'cancelled') return new RuleError('request_cancelled', 'This request was cancelled.');
  return new RuleError(
    'already_decided',
    `This request was already ${status} by ${approverName ?? 'someone else'}.`,
  );
}

function buildLowBalanceAlerts(requests: LockedRequest[]): NewNotification[] {
  return uniqBy(requests, ({ workerId, typeId, startDate }) => [workerId, typeId, getYear(startDate)].join())
    .filter(({ available }) => available < LOW_BALANCE_HOURS)
    .map(buildLowBalanceAlert);
}

async function saveDecisions(
  context: ViewerContext,
  requests: LockedRequest[],
  { decision, reason }: Decision,
): Promise<void> {
  const { db, tenantId, now, today, viewer } = context;
  const ids = requests.map(({ id }) => id);
  db.enqueue(sql`
      UPDATE time_off_requests
      SET status = ${decision}, approver_id = ${viewer.id}, decision_reason = ${reason || null}, decided_at = ${now}
      WHERE tenant_id = ${tenantId} AND id = ${matchAnyId(ids)}`);
  deleteApprovalItems(context, ids);
  auditStatusChanges(context, requests, decision);
  await Promise.all([
    decision === 'denied' && reconcileCarryOver(context, buildReleaseFilter(requests)),
    sendNotifications(context, [
      ...requests.map((request) => buildDecisionNotice(request, decision, today)),
      ...(decision === 'approved' ? buildLowBalanceAlerts(requests) : []),
    ]),
  ]);
}

export async function decideRequest(
  context: ViewerContext,
  id: string,
  decision: Decision,
): Promise<TimeOffRequest> {
  const { viewer, now } = context;
  const request = requireRequest(await lockRequests(context, [id]));
  const refusal = findRefusal(request, viewer.id, decision);
  if (refusal) throw refusal;
  if (request.status !== 'pending') return request;
  await saveDecisions(context, [request], decision);
  return {
    ...request,
    status: decision.decision,
    assigneeName: null,
    approverId: viewer.id,
    approverName: viewer.fullName,
    decisionReason: decision.reason || null,
    decidedAt: now.toISOString(),
  };
}

/** Approves every request that the viewer may approve, and reports the refusal of each other one. */
export async function approveRequests(
  context: ViewerContext,
  ids: string[],
): Promise<{ id: string; error: ApiError | null }[]> {
  const approval: Decision = { decision: 'approved' };
  const requests = await lockRequests(context, ids);
  const refusals = new Map(
    requests.map((request) => [request.id, findRefusal(request, context.viewer.id, approval)]),
  );
  const approvableRequests = requests.filter(({ id, status }) => status === 'pending' && !refusals.get(id));
  if (approvableRequests.length > 0) await saveDecisions(context, approvableRequests, approval);
  return ids.map((id) => ({
    id,
    error: refusals.has(id) ? (refusals.get(id) ?? null) : createUnknownRequestError(),
  }));
}
