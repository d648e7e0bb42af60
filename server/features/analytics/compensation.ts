import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import type { CompensationPanel, CompensationWorker } from '@/domain/api/analytics';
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

/** Ends a query of rows with a `currency` and its `count`. */
const MOST_USED_CURRENCY = sql`WHERE currency IS NOT NULL ORDER BY count DESC, currency LIMIT 1`;

// Salaries are counted in buckets of the median's second digit (1,000 for 68,400), few enough to merge in Node.
function loadPayStatistics(population: Population, currency: string | undefined): Promise<PayStatistics> {
  const statement = sql`
    WITH pay_group AS MATERIALIZED (
      SELECT pay.currency, job.job_level, count(*), array_agg(pay.base_salary_hundredths) AS salaries,
             array_agg(pay.compa_ratio_hundredths) AS ratios
      ${buildFromClause(selectEmployed(population, { pay: selectPay(population) }))} GROUP BY 1, 2
    ), currency_count AS (
      SELECT currency, sum(count) AS count FROM pay_group GROUP BY currency
    ), chosen AS (
      SELECT coalesce(${currency ?? null}, (SELECT currency FROM currency_count ${MOST_USED_CURRENCY})) AS currency
    ), level AS NOT MATERIALIZED (
      SELECT * FROM pay_group WHERE currency = (SELECT currency FROM chosen)
    ), medians AS (
      SELECT ${selectMedian(sql`salary`)} AS median_salary, ${selectMedian(sql`ratio`)} AS median_compa_ratio
      FROM (SELECT unnest(salaries) AS salary, unnest(ratios) AS ratio FROM level) paid
    ), summary AS MATERIALIZED (
      SELECT *, (10 ^ greatest(floor(log(median_salary * 100)) - 1, 0))::bigint AS bucket_width FROM medians
    )
    SELECT chosen.currency, summary.*,
      to_json(ARRAY(SELECT currency_count FROM currency_count ORDER BY count DESC, currency)) AS currency_counts,
      to_json(ARRAY(
        SELECT json_build_object('jobLevel', job_level, 'count', count, 'median', (
          SELECT ${selectMedian(sql`salary`)} FROM (SELECT unnest(salaries) AS salary) paid))
        FROM level ORDER BY job_level
      )) AS levels,
      to_json(ARRAY(
        SELECT json_build_object('from', bucket * bucket_width, 'count', count(*))
        FROM (SELECT unnest(salaries) / bucket_width AS bucket FROM level) paid GROUP BY bucket ORDER BY bucket
      )) AS buckets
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

/** The currency that the panel shows when it is given none. */
async function loadDefaultCurrency(
  context: ViewerContext,
  { orgUnit, period }: CompensationListFilters,
): Promise<string | null> {
  const { currency } = await loadCached(context, ['defaultCurrency', orgUnit, period], async () => {
    const population = await definePopulation(context, { orgUnit, period });
    const fromEmployed = buildFromClause(selectEmployed(population, { pay: selectPay(population) }));
    const statement = sql`
      SELECT (SELECT currency FROM (SELECT pay.currency, count(*) ${fromEmployed} GROUP BY 1) currency_count
              ${MOST_USED_CURRENCY})`;
    return queryAggregates<{ currency: string | null }>(population, statement);
  });
  return currency;
}

export async function defineCompensationSelection(
  context: ViewerContext,
  filters: CompensationListFilters,
): Promise<Selection> {
  const { salaryFrom, salaryTo, noRecord } = filters;
  const population = await definePopulation(context, filters);
  const condition = joinConditions([
    noRecord
      ? sql`pay.currency IS NULL`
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
