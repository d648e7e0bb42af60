import sql, { empty } from 'sql-template-tag';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { TimeOffType } from '@/domain/api/timeOffTypes';
import type { TenantContext } from '@/server/platform/context';
import { createUnknownRecordError } from '@/server/platform/errors';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';

type TypeValues = Pick<TimeOffType, 'name' | 'active'>;

const TYPE_COLUMNS = sql`id, tenant_id, name, active, version`;

export async function loadTimeOffType(
  { db, tenantId }: TenantContext,
  id: string,
  field?: string,
): Promise<TimeOffType> {
  const type = await db.queryOptionalRow<TimeOffType>(
    sql`SELECT ${TYPE_COLUMNS} FROM time_off_types WHERE tenant_id = ${tenantId} AND id = ${id}`,
  );
  if (type) return type;
  throw createUnknownRecordError('unknown_type', 'This type of time off', field);
}

export async function listTimeOffTypes(
  { db, tenantId }: TenantContext,
  { q, cursor, limit }: PageQuery & { q?: string },
): Promise<Page<TimeOffType>> {
  const after = decodeCursor(cursor, nameCursorSchema);
  const types = await db.queryRows<TimeOffType>(sql`
    SELECT ${TYPE_COLUMNS} FROM time_off_types
    WHERE tenant_id = ${tenantId} ${after ? sql`AND (name, id) > (${after[0]}, ${after[1]})` : empty}
      ${q ? sql`AND strpos(fold_label(name), fold_label(${q})) > 0` : empty}
    ORDER BY name, id LIMIT ${limit + 1}`);
  return buildPage(types, limit, ({ name, id }) => [name, id]);
}

export function findDuplicateType(
  { db, tenantId }: TenantContext,
  id: string,
  name: string,
): Promise<TimeOffType | undefined> {
  return db.queryOptionalRow<TimeOffType>(sql`
    SELECT ${TYPE_COLUMNS} FROM time_off_types
    WHERE tenant_id = ${tenantId} AND id <> ${id} AND fold_label(name) = fold_label(${name})`);
}

export async function findTypeUsage(
  { db, tenantId }: TenantContext,
  id: string,
): Promise<'requests' | 'grants' | null> {
  // For EXISTS the planner expects an early match in any index, and would read all of it for an unused type.
  const { usage } = await db.queryRow<{ usage: 'requests' | 'grants' | null }>(sql`
    SELECT CASE
      WHEN (SELECT count(*) > 0 FROM time_off_requests WHERE tenant_id = ${tenantId} AND type_id = ${id}) THEN 'requests'
      WHEN (SELECT count(*) > 0 FROM time_off_grants WHERE tenant_id = ${tenantId} AND type_id = ${id}) THEN 'grants'
    END AS usage`);
  return usage;
}

export function insertTimeOffType(
  { db, tenantId }: TenantContext,
  id: string,
  { name, active }: TypeValues,
): Promise<TimeOffType> {
  return db.queryRow<TimeOffType>(sql`
    INSERT INTO time_off_types (tenant_id, id, name, active) VALUES (${tenantId}, ${id}, ${name}, ${active})
    RETURNING ${TYPE_COLUMNS}`);
}

export function updateTimeOffType(
  { db, tenantId }: TenantContext,
  id: string,
  { name, active }: TypeValues,
): Promise<TimeOffType> {
  return db.queryRow<TimeOffType>(sql`
    UPDATE time_off_types SET name = ${name}, active = ${active}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id} RETURNING ${TYPE_COLUMNS}`);
}

export function deleteTimeOffType({ db, tenantId }: TenantContext, id: string): void {
  db.enqueue(sql`DELETE FROM time_off_types WHERE tenant_id = ${tenantId} AND id = ${id}`);
}
