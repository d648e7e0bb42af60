import uniqBy from 'lodash/uniqBy';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Approval, ApprovalDetail, PendingApproval } from '@/domain/api/approvals';
import type { InboxSummary } from '@/domain/api/inbox';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { isAbsent, listAbsentWorkers, NAME_ORDER } from '@/server/features/timeOff/calendar';
import { joinWorkerAndType } from '@/server/features/timeOff/conditions';
import {
  getRequestSortKey,
  REQUEST_BALANCE,
  REQUEST_COLUMNS,
  requestCursorSchema,
  requireRequest,
} from '@/server/features/timeOff/queries';
import { isActive, isOverseenBy } from '@/server/features/workers/conditions';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { ViewerContext } from '@/server/platform/context';
import { buildPage, decodeCursor } from '@/server/platform/pagination';
import { listQueueConditions, selectDeciderIds } from './conditions';

const MAX_LISTED_TEAMMATES = 20;
const MAX_SUMMARY_REQUESTERS = 5;
const QUEUE_ORDER = sql`request.created_at, request.start_date, request.id`;

interface ApprovalRow extends Approval {
  canDecide: boolean;
  managerId: string | null;
  orgUnitId: string | null;
}

function selectApprovalColumns({ today, viewer }: ViewerContext): Sql {
  return sql`
    ${REQUEST_COLUMNS}, ${buildWorkerSummary('worker')} AS requester, worker.location AS requester_location,
    (SELECT to_json(balance) FROM ${REQUEST_BALANCE} balance) AS balance,
    request.start_date < ${today} AS starts_in_past,
    (request.end_date >= worker.exit_date AND ${isOverseenBy('worker', viewer)}) IS TRUE AS extends_past_exit`;
}

/** The first `limit` pending requests that the viewer decides, as a subquery. */
function selectQueue(context: ViewerContext, limit: number, afterSortKey?: string[]): Sql {
  // Leading with assignee_id lets the index supply the order for IS NULL as well.
  const ranges = listQueueConditions(context).map(
    (condition) => sql`(
      SELECT * FROM time_off_requests request
      WHERE ${condition} ${afterSortKey ? sql`AND (${QUEUE_ORDER}) > (${join(afterSortKey)})` : empty}
      ORDER BY request.assignee_id, ${QUEUE_ORDER} LIMIT ${limit})`,
  );
  return sql`(SELECT * FROM (${join(ranges, ' UNION ALL ')}) request ORDER BY ${QUEUE_ORDER} LIMIT ${limit})`;
}

export async function countPendingApprovals(context: ViewerContext): Promise<number> {
  const counts = listQueueConditions(context).map(
    (condition) => sql`(SELECT count(*) FROM time_off_requests request WHERE ${condition})`,
  );
  const { total } = await context.db.queryRow<{ total: number }>(sql`SELECT ${join(counts, ' + ')} AS total`);
  return total;
}

export async function listPendingApprovals(
  context: ViewerContext,
  { cursor, limit }: PageQuery,
): Promise<Page<PendingApproval>> {
  const queue = selectQueue(context, limit + 1, decodeCursor(cursor, requestCursorSchema));
  const approvals = await context.db.queryRows<PendingApproval>(sql`
    SELECT ${selectApprovalColumns(context)},
      (SELECT bool_and(read) FILTER (WHERE recipient_id = ${context.viewer.id} AND category = 'approval')
       FROM notifications WHERE tenant_id = request.tenant_id AND target_id = request.id) IS NOT FALSE AS read
    FROM ${queue} request ${joinWorkerAndType('request')}
    ORDER BY ${QUEUE_ORDER}`);
  return buildPage(approvals, limit, getRequestSortKey);
}

export async function summarizePendingApprovals(
  context: ViewerContext,
): Promise<InboxSummary['pendingApprovals']> {
  if (context.viewer.role === 'employee') return { count: 0, oldestCreatedAt: null, requesters: [] };
  const [count, oldest] = await Promise.all([
    countPendingApprovals(context),
    context.db.queryRows<Pick<Approval, 'createdAt' | 'requester'>>(sql`
      SELECT request.created_at, ${buildWorkerSummary('worker')} AS requester
      FROM ${selectQueue(context, MAX_SUMMARY_REQUESTERS)} request ${joinWorkerAndType('request')}
      ORDER BY ${QUEUE_ORDER}`),
  ]);
  const requesters = oldest.map(({ requester }) => requester);
  return { count, oldestCreatedAt: oldest[0]?.createdAt ?? null, requesters: uniqBy(requesters, 'id') };
}

export async function loadApproval(context: ViewerContext, id: string): Promise<ApprovalRow> {
  const { db, tenantId, today, viewer } = context;
  const approvals = await db.queryRows<ApprovalRow>(sql`
    SELECT ${selectApprovalColumns(context)}, worker.manager_id, worker.org_unit_id,
           request.status = 'pending' AND ${viewer.id} = ANY(${selectDeciderIds(tenantId, today)}) AS can_decide
    FROM time_off_requests request ${joinWorkerAndType('request')}
    WHERE request.tenant_id = ${tenantId} AND request.id = ${id}`);
  return requireRequest(approvals);
}

/** Teammates share the requester's manager or, when the requester has none, their org unit. */
export async function loadTeamAbsences(
  context: ViewerContext,
  approval: ApprovalRow,
): Promise<ApprovalDetail['team']> {
  const { db, tenantId, viewer } = context;
  const { workerId, managerId, orgUnitId, startDate, endDate } = approval;
  const isTeammate = sql`
    ${managerId ? sql`worker.manager_id = ${managerId}` : sql`worker.org_unit_id = ${orgUnitId}`}
    AND worker.id <> ${workerId} AND worker.hire_date <= ${endDate} AND ${isActive('worker', startDate)}`;
  const [counts, absentWorkers] = await Promise.all([
    db.queryRow<{ size: number; absentCount: number }>(sql`
      SELECT count(*) AS size, count(*) FILTER (WHERE ${isAbsent(approval)}) AS absent_count
      FROM workers worker
      WHERE worker.tenant_id = ${tenantId} AND ${isOverseenBy('worker', viewer)} AND ${isTeammate}`),
    listAbsentWorkers(context, approval, {
      condition: isTeammate,
      order: NAME_ORDER,
      limit: MAX_LISTED_TEAMMATES,
    }),
  ]);
  return { ...counts, absentWorkers };
}
