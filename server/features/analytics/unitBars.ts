import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import type { UnitBar, WorkforcePanel } from '@/domain/api/analytics';
import { selectUnitsWithAncestors } from './orgUnitFilter';
import { buildFromClause, queryPopulation, selectEmployed, type Population } from './population';

interface UnitRow {
  id: string;
  parentId: string | null;
  name: string;
  archived: boolean;
}

/** A bar for each child of `orgUnitId` and one for its own members, or else one for each top-level unit. */
export async function loadUnitBars(
  population: Population,
  orgUnitId: string | undefined,
): Promise<Pick<WorkforcePanel, 'units' | 'breakdown'>> {
  const { db, tenantId } = population.context;
  const memberCounts = await queryPopulation<{ orgUnitId: string; count: number }>(
    population,
    sql`SELECT job.org_unit_id, count(*) ${buildFromClause(selectEmployed(population))} GROUP BY 1`,
  );
  const memberCountByUnit = new Map(memberCounts.map((row) => [row.orgUnitId, row.count]));
  const [staffedUnits, barUnits] = await Promise.all([
    db.queryRows<UnitRow>(
      selectUnitsWithAncestors(tenantId, sql`SELECT unnest(${[...memberCountByUnit.keys()]}::uuid[])`),
    ),
    db.queryRows<UnitRow>(sql`
      SELECT id, parent_id, name, archived FROM org_units
      WHERE tenant_id = ${tenantId}
        AND ${orgUnitId ? sql`(parent_id = ${orgUnitId} OR id = ${orgUnitId})` : sql`parent_id IS NULL`}
      ORDER BY name, id`),
  ]);

  const staffedChildren = groupBy(staffedUnits, 'parentId');
  const countMembers = (unit: UnitRow): number => memberCountByUnit.get(unit.id) ?? 0;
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
