import { grantRoutes } from '@/domain/api/grants';
import { loadTimeOffType } from '@/server/features/timeOffTypes/queries';
import { loadWorker } from '@/server/features/workers/queries';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { planBulkGrant, planGrantCopy } from './bulkPlans';
import { applyBulkAction, previewPlan } from './bulkWrites';
import { listGrants, loadGrant } from './queries';
import { createGrant, deleteGrant, updateGrant } from './writes';

export const grantEndpoints: Endpoint[] = [
  defineEndpoint(grantRoutes.listGrants, async (context, { query }) => {
    const [page] = await Promise.all([
      listGrants(context, query),
      query.workerId && loadWorker(context, query.workerId, 'workerId'),
      query.typeId && loadTimeOffType(context, query.typeId, 'typeId'),
    ]);
    return page;
  }),
  defineEndpoint(grantRoutes.createGrant, (context, { body }) => createGrant(context, body)),
  defineEndpoint(grantRoutes.getGrant, (context, { params }) => loadGrant(context, params.id)),
  defineEndpoint(grantRoutes.updateGrant, (context, { params, body }) =>
    updateGrant(context, params.id, body),
  ),
  defineEndpoint(grantRoutes.deleteGrant, (context, { params }) => deleteGrant(context, params.id)),
  defineEndpoint(grantRoutes.previewBulkGrant, async (context, { query }) =>
    previewPlan(context, await planBulkGrant(context, query)),
  ),
  defineEndpoint(grantRoutes.applyBulkGrant, (context, { body }) =>
    applyBulkAction(context, body, planBulkGrant),
  ),
  defineEndpoint(grantRoutes.previewGrantCopy, async (context, { query }) =>
    previewPlan(context, await planGrantCopy(context, query)),
  ),
  defineEndpoint(grantRoutes.applyGrantCopy, (context, { body }) =>
    applyBulkAction(context, body, planGrantCopy),
  ),
];
