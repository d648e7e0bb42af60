import sql, { empty, type Sql } from 'sql-template-tag';
import { matchesName } from './search';

type RecordSortKey = [fullName: string, workerId: string, date: string];

interface RecordPageOptions {
  q?: string;
  workerId?: string;
  after?: RecordSortKey;
  limit: number;
}

// The sort directions differ, so the keyset condition cannot be one row comparison.
function followsSortKey(dateColumn: Sql, [fullName, workerId, date]: RecordSortKey): Sql {
  return sql`
    (worker.full_name, worker.id) >= (${fullName}, ${workerId})
    AND (worker.id <> ${workerId} OR ${dateColumn} < ${date})`;
}

/** Continues a WHERE clause on dated records joined to `worker`: one page, by name and then newest first. */
export function pageByWorker(dateColumn: Sql, { q, workerId, after, limit }: RecordPageOptions): Sql {
  return sql`
    AND ${matchesName('worker', q)}
    ${workerId ? sql`AND worker.id = ${workerId}` : empty}
    ${after ? sql`AND ${followsSortKey(dateColumn, after)}` : empty}
    ORDER BY worker.full_name, worker.id, ${dateColumn} DESC LIMIT ${limit + 1}`;
}
