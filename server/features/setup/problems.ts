// The counts, the list filter and each row's flags share these conditions on `workers` aliased as `worker`.
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { WORKER_PROBLEMS, type WorkerProblem } from '@/domain/api/setup';
import { getLastDayOf, getYear } from '@/domain/rules/dates';
import { needsInvitation } from '@/server/features/accounts/conditions';
import { isActiveInOrgUnit } from '@/server/features/workers/conditions';
import type { TenantContext } from '@/server/platform/context';

export function buildProblemConditions({ tenantId, today }: TenantContext): Record<WorkerProblem, Sql> {
  const isCurrent = isActiveInOrgUnit('worker', today);
  const isOwnRecord = sql`tenant_id = ${tenantId} AND worker_id = worker.id`;
  return {
    // Someone must be at the top: the only worker without a manager, or the head of a top-level unit.
    noManager: sql`(${isCurrent} AND worker.manager_id IS NULL
      AND EXISTS (
        SELECT FROM workers top
        WHERE tenant_id = ${tenantId} AND manager_id IS NULL AND ${isActiveInOrgUnit('top', today)} OFFSET 1)
      AND NOT EXISTS (
        SELECT FROM org_units WHERE tenant_id = ${tenantId} AND head_worker_id = worker.id AND parent_id IS NULL))`,
    noGrant: sql`(${isCurrent} AND worker.hire_date <= ${getLastDayOf('year', today)}
      AND NOT EXISTS (SELECT FROM time_off_grants WHERE ${isOwnRecord} AND year = ${getYear(today)}))`,
    // Whoever has pay records has a latest one, so the earlier ones need not be read.
    noCompensation: sql`(${isCurrent} AND NOT EXISTS (
      SELECT FROM compensation_records WHERE ${isOwnRecord} AND valid_to = 'infinity'))`,
    neverInvited: needsInvitation('worker', today),
    // The request has waited long enough for its approver to be reminded.
    approvalWaiting: sql`EXISTS (
      SELECT FROM time_off_requests WHERE ${isOwnRecord} AND status = 'pending' AND reminded)`,
  };
}

/** The worker's problems as a text array. */
export function selectProblems(context: TenantContext): Sql {
  const conditions = buildProblemConditions(context);
  const flags = WORKER_PROBLEMS.map(
    (problem) => sql`CASE WHEN ${conditions[problem]} THEN '${raw(problem)}' END`,
  );
  return sql`array_remove(ARRAY[${join(flags)}], NULL)`;
}
