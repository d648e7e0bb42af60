import { analyticsRoutes } from '@/domain/api/analytics';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { defineCachedEndpoint } from './cache';
import { listCompensationWorkers, loadCompensationPanel } from './compensation';
import { listOpenPositions } from './openPositions';
import { listOrgUnitOptions } from './orgUnitOptions';
import { listTalentWorkers, loadTalentPanel } from './talent';
import { listWorkforceWorkers, loadWorkforcePanel } from './workforce';

export const analyticsEndpoints: Endpoint[] = [
  defineCachedEndpoint(analyticsRoutes.getWorkforcePanel, loadWorkforcePanel),
  defineEndpoint(analyticsRoutes.listWorkforceWorkers, (context, { query }) =>
    listWorkforceWorkers(context, query),
  ),
  defineCachedEndpoint(analyticsRoutes.listOpenPositions, listOpenPositions),
  defineCachedEndpoint(analyticsRoutes.getCompensationPanel, loadCompensationPanel),
  defineEndpoint(analyticsRoutes.listCompensationWorkers, (context, { query }) =>
    listCompensationWorkers(context, query),
  ),
  defineCachedEndpoint(analyticsRoutes.getTalentPanel, loadTalentPanel),
  defineEndpoint(analyticsRoutes.listTalentWorkers, (context, { query }) =>
    listTalentWorkers(context, query),
  ),
  defineCachedEndpoint(analyticsRoutes.listOrgUnitOptions, listOrgUnitOptions),
];
