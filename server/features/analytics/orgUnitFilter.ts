// Archived units are included throughout, because past figures still name them.
import sql, { type Sql } from 'sql-template-tag';
import type { PanelHeader } from '@/domain/api/analytics';
import type { ListFilters } from '@/domain/api/analyticsFilters';
import { createUnknownOrgUnitError, selectOrgUnitSubtree } from '@/server/features/orgUnits/queries';
import type { TenantContext } from '@/server/platform/context';

export function selectOrgUnitIds(tenantId: string, { orgUnit, direct }: ListFilters): Sql | undefined {
  if (!orgUnit) return undefined;
  return direct
    ? sql`SELECT ${orgUnit}::uuid`
    : sql`SELECT id FROM (${selectOrgUnitSubtree(tenantId, orgUnit)}) subtree`;
}

/** Selects, once each, the units whose ids `startIds` selects and all their ancestors, nearest first. */
export function selectUnitsWithAncestors(tenantId: string, startIds: Sql): Sql {
  const selectUnit = sql`SELECT id, parent_id, name, archived FROM org_units WHERE tenant_id = ${tenantId}`;
  return sql`
    WITH RECURSIVE lineage AS (
      ${selectUnit} AND id = ANY(ARRAY(${startIds}))
      UNION
      SELECT parent.* FROM (SELECT DISTINCT parent_id FROM lineage) child,
        LATERAL (${selectUnit} AND id = child.parent_id OFFSET 0) parent
    )
    SELECT * FROM lineage`;
}

export async function loadOrgUnitPath(
  { db, tenantId }: TenantContext,
  orgUnitId: string | undefined,
): Promise<PanelHeader['orgUnitPath']> {
  if (!orgUnitId) return [];
  const units = await db.queryRows<{ id: string; name: string }>(
    selectUnitsWithAncestors(tenantId, sql`SELECT ${orgUnitId}::uuid`),
  );
  if (units.length === 0) throw createUnknownOrgUnitError('orgUnit');
  return units.reverse();
}
