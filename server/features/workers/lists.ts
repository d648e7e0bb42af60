import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { idField, storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { TenantContext } from '@/server/platform/context';
import { buildPage, decodeCursor } from '@/server/platform/pagination';
import { isActiveInOrgUnit } from './conditions';
import { selectWorkerColumns, type WorkerRow } from './queries';
import { matchesNameWord } from './search';

const nameCursorSchema = z.tuple([storableString, idField]);
const wordCursorSchema = z.tuple([storableString, storableString, idField]);

/** `columns` and `condition` refer to a row of `workers` aliased as `worker`. */
export async function listWorkersByName<Row extends WorkerRow>(
  { db, tenantId }: TenantContext,
  columns: Sql,
  condition: Sql,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const key = decodeCursor(cursor, nameCursorSchema);
  const workers = await db.queryRows<Row>(sql`
    SELECT ${columns} FROM workers worker
    WHERE worker.tenant_id = ${tenantId} AND ${condition}
      ${key ? sql`AND (worker.full_name, worker.id) > (${key[0]}, ${key[1]})` : empty}
    ORDER BY worker.full_name, worker.id LIMIT ${limit + 1}`);
  return buildPage(workers, limit, (worker) => [worker.fullName, worker.id]);
}

/**
 * Orders by the matching word, then by name. That is the index order, so a one-letter query reads
 * only one page of rows, and "Ann" comes before "Anna".
 */
export async function searchActiveWorkers(
  context: TenantContext,
  { q, limit, cursor }: PageQuery & { q: string },
): Promise<Page<WorkerRow>> {
  const { db, tenantId, today } = context;
  const isSearchable = isActiveInOrgUnit('worker', today);
  if (!q) return listWorkersByName(context, selectWorkerColumns(today), isSearchable, { limit, cursor });

  const key = decodeCursor(cursor, wordCursorSchema);
  const workers = await db.queryRows<WorkerRow & { word: string }>(sql`
    SELECT matched.word, ${selectWorkerColumns(today)}
    FROM worker_name_words matched
    JOIN workers worker ON worker.tenant_id = matched.tenant_id AND worker.id = matched.worker_id
    WHERE matched.tenant_id = ${tenantId} AND ${matchesNameWord('matched', q)} AND ${isSearchable}
      AND NOT EXISTS (
        SELECT FROM worker_name_words earlier
        WHERE earlier.tenant_id = matched.tenant_id AND earlier.worker_id = matched.worker_id
          AND earlier.word < matched.word AND ${matchesNameWord('earlier', q)})
      ${key ? sql`AND (matched.word, matched.full_name, matched.worker_id) > (${key[0]}, ${key[1]}, ${key[2]})` : empty}
    ORDER BY matched.word, matched.full_name, matched.worker_id LIMIT ${limit + 1}`);
  return buildPage(workers, limit, (worker) => [worker.word, worker.fullName, worker.id]);
}
