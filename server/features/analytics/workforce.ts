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

interface Structure extends Pick<WorkforcePanel, 'managerCount' | 'averageSpan'> {
  /** The direct members of each org unit that has any, by its id. */
  memberCounts: Record<string, number>;
}

/** A manager counts when they and at least one of their direct reports are counted. */
function loadStructure(population: Population): Promise<Structure> {
  const fromEmployed = buildFromClause(selectEmployed(population));
  const memberCounts = sql`SELECT org_unit_id, sum(member_count) AS member_count FROM team GROUP BY 1`;
  const statement = sql`
    WITH team AS MATERIALIZED (
      SELECT job.org_unit_id, job.manager_id, count(*)::integer AS member_count ${fromEmployed} GROUP BY 1, 2
    ), manager AS MATERIALIZED (
      SELECT job.worker_id ${fromEmployed} AND ${isAmong(sql`job.worker_id`, sql`SELECT manager_id FROM team`)}
    )
    SELECT count(*) AS manager_count, round((
             SELECT sum(member_count)::numeric FROM team WHERE ${isAmong(sql`manager_id`, sql`TABLE manager`)}
           ) / nullif(count(*), 0), 1) AS average_span,
           (SELECT coalesce(json_object_agg(org_unit_id, member_count), '{}') FROM (${memberCounts}) unit)
             AS member_counts
    FROM manager`;
  return queryAggregates(population, statement);
}

export async function loadWorkforcePanel(
  context: ViewerContext,
  filters: PanelFilters,
): Promise<WorkforcePanel> {
  const population = await definePopulation(context, filters);
  const [{ memberCounts, ...span }, jobChanges, openPositions] = await Promise.all([
    loadStructure(population),
    loadJobChanges(population),
    countVisibleOpenPositions(population),
  ]);
  const { units, breakdown } = await loadUnitBars(context, memberCounts, filters.orgUnit);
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
  const reports = selectEmployed({ ...selection.population, accessPath: 'fromJobs', usesFacts: false });
  const reportCount = sql`SELECT count(*) ${buildFromClause(reports)} AND job.manager_id = listed.worker_id`;
  return listSelection(selection, { ...options, pageColumns: sql`(${reportCount}) AS report_count` });
}
