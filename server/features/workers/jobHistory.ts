import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { JobPeriod } from '@/domain/api/roster';
import type { TenantContext } from '@/server/platform/context';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([z.int32()]);

/** The worker is employed in this job on `date`. `alias` is a literal alias of `job_periods`. */
export function coversDate(alias: string, date: string): Sql {
  return sql`(${raw(alias)}.valid_from <= ${date} AND ${raw(alias)}.valid_to > ${date})`;
}

export async function listJobPeriods(
  { db, tenantId }: TenantContext,
  workerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<JobPeriod>> {
  const key = decodeCursor(cursor, cursorSchema);
  const periods = await db.queryRows<JobPeriod & { rowNumber: number }>(sql`
    SELECT row_number, valid_from AS start_date, nullif(valid_to, 'infinity') AS end_date,
           starts_with_hire, ends_with_exit, job_title, job_level, org_unit_id, manager_id,
           (SELECT name FROM org_units WHERE tenant_id = period.tenant_id AND id = period.org_unit_id) AS org_unit_name,
           (SELECT full_name FROM workers WHERE tenant_id = period.tenant_id AND id = period.manager_id) AS manager_name
    FROM (
      SELECT *, row_number() OVER (ORDER BY valid_from, id) FROM job_periods
      WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
    ) period
    ${key ? sql`WHERE row_number < ${key[0]}` : empty}
    ORDER BY row_number DESC LIMIT ${limit + 1}`);
  return buildPage(periods, limit, (period) => [period.rowNumber]);
}
