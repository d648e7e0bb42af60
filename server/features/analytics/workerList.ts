import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { ListedWorker } from '@/domain/api/analytics';
import type { ListSort } from '@/domain/api/analyticsFilters';
import { storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { redactWorker, selectWorkerColumns, type WorkerRow } from '@/server/features/workers/queries';
import { buildPage, decodeCursor } from '@/server/platform/pagination';
import { buildFromClause, queryPopulation, type Population, type Selection } from './population';

/** From this length on, a list fills a page sooner by reading workers in name order than by sorting. */
const MIN_ROWS_FOR_NAME_INDEX = 1000;

const integerText = z.string().regex(/^\d{1,18}$/);

const SORT_KEYS = {
  name: { column: sql`worker.full_name`, schema: storableString },
  salary: { column: sql`pay.base_salary_hundredths`, schema: integerText },
  compaRatio: { column: sql`pay.compa_ratio_hundredths`, schema: integerText },
};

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
  const { column, schema } = SORT_KEYS[sort];
  const after = decodeCursor(cursor, z.tuple([schema, z.int()]));
  const usesNameIndex = sort === 'name' && total >= MIN_ROWS_FOR_NAME_INDEX;
  const population: Population = usesNameIndex
    ? { ...selection.population, accessPath: 'fromWorkers' }
    : selection.population;
  const follows = raw(order === 'asc' ? '>' : '<');
  // The comparison of `column` alone is implied by the other, and gives an index its start position.
  const statement = sql`
    SELECT job.id AS row_id, ${column}::text AS sort_value ${buildFromClause({ ...selection, population })}
    ${after ? sql`AND ${column} ${follows}= ${after[0]} AND (${column}, job.id) ${follows} (${after[0]}, ${after[1]})` : empty}
    ORDER BY ${column} ${raw(order)}, job.id ${raw(order)} LIMIT ${limit + 1}`;
  const rows = await queryPopulation<{ rowId: number; sortValue: string }>(population, statement);
  return buildPage(rows, limit, (row) => [row.sortValue, row.rowId]);
}

/** One page of a selection. Only the page's own rows are joined to everything that an item shows. */
export async function listSelection<Item extends ListedWorker>(
  selection: Selection,
  options: ListOptions,
): Promise<CountedPage<Item>> {
  const { db, today, viewer } = selection.population.context;
  const { items, nextCursor } = await loadRowIdPage(selection, options);
  const rowIds = items.map(({ rowId }) => rowId);
  const pageRows = buildFromClause({
    population: { ...selection.population, accessPath: 'fromJobs', orgUnitIds: undefined },
    records: { ...selection.records, ...options.records },
    condition: sql`job.id = ANY(${rowIds}::bigint[])`,
  });
  // The columns of the job period replace the worker's current ones of the same name.
  const workers = await db.queryRows<Item & WorkerRow>(sql`
    SELECT ${selectWorkerColumns(today)}, job.id AS row_id, job.job_title, job.job_level, job.org_unit_id,
           (SELECT name FROM org_units WHERE tenant_id = job.tenant_id AND id = job.org_unit_id) AS org_unit_name
           ${options.columns ? sql`, ${options.columns}` : empty}
    ${pageRows} ORDER BY array_position(${rowIds}::bigint[], job.id)`);
  return { items: workers.map((worker) => redactWorker(viewer, worker)), nextCursor, total: options.total };
}
