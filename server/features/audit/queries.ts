import sql, { empty, type Sql } from 'sql-template-tag';
import type { AuditLogEntry, AuditLogQuery } from '@/domain/api/audit';
import type { Page } from '@/domain/api/pagination';
import { addDays, getStartOfDayInTimeZone } from '@/domain/rules/dates';
import type { TenantContext, ViewerContext } from '@/server/platform/context';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

export type AuditRow = Omit<AuditLogEntry, 'actorName' | 'workerName' | 'entityName'>;

function isOlderThanEntry(tenantId: string, [createdAt, publicId]: [string, string]): Sql {
  return sql`(entry.created_at, entry.id) < (${createdAt}, (
    SELECT id FROM audit_entries WHERE tenant_id = ${tenantId} AND created_at = ${createdAt} AND public_id = ${publicId}
  ))`;
}

/** Leaves out all feedback about the viewer: even a shared item's entries would show that it was later hidden. */
export async function listAuditRows(
  { db, tenantId, timeZone, viewer }: ViewerContext,
  { workerId, actorId, entityType, from, to, cursor, limit }: AuditLogQuery,
): Promise<Page<AuditRow>> {
  const after = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await db.queryRows<AuditRow>(sql`
    SELECT public_id AS id, created_at, actor_id, worker_id, entity_type, entity_id, action, before, after
    FROM audit_entries entry
    WHERE tenant_id = ${tenantId} AND (entity_type <> 'feedback' OR worker_id <> ${viewer.id})
      ${workerId ? sql`AND worker_id = ${workerId}` : empty}
      ${actorId ? sql`AND actor_id = ${actorId}` : empty}
      ${entityType ? sql`AND entity_type = ${entityType}` : empty}
      ${from ? sql`AND created_at >= ${getStartOfDayInTimeZone(from, timeZone)}` : empty}
      ${to ? sql`AND created_at < ${getStartOfDayInTimeZone(addDays(to, 1), timeZone)}` : empty}
      ${after ? sql`AND ${isOlderThanEntry(tenantId, after)}` : empty}
    ORDER BY entry.created_at DESC, entry.id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Looks up ids of any entity type. A deleted worker's name comes from the entry of their deletion. */
export async function loadNamesById(
  { db, tenantId }: TenantContext,
  ids: string[],
): Promise<Record<string, string>> {
  const rows = await db.queryRows<{ id: string; name: string }>(sql`
    SELECT id, name FROM (
      SELECT tenant_id, id, full_name AS name FROM workers
      UNION ALL SELECT tenant_id, id, name FROM org_units
      UNION ALL SELECT tenant_id, id, title FROM positions
      UNION ALL SELECT tenant_id, id, name FROM time_off_types
      UNION ALL SELECT tenant_id, id, effective_date::text FROM compensation_records
      UNION ALL SELECT tenant_id, id, year::text FROM talent_ratings
      UNION ALL
      SELECT tenant_id, id,
             (SELECT name FROM time_off_types WHERE tenant_id = ${tenantId} AND id = type_id) || ' ' || year
      FROM time_off_grants
      UNION ALL
      SELECT tenant_id, worker_id, concat_ws(' ', before ->> 'firstName', before ->> 'lastName')
      FROM audit_entries WHERE entity_type = 'worker' AND action = 'deleted'
    ) record
    WHERE tenant_id = ${tenantId} AND id = ANY(${ids}::uuid[])`);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
