// Today's rings. A team size is an index-only count over a range of `workers.path`.
import sumBy from 'lodash/sumBy';
import sql, { type Sql } from 'sql-template-tag';
import { isActiveInOrgUnit, isBelowPath } from '@/server/features/workers/conditions';
import type { TenantContext } from '@/server/platform/context';
import { selectRingPage, type Ring, type RingQuery } from './ringPage';

/** The active workers who have an org unit, aliased as `report`. */
function fromOrgChart({ tenantId, today }: TenantContext): Sql {
  return sql`
    FROM workers report
    WHERE report.tenant_id = ${tenantId} AND ${isActiveInOrgUnit('report', today)}`;
}

function selectTeamSize(context: TenantContext, path: Sql): Sql {
  return sql`SELECT count(*) AS team_size ${fromOrgChart(context)} AND ${isBelowPath('report', path)}`;
}

export async function countCurrentTeam(context: TenantContext, centerId?: string): Promise<number> {
  const path = centerId
    ? sql`(SELECT path FROM workers WHERE tenant_id = ${context.tenantId} AND id = ${centerId})`
    : sql`''`;
  const { teamSize } = await context.db.queryRow<{ teamSize: number }>(selectTeamSize(context, path));
  return teamSize;
}

function selectCurrentRingPage(context: TenantContext, query: RingQuery, selectItem: Sql): Sql {
  return sql`
    WITH member AS NOT MATERIALIZED (
      SELECT id, full_name, manager_id ${fromOrgChart(context)}
        AND ${query.centerId ? sql`manager_id = ${query.centerId}` : sql`manager_id IS NULL`}
    )
    ${selectRingPage(query, selectItem)}`;
}

export interface RingNode {
  id: string;
  path: string;
}

/** The workers of the page that `loadCurrentRing` returns, without the cost of their team sizes. */
export async function loadCurrentRingNodes(context: TenantContext, query: RingQuery): Promise<RingNode[]> {
  const selectItem = sql`SELECT id, path FROM workers WHERE tenant_id = ${context.tenantId} AND id = member.id`;
  const { items } = await context.db.queryRow<{ items: RingNode[] }>(
    selectCurrentRingPage(context, query, selectItem),
  );
  return items;
}

export async function loadCurrentRing(context: TenantContext, query: RingQuery): Promise<Ring> {
  const selectItem = sql`
    SELECT id, first_name AS "firstName", last_name AS "lastName", job_title AS "jobTitle",
           org_unit_id AS "orgUnitId",
           (SELECT name FROM org_units WHERE tenant_id = worker.tenant_id AND id = worker.org_unit_id)
             AS "orgUnitName",
           CASE WHEN hire_date > ${context.today} THEN 'notStarted' ELSE 'employed' END AS employment,
           (SELECT count(*) ${fromOrgChart(context)} AND report.manager_id = worker.id) AS "reportCount",
           (${selectTeamSize(context, sql`worker.path`)}) AS "teamSize"
    FROM workers worker WHERE tenant_id = ${context.tenantId} AND id = member.id`;
  const ring = await context.db.queryRow<Omit<Ring, 'teamSize'>>(
    selectCurrentRingPage(context, query, selectItem),
  );
  // A ring of one page has already counted the whole team.
  const teamSize =
    ring.items.length === ring.total
      ? ring.total + sumBy(ring.items, 'teamSize')
      : await countCurrentTeam(context, query.centerId);
  return { ...ring, teamSize };
}
