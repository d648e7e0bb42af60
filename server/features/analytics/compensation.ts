import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import { analyticsRoutes, type CompensationPanel, type CompensationWorker } from '@/domain/api/analytics';
import type {
  CompensationListFilters,
  CompensationPanelFilters,
  ListSort,
} from '@/domain/api/analyticsFilters';
import type { PageQuery } from '@/domain/api/pagination';
import { fromHundredths, toHundredths } from '@/domain/rules/decimals';
import { buildSalaryHistogram, type SalaryBucket } from '@/domain/rules/salaryHistogram';
import type { ViewerContext } from '@/server/platform/context';
import { loadCached } from './cache';
import {
  buildFromClause,
  buildPanelHeader,
  countSelection,
  definePopulation,
  joinConditions,
  queryAggregates,
  selectEmployed,
  type Population,
  type Selection,
} from './population';
import { PAY_COLUMNS, selectMedian, selectPay } from './records';
import { listSelection, type CountedPage } from './workerList';

interface PayStatistics extends Pick<
  CompensationPanel,
  'currency' | 'medianSalary' | 'medianCompaRatio' | 'levels'
> {
  /** Most used first. The null currency counts the workers without a record. */
  currencyCounts: { currency: string | null; count: number }[];
  bucketWidth: number;
  buckets: SalaryBucket[];
}

// Salaries are counted in buckets of the median's second digit (1,000 for 68,400), few enough to merge in Node.
function loadPayStatistics(population: Population, currency: string | undefined): Promise<PayStatistics> {
  const statement = sql`
    WITH employed AS MATERIALIZED (
      SELECT pay.base_salary_hundredths AS salary, pay.compa_ratio_hundredths AS ratio, job.job_level, pay.currency
      ${buildFromClause(selectEmployed(population, { pay: selectPay(population) }))}
    ), currency_count AS (
      SELECT currency, count(*) FROM employed GROUP BY currency
    ), chosen AS (
      SELECT coalesce(${currency ?? null}, (
        SELECT currency FROM currency_count WHERE currency IS NOT NULL ORDER BY count DESC, currency LIMIT 1
      )) AS currency
    ), paid AS NOT MATERIALIZED (
      SELECT * FROM employed WHERE currency = (SELECT currency FROM chosen)
    ), medians AS (
      SELECT ${selectMedian(sql`salary`)} AS median_salary, ${selectMedian(sql`ratio`)} AS median_compa_ratio FROM paid
    ), summary AS MATERIALIZED (
      SELECT *, (10 ^ greatest(floor(log(median_salary * 100)) - 1, 0))::bigint AS bucket_width FROM medians
    )
    SELECT chosen.currency, summary.*,
      ARRAY(SELECT to_json(currency_count) FROM currency_count ORDER BY count DESC, currency) AS currency_counts,
      ARRAY(
        SELECT json_build_object('jobLevel', job_level, 'median', ${selectMedian(sql`salary`)}, 'count', count(*))
        FROM paid GROUP BY job_level ORDER BY job_level
      ) AS levels,
      ARRAY(
        SELECT json_build_object('from', salary / bucket_width * bucket_width, 'count', count(*))
        FROM paid GROUP BY salary / bucket_width ORDER BY salary / bucket_width
      ) AS buckets
    FROM chosen, summary`;
  return queryAggregates(population, statement);
}

export async function loadCompensationPanel(
  context: ViewerContext,
  filters: CompensationPanelFilters,
): Promise<CompensationPanel> {
  const population = await definePopulation(context, filters);
  const { currencyCounts, buckets, bucketWidth, ...figures } = await loadPayStatistics(
    population,
    filters.currency,
  );
  return {
    ...buildPanelHeader(population),
    ...figures,
    headcount: sumBy(currencyCounts, 'count'),
    currencies: currencyCounts.flatMap(({ currency }) => currency ?? []),
    paidCount: sumBy(buckets, 'count'),
    noRecordCount: currencyCounts.find(({ currency }) => currency === null)?.count ?? 0,
    histogram: buildSalaryHistogram(buckets, bucketWidth).map(({ from, to, count }) => ({
      from: fromHundredths(from),
      to: fromHundredths(to),
      count,
    })),
  };
}

/** The currency that the panel shows when it is given none. It shares the cache entry of the panel's route. */
async function loadDefaultCurrency(
  context: ViewerContext,
  { orgUnit, period }: CompensationListFilters,
): Promise<string | null> {
  const filters = { orgUnit, period };
  const panel = await loadCached(context, [analyticsRoutes.getCompensationPanel.path, filters], () =>
    loadCompensationPanel(context, filters),
  );
  return panel.currency;
}

export async function defineCompensationSelection(
  context: ViewerContext,
  filters: CompensationListFilters,
): Promise<Selection> {
  const { salaryFrom, salaryTo, noRecord } = filters;
  const population = await definePopulation(context, filters);
  const condition = joinConditions([
    noRecord
      ? sql`pay.worker_id IS NULL`
      : sql`pay.currency = ${filters.currency ?? (await loadDefaultCurrency(context, filters))}`,
    salaryFrom !== undefined && sql`pay.base_salary_hundredths >= ${toHundredths(salaryFrom)}`,
    salaryTo !== undefined && sql`pay.base_salary_hundredths < ${toHundredths(salaryTo)}`,
  ]);
  return selectEmployed(population, { pay: selectPay(population) }, condition);
}

export async function listCompensationWorkers(
  context: ViewerContext,
  { cursor, limit, sort, order, ...filters }: CompensationListFilters & ListSort & PageQuery,
): Promise<CountedPage<CompensationWorker>> {
  const selection = await defineCompensationSelection(context, filters);
  const { total } = await loadCached(context, ['compensationTotal', filters], () =>
    countSelection(selection),
  );
  return listSelection(selection, {
    cursor,
    limit,
    total,
    sort: filters.noRecord ? 'name' : sort,
    order,
    columns: PAY_COLUMNS,
  });
}
