import { analyticsRoutes } from '@/domain/api/analytics';
import type { Endpoint } from '@/server/platform/endpoint';
import { defineCachedEndpoint } from './cache';
import { listCompensationWorkers, loadCompensationPanel } from './compensation';
import { listOpenPositions } from './openPositions';
import { listOrgUnitOptions } from './orgUnitOptions';
import { listTalentWorkers, loadTalentPanel } from './talent';
import { listWorkforceWorkers, loadWorkforcePanel } from './workforce';

export const analyticsEndpoints: Endpoint[] = [
  defineCachedEndpoint(analyticsRoutes.getWorkforcePanel, loadWorkforcePanel),
  defineCachedEndpoint(analyticsRoutes.listWorkforceWorkers, listWorkforceWorkers),
  defineCachedEndpoint(analyticsRoutes.listOpenPositions, listOpenPositions),
  defineCachedEndpoint(analyticsRoutes.getCompensationPanel, loadCompensationPanel),
  defineCachedEndpoint(analyticsRoutes.listCompensationWorkers, listCompensationWorkers),
  defineCachedEndpoint(analyticsRoutes.getTalentPanel, loadTalentPanel),
  defineCachedEndpoint(analyticsRoutes.listTalentWorkers, listTalentWorkers),
  defineCachedEndpoint(analyticsRoutes.listOrgUnitOptions, listOrgUnitOptions),
];
