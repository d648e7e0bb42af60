import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { ListedWorker } from '@/domain/api/analytics';
import type { ListSort } from '@/domain/api/analyticsFilters';
import { idField, storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { redactWorker, selectWorkerColumns, type WorkerRow } from '@/server/features/workers/queries';
import { buildPage, decodeCursor } from '@/server/platform/pagination';
import { buildFromClause, queryPopulation, type Population, type Selection } from './population';

/** From this length on, a list fills a page sooner by reading an index in order than by sorting. */
const MIN_ROWS_FOR_INDEX_ORDER = 1000;

const integerText = z.string().regex(/^\d{1,18}$/);

const PAY_ORDER = { workerId: sql`pay.worker_id`, schema: integerText, accessPath: 'inPayOrder' } as const;

/** `accessPath` reads an index on `column` and `workerId`. */
const SORT_ORDERS = {
  name: {
    column: sql`worker.full_name`,
    workerId: sql`worker.id`,
    schema: storableString,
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
  /** Records that only `columns` needs. */
  records?: Selection['records'];
}

async function loadRowIdPage(
  selection: Selection,
  { total, cursor, limit, sort = 'name', order = 'asc' }: ListOptions,
): Promise<Page<{ rowId: number }>> {
  const { column, workerId, schema, accessPath } = SORT_ORDERS[sort];
  const after = decodeCursor(cursor, z.tuple([schema, idField, z.int()]));
  const usesIndexOrder = total >= MIN_ROWS_FOR_INDEX_ORDER;
  const population = usesIndexOrder ? { ...selection.population, accessPath } : selection.population;
  const comparisonOperator = raw(order === 'asc' ? '>' : '<');
  // The first comparison is implied by the second, and gives the index its start position.
  const afterCursor =
    after &&
    sql`
    WHERE (sort_key, worker_id) ${comparisonOperator}= (${after[0]}, ${after[1]})
      AND (sort_key, worker_id, row_id) ${comparisonOperator} (${join(after)})`;
  // OFFSET 0 stops the planner from reading the tenant's whole index for the order of a short list.
  const statement = sql`
    SELECT sort_key::text AS sort_value, worker_id, row_id FROM (
      SELECT ${column} AS sort_key, ${workerId} AS worker_id, job.id AS row_id
      ${buildFromClause({ ...selection, population })} ${usesIndexOrder ? empty : sql`OFFSET 0`}
    ) listed ${afterCursor ?? empty}
    ORDER BY sort_key ${raw(order)}, worker_id ${raw(order)}, row_id ${raw(order)} LIMIT ${limit + 1}`;
  const rows = await queryPopulation<{ sortValue: string; workerId: string; rowId: number }>(
    population,
    statement,
  );
  return buildPage(rows, limit, (row) => [row.sortValue, row.workerId, row.rowId]);
}

/** One page of a selection. Only the page's own rows are joined to everything that an item shows. */
export async function listSelection<Item extends ListedWorker>(
  selection: Selection,
  options: ListOptions,
): Promise<CountedPage<Item>> {
  const { today, viewer } = selection.population.context;
  const { items, nextCursor } = await loadRowIdPage(selection, options);
  const rowIds = items.map(({ rowId }) => rowId);
  const population: Population = { ...selection.population, accessPath: 'fromJobs', orgUnitIds: undefined };
  const pageRows = buildFromClause({
    population,
    records: { ...selection.records, ...options.records },
    condition: sql`job.id = ANY(${rowIds}::bigint[])`,
  });
  // The columns of the job period replace the worker's current ones of the same name.
  const statement = sql`
    SELECT ${selectWorkerColumns(today)}, job.id AS row_id, job.job_title, job.job_level, job.org_unit_id,
           (SELECT name FROM org_units WHERE tenant_id = job.tenant_id AND id = job.org_unit_id) AS org_unit_name
           ${options.columns ? sql`, ${options.columns}` : empty}
    ${pageRows} ORDER BY array_position(${rowIds}::bigint[], job.id)`;
  const workers = await queryPopulation<Item & WorkerRow>(population, statement);
  return { items: workers.map((worker) => redactWorker(viewer, worker)), nextCursor, total: options.total };
}
