// Fits the job periods of a worker's latest employment to a changed hire or exit date.
import partition from 'lodash/partition';
import sql, { type Sql } from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import type { WorkerRecord } from './records';

// PostgreSQL's unbounded dates. As strings they also sort before and after every `YYYY-MM-DD`.
const NO_START = '-infinity';
const NO_END = 'infinity';

const PERIOD_COLUMNS = sql`valid_from, valid_to, org_unit_id, manager_id, job_title, job_level`;

interface Period extends Pick<WorkerRecord, 'orgUnitId' | 'managerId' | 'jobTitle' | 'jobLevel'> {
  validFrom: string;
  validTo: string;
}

function isInLatestEmployment(tenantId: string, workerId: string): Sql {
  return sql`(valid_from, id) >= (
    SELECT valid_from, id FROM job_periods
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND starts_with_hire
    ORDER BY valid_from DESC, id DESC LIMIT 1)`;
}

/** The exit date of the employment before the latest one, or null for a worker who was never rehired. */
export async function findPreviousExitDate(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<string | null> {
  const { exitDate } = await db.queryRow<{ exitDate: string | null }>(sql`
    SELECT max(valid_to) AS exit_date FROM job_periods
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND NOT ${isInLatestEmployment(tenantId, workerId)}`);
  return exitDate;
}

function setOuterBounds(periods: Period[], validFrom: string, validTo: string): Period[] {
  return periods.map((period, index) => ({
    ...period,
    ...(index === 0 && { validFrom }),
    ...(index === periods.length - 1 && { validTo }),
  }));
}

/** Deletes and returns the latest employment's periods, excluded ones too, as one unbounded timeline. */
async function extractTimeline(
  { db, tenantId }: TenantContext,
  { id, hireDate }: WorkerRecord,
): Promise<Period[]> {
  const [included, excluded] = await Promise.all([
    db.queryRows<Period>(sql`
      WITH deleted AS (
        DELETE FROM job_periods
        WHERE tenant_id = ${tenantId} AND worker_id = ${id} AND ${isInLatestEmployment(tenantId, id)} RETURNING *
      )
      SELECT ${PERIOD_COLUMNS} FROM deleted ORDER BY valid_from`),
    db.queryRows<Period>(sql`
      WITH deleted AS (
        DELETE FROM excluded_job_periods WHERE tenant_id = ${tenantId} AND worker_id = ${id} RETURNING *
      )
      SELECT ${PERIOD_COLUMNS} FROM deleted ORDER BY valid_from`),
  ]);
  const [earlier, later] = partition(excluded, ({ validTo }) => validTo <= hireDate);
  const restored = setOuterBounds(
    included,
    earlier.at(-1)?.validTo ?? NO_START,
    later[0]?.validFrom ?? NO_END,
  );
  return [...earlier, ...restored, ...later];
}

function selectPeriodRows(periods: Period[]): Sql {
  return sql`
    ROWS FROM (jsonb_to_recordset(${JSON.stringify(periods)}) AS (
      "validFrom" date, "validTo" date, "orgUnitId" uuid, "managerId" uuid, "jobTitle" text, "jobLevel" smallint
    )) WITH ORDINALITY AS period (${PERIOD_COLUMNS}, position)`;
}

export async function changeEmploymentDates(
  context: TenantContext,
  before: WorkerRecord,
  { id, hireDate, exitDate }: WorkerRecord,
): Promise<void> {
  const { db, tenantId } = context;
  const endDate = exitDate ?? NO_END;
  // A period that starts on the exit date stays, with no length, so that the exit counts in that day's unit.
  const [included, excluded] = partition(
    await extractTimeline(context, before),
    ({ validFrom, validTo }) => validTo > hireDate && validFrom <= endDate,
  );
  db.enqueue(sql`
      INSERT INTO job_periods (tenant_id, worker_id, starts_with_hire, ends_with_exit, ${PERIOD_COLUMNS})
      SELECT ${tenantId}, ${id}, position = 1, position = ${included.length} AND ${exitDate !== null}, ${PERIOD_COLUMNS}
      FROM ${selectPeriodRows(setOuterBounds(included, hireDate, endDate))}`);
  db.enqueue(sql`
      INSERT INTO excluded_job_periods (tenant_id, worker_id, ${PERIOD_COLUMNS})
      SELECT ${tenantId}, ${id}, ${PERIOD_COLUMNS} FROM ${selectPeriodRows(excluded)}`);
}
