// `worker_facts` holds the joins of `population.ts` in advance, for the dates from `facts_start_date` on.
import sql, { type Sql } from 'sql-template-tag';
import { addDays, getYear } from '@/domain/rules/dates';
import { runInEachTenant, type TenantContext } from '@/server/platform/context';
import { runInTransaction } from '@/server/platform/database';
import type { Job } from '@/server/platform/jobs';
import { lockOrganization } from '@/server/platform/locks';

/** The select lists that present a row of `worker_facts`, aliased as `fact`, as the rows that it was joined from. */
export function mapFactColumns(periodEnd: string): Record<string, Sql> {
  const isRatedInYear = sql`fact.rating_year = ${getYear(periodEnd)}`;
  return {
    job: sql`
      fact.job_period_id AS id, fact.worker_id, fact.valid_from, fact.valid_to, fact.org_unit_id, fact.manager_id,
      fact.job_title, fact.job_level`,
    worker: sql`fact.worker_id AS id, fact.path, fact.full_name, fact.hire_date, fact.exit_date`,
    pay: sql`
      fact.currency, fact.base_salary_hundredths, fact.compa_ratio_hundredths, fact.range_min_hundredths,
      fact.range_mid_hundredths, fact.range_max_hundredths, fact.last_raise_date,
      CASE WHEN fact.currency IS NOT NULL THEN fact.worker_id END AS worker_id`,
    rating: sql`fact.rating_year AS year, fact.performance, fact.potential`,
    previous: sql`
      CASE WHEN ${isRatedInYear} THEN fact.previous_performance END AS performance,
      CASE WHEN ${isRatedInYear} THEN fact.previous_potential END AS potential`,
  };
}

async function pruneFacts(context: TenantContext): Promise<void> {
  const { db, tenantId, today } = context;
  // A change of the time zone can make yesterday today again.
  const startDate = addDays(today, -1);
  lockOrganization(context);
  db.enqueue(
    sql`UPDATE tenants SET facts_start_date = greatest(facts_start_date, ${startDate}) WHERE id = ${tenantId}`,
  );
  await db.execute(sql`DELETE FROM worker_facts WHERE tenant_id = ${tenantId} AND valid_to <= ${startDate}`);
}

/** Keeps the table at about one row per worker, however long their history is. */
export const pruneWorkerFactsJob: Job = {
  name: 'prune_worker_facts',
  schedule: '40 2 * * *',
  async run(services) {
    const tenants = await runInTransaction(services.pool, { tenantId: null, readOnly: true }, (db) =>
      db.queryRows<{ id: string }>(sql`SELECT id FROM tenants WHERE NOT suspended`),
    );
    await runInEachTenant(services, tenants, pruneFacts);
  },
};
