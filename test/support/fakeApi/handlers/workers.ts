import { workerRoutes, type Worker } from '@/domain/api/workers';
import { canReadProfile, type Relation } from '@/domain/rules/permissions';
import { ForbiddenError, NotFoundError } from '@/server/platform/errors';
import type { FakeData } from '../data';
import { defineHandler, type FakeContext } from '../handler';

export function getWorker(data: FakeData, workerId: string): Worker {
  const worker = data.workers.find(({ id }) => id === workerId);
  if (!worker) throw new NotFoundError();
  return worker;
}

export function isInScopeOf(data: FakeData, worker: Worker, managerId: string): boolean {
  if (!worker.managerId) return false;
  return worker.managerId === managerId || isInScopeOf(data, getWorker(data, worker.managerId), managerId);
}

export function getRelation({ data, viewer }: FakeContext, worker: Worker): Relation {
  return {
    role: viewer.role,
    isSelf: worker.id === viewer.id,
    isInScope: isInScopeOf(data, worker, viewer.id),
  };
}

/** Returns the worker, or throws the 404 or 403 that the server would. */
export function authorizeForWorker(
  context: FakeContext,
  workerId: string,
  isAllowed: (relation: Relation) => boolean,
): Worker {
  const worker = getWorker(context.data, workerId);
  if (!isAllowed(getRelation(context, worker))) throw new ForbiddenError();
  return worker;
}

export const workerHandlers = [
  defineHandler(workerRoutes.getWorker, (context, { params }) => {
    const worker = authorizeForWorker(context, params.id, canReadProfile);
    return { ...worker, isInScope: getRelation(context, worker).isInScope };
  }),
];
