import filter from 'lodash/filter';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import sql, { type Sql } from 'sql-template-tag';
import type { TalentPanel, TalentWorker } from '@/domain/api/analytics';
import type { PanelFilters, TalentListFilters } from '@/domain/api/analyticsFilters';
import type { PageQuery } from '@/domain/api/pagination';
import { TALENT_MOVEMENTS } from '@/domain/rules/analytics';
import { getYear } from '@/domain/rules/dates';
import type { ViewerContext } from '@/server/platform/context';
import { loadCached } from './cache';
import {
  buildFromClause,
  buildPanelHeader,
  countSelection,
  definePopulation,
  joinConditions,
  queryPopulation,
  selectEmployed,
  type Population,
  type Selection,
} from './population';
import { RATING_COLUMNS, selectRating } from './records';
import { listSelection, type CountedPage } from './workerList';

const SCORES = [1, 2, 3];

function selectMovement({ periodEnd }: Population): Sql {
  return sql`
    CASE WHEN rating.year IS NULL THEN NULL
         WHEN rating.year < ${getYear(periodEnd)} THEN 'unchanged'
         WHEN previous.performance IS NULL THEN 'newlyRated'
         WHEN rating.performance + rating.potential > previous.performance + previous.potential THEN 'up'
         WHEN rating.performance + rating.potential < previous.performance + previous.potential THEN 'down'
         WHEN rating.performance <> previous.performance THEN 'sideways'
         ELSE 'unchanged' END`;
}

interface RatingGroup extends Pick<TalentWorker, 'performance' | 'potential' | 'movement'> {
  latestYear: number | null;
  count: number;
}

/** The ratings that a rating for the period's year has replaced. */
function selectPreviousRating({ context, periodEnd }: Population): Sql {
  return sql`SELECT * FROM talent_ratings WHERE tenant_id = ${context.tenantId} AND valid_to_year = ${getYear(periodEnd)}`;
}

export async function loadTalentPanel(context: ViewerContext, filters: PanelFilters): Promise<TalentPanel> {
  const population = await definePopulation(context, filters);
  const records = { rating: selectRating(population), previous: selectPreviousRating(population) };
  const statement = sql`
    SELECT rating.performance, rating.potential, ${selectMovement(population)} AS movement,
           max(rating.year) AS latest_year, count(*)
    ${buildFromClause(selectEmployed(population, records))} GROUP BY 1, 2, 3`;
  const groups = await queryPopulation<RatingGroup>(population, statement);
  const countMatches = (values: Partial<RatingGroup>): number => sumBy(filter(groups, values), 'count');
  const cells = SCORES.flatMap((potential) =>
    SCORES.map((performance) => ({
      performance,
      potential,
      count: countMatches({ performance, potential }),
    })),
  );
  return {
    ...buildPanelHeader(population),
    headcount: sumBy(groups, 'count'),
    latestRatingYear: max(groups.map(({ latestYear }) => latestYear)) ?? null,
    ratedCount: sumBy(cells, 'count'),
    unratedCount: countMatches({ performance: null }),
    cells,
    movements: TALENT_MOVEMENTS.map((movement) => ({ movement, count: countMatches({ movement }) })),
  };
}

export async function defineTalentSelection(
  context: ViewerContext,
  filters: TalentListFilters,
): Promise<Selection> {
  const { performance, potential, movement, unrated } = filters;
  const population = await definePopulation(context, filters);
  const records = {
    rating: selectRating(population),
    ...(movement && { previous: selectPreviousRating(population) }),
  };
  const condition = joinConditions([
    performance !== undefined && sql`rating.performance = ${performance}`,
    potential !== undefined && sql`rating.potential = ${potential}`,
    movement && sql`${selectMovement(population)} = ${movement}`,
    unrated !== undefined && sql`(rating.year IS NULL) = ${unrated}`,
  ]);
  return selectEmployed(population, records, condition);
}

export async function listTalentWorkers(
  context: ViewerContext,
  { cursor, limit, ...filters }: TalentListFilters & PageQuery,
): Promise<CountedPage<TalentWorker>> {
  const selection = await defineTalentSelection(context, filters);
  const { total } = await loadCached(context, ['talentTotal', filters], () => countSelection(selection));
  return listSelection(selection, {
    cursor,
    limit,
    total,
    records: { previous: selectPreviousRating(selection.population) },
    columns: sql`
      ${RATING_COLUMNS}, ${selectMovement(selection.population)} AS movement,
      previous.performance AS previous_performance, previous.potential AS previous_potential`,
  });
}
