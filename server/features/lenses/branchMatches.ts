import filter from 'lodash/filter';
import sumBy from 'lodash/sumBy';
import sql from 'sql-template-tag';
import type { BranchMatches, RingPageQuery } from '@/domain/api/lenses';
import { buildFromClause, queryPopulation, type Selection } from '@/server/features/analytics/population';
import { loadCurrentRingNodes } from '@/server/features/swirl/currentRing';
import { isActive, isBelowPath } from '@/server/features/workers/conditions';
import { assignGroupsToNodes, loadCenterPath, selectPathBucket, type PathGroup } from './ringNodes';

interface MatchGroup extends PathGroup {
  isActive: boolean;
  isCenter: boolean;
  isBelowCenter: boolean;
}

/**
 * Locates the workers of an analytics list on a ring page. The viewer's own node and those above it
 * get a count too, which tells them nothing new: it holds only workers whom they oversee.
 */
export async function loadBranchMatches(
  selection: Selection,
  ringPage: RingPageQuery,
): Promise<BranchMatches> {
  const { context } = selection.population;
  const [centerPath = '', nodes] = await Promise.all([
    loadCenterPath(context, ringPage.centerId),
    loadCurrentRingNodes(context, ringPage),
  ]);
  const statement = sql`
    SELECT ${selectPathBucket(nodes)} AS path_bucket, ${isActive('worker', context.today)} AS is_active,
           worker.path = ${centerPath} AS is_center, ${isBelowPath('worker', centerPath)} AS is_below_center, count(*)
    FROM (SELECT DISTINCT worker.path, worker.exit_date ${buildFromClause(selection)}) worker
    GROUP BY 1, 2, 3, 4`;
  const groups = await queryPopulation<MatchGroup>(selection.population, statement);
  const activeGroups = filter(groups, { isActive: true });
  return {
    total: sumBy(groups, 'count'),
    leaverCount: sumBy(filter(groups, { isActive: false }), 'count'),
    teamCount: sumBy(filter(activeGroups, { isBelowCenter: true }), 'count'),
    isCenterMatch: activeGroups.some(({ isCenter }) => isCenter),
    nodes: assignGroupsToNodes(nodes, activeGroups)
      .filter(({ branchGroups }) => branchGroups.length > 0)
      .map(({ workerId, ownGroup, branchGroups }) => ({
        workerId,
        count: sumBy(branchGroups, 'count'),
        isMatch: ownGroup !== undefined,
      })),
  };
}
