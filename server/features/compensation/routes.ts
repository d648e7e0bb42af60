import { compensationRoutes } from '@/domain/api/compensation';
import { canReadPayAndRatings } from '@/domain/rules/permissions';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { listCompensationRecords, loadCompensationRecord } from './queries';
import { createCompensationRecord, deleteCompensationRecord, updateCompensationRecord } from './records';

export const compensationEndpoints: Endpoint[] = [
  defineEndpoint(compensationRoutes.listCompensationRecords, async (context, { query }) => {
    if (query.workerId) await authorizeForWorker(context, query.workerId, canReadPayAndRatings, 'workerId');
    return listCompensationRecords(context, query);
  }),
  defineEndpoint(compensationRoutes.getCompensationRecord, (context, { params }) =>
    loadCompensationRecord(context, params.id),
  ),
  defineEndpoint(compensationRoutes.listWorkerCompensation, async (context, { params, query }) => {
    await authorizeForWorker(context, params.id, canReadPayAndRatings);
    return listCompensationRecords(context, { ...query, workerId: params.id });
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
