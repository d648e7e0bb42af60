import sql, { type Sql } from 'sql-template-tag';
import { isActiveInOrgUnit } from '@/server/features/workers/conditions';
import { selectPathPrefix } from '@/server/features/workers/reportingLines';
import { selectTeamCounts } from '@/server/features/workers/teamCounts';
import type { TenantContext } from '@/server/platform/context';
import { selectRingPage, type Ring, type RingQuery } from './ringPage';

function selectCurrentRingPage(context: TenantContext, query: RingQuery, selectItem: Sql): Sql {
  const { tenantId, today } = context;
  const { centerId = null } = query;
  return sql`
    WITH member AS NOT MATERIALIZED (
      SELECT id, full_name, manager_id FROM workers report
      WHERE tenant_id = ${tenantId} AND ${isActiveInOrgUnit('report', today)}
        AND ${centerId ? sql`manager_id = ${centerId}` : sql`manager_id IS NULL`}
    ), ring AS (
      SELECT report_count AS total, team_size
      FROM (SELECT ${selectPathPrefix(tenantId, centerId)} AS path OFFSET 0) center,
           LATERAL (${selectTeamCounts(context, sql`center.path`)}) team
    )
    ${selectRingPage(query, selectItem)}`;
}

export interface RingNode {
  id: string;
  path: string;
}

/** The workers of the page that `loadCurrentRing` returns. */
export async function loadCurrentRingNodes(context: TenantContext, query: RingQuery): Promise<RingNode[]> {
  const selectItem = sql`SELECT id, path FROM workers WHERE tenant_id = ${context.tenantId} AND id = member.id`;
  const { items } = await context.db.queryRow<{ items: RingNode[] }>(
    selectCurrentRingPage(context, query, selectItem),
  );
  return items;
}

export function loadCurrentRing(context: TenantContext, query: RingQuery): Promise<Ring> {
  const selectItem = sql`
    SELECT id, first_name AS "firstName", last_name AS "lastName", job_title AS "jobTitle",
           org_unit_id AS "orgUnitId",
           (SELECT name FROM org_units WHERE tenant_id = worker.tenant_id AND id = worker.org_unit_id)
             AS "orgUnitName",
           CASE WHEN hire_date > ${context.today} THEN 'notStarted' ELSE 'employed' END AS employment,
           team.report_count AS "reportCount", team.team_size AS "teamSize"
    FROM workers worker, LATERAL (${selectTeamCounts(context, sql`worker.path`)}) team
    WHERE tenant_id = ${context.tenantId} AND id = member.id`;
  return context.db.queryRow<Ring>(selectCurrentRingPage(context, query, selectItem));
}
