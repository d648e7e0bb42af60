import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type {
  CompensationFields,
  CompensationListQuery,
  CompensationRecord,
  CompensationStatus,
} from '@/domain/api/compensation';
import { dateField, idField, storableString } from '@/domain/api/fields';
import type { Page } from '@/domain/api/pagination';
import { toHundredths } from '@/domain/rules/decimals';
import { formatFullName } from '@/domain/rules/names';
import { queryDatedRecords } from '@/server/features/workers/recordPaging';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([storableString, idField, dateField]);

/** Refers to `record` and `worker`. A leaver's last record ends with their exit. */
function hasStatus(status: CompensationStatus, today: string): Sql {
  const endDate = sql`least(record.valid_to, worker.exit_date)`;
  switch (status) {
    case 'scheduled':
      return sql`record.effective_date > ${today}`;
    case 'current':
      return sql`record.effective_date <= ${today} AND ${endDate} > ${today}`;
    case 'past':
      return sql`record.effective_date <= ${today} AND ${endDate} <= ${today}`;
  }
}

function selectRecordColumns(today: string): Sql {
  return sql`
    record.id, record.worker_id, record.effective_date, record.currency, record.version,
    record.base_salary_hundredths / 100.0 AS base_salary, record.range_min_hundredths / 100.0 AS range_min,
    record.range_mid_hundredths / 100.0 AS range_mid, record.range_max_hundredths / 100.0 AS range_max,
    record.compa_ratio_hundredths / 100.0 AS compa_ratio, ${buildWorkerSummary('worker')} AS worker,
    CASE WHEN ${hasStatus('scheduled', today)} THEN 'scheduled'
         WHEN ${hasStatus('past', today)} THEN 'past'
         ELSE 'current' END AS status`;
}

export async function loadCompensationRecord(
  context: TenantContext,
  id: string,
): Promise<CompensationRecord> {
  const record = await context.db.queryOptionalRow<CompensationRecord>(sql`
    SELECT ${selectRecordColumns(context.today)} FROM compensation_records record
    JOIN workers worker ON worker.tenant_id = record.tenant_id AND worker.id = record.worker_id
    WHERE record.tenant_id = ${context.tenantId} AND record.id = ${id}`);
  if (!record) throw new NotFoundError('This pay record does not exist, or was deleted.');
  return record;
}

export async function listCompensationRecords(
  context: TenantContext,
  { q, workerId, status, cursor, limit }: CompensationListQuery,
): Promise<Page<CompensationRecord>> {
  const selectRecords = sql`
    SELECT * FROM compensation_records record
    WHERE tenant_id = ${context.tenantId} ${status ? sql`AND ${hasStatus(status, context.today)}` : empty}`;
  const rows = await queryDatedRecords<CompensationRecord>(context, {
    columns: selectRecordColumns(context.today),
    selectRecords,
    selectCandidates: status === 'scheduled' ? sql`${selectRecords} ORDER BY effective_date` : undefined,
    dateColumn: sql`record.effective_date`,
    q,
    workerId,
    limit,
    after: decodeCursor(cursor, cursorSchema),
  });
  return buildPage(rows, limit, (row) => [formatFullName(row.worker), row.workerId, row.effectiveDate]);
}

export async function hasRecordOnDate(
  { db, tenantId }: TenantContext,
  workerId: string,
  effectiveDate: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM compensation_records
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND effective_date = ${effectiveDate}`);
  return rowCount > 0;
}

export function insertCompensationRow(
  { db, tenantId }: TenantContext,
  id: string,
  workerId: string,
  fields: CompensationFields,
): void {
  db.enqueue(sql`
    INSERT INTO compensation_records (tenant_id, id, worker_id, effective_date, currency, base_salary_hundredths,
                                      range_min_hundredths, range_mid_hundredths, range_max_hundredths)
    VALUES (${tenantId}, ${id}, ${workerId}, ${fields.effectiveDate}, ${fields.currency},
            ${toHundredths(fields.baseSalary)}, ${toHundredths(fields.rangeMin)},
            ${toHundredths(fields.rangeMid)}, ${toHundredths(fields.rangeMax)})`);
}

export function updateCompensationRow(
  { db, tenantId }: TenantContext,
  id: string,
  fields: CompensationFields,
): void {
  db.enqueue(sql`
    UPDATE compensation_records
    SET effective_date = ${fields.effectiveDate}, currency = ${fields.currency},
        base_salary_hundredths = ${toHundredths(fields.baseSalary)},
        range_min_hundredths = ${toHundredths(fields.rangeMin)},
        range_mid_hundredths = ${toHundredths(fields.rangeMid)},
        range_max_hundredths = ${toHundredths(fields.rangeMax)}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export function deleteCompensationRow({ db, tenantId }: TenantContext, id: string): void {
  db.enqueue(sql`DELETE FROM compensation_records WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

/**
 * Derives `valid_to` and `last_raise_date` of each of the worker's records from the others. A first record
 * and a change of currency cannot be compared with earlier pay, so they count as a raise.
 */
export function recomputeCompensationDates({ db, tenantId }: TenantContext, workerId: string): void {
  db.enqueue(sql`
    WITH pay_change AS (
      SELECT id, effective_date, lead(effective_date, 1, 'infinity') OVER by_date AS valid_to,
             currency IS DISTINCT FROM lag(currency) OVER by_date
               OR base_salary_hundredths > lag(base_salary_hundredths) OVER by_date AS is_raise
      FROM compensation_records WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
      WINDOW by_date AS (ORDER BY effective_date)
    ), expected AS (
      SELECT id, valid_to, max(effective_date) FILTER (WHERE is_raise) OVER (ORDER BY effective_date) AS last_raise_date
      FROM pay_change
    )
    UPDATE compensation_records record SET valid_to = expected.valid_to, last_raise_date = expected.last_raise_date
    FROM expected
    WHERE record.tenant_id = ${tenantId} AND record.worker_id = ${workerId} AND record.id = expected.id
      AND (record.valid_to, record.last_raise_date) <> (expected.valid_to, expected.last_raise_date)`);
}
