// Rings on a past date, from `job_periods`. A recorded manager may not have been employed on that date,
// as when a company is entered with today's reporting lines. Their reports then count under the next
// manager up who was, so that everyone employed is on exactly one ring.
import sql, { empty, type Sql } from 'sql-template-tag';
import { coversDate } from '@/server/features/workers/jobHistory';
import { selectPathPrefix } from '@/server/features/workers/reportingLines';
import { selectApproximateTeamSize } from '@/server/features/workers/teamCounts';
import type { TenantContext } from '@/server/platform/context';
import { selectRingPage, type Ring, type RingQuery } from './ringPage';

// From this size on, one scan for all of the tenant's managers costs less than a lookup for each worker.
const LARGE_TEAM_SIZE = 3000;

/** Selects a row for each worker who was employed below the center on `date`. */
function selectTeam(tenantId: string, date: string, centerId: string | undefined, isLargeTeam: boolean): Sql {
  const fromPeriods = sql`FROM job_periods period WHERE period.tenant_id = ${tenantId} AND ${coversDate('period', date)}`;
  // IS TRUE keeps the subquery a hashed set, which is built once.
  const mayHaveReports = isLargeTeam ? sql`(id IN (SELECT manager_id FROM manager)) IS TRUE` : sql`true`;
  const selectReports = (managerCondition: Sql): Sql => sql`
    SELECT worker_id AS id, true AS is_employed ${fromPeriods} AND ${managerCondition}
    UNION ALL
    SELECT id, false FROM (
      SELECT id FROM workers
      WHERE tenant_id = ${tenantId} AND ${managerCondition} AND ${mayHaveReports}
        AND (hire_date > ${date} OR exit_date <= ${date})
      OFFSET 0
    ) worker
    WHERE NOT EXISTS (SELECT ${fromPeriods} AND period.worker_id = worker.id OFFSET 0)`;
  // `depth` counts employed workers only, and `member_id` is the first of them below the center. Each
  // worker has one manager, so a cycle that is reachable from the center passes through the center.
  // OFFSET 0 keeps the subqueries in the written order, because row estimates fail in a recursion.
  return sql`
    WITH RECURSIVE manager AS (
      SELECT DISTINCT manager_id FROM job_periods WHERE tenant_id = ${tenantId} AND manager_id IS NOT NULL
    ), team AS (
      SELECT id, is_employed, is_employed::int AS depth, CASE WHEN is_employed THEN id END AS member_id
      FROM (${selectReports(centerId ? sql`manager_id = ${centerId}` : sql`manager_id IS NULL`)}) report
      UNION ALL
      SELECT report.id, report.is_employed, depth + report.is_employed::int,
             coalesce(member_id, CASE WHEN report.is_employed THEN report.id END)
      FROM (SELECT * FROM team WHERE ${mayHaveReports}) parent,
           LATERAL (${selectReports(sql`manager_id = parent.id`)}) report
      ${centerId ? sql`WHERE report.id <> ${centerId}` : empty}
    )
    SELECT member_id, depth FROM team WHERE is_employed`;
}

export async function loadPastRing(context: TenantContext, query: RingQuery, date: string): Promise<Ring> {
  const { db, tenantId } = context;
  const currentTeam = await db.queryRow<{ teamSize: number }>(
    sql`SELECT ${selectApproximateTeamSize(context, selectPathPrefix(tenantId, query.centerId ?? null))} AS team_size`,
  );
  const isLargeTeam = currentTeam.teamSize >= LARGE_TEAM_SIZE;
  const selectItem = sql`
    SELECT worker.id, first_name AS "firstName", last_name AS "lastName", period.job_title AS "jobTitle",
           period.org_unit_id AS "orgUnitId",
           (SELECT name FROM org_units WHERE tenant_id = period.tenant_id AND id = period.org_unit_id)
             AS "orgUnitName",
           'employed' AS employment, member.report_count AS "reportCount", member.team_size AS "teamSize"
    FROM workers worker
    JOIN job_periods period ON period.tenant_id = worker.tenant_id AND period.worker_id = worker.id
    WHERE worker.tenant_id = ${tenantId} AND worker.id = member.id AND ${coversDate('period', date)}`;
  return db.queryRow<Ring>(sql`
    WITH member AS (
      SELECT member_id AS id, NULL AS manager_id, count(*) - 1 AS team_size,
             count(*) FILTER (WHERE depth = 2) AS report_count,
             (SELECT full_name FROM workers WHERE tenant_id = ${tenantId} AND id = member_id)
      FROM (${selectTeam(tenantId, date, query.centerId, isLargeTeam)}) team GROUP BY member_id
    ), ring AS (
      SELECT count(*) AS total, coalesce(sum(team_size + 1), 0) AS team_size FROM member
    )
    ${selectRingPage(query, selectItem)}`);
}
