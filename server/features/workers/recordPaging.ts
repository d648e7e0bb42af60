// Lists of records in the order of their workers' names. Workers are read in that order and probed for
// records until the page is full. OFFSET 0 keeps each lateral subquery such a probe.
import sql, { empty, type Sql } from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { selectCandidateWorkers } from './lists';
import { matchesNameWord } from './search';

interface WorkerFilter {
  q?: string;
  workerId?: string;
  /** The sort key of the previous page's last record. Its worker may have more records. */
  after?: [fullName: string, workerId: string, ...recordKey: unknown[]];
  /** Selects `worker_id` of the listed records from an index. Give it when there may be few of them. */
  selectCandidates?: Sql;
}

/**
 * A subquery with `tenant_id`, `full_name`, `exit_date` and the columns of `buildWorkerSummary`. The planner
 * expects one match for `q`, so run a search in the plan mode 'indexOrder', or it reads the records of every match.
 */
export async function selectWorkersInNameOrder(
  context: TenantContext,
  { q, workerId, after, selectCandidates }: WorkerFilter,
): Promise<Sql> {
  const { tenantId } = context;
  const condition = sql`
    tenant_id = ${tenantId} ${workerId ? sql`AND id = ${workerId}` : empty}
    ${after ? sql`AND (full_name, id) >= (${after[0]}, ${after[1]})` : empty}`;
  if (!q) {
    const workers =
      selectCandidates && !workerId ? await selectCandidateWorkers(context, selectCandidates) : sql`workers`;
    return sql`(SELECT * FROM ${workers} worker WHERE ${condition} ORDER BY full_name, id)`;
  }
  return sql`(
    SELECT matched.*, profile.* FROM (
      SELECT id, full_name FROM (SELECT *, worker_id AS id FROM worker_name_words) worker
      WHERE ${condition} AND ${matchesNameWord('worker', q)} ORDER BY full_name, id
    ) matched, LATERAL (
      SELECT tenant_id, first_name, last_name, job_title, exit_date FROM workers
      WHERE tenant_id = ${tenantId} AND id = matched.id OFFSET 0
    ) profile)`;
}

interface DatedRecordList extends WorkerFilter {
  /** Refers to `record` and `worker`. */
  columns: Sql;
  /** Selects the tenant's records that the list holds, and ends in a WHERE clause. */
  selectRecords: Sql;
  dateColumn: Sql;
  limit: number;
}

/** Returns the rows for `buildPage`, by worker name and then newest first. */
export async function queryDatedRecords<Row>(context: TenantContext, list: DatedRecordList): Promise<Row[]> {
  const { columns, selectRecords, dateColumn, after, limit } = list;
  const statement = sql`
    SELECT ${columns} FROM ${await selectWorkersInNameOrder(context, list)} worker,
      LATERAL (${selectRecords} AND worker_id = worker.id OFFSET 0) record
    ${after ? sql`WHERE worker.id <> ${after[1]} OR ${dateColumn} < ${after[2]}` : empty}
    ORDER BY worker.full_name, worker.id, ${dateColumn} DESC LIMIT ${limit + 1}`;
  return context.db.queryRows<Row>(statement, list.q ? 'indexOrder' : undefined);
}
