import { lensRoutes } from '@/domain/api/lenses';
import { defineCachedEndpoint } from '@/server/features/analytics/cache';
import { defineCompensationSelection } from '@/server/features/analytics/compensation';
import { defineTalentSelection } from '@/server/features/analytics/talent';
import { defineWorkforceSelection } from '@/server/features/analytics/workforce';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { loadBranchMatches } from './branchMatches';
import { listLensWorkers, loadCachedLens, loadLensView } from './lensView';

export const lensEndpoints: Endpoint[] = [
  defineEndpoint(lensRoutes.getLens, (context, { params: { lens }, query }) =>
    loadCachedLens(context, lens, ['lensView', query], () => loadLensView(context, lens, query)),
  ),
  defineEndpoint(lensRoutes.listLensWorkers, (context, { params: { lens }, query }) =>
    listLensWorkers(context, lens, query),
  ),
  defineCachedEndpoint(lensRoutes.getWorkforceBranches, async (context, query) =>
    loadBranchMatches(await defineWorkforceSelection(context, query), query),
  ),
  defineCachedEndpoint(lensRoutes.getCompensationBranches, async (context, query) =>
    loadBranchMatches(await defineCompensationSelection(context, query), query),
  ),
  defineCachedEndpoint(lensRoutes.getTalentBranches, async (context, query) =>
    loadBranchMatches(await defineTalentSelection(context, query), query),
  ),
];
