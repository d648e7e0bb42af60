import { swirlRoutes, type SwirlQuery, type SwirlView } from '@/domain/api/swirl';
import { canReadProfile } from '@/domain/rules/permissions';
import { defineCachedEndpoint, loadCached } from '@/server/features/analytics/cache';
import { authorizeForWorker } from '@/server/features/workers/relation';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { RuleError } from '@/server/platform/errors';
import { loadCurrentRing } from './currentRing';
import { loadManagerChain } from './managerChain';
import { loadPastRing } from './pastRing';

async function loadSwirlView(
  context: ViewerContext,
  { date = context.today, ...query }: SwirlQuery,
): Promise<SwirlView> {
  // A future view would reveal scheduled exits.
  if (date > context.today) throw new RuleError('future_date', 'Choose today or an earlier date.', 'date');
  const isPast = date < context.today;
  const [chain, ring] = await Promise.all([
    query.centerId ? loadManagerChain(context, query.centerId, date) : [],
    isPast ? loadPastRing(context, query, date) : loadCurrentRing(context, query),
    query.reportId && authorizeForWorker(context, query.reportId, canReadProfile, 'reportId'),
  ]);
  const center = chain.find(({ id }) => id === query.centerId) ?? null;
  if (query.centerId && (!center || (!isPast && center.employment === 'exited'))) {
    throw new RuleError('not_in_org_chart', 'This worker is not in the org chart.', 'centerId');
  }
  const managers = chain
    .slice(0, -1)
    .filter(({ employment }) => (isPast ? employment === 'employed' : employment !== 'exited'));
  return { ...ring, center, managers };
}

export const swirlEndpoints: Endpoint[] = [
  defineCachedEndpoint(swirlRoutes.getSwirlView, loadSwirlView),

  defineEndpoint(swirlRoutes.listReports, async (context, { params, query: { page } }) => {
    const query = { centerId: params.id, page };
    const [, ring] = await Promise.all([
      authorizeForWorker(context, params.id, canReadProfile),
      loadCached(context, [swirlRoutes.listReports.path, query], () => loadCurrentRing(context, query)),
    ]);
    return { items: ring.page === page ? ring.items : [], total: ring.total };
  }),
];
