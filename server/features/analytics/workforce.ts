import sumBy from 'lodash/sumBy';
import sql, { type Sql } from 'sql-template-tag';
import type { WorkforcePanel, WorkforceWorker } from '@/domain/api/analytics';
import { ALL_MONTHS, type PanelFilters, type WorkforceListFilters } from '@/domain/api/analyticsFilters';
import type { PageQuery } from '@/domain/api/pagination';
import { calculateTurnover } from '@/domain/rules/analytics';
import { addDays, getLastDayOf } from '@/domain/rules/dates';
import { getTrendStart, listTrendMonthStarts } from '@/domain/rules/periods';
import { coversDate } from '@/server/features/workers/jobHistory';
import type { ViewerContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { loadCached } from './cache';
import { countVisibleOpenPositions } from './openPositions';
import {
  buildFromClause,
  buildPanelHeader,
  countSelection,
  definePopulation,
  isAmong,
  queryAggregates,
  queryPopulation,
  selectEmployed,
  type Population,
  type Selection,
} from './population';
import { loadUnitBars } from './unitBars';
import { listSelection, type CountedPage } from './workerList';

/** Job periods by the months of their bounds: 1 to 12, or 0 before the first and 13 after the period end. */
interface JobPeriodGroup {
  startMonth: number;
  endMonth: number;
  startsWithHire: boolean;
  endsWithExit: boolean;
  count: number;
}

/** Only the job periods that start or end within the twelve months. */
function loadJobChanges(population: Population): Promise<JobPeriodGroup[]> {
  const { periodEnd } = population;
  const bounds = [...listTrendMonthStarts(periodEnd), addDays(periodEnd, 1)];
  const trendDays = sql`${getTrendStart(periodEnd)} AND ${periodEnd}`;
  const condition = sql`job.valid_from BETWEEN ${trendDays} OR job.valid_to BETWEEN ${trendDays}`;
  const statement = sql`
    SELECT width_bucket(job.valid_from, ${bounds}::date[]) AS start_month,
           width_bucket(job.valid_to, ${bounds}::date[]) AS end_month,
           job.starts_with_hire, job.ends_with_exit, count(*)
    ${buildFromClause({ population, condition })} GROUP BY 1, 2, 3, 4`;
  return queryPopulation(population, statement);
}

/** A month's headcount is `finalHeadcount` with every later change undone. */
function buildMonths(
  periodEnd: string,
  finalHeadcount: number,
  changes: JobPeriodGroup[],
): WorkforcePanel['months'] {
  const countWhere = (isCounted: (group: JobPeriodGroup) => boolean): number =>
    sumBy(changes.filter(isCounted), 'count');
  return listTrendMonthStarts(periodEnd).map((monthStart, index, { length: lastMonth }) => {
    const month = index + 1;
    const laterStartCount = countWhere((group) => group.startMonth > month);
    const laterEndCount = countWhere((group) => group.endMonth > month && group.endMonth <= lastMonth);
    return {
      month: monthStart.slice(0, 7),
      hires: countWhere((group) => group.startsWithHire && group.startMonth === month),
      exits: countWhere((group) => group.endsWithExit && group.endMonth === month),
      headcount: finalHeadcount - laterStartCount + laterEndCount,
    };
  });
}

/** For each manager, as `worker_id`, the number of their direct reports who are counted. */
function selectReportCounts(population: Population): Sql {
  return sql`
    SELECT job.manager_id AS worker_id, count(*) AS report_count
    ${buildFromClause(selectEmployed(population))} GROUP BY 1`;
}

function loadSpan(population: Population): Promise<Pick<WorkforcePanel, 'managerCount' | 'averageSpan'>> {
  const workerIds = sql`SELECT job.worker_id ${buildFromClause(selectEmployed(population))}`;
  const statement = sql`
    SELECT count(*) AS manager_count, round(avg(report_count), 1) AS average_span
    FROM (${selectReportCounts(population)} OFFSET 0) manager WHERE ${isAmong(sql`manager.worker_id`, workerIds)}`;
  return queryAggregates(population, statement);
}

export async function loadWorkforcePanel(
  context: ViewerContext,
  filters: PanelFilters,
): Promise<WorkforcePanel> {
  const population = await definePopulation(context, filters);
  const [{ units, breakdown }, jobChanges, span, openPositions] = await Promise.all([
    loadUnitBars(population, filters.orgUnit),
    loadJobChanges(population),
    loadSpan(population),
    countVisibleOpenPositions(population),
  ]);
  const headcount = sumBy(units, 'headcount');
  const months = buildMonths(population.periodEnd, headcount, jobChanges);
  const hires = sumBy(months, 'hires');
  const exits = sumBy(months, 'exits');
  return {
    ...buildPanelHeader(population),
    ...span,
    headcount,
    openPositions,
    hires,
    exits,
    netChange: hires - exits,
    turnover: calculateTurnover(months),
    units,
    breakdown,
    months,
  };
}

/** The first and last counted day of `month`. Nothing after the period end is counted. */
function getCountedDays(month: string, periodEnd: string): { firstDay: string; lastDay: string } {
  if (month === ALL_MONTHS) return { firstDay: getTrendStart(periodEnd), lastDay: periodEnd };
  const firstDay = `${month}-01`;
  const monthEnd = getLastDayOf('month', firstDay);
  return { firstDay, lastDay: monthEnd < periodEnd ? monthEnd : periodEnd };
}

export async function defineWorkforceSelection(
  context: ViewerContext,
  filters: WorkforceListFilters,
): Promise<Selection> {
  const { hiredIn, exitedIn, employedIn, managers } = filters;
  if ([hiredIn, exitedIn, employedIn, managers].filter(Boolean).length > 1) {
    throw new RuleError('invalid_input', 'Use only one of hiredIn, exitedIn, employedIn and managers.');
  }
  const population = await definePopulation(context, filters);
  const isInMonth = (date: Sql, month: string): Sql => {
    const { firstDay, lastDay } = getCountedDays(month, population.periodEnd);
    return sql`${date} BETWEEN ${firstDay} AND ${lastDay}`;
  };
  if (hiredIn)
    return {
      population,
      condition: sql`job.starts_with_hire AND ${isInMonth(sql`job.valid_from`, hiredIn)}`,
    };
  if (exitedIn)
    return { population, condition: sql`job.ends_with_exit AND ${isInMonth(sql`job.valid_to`, exitedIn)}` };
  if (employedIn)
    return {
      population,
      condition: coversDate('job', getCountedDays(employedIn, population.periodEnd).lastDay),
    };
  if (!managers) return selectEmployed(population);
  const managerIds = sql`SELECT job.manager_id ${buildFromClause(selectEmployed(population))}`;
  return selectEmployed(population, {}, isAmong(sql`job.worker_id`, managerIds));
}

export async function listWorkforceWorkers(
  context: ViewerContext,
  { cursor, limit, ...filters }: WorkforceListFilters & PageQuery,
): Promise<CountedPage<WorkforceWorker>> {
  const selection = await defineWorkforceSelection(context, filters);
  const { total } = await loadCached(context, ['workforceTotal', filters], () => countSelection(selection));
  const options = { cursor, limit, total };
  if (filters.hiredIn)
    return listSelection(selection, { ...options, columns: sql`job.valid_from AS event_date` });
  if (filters.exitedIn)
    return listSelection(selection, { ...options, columns: sql`job.valid_to AS event_date` });
  if (!filters.managers) return listSelection(selection, options);
  const reports = selectReportCounts({ ...selection.population, accessPath: 'fromJobs' });
  return listSelection(selection, { ...options, records: { reports }, columns: sql`reports.report_count` });
}
