// Keeps `manager_id` and `path` consistent. Every write here runs under `lockOrganization`.
import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX_HIERARCHY_DEPTH } from '@/domain/rules/organization';
import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { isActive } from './conditions';
import { selectWorkerColumns, type WorkerRow } from './queries';

/** Active, or past the exit date with the exit not applied yet, so that their reports have not moved. */
function isInReportingLine(alias: string, today: string): Sql {
  return sql`(${isActive(alias, today)} OR EXISTS (
    SELECT FROM scheduled_exits WHERE tenant_id = ${raw(alias)}.tenant_id AND worker_id = ${raw(alias)}.id))`;
}

/** The paths of a worker's managers, from the top down. */
function listAncestorPaths(path: string): string[] {
  return Array.from(path.matchAll(/\./g), ({ index }) => path.slice(0, index + 1)).slice(0, -1);
}

export function isInSubtree(worker: { path: string }, root: { path: string }): boolean {
  return worker.path.startsWith(root.path);
}

export function exceedsDepthLimit(manager: { path: string }, addedLevelCount: number): boolean {
  return listAncestorPaths(manager.path).length + 1 + addedLevelCount > MAX_HIERARCHY_DEPTH;
}

/** The start of the path of every worker who reports to `managerId`. */
export function selectPathPrefix(tenantId: string, managerId: string | null): Sql {
  // Under row security, a bare coalesce() cannot be an index condition.
  return sql`(SELECT coalesce((SELECT path FROM workers WHERE tenant_id = ${tenantId} AND id = ${managerId}), ''))`;
}

export async function listReportIds(
  { db, tenantId, today }: TenantContext,
  managerId: string,
): Promise<string[]> {
  const reports = await db.queryRows<{ id: string }>(sql`
    SELECT id FROM workers report
    WHERE tenant_id = ${tenantId} AND manager_id = ${managerId} AND ${isInReportingLine('report', today)}`);
  return reports.map(({ id }) => id);
}

/** The worker's own manager or, when that manager has left, the nearest one above who has not. */
export function findNearestManager(
  { db, tenantId, today }: TenantContext,
  worker: WorkerRow,
): Promise<WorkerRow | undefined> {
  return db.queryOptionalRow<WorkerRow>(sql`
    SELECT ${selectWorkerColumns(today)} FROM workers worker
    WHERE worker.tenant_id = ${tenantId} AND worker.path = ANY(${listAncestorPaths(worker.path)}::text[])
      AND ${isInReportingLine('worker', today)}
    ORDER BY length(worker.path) DESC LIMIT 1`);
}

/** Each of `rootIds` as `root`, joined to itself and to everyone below it as `member`. */
function joinSubtrees(tenantId: string, rootIds: string[]): Sql {
  // OFFSET 0 keeps one index range scan per root: the planner cannot estimate a range join.
  return sql`
    workers root JOIN LATERAL (
      SELECT id, path, exit_date FROM workers
      WHERE tenant_id = root.tenant_id AND path >= root.path AND path < root.path || '~' OFFSET 0
    ) member ON root.tenant_id = ${tenantId} AND root.id = ANY(${rootIds}::uuid[])`;
}

interface SubtreeSize {
  /** Of the deepest subtree. A root alone is one level. */
  levelCount: number;
  activeWorkerCount: number;
}

export function measureSubtrees(
  { db, tenantId, today }: TenantContext,
  rootIds: string[],
): Promise<SubtreeSize> {
  return db.queryRow<SubtreeSize>(sql`
    SELECT coalesce(max(1 + length(suffix) - length(replace(suffix, '.', ''))), 0) AS level_count,
           count(*) FILTER (WHERE ${isActive('member', today)}) AS active_worker_count
    FROM ${joinSubtrees(tenantId, rootIds)}, LATERAL (SELECT substr(member.path, length(root.path) + 1) AS suffix) relative`);
}

/** Gives `rootIds` a new manager and rewrites every path below them. No root may be below another. */
export function moveSubtrees(
  { db, tenantId }: TenantContext,
  rootIds: string[],
  managerId: string | null,
): void {
  db.enqueue(sql`
    UPDATE workers worker
    SET path = ${selectPathPrefix(tenantId, managerId)} || split_part(root.path, '.', -2)
               || substr(member.path, length(root.path)),
        manager_id = CASE WHEN worker.id = root.id THEN ${managerId}::uuid ELSE worker.manager_id END,
        version = worker.version + (worker.id = root.id)::integer
    FROM ${joinSubtrees(tenantId, rootIds)}
    WHERE worker.tenant_id = ${tenantId} AND worker.id = member.id`);
}

/** Call it for a worker who has just been given an active report. */
export async function promoteToManager(context: TenantContext, { id, role }: WorkerRow): Promise<void> {
  if (role !== 'employee') return;
  context.db.enqueue(sql`
    UPDATE workers SET role = 'manager', version = version + 1 WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
  writeAuditEntry(context, {
    entityType: 'worker',
    entityId: id,
    workerId: id,
    action: 'updated',
    before: { role },
    after: { role: 'manager' },
  });
  await reassignPendingApprovals(context, [id]);
}
