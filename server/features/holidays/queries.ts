import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { dateField, idField } from '@/domain/api/fields';
import type { Holiday } from '@/domain/api/holidays';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { DateRange } from '@/domain/rules/timeOff';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([dateField, idField]);

function selectHolidays(tenantId: string): Sql {
  return sql`SELECT id, date, name, location, version FROM public_holidays holiday WHERE tenant_id = ${tenantId}`;
}

function appliesToWorkers(tenantId: string, workerIds: string[]): Sql {
  return sql`(holiday.location IS NULL OR fold_label(holiday.location) = ANY(ARRAY(
    SELECT fold_label(location) FROM workers
    WHERE tenant_id = ${tenantId} AND id = ${matchAnyId(workerIds)} GROUP BY location)))`;
}

export async function loadHoliday({ db, tenantId }: TenantContext, id: string): Promise<Holiday> {
  const holiday = await db.queryOptionalRow<Holiday>(sql`${selectHolidays(tenantId)} AND id = ${id}`);
  if (!holiday) throw new NotFoundError('This public holiday does not exist, or was deleted.');
  return holiday;
}

export function findDuplicateHoliday(
  { db, tenantId }: TenantContext,
  { id, date, name, location }: Holiday,
): Promise<Holiday | undefined> {
  return db.queryOptionalRow<Holiday>(sql`
    ${selectHolidays(tenantId)} AND date = ${date} AND id <> ${id} AND fold_label(name) = fold_label(${name})
      AND fold_label(location) IS NOT DISTINCT FROM fold_label(${location})`);
}

/** Without `workerId`, lists the holidays of every location. */
export async function listHolidays(
  { db, tenantId }: TenantContext,
  {
    q,
    workerId,
    from,
    to,
    cursor,
    limit,
  }: PageQuery & { q?: string; workerId?: string; from?: string; to?: string },
): Promise<Page<Holiday>> {
  const after = decodeCursor(cursor, cursorSchema);
  const holidays = await db.queryRows<Holiday>(sql`
    ${selectHolidays(tenantId)} AND date BETWEEN ${from ?? '-infinity'} AND ${to ?? 'infinity'}
      ${q ? sql`AND strpos(fold_label(concat_ws(' ', name, location)), fold_label(${q})) > 0` : empty}
      ${workerId ? sql`AND ${appliesToWorkers(tenantId, [workerId])}` : empty}
      ${after ? sql`AND (date, id) > (${join(after)})` : empty}
    ORDER BY date, id LIMIT ${limit + 1}`);
  return buildPage(holidays, limit, ({ date, id }) => [date, id]);
}

/** Lists the holidays of the whole tenant and of these workers' locations. */
export function listHolidaysOfWorkers(
  { db, tenantId }: TenantContext,
  workerIds: string[],
  { startDate, endDate }: DateRange,
): Promise<Holiday[]> {
  return db.queryRows<Holiday>(sql`
    ${selectHolidays(tenantId)} AND date BETWEEN ${startDate} AND ${endDate}
      AND ${appliesToWorkers(tenantId, workerIds)}
    ORDER BY date, id`);
}
