import sql from 'sql-template-tag';
import { sendNotifications } from '@/server/features/inbox/notifications';
import { cancelRequestsAfterExit } from '@/server/features/timeOff/cancellation';
import { joinWorkerAndType } from '@/server/features/timeOff/conditions';
import type { TenantContext } from '@/server/platform/context';
import { selectAssigneeId, selectDeciderIds } from './conditions';
import { buildApprovalItem, SUBJECT_COLUMNS, type RequestSubject } from './notifications';

/** The pending requests that these workers made, held until now, or may hold from now on. */
async function listAffectedRequestIds(
  { db, tenantId }: TenantContext,
  workerIds: string[],
): Promise<string[]> {
  const changedIds = sql`ANY(${workerIds}::uuid[])`;
  const pendingIds = sql`SELECT id FROM time_off_requests WHERE tenant_id = ${tenantId} AND status = 'pending'`;
  const requests = await db.queryRows<{ id: string }>(sql`
    ${pendingIds} AND worker_id = ANY(${workerIds}::uuid[] || ARRAY(
      SELECT id FROM workers WHERE tenant_id = ${tenantId} AND manager_id = ${changedIds}))
    UNION
    ${pendingIds} AND assignee_id = ${changedIds}
    UNION
    ${pendingIds} AND id = ANY(ARRAY(
      SELECT target_id FROM notifications
      WHERE tenant_id = ${tenantId} AND recipient_id = ${changedIds} AND category = 'approval'))
    UNION
    ${pendingIds} AND assignee_id IS NULL AND EXISTS (
      SELECT FROM workers WHERE tenant_id = ${tenantId} AND id = ${changedIds} AND role = 'admin')`);
  return requests.map(({ id }) => id);
}

/**
 * Moves pending requests and their inbox items to those who may now decide them. Call it under
 * `lockOrganization`, after a change of these workers' manager, role, `userEnabled` or status.
 * Also cancels a leaver's pending requests that start on or after the exit date.
 */
export async function reassignPendingApprovals(context: TenantContext, workerIds: string[]): Promise<void> {
  const { db, tenantId, today } = context;
  await cancelRequestsAfterExit(context, workerIds);
  const requestIds = await listAffectedRequestIds(context, workerIds);
  if (requestIds.length === 0) return;
  const isAffected = sql`request.tenant_id = ${tenantId} AND request.id = ANY(${requestIds}::uuid[])`;
  db.enqueue(sql`
      UPDATE time_off_requests request SET assignee_id = ${selectAssigneeId(today)}
      FROM workers worker
      WHERE ${isAffected} AND worker.tenant_id = request.tenant_id AND worker.id = request.worker_id`);
  const requests = await db.queryRows<RequestSubject & { newDeciderIds: string[] }>(sql`
    WITH routed AS MATERIALIZED (
      SELECT ${SUBJECT_COLUMNS}, ${selectDeciderIds(tenantId, today)} AS decider_ids
      FROM time_off_requests request ${joinWorkerAndType('request')}
      WHERE ${isAffected}
    ), withdrawn AS (
      DELETE FROM notifications item USING routed
      WHERE item.tenant_id = ${tenantId} AND item.target_id = routed.id AND item.target_type = 'approval'
        AND item.recipient_id <> ALL(routed.decider_ids)
    )
    SELECT routed.*, ARRAY(
      SELECT unnest(routed.decider_ids)
      EXCEPT
      SELECT recipient_id FROM notifications
      WHERE tenant_id = ${tenantId} AND target_id = routed.id AND kind = 'approvalRequested'
    ) AS new_decider_ids
    FROM routed`);
  await sendNotifications(
    context,
    requests.map((request) => buildApprovalItem(request, request.newDeciderIds, today)),
  );
}
