import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { AuditEntityType, AuditLogEntry, AuditLogQuery } from '@/domain/api/audit';
import type { Page } from '@/domain/api/pagination';
import { addDays, getStartOfDayInTimeZone } from '@/domain/rules/dates';
import { createUnknownWorkerError } from '@/server/features/workers/relation';
import type { TenantContext, ViewerContext } from '@/server/platform/context';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

/** The table and the name expression of each entity type that has a name, except workers and their accounts. */
const ENTITY_NAMES: Partial<Record<AuditEntityType, [table: string, name: string]>> = {
  orgUnit: ['org_units', 'name'],
  position: ['positions', 'title'],
  timeOffType: ['time_off_types', 'name'],
  compensation: ['compensation_records', 'effective_date::text'],
  rating: ['talent_ratings', 'year::text'],
  grant: [
    'time_off_grants',
    "(SELECT name FROM time_off_types WHERE tenant_id = entry.tenant_id AND id = type_id) || ' ' || year",
  ],
};

/** A deleted worker's name comes from the entry of their deletion. */
function selectWorkerName(tenantId: string, workerId: string | Sql): Sql {
  return sql`coalesce(
    (SELECT full_name FROM workers WHERE tenant_id = ${tenantId} AND id = ${workerId}),
    (SELECT concat_ws(' ', before ->> 'firstName', before ->> 'lastName') FROM audit_entries
     WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND entity_type = 'worker' AND action = 'deleted'
     LIMIT 1))`;
}

function selectEntityName(tenantId: string): Sql {
  const cases = Object.entries(ENTITY_NAMES).map(
    ([entityType, [table, name]]) =>
      `WHEN '${entityType}' THEN (SELECT ${name} FROM ${table} WHERE tenant_id = entry.tenant_id AND id = entry.entity_id)`,
  );
  return sql`
    CASE WHEN entity_type IN ('worker', 'account') THEN ${selectWorkerName(tenantId, sql`entry.entity_id`)}
         ELSE CASE entity_type ${raw(cases.join(' '))} END END`;
}

function isOlderThanEntry(tenantId: string, [createdAt, publicId]: [string, string]): Sql {
  return sql`(entry.created_at, entry.id) < (${createdAt}, (
    SELECT id FROM audit_entries WHERE tenant_id = ${tenantId} AND created_at = ${createdAt} AND public_id = ${publicId}
  ))`;
}

/** Leaves out all feedback about the viewer: even a shared item's entries would show that it was later hidden. */
export async function listAuditEntries(
  { db, tenantId, timeZone, viewer }: ViewerContext,
  { workerId, actorId, entityType, from, to, cursor, limit }: AuditLogQuery,
): Promise<Page<AuditLogEntry>> {
  const after = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await db.queryRows<AuditLogEntry>(sql`
    SELECT public_id AS id, created_at, actor_id, worker_id, entity_type, entity_id, action, before, after,
           ${selectWorkerName(tenantId, sql`entry.actor_id`)} AS actor_name,
           ${selectWorkerName(tenantId, sql`entry.worker_id`)} AS worker_name,
           ${selectEntityName(tenantId)} AS entity_name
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

/** Accepts a deleted worker too, whose entries remain. */
export async function assertAuditedWorker(
  { db, tenantId }: TenantContext,
  workerId: string,
  field: string,
): Promise<void> {
  const { name } = await db.queryRow<{ name: string | null }>(
    sql`SELECT ${selectWorkerName(tenantId, workerId)} AS name`,
  );
  if (name === null) throw createUnknownWorkerError(field);
}
