import compact from 'lodash/compact';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { OpenPosition } from '@/domain/api/analytics';
import type { PanelFilters } from '@/domain/api/analyticsFilters';
import type { PageQuery } from '@/domain/api/pagination';
import { isActive, isOverseenBy } from '@/server/features/workers/conditions';
import type { ViewerContext } from '@/server/platform/context';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';
import { definePopulation, joinConditions, type Population } from './population';
import type { CountedPage } from './workerList';

/** The units whose positions a manager sees: those they head, or where they or someone in their scope works. */
export function selectPositionUnitIds({ tenantId, viewer, today }: ViewerContext): Sql {
  return sql`
    SELECT id FROM org_units WHERE tenant_id = ${tenantId} AND head_worker_id = ${viewer.id}
    UNION SELECT ${viewer.orgUnitId}::uuid
    UNION SELECT worker.org_unit_id FROM workers worker
    WHERE worker.tenant_id = ${tenantId} AND ${isOverseenBy('worker', viewer)} AND ${isActive('worker', today)}`;
}

function isCountedPosition({ context, orgUnitIds }: Population): Sql {
  const unitIdQueries = compact([
    orgUnitIds,
    context.viewer.role !== 'admin' && selectPositionUnitIds(context),
  ]);
  return joinConditions([
    sql`position.tenant_id = ${context.tenantId} AND position.state = 'open'`,
    unitIdQueries.length > 0 &&
      sql`position.org_unit_id = ANY(ARRAY(${join(unitIdQueries, ') INTERSECT (', '(', ')')}))`,
  ]);
}

export async function countVisibleOpenPositions(population: Population): Promise<number> {
  const { count } = await population.context.db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM positions position WHERE ${isCountedPosition(population)}`,
  );
  return count;
}

export async function listOpenPositions(
  context: ViewerContext,
  { cursor, limit, ...filters }: PanelFilters & PageQuery,
): Promise<CountedPage<OpenPosition>> {
  const after = decodeCursor(cursor, nameCursorSchema);
  const population = await definePopulation(context, filters);
  const [total, positions] = await Promise.all([
    countVisibleOpenPositions(population),
    context.db.queryRows<OpenPosition>(sql`
      SELECT position.id, position.title, position.job_level, position.org_unit_id,
             (SELECT name FROM org_units WHERE tenant_id = position.tenant_id AND id = position.org_unit_id) AS org_unit_name
      FROM positions position
      WHERE ${isCountedPosition(population)}
        ${after ? sql`AND (position.title, position.id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY position.title, position.id LIMIT ${limit + 1}`),
  ]);
  return { ...buildPage(positions, limit, (position) => [position.title, position.id]), total };
}
