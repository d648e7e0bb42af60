import filter from 'lodash/filter';
import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import type { BandCounts, LensView, LensWorker, LensWorkersQuery, RingPageQuery } from '@/domain/api/lenses';
import { LENS_BANDS, type DataLens, type LensBand } from '@/domain/rules/lenses';
import { loadCached, loadCachedByActivity } from '@/server/features/analytics/cache';
import {
  buildFromClause,
  countSelection,
  definePopulation,
  queryPopulation,
  selectEmployed,
} from '@/server/features/analytics/population';
import { selectMedian } from '@/server/features/analytics/records';
import { listSelection, type CountedPage } from '@/server/features/analytics/workerList';
import { loadCurrentRingNodes } from '@/server/features/swirl/currentRing';
import type { Viewer, ViewerContext } from '@/server/platform/context';
import { ForbiddenError } from '@/server/platform/errors';
import { LENS_DEFINITIONS } from './definitions';
import { assignGroupsToNodes, loadCenterPath, selectPathBucket, type PathGroup } from './ringNodes';

interface BandGroup extends PathGroup {
  band: LensBand;
  /** The group's workers report directly to a node of the page. */
  isNodeReport: boolean | null;
  /** Of the whole team, under the Pay lens. */
  medianCompaRatio: number | null;
}

export function loadCachedLens<Result extends object>(
  context: ViewerContext,
  lens: DataLens,
  keyParts: unknown[],
  loadResult: () => Promise<Result>,
): Promise<Result> {
  const load = lens === 'away' ? loadCachedByActivity : loadCached;
  return load(context, [...keyParts, lens], loadResult);
}

/** A viewer oversees either every node of a ring or none. */
function overseesTeam(viewer: Viewer, centerPath = ''): boolean {
  return viewer.role === 'admin' || centerPath.startsWith(viewer.path);
}

function countBands(lens: DataLens, groups: BandGroup[]): BandCounts {
  return LENS_BANDS[lens].map((band) => ({ band, count: sumBy(filter(groups, { band }), 'count') }));
}

export async function loadLensView(
  context: ViewerContext,
  lens: DataLens,
  ringPage: RingPageQuery,
): Promise<LensView> {
  const [teamPath, nodes] = await Promise.all([
    loadCenterPath(context, ringPage.centerId),
    loadCurrentRingNodes(context, ringPage),
  ]);
  if (!overseesTeam(context.viewer, teamPath)) return { legend: null, medianCompaRatio: null, nodes: [] };

  const population = await definePopulation(context, { teamPath });
  const { records, band } = LENS_DEFINITIONS[lens](population);
  const statement = sql`
    WITH band_group AS (
      SELECT ${selectPathBucket(nodes)} AS path_bucket, ${band} AS band,
             job.manager_id = ANY(${nodes.map(({ id }) => id)}::uuid[]) AS is_node_report, count(*),
             ${lens === 'pay' ? sql`array_agg(pay.compa_ratio_hundredths)` : sql`NULL::bigint[]`} AS ratios
      ${buildFromClause(selectEmployed(population, records))} GROUP BY 1, 2, 3
    )
    SELECT path_bucket, band, is_node_report, count,
           (SELECT ${selectMedian(sql`ratio`)} FROM (SELECT unnest(ratios) AS ratio FROM band_group) paid)
             AS median_compa_ratio
    FROM band_group`;
  const groups = await queryPopulation<BandGroup>(population, statement);
  return {
    legend: countBands(lens, groups),
    medianCompaRatio: groups[0]?.medianCompaRatio ?? null,
    nodes: assignGroupsToNodes(nodes, groups).map(({ workerId, branchGroups }) => ({
      workerId,
      bands: countBands(lens, branchGroups),
      reportBands: countBands(lens, filter(branchGroups, 'isNodeReport')),
    })),
  };
}

export async function listLensWorkers(
  context: ViewerContext,
  lens: DataLens,
  { centerId, cursor, limit, band: listedBand }: LensWorkersQuery,
): Promise<CountedPage<LensWorker>> {
  const teamPath = await loadCenterPath(context, centerId);
  if (!overseesTeam(context.viewer, teamPath)) throw new ForbiddenError();
  const population = await definePopulation(context, { teamPath });
  const { records, band, listColumns } = LENS_DEFINITIONS[lens](population);
  const selection = selectEmployed(population, records, sql`${band} = ${listedBand}`);
  const { total } = await loadCachedLens(context, lens, ['lensTotal', teamPath, listedBand], () =>
    countSelection(selection),
  );
  const sort = lens === 'pay' && listedBand !== 'noRecord' ? 'compaRatio' : 'name';
  return listSelection(selection, { cursor, limit, total, sort, columns: listColumns });
}
