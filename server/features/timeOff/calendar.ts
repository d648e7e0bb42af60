import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { AbsentWorker } from '@/domain/api/timeOff';
import { getLastDayOf, getYear } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { DateRange } from '@/domain/rules/timeOff';
import { isOverseenBy } from '@/server/features/workers/conditions';
import { selectCandidateWorkers } from '@/server/features/workers/lists';
import type { ViewerContext } from '@/server/platform/context';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';
import { isLiveRequest } from './conditions';

export const NAME_ORDER = sql`worker.full_name, worker.id`;
const pathCursorSchema = z.tuple([storableString]);

interface AbsentWorkerRow extends AbsentWorker {
  path: string;
}

/** `request` is live, and keeps `worker` away on a day of the range before their exit date. */
function isAbsenceInRange({ startDate, endDate }: DateRange): Sql {
  return sql`
    tenant_id = worker.tenant_id AND worker_id = worker.id AND ${isLiveRequest('request')}
    AND year BETWEEN ${getYear(startDate)} AND ${getYear(endDate)}
    AND greatest(start_date, ${startDate}) <= least(end_date, ${endDate}, worker.exit_date - 1)`;
}

/** `worker` is away on a day of the range. OFFSET 0 keeps this one index probe per worker. */
export function isAbsent(range: DateRange): Sql {
  return sql`EXISTS (SELECT FROM time_off_requests request WHERE ${isAbsenceInRange(range)} OFFSET 0)`;
}

function selectAbsences(range: DateRange): Sql {
  return sql`(
    SELECT id, start_date AS "startDate", least(end_date, worker.exit_date - 1) AS "endDate", status,
           hours_per_day_hundredths * 0.01 AS "hoursPerDay"
    FROM time_off_requests request WHERE ${isAbsenceInRange(range)} ORDER BY start_date)`;
}

/** `condition` and `order` refer to `worker`. Only workers whom the viewer oversees are listed. */
export function listAbsentWorkers(
  { db, tenantId, viewer }: ViewerContext,
  range: DateRange,
  {
    candidates = sql`workers`,
    condition,
    order,
    limit,
  }: { candidates?: Sql; condition: Sql; order: Sql; limit: number },
): Promise<AbsentWorkerRow[]> {
  return db.queryRows<AbsentWorkerRow>(sql`
    SELECT worker.id, worker.first_name, worker.last_name, worker.job_title, worker.location, worker.path,
           (SELECT json_agg(absence) FROM ${selectAbsences(range)} absence) AS absences
    FROM ${candidates} worker
    WHERE worker.tenant_id = ${tenantId} AND ${isOverseenBy('worker', viewer)} AND ${condition}
      AND ${isAbsent(range)}
    ORDER BY ${order} LIMIT ${limit}`);
}

function selectAbsentWorkerIds(tenantId: string, { startDate, endDate }: DateRange): Sql {
  // No request crosses a year end, which bounds the index range.
  return sql`
    SELECT worker_id FROM time_off_requests request
    WHERE tenant_id = ${tenantId} AND end_date BETWEEN ${startDate} AND ${getLastDayOf('year', endDate)}
      AND start_date <= ${endDate} AND ${isLiveRequest('request')}
    ORDER BY end_date`;
}

export async function listAbsentReports(
  context: ViewerContext,
  range: DateRange,
  { cursor, limit }: PageQuery,
): Promise<Page<AbsentWorker>> {
  const after = decodeCursor(cursor, nameCursorSchema);
  const workers = await listAbsentWorkers(context, range, {
    condition: sql`worker.manager_id = ${context.viewer.id} ${after ? sql`AND (${NAME_ORDER}) > (${join(after)})` : empty}`,
    order: NAME_ORDER,
    limit: limit + 1,
  });
  return buildPage(workers, limit, (worker) => [formatFullName(worker), worker.id]);
}

export async function listAbsentInScope(
  context: ViewerContext,
  range: DateRange,
  { cursor, limit }: PageQuery,
): Promise<Page<AbsentWorker>> {
  const after = decodeCursor(cursor, pathCursorSchema);
  const candidates = await selectCandidateWorkers(context, selectAbsentWorkerIds(context.tenantId, range));
  const workers = await listAbsentWorkers(context, range, {
    candidates,
    condition: after ? sql`worker.path > ${after[0]}` : sql`true`,
    order: sql`worker.path`,
    limit: limit + 1,
  });
  return buildPage(workers, limit, ({ path }) => [path]);
}
