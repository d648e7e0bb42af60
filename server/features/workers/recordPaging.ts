import sql, { empty, type Sql } from 'sql-template-tag';
import { matchesNameWord } from './search';

interface RecordPageOptions {
  dateColumn: Sql;
  q?: string;
  workerId?: string;
  after?: [fullName: string, workerId: string, date: string];
  limit: number;
}

/**
 * Selects one page of dated records, by worker name and then newest first. `selectRecords` joins the
 * records to `workers` under the alias `worker`, and ends in a WHERE clause.
 */
export function selectPageByWorker(
  tenantId: string,
  selectRecords: Sql,
  { dateColumn, q, workerId, after, limit }: RecordPageOptions,
): Sql {
  const workerConditions = sql`
    ${workerId ? sql`AND worker.id = ${workerId}` : empty}
    ${after ? sql`AND (worker.full_name, worker.id) >= (${after[0]}, ${after[1]})` : empty}`;
  // A one-letter search matches thousands, so only enough workers to fill the page are joined. The
  // cursor's own worker may have no record left. OFFSET 0 keeps the EXISTS check after the sort.
  const searchCondition = q
    ? sql`AND worker.id = ANY(ARRAY(
        SELECT id FROM (
          SELECT DISTINCT full_name, id FROM (SELECT *, worker_id AS id FROM worker_name_words) worker
          WHERE tenant_id = ${tenantId} AND ${matchesNameWord('worker', q)} ${workerConditions}
          ORDER BY full_name, id OFFSET 0
        ) matched
        WHERE EXISTS (${selectRecords} AND worker.id = matched.id OFFSET 0)
        ORDER BY full_name, id LIMIT ${limit + 2}))`
    : empty;
  return sql`
    ${selectRecords} ${workerConditions} ${searchCondition}
      ${after ? sql`AND (worker.id <> ${after[1]} OR ${dateColumn} < ${after[2]})` : empty}
    ORDER BY worker.full_name, worker.id, ${dateColumn} DESC LIMIT ${limit + 1}`;
}
