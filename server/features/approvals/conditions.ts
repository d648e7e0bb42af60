// Who decides a request. The fragments expect the request as `request` and its requester as `worker`.
import sql, { type Sql } from 'sql-template-tag';
import { canSignIn, isAuthorizedUser } from '@/server/features/accounts/conditions';
import type { ViewerContext } from '@/server/platform/context';

/** The id of the manager who decides for `worker` today, or null when the admins do. */
export function selectAssigneeId(today: string): Sql {
  // Only a leaver can have a manager whose role is 'employee', and that role reads nobody else's time off.
  return sql`(
    SELECT manager.id FROM workers manager
    WHERE manager.tenant_id = worker.tenant_id AND manager.id = worker.manager_id
      AND manager.role <> 'employee' AND ${isAuthorizedUser('manager', today)})`;
}

/** No other admin can sign in, so this admin decides their own requests. */
function isSoleAdmin(tenantId: string, adminId: string | Sql, today: string): Sql {
  return sql`NOT EXISTS (
    SELECT FROM workers other_admin
    WHERE other_admin.tenant_id = ${tenantId} AND other_admin.role = 'admin' AND other_admin.id <> ${adminId}
      AND ${canSignIn('other_admin', today)})`;
}

/** The ids of everyone who may decide for `worker` today, as an array. */
export function selectDeciderIds(tenantId: string, today: string): Sql {
  return sql`coalesce(
    nullif(ARRAY${selectAssigneeId(today)}, '{}'),
    ARRAY(
      SELECT admin.id FROM workers admin
      WHERE admin.tenant_id = ${tenantId} AND admin.role = 'admin' AND ${isAuthorizedUser('admin', today)}
        AND (admin.id <> worker.id OR ${isSoleAdmin(tenantId, sql`admin.id`, today)})))`;
}

/** The conditions under which the viewer decides a pending `request`. Each is one index range, and none overlap. */
export function listQueueConditions({ tenantId, today, viewer }: ViewerContext): Sql[] {
  const isPending = sql`request.tenant_id = ${tenantId} AND request.status = 'pending'`;
  const isAssignedToViewer = sql`${isPending} AND request.assignee_id = ${viewer.id}`;
  if (viewer.role !== 'admin') return [isAssignedToViewer];
  const isAssignedToAdmins = sql`
    ${isPending} AND request.assignee_id IS NULL
    AND (request.worker_id <> ${viewer.id} OR ${isSoleAdmin(tenantId, viewer.id, today)})`;
  return [isAssignedToViewer, isAssignedToAdmins];
}
