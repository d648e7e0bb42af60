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

/** Returns the worker, or throws the 404 or 403 that the server would. */
export function authorizeForWorker(
  { data, viewer }: FakeContext,
  workerId: string,
  isAllowed: (relation: Relation) => boolean,
): Worker {
  const worker = getWorker(data, workerId);
  const isInScope = isInScopeOf(data, worker, viewer.id);
  if (!isAllowed({ role: viewer.role, isSelf: worker.id === viewer.id, isInScope }))
    throw new ForbiddenError();
  return worker;
}

export const workerHandlers = [
  defineHandler(workerRoutes.getWorker, (context, { params }) =>
    authorizeForWorker(context, params.id, canReadProfile),
  ),
];
