// Dated changes of unit, manager, title and level. An active worker's latest job period always
// equals their row in `workers`.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { JobField } from '@/domain/rules/organization';
import type { TenantContext } from '@/server/platform/context';

function selectJobColumns(alias: string): Sql {
  return raw(`${alias}.org_unit_id, ${alias}.manager_id, ${alias}.job_title, ${alias}.job_level`);
}

/** Each of `workerIds` as `worker`, joined to their latest job period as `latest`. */
function joinLatestPeriods(tenantId: string, workerIds: string[]): Sql {
  return sql`
    workers worker JOIN LATERAL (
      SELECT * FROM job_periods WHERE tenant_id = worker.tenant_id AND worker_id = worker.id
      ORDER BY valid_from DESC, id DESC LIMIT 1
    ) latest ON worker.tenant_id = ${tenantId} AND worker.id = ANY(${workerIds}::uuid[])`;
}

/** Adds the first job period of a hire or rehire, from the worker's row. */
export function startEmployment({ db, tenantId }: TenantContext, workerId: string): void {
  db.enqueue(sql`
    WITH discarded AS (
      DELETE FROM excluded_job_periods WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
    )
    INSERT INTO job_periods (tenant_id, worker_id, valid_from, valid_to, starts_with_hire, ends_with_exit,
                             org_unit_id, manager_id, job_title, job_level)
    SELECT tenant_id, id, hire_date, coalesce(exit_date, 'infinity'), true, exit_date IS NOT NULL,
           ${selectJobColumns('worker')}
    FROM workers worker WHERE tenant_id = ${tenantId} AND id = ${workerId} AND org_unit_id IS NOT NULL`);
}

/** Removes a latest period that equals the one before it, as after a change that was undone on the same day. */
function mergeEqualPeriods({ db, tenantId }: TenantContext, workerIds: string[]): void {
  db.enqueue(sql`
    WITH merged AS (
      UPDATE job_periods previous SET valid_to = latest.valid_to, ends_with_exit = latest.ends_with_exit
      FROM ${joinLatestPeriods(tenantId, workerIds)}
      WHERE previous.tenant_id = latest.tenant_id AND previous.worker_id = latest.worker_id
        AND previous.valid_to = latest.valid_from AND NOT previous.ends_with_exit AND NOT latest.starts_with_hire
        AND (${selectJobColumns('previous')}) IS NOT DISTINCT FROM (${selectJobColumns('latest')})
      RETURNING latest.id
    )
    DELETE FROM job_periods WHERE tenant_id = ${tenantId} AND id = ANY(ARRAY(SELECT id FROM merged))`);
}

/**
 * Makes each worker's row their job from `effectiveDate` on. A period that starts on or after that date
 * (a future hire, a second edit on one day) is rewritten. A period that has ended stays as it is.
 */
export function recordJobChanges(context: TenantContext, workerIds: string[], effectiveDate: string): void {
  const { db, tenantId } = context;
  db.enqueue(sql`
      WITH changed AS (
        SELECT latest.id, latest.worker_id, latest.valid_to, latest.ends_with_exit, ${selectJobColumns('worker')},
               latest.valid_from < ${effectiveDate} AS has_started
        FROM ${joinLatestPeriods(tenantId, workerIds)}
        WHERE latest.valid_to > ${effectiveDate}
          AND (${selectJobColumns('latest')}) IS DISTINCT FROM (${selectJobColumns('worker')})
      ), rewritten AS (
        UPDATE job_periods period
        SET (org_unit_id, manager_id, job_title, job_level) = (${selectJobColumns('changed')})
        FROM changed WHERE period.tenant_id = ${tenantId} AND period.id = changed.id AND NOT has_started
      ), ended AS (
        UPDATE job_periods period SET valid_to = ${effectiveDate}, ends_with_exit = false
        FROM changed WHERE period.tenant_id = ${tenantId} AND period.id = changed.id AND has_started
      )
      INSERT INTO job_periods (tenant_id, worker_id, valid_from, valid_to, starts_with_hire, ends_with_exit,
                               org_unit_id, manager_id, job_title, job_level)
      SELECT ${tenantId}, worker_id, ${effectiveDate}, valid_to, false, ends_with_exit, ${selectJobColumns('changed')}
      FROM changed WHERE has_started`);
  mergeEqualPeriods(context, workerIds);
}

/** Copies `fields` from the worker's row into their latest job period, for its whole length. */
export function correctLatestJobPeriod(context: TenantContext, workerId: string, fields: JobField[]): void {
  const { db, tenantId } = context;
  const assignColumn = (column: string, field: JobField): Sql =>
    raw(`${column} = ${fields.includes(field) ? 'worker' : 'latest'}.${column}`);
  db.enqueue(sql`
      UPDATE job_periods period
      SET ${assignColumn('org_unit_id', 'orgUnitId')}, ${assignColumn('manager_id', 'managerId')},
          ${assignColumn('job_title', 'jobTitle')}, ${assignColumn('job_level', 'jobLevel')}
      FROM ${joinLatestPeriods(tenantId, [workerId])}
      WHERE period.tenant_id = latest.tenant_id AND period.id = latest.id`);
  mergeEqualPeriods(context, [workerId]);
}
