import sql, { empty, type Sql } from 'sql-template-tag';
import type { OrgUnit } from '@/domain/api/orgUnits';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { isActive } from '@/server/features/workers/conditions';
import type { TenantContext } from '@/server/platform/context';
import { createUnknownRecordError, type ApiError } from '@/server/platform/errors';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';

function selectOrgUnits({ tenantId, today }: TenantContext): Sql {
  return sql`
    SELECT unit.id, unit.tenant_id, unit.name, unit.parent_id, unit.head_worker_id, unit.version,
      (SELECT full_name FROM workers WHERE tenant_id = unit.tenant_id AND id = unit.head_worker_id)
        AS head_worker_name,
      (SELECT count(*) FROM org_units WHERE tenant_id = unit.tenant_id AND parent_id = unit.id AND NOT archived)
        AS child_count,
      (SELECT count(*) FROM workers member
       WHERE member.tenant_id = unit.tenant_id AND member.org_unit_id = unit.id AND ${isActive('member', today)})
        AS worker_count,
      (WITH RECURSIVE ancestor AS (
         SELECT id, name, parent_id, 1 AS distance FROM org_units
         WHERE tenant_id = unit.tenant_id AND id = unit.parent_id
         UNION ALL
         SELECT parent.*, distance + 1 FROM ancestor, LATERAL (
           -- LIMIT keeps this a lookup by key, where a join would hash every unit for each row.
           SELECT id, name, parent_id FROM org_units
           WHERE tenant_id = unit.tenant_id AND id = ancestor.parent_id LIMIT 1
         ) parent
       )
       SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY distance DESC), '[]')
       FROM ancestor) AS ancestors
    FROM org_units unit
    WHERE unit.tenant_id = ${tenantId} AND NOT unit.archived`;
}

export function createUnknownOrgUnitError(field?: string): ApiError {
  return createUnknownRecordError('unknown_org_unit', 'This org unit', field);
}

export async function loadOrgUnit(context: TenantContext, id: string, field?: string): Promise<OrgUnit> {
  const unit = await context.db.queryOptionalRow<OrgUnit>(
    sql`${selectOrgUnits(context)} AND unit.id = ${id}`,
  );
  if (!unit) throw createUnknownOrgUnitError(field);
  return unit;
}

export async function assertOrgUnitExists(
  { db, tenantId }: TenantContext,
  id: string,
  field: string,
): Promise<void> {
  const unit = await db.queryOptionalRow(
    sql`SELECT FROM org_units WHERE tenant_id = ${tenantId} AND id = ${id} AND NOT archived`,
  );
  if (!unit) throw createUnknownOrgUnitError(field);
}

/** `condition` refers to a row of `org_units` aliased as `unit`. */
export async function listOrgUnits(
  context: TenantContext,
  condition: Sql,
  { limit, cursor }: PageQuery,
): Promise<Page<OrgUnit>> {
  const key = decodeCursor(cursor, nameCursorSchema);
  const units = await context.db.queryRows<OrgUnit>(sql`
    ${selectOrgUnits(context)} AND ${condition}
      ${key ? sql`AND (unit.name, unit.id) > (${key[0]}, ${key[1]})` : empty}
    ORDER BY unit.name, unit.id LIMIT ${limit + 1}`);
  return buildPage(units, limit, (unit) => [unit.name, unit.id]);
}

/** Selects `id`, `archived` and `depth` of a unit, at depth 1, and of every unit below it. */
export function selectOrgUnitSubtree(tenantId: string, rootId: string): Sql {
  return sql`
    WITH RECURSIVE subtree AS (
      SELECT id, archived, 1 AS depth FROM org_units WHERE tenant_id = ${tenantId} AND id = ${rootId}
      UNION ALL
      SELECT child.*, depth + 1 FROM subtree, LATERAL (
        SELECT id, archived FROM org_units WHERE tenant_id = ${tenantId} AND parent_id = subtree.id OFFSET 0
      ) child
    )
    SELECT * FROM subtree`;
}

export async function countSubtreeLevels({ db, tenantId }: TenantContext, rootId: string): Promise<number> {
  const { levelCount } = await db.queryRow<{ levelCount: number }>(sql`
    SELECT max(depth) AS level_count FROM (${selectOrgUnitSubtree(tenantId, rootId)}) subtree WHERE NOT archived`);
  return levelCount;
}

export async function countOpenPositions(
  { db, tenantId }: TenantContext,
  orgUnitId: string,
): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(sql`
    SELECT count(*) FROM positions WHERE tenant_id = ${tenantId} AND org_unit_id = ${orgUnitId} AND state = 'open'`);
  return count;
}

type OrgUnitRecord = Pick<OrgUnit, 'id' | 'name' | 'parentId' | 'headWorkerId'>;

export function insertOrgUnit({ db, tenantId }: TenantContext, unit: OrgUnitRecord): void {
  db.enqueue(sql`
    INSERT INTO org_units (tenant_id, id, name, parent_id, head_worker_id)
    VALUES (${tenantId}, ${unit.id}, ${unit.name}, ${unit.parentId}, ${unit.headWorkerId})`);
}

export function updateOrgUnit({ db, tenantId }: TenantContext, unit: OrgUnitRecord): void {
  db.enqueue(sql`
    UPDATE org_units
    SET name = ${unit.name}, parent_id = ${unit.parentId}, head_worker_id = ${unit.headWorkerId}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${unit.id}`);
}

/** Archives a unit that other rows still name, so that past figures keep it, and deletes any other. */
export function removeOrgUnit({ db, tenantId }: TenantContext, id: string): void {
  db.enqueue(sql`
    UPDATE org_units SET archived = true, head_worker_id = NULL, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id} AND (
      EXISTS (SELECT FROM job_periods WHERE tenant_id = ${tenantId} AND org_unit_id = ${id})
      OR EXISTS (SELECT FROM excluded_job_periods WHERE tenant_id = ${tenantId} AND org_unit_id = ${id})
      OR EXISTS (SELECT FROM workers WHERE tenant_id = ${tenantId} AND org_unit_id = ${id})
      OR EXISTS (SELECT FROM positions WHERE tenant_id = ${tenantId} AND org_unit_id = ${id})
      OR EXISTS (SELECT FROM org_units WHERE tenant_id = ${tenantId} AND parent_id = ${id}))`);
  db.enqueue(sql`DELETE FROM org_units WHERE tenant_id = ${tenantId} AND id = ${id} AND NOT archived`);
}
