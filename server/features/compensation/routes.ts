import { compensationRoutes } from '@/domain/api/compensation';
import { canReadPayAndRatings } from '@/domain/rules/permissions';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { listWorkerCompensation } from './queries';
import { createCompensationRecord, deleteCompensationRecord, updateCompensationRecord } from './records';

export const compensationEndpoints: Endpoint[] = [
  defineEndpoint(compensationRoutes.listWorkerCompensation, async (context, { params, query }) => {
    await authorizeForWorker(context, params.id, canReadPayAndRatings);
    return listWorkerCompensation(context, params.id, query);
  }),
  defineEndpoint(compensationRoutes.createCompensationRecord, (context, { params, body }) =>
    createCompensationRecord(context, params.id, body),
  ),
  defineEndpoint(compensationRoutes.updateCompensationRecord, (context, { params, body }) =>
    updateCompensationRecord(context, params.id, body),
  ),
  defineEndpoint(compensationRoutes.deleteCompensationRecord, (context, { params }) =>
    deleteCompensationRecord(context, params.id),
  ),
];
