import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import type { UnitBar, WorkforcePanel } from '@/domain/api/analytics';
import type { TenantContext } from '@/server/platform/context';
import { selectUnitsWithAncestors } from './orgUnitFilter';

interface UnitRow {
  id: string;
  parentId: string | null;
  name: string;
  archived: boolean;
}

/** A bar for each child of `orgUnitId` and one for its own members, or else one for each top-level unit. */
export async function loadUnitBars(
  { db, tenantId }: TenantContext,
  memberCounts: Record<string, number>,
  orgUnitId: string | undefined,
): Promise<Pick<WorkforcePanel, 'units' | 'breakdown'>> {
  const [staffedUnits, barUnits] = await Promise.all([
    db.queryRows<UnitRow>(
      selectUnitsWithAncestors(tenantId, sql`SELECT unnest(${Object.keys(memberCounts)}::uuid[])`),
    ),
    db.queryRows<UnitRow>(sql`
      SELECT id, parent_id, name, archived FROM org_units
      WHERE tenant_id = ${tenantId}
        AND ${orgUnitId ? sql`(parent_id = ${orgUnitId} OR id = ${orgUnitId})` : sql`parent_id IS NULL`}
      ORDER BY name, id`),
  ]);

  const staffedChildren = groupBy(staffedUnits, 'parentId');
  const countMembers = (unit: UnitRow): number => memberCounts[unit.id] ?? 0;
  const countSubtree = (unit: UnitRow): number =>
    countMembers(unit) + sumBy(staffedChildren[unit.id], countSubtree);
  const buildBars = (rows: UnitRow[], parentId: string | undefined): UnitBar[] =>
    rows
      .map((unit) => {
        const isDirect = unit.id === parentId;
        return {
          orgUnitId: unit.id,
          name: unit.name,
          archived: unit.archived,
          direct: isDirect,
          headcount: isDirect ? countMembers(unit) : countSubtree(unit),
          hasSubUnits: !isDirect && unit.id in staffedChildren,
        };
      })
      .filter((bar) => !bar.archived || bar.headcount > 0)
      .sort((first, second) => second.headcount - first.headcount);

  function findBreakdown(bars: UnitBar[]): WorkforcePanel['breakdown'] {
    const [largestBar, ...otherBars] = bars.filter(({ headcount }) => headcount > 0);
    if (!largestBar?.hasSubUnits || otherBars.length > 0) return null;
    const parentId = largestBar.orgUnitId;
    const rows = staffedUnits.filter((unit) => unit.id === parentId || unit.parentId === parentId);
    const subUnitBars = buildBars(sortBy(rows, 'name', 'id'), parentId);
    return findBreakdown(subUnitBars) ?? { parentName: largestBar.name, units: subUnitBars };
  }

  const units = buildBars(barUnits, orgUnitId);
  return { units, breakdown: findBreakdown(units) };
}
