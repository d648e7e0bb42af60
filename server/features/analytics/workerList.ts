import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { ListedWorker } from '@/domain/api/analytics';
import type { ListSort } from '@/domain/api/analyticsFilters';
import { idField, storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { redactWorker, selectWorkerColumns, type WorkerRow } from '@/server/features/workers/queries';
import { buildPage, decodeCursor } from '@/server/platform/pagination';
import { buildFromClause, queryPopulation, type Selection } from './population';

/** From this length on, a list fills a page sooner by reading an index in order than by sorting. */
const MIN_ROWS_FOR_INDEX_ORDER = 1000;

export function isReadInIndexOrder(total: number): boolean {
  return total >= MIN_ROWS_FOR_INDEX_ORDER;
}

const integerText = z.string().regex(/^\d{1,18}$/);

const PAY_ORDER = {
  workerId: sql`pay.worker_id`,
  cursorSchema: z.tuple([integerText, idField, z.int()]),
  accessPath: 'inPayOrder',
} as const;

/** `accessPath` reads an index on `column` and `workerId`. */
const SORT_ORDERS = {
  name: {
    column: sql`worker.full_name`,
    workerId: sql`worker.id`,
    cursorSchema: z.tuple([storableString, idField, z.int()]),
    accessPath: 'inNameOrder',
  },
  salary: { column: sql`pay.base_salary_hundredths`, ...PAY_ORDER },
  compaRatio: { column: sql`pay.compa_ratio_hundredths`, ...PAY_ORDER },
} as const;

export interface CountedPage<Item> extends Page<Item> {
  total: number;
}

interface ListOptions extends PageQuery, Partial<ListSort> {
  /** The result of `countSelection`, which a caller may have cached. */
  total: number;
  /** Further columns of each item. */
  columns?: Sql;
  /** Columns that only the page's rows evaluate. They refer to `worker_id` and `columns` through `listed`. */
  pageColumns?: Sql;
  /** Records that only `columns` needs. */
  records?: Selection['records'];
}

interface ListedRow extends WorkerRow {
  sortKey: string | number;
  rowId: number;
}

/** One page of a selection, with each worker in the job that the selection counts. */
export async function listSelection<Item extends ListedWorker>(
  selection: Selection,
  { total, cursor, limit, sort = 'name', order = 'asc', columns, pageColumns, records }: ListOptions,
): Promise<CountedPage<Item>> {
  const { tenantId, today, viewer } = selection.population.context;
  const { column, workerId, cursorSchema, accessPath } = SORT_ORDERS[sort];
  const after = decodeCursor(cursor, cursorSchema);
  const usesIndexOrder = isReadInIndexOrder(total);
  const population = usesIndexOrder
    ? { ...selection.population, accessPath, usesFacts: false }
    : selection.population;
  const comparisonOperator = raw(order === 'asc' ? '>' : '<');
  // The first comparison is implied by the second, and gives the index its start position.
  const afterCursor =
    after &&
    sql`
    WHERE (sort_key, worker_id) ${comparisonOperator}= (${after[0]}, ${after[1]})
      AND (sort_key, worker_id, row_id) ${comparisonOperator} (${join(after)})`;
  const inOrder = raw(`ORDER BY sort_key ${order}, worker_id ${order}, row_id ${order}`);
  // OFFSET 0 stops the planner from reading the tenant's whole index for the order of a short list.
  const selectPage = sql`
    SELECT * FROM (
      SELECT ${column} AS sort_key, ${workerId} AS worker_id, job.id AS row_id, job.job_title, job.job_level,
             job.org_unit_id ${columns ? sql`, ${columns}` : empty}
      ${buildFromClause({ ...selection, population, records: { ...selection.records, ...records } })}
      ${usesIndexOrder ? empty : sql`OFFSET 0`}
    ) selected ${afterCursor ?? empty} ${inOrder} LIMIT ${limit + 1}`;
  const statement = sql`
    SELECT listed.*, ${selectWorkerColumns(today, 'listed')}
           ${pageColumns ? sql`, ${pageColumns}` : empty}
    FROM (${selectPage}) listed,
         LATERAL (SELECT * FROM workers WHERE tenant_id = ${tenantId} AND id = listed.worker_id OFFSET 0) worker
    ${inOrder}`;
  const rows = await queryPopulation<Item & ListedRow>(population, statement);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [String(row.sortKey), row.id, row.rowId]);
  return { items: items.map((worker) => redactWorker(viewer, worker)), nextCursor, total };
}
