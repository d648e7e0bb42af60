import { swirlRoutes } from '@/domain/api/swirl';
import { canReadProfile } from '@/domain/rules/permissions';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { loadCurrentRingPage } from './currentRing';

export const swirlEndpoints: Endpoint[] = [
  defineEndpoint(swirlRoutes.listReports, async (context, { params, query }) => {
    await authorizeForWorker(context, params.id, canReadProfile);
    return loadCurrentRingPage(context, params.id, query.page);
  }),
];
