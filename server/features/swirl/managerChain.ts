import sql, { type Sql } from 'sql-template-tag';
import type { CenterWorker } from '@/domain/api/swirl';
import { coversDate } from '@/server/features/workers/jobHistory';
import type { TenantContext } from '@/server/platform/context';

/**
 * Returns a worker's managers on `date`, top-level first, and then the worker. Whoever was not employed
 * on `date` has the job and manager of their worker row. The unplaced first admin is left out.
 */
export function loadManagerChain(
  { db, tenantId }: TenantContext,
  workerId: string,
  date: string,
): Promise<CenterWorker[]> {
  const selectWorker = (id: Sql): Sql => sql`
    SELECT worker.id, worker.first_name, worker.last_name, worker.email, worker.location,
           CASE WHEN period.valid_from < worker.hire_date THEN (
             -- The date falls in an employment before a rehire.
             SELECT max(valid_from) FROM job_periods
             WHERE tenant_id = worker.tenant_id AND worker_id = worker.id AND starts_with_hire AND valid_from <= ${date}
           ) ELSE worker.hire_date END AS hire_date,
           coalesce(period.job_title, worker.job_title) AS job_title,
           coalesce(period.org_unit_id, worker.org_unit_id) AS org_unit_id,
           CASE WHEN period.id IS NULL THEN worker.manager_id ELSE period.manager_id END AS manager_id,
           CASE WHEN period.id IS NOT NULL THEN 'employed'
                WHEN worker.hire_date > ${date} THEN 'notStarted'
                ELSE 'exited' END AS employment
    FROM workers worker
    LEFT JOIN job_periods period
      ON period.tenant_id = worker.tenant_id AND period.worker_id = worker.id AND ${coversDate('period', date)}
    WHERE worker.tenant_id = ${tenantId} AND worker.id = ${id} LIMIT 1`;
  // Corrections rewrite one worker's history at a time, so past reporting lines can form a cycle.
  return db.queryRows<CenterWorker>(sql`
    WITH RECURSIVE chain AS (
      SELECT *, ARRAY[id] AS visited_ids FROM (${selectWorker(sql`${workerId}`)}) center
      UNION ALL
      SELECT manager.*, visited_ids || manager.id FROM chain, LATERAL (${selectWorker(sql`chain.manager_id`)}) manager
      WHERE chain.manager_id <> ALL(visited_ids)
    )
    SELECT id, first_name, last_name, email, location, hire_date, job_title, org_unit_id, employment,
           (SELECT name FROM org_units WHERE tenant_id = ${tenantId} AND id = chain.org_unit_id) AS org_unit_name
    FROM chain WHERE org_unit_id IS NOT NULL ORDER BY cardinality(visited_ids) DESC`);
}
