import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { idField, storableString } from '@/domain/api/fields';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@/domain/api/pagination';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';
import type { PlanMode } from '@/server/platform/planner';
import type { WorkerRow } from './queries';
import { matchesNameWord } from './search';

const MAX_CANDIDATE_COUNT = 500;

const wordCursorSchema = z.tuple([storableString, storableString, idField]);

/** Both refer to a row of `workers` aliased as `worker`. */
interface WorkerSelection {
  columns: Sql;
  condition: Sql;
}

/**
 * Returns the table that a list reads its workers from. Reading all of them in order fills a page quickly
 * only when many match, so when `selectWorkerIds` has few rows, the table holds only their workers.
 */
export async function selectCandidateWorkers(
  { db, tenantId }: TenantContext,
  selectWorkerIds: Sql,
): Promise<Sql> {
  const candidates = await db.queryOptionalRow<{ workerIds: string[] }>(sql`
    SELECT coalesce(array_agg(worker_id), '{}') AS worker_ids
    FROM (${selectWorkerIds} LIMIT ${MAX_CANDIDATE_COUNT}) candidate HAVING count(*) < ${MAX_CANDIDATE_COUNT}`);
  if (!candidates) return sql`workers`;
  return sql`(SELECT * FROM workers WHERE tenant_id = ${tenantId} AND id = ${matchAnyId(candidates.workerIds)} OFFSET 0)`;
}

export interface ListPlan {
  /** For a condition that few workers meet: the name index would be read to its end to fill a page. */
  filterFirst?: boolean;
  planMode?: PlanMode;
}

export async function listWorkersByName<Row extends WorkerRow>(
  { db, tenantId }: TenantContext,
  { columns, condition, filterFirst, planMode }: WorkerSelection & ListPlan,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const key = decodeCursor(cursor, nameCursorSchema);
  // Without a literal limit, the planner expects a tenth of the tenant and hashes whole tables for `columns`.
  const statement = sql`
    SELECT ${columns} FROM (
      SELECT * FROM (
        SELECT * FROM workers worker
        WHERE worker.tenant_id = ${tenantId} AND ${condition}
          ${key ? sql`AND (worker.full_name, worker.id) > (${key[0]}, ${key[1]})` : empty}
        ${filterFirst ? sql`OFFSET 0` : empty}
      ) matched ORDER BY full_name, id LIMIT ${raw(String(MAX_PAGE_SIZE + 1))}
    ) worker ORDER BY worker.full_name, worker.id LIMIT ${limit + 1}`;
  const workers = await db.queryRows<Row>(statement, planMode);
  return buildPage(workers, limit, (worker) => [worker.fullName, worker.id]);
}

/**
 * Orders by the matching word, then by name. That is the index order, so a one-letter query reads
 * only one page of rows, and "Ann" comes before "Anna".
 */
export async function searchWorkersByName<Row extends WorkerRow>(
  { db, tenantId }: TenantContext,
  { columns, condition }: WorkerSelection,
  { q, limit, cursor }: PageQuery & { q: string },
): Promise<Page<Row>> {
  const key = decodeCursor(cursor, wordCursorSchema);
  const workers = await db.queryRows<Row & { word: string }>(sql`
    SELECT matched.word, ${columns}
    FROM worker_name_words matched
    JOIN workers worker ON worker.tenant_id = matched.tenant_id AND worker.id = matched.worker_id
    WHERE matched.tenant_id = ${tenantId} AND ${matchesNameWord('matched', q)} AND ${condition}
      ${key ? sql`AND (matched.word, matched.full_name, matched.worker_id) > (${key[0]}, ${key[1]}, ${key[2]})` : empty}
    ORDER BY matched.word, matched.full_name, matched.worker_id LIMIT ${limit + 1}`);
  return buildPage(workers, limit, (worker) => [worker.word, worker.fullName, worker.id]);
}

export async function matchesAnyName({ db, tenantId }: TenantContext, query: string): Promise<boolean> {
  const match = await db.queryOptionalRow(sql`
    SELECT FROM worker_name_words matched
    WHERE tenant_id = ${tenantId} AND ${matchesNameWord('matched', query)} ORDER BY word LIMIT 1`);
  return match !== undefined;
}
