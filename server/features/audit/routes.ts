import { auditRoutes } from '@/domain/api/audit';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertAuditedWorker, listAuditEntries } from './queries';

export const auditEndpoints: Endpoint[] = [
  defineEndpoint(auditRoutes.listAuditEntries, async (context, { query }) => {
    const [page] = await Promise.all([
      listAuditEntries(context, query),
      query.workerId && assertAuditedWorker(context, query.workerId, 'workerId'),
      query.actorId && assertAuditedWorker(context, query.actorId, 'actorId'),
    ]);
    return page;
  }),
];
