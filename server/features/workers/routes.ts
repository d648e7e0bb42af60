import { workerRoutes } from '@/domain/api/workers';
import { canReadProfile } from '@/domain/rules/permissions';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { ForbiddenError } from '@/server/platform/errors';
import { isActiveInOrgUnit } from './conditions';
import { listWorkersByName, searchWorkersByName } from './lists';
import { loadWorker, redactWorker, selectWorkerColumns } from './queries';
import { getRelation } from './relation';

export const workerEndpoints: Endpoint[] = [
  defineEndpoint(workerRoutes.searchWorkers, async (context, { query }) => {
    const { today } = context;
    const selection = { columns: selectWorkerColumns(today), condition: isActiveInOrgUnit('worker', today) };
    const page = query.q
      ? await searchWorkersByName(context, selection, query)
      : await listWorkersByName(context, selection, query);
    return { ...page, items: page.items.map((worker) => redactWorker(context.viewer, worker)) };
  }),

  defineEndpoint(workerRoutes.getWorker, async (context, { params }) => {
    const worker = await loadWorker(context, params.id);
    const relation = getRelation(context.viewer, worker);
    if (!canReadProfile(relation)) throw new ForbiddenError();
    return { ...redactWorker(context.viewer, worker), isInScope: relation.isInScope };
  }),
];
