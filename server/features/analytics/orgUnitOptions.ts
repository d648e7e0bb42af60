import sql, { empty } from 'sql-template-tag';
import type { OrgUnitOption } from '@/domain/api/analytics';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { matchesSearchText } from '@/server/features/workers/search';
import type { ViewerContext } from '@/server/platform/context';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';
import { selectPositionUnitIds } from './openPositions';
import { selectUnitsWithAncestors } from './orgUnitFilter';
import { buildFromClause, definePopulation, joinConditions, queryPopulation } from './population';

/** A manager gets the units that hold any of their figures, in any period, and the units above those. */
export async function listOrgUnitOptions(
  context: ViewerContext,
  { q, cursor, limit }: PageQuery & { q?: string },
): Promise<Page<OrgUnitOption>> {
  const { tenantId, viewer } = context;
  const after = decodeCursor(cursor, nameCursorSchema);
  const population = await definePopulation(context);
  const unitsInScope = selectUnitsWithAncestors(
    tenantId,
    sql`SELECT job.org_unit_id ${buildFromClause({ population, condition: sql`true` })}
        UNION ${selectPositionUnitIds(context)}`,
  );
  const isInScope =
    viewer.role === 'admin'
      ? empty
      : sql`AND id = ANY(ARRAY(SELECT id FROM (${unitsInScope}) unit)) OFFSET 0`;
  const statement = sql`
    SELECT unit.id, unit.name, unit.archived,
           (SELECT name FROM org_units WHERE tenant_id = unit.tenant_id AND id = unit.parent_id) AS parent_name
    FROM (SELECT * FROM org_units WHERE tenant_id = ${tenantId} ${isInScope}) unit
    WHERE ${joinConditions([
      q !== undefined && matchesSearchText('unit', q),
      after && sql`(unit.name, unit.id) > (${after[0]}, ${after[1]})`,
    ])}
    ORDER BY unit.name, unit.id LIMIT ${limit + 1}`;
  const units = await queryPopulation<OrgUnitOption>(population, statement);
  return buildPage(units, limit, (unit) => [unit.name, unit.id]);
}
