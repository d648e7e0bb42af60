import sql from 'sql-template-tag';
import type { Relation } from '@/domain/rules/permissions';
import type { Viewer, ViewerContext } from '@/server/platform/context';
import { createUnknownRecordError, ForbiddenError, type ApiError } from '@/server/platform/errors';

export function getRelation(viewer: Viewer, worker: { id: string; path: string }): Relation {
  const isSelf = worker.id === viewer.id;
  return { role: viewer.role, isSelf, isInScope: !isSelf && worker.path.startsWith(viewer.path) };
}

export function createUnknownWorkerError(field?: string): ApiError {
  return createUnknownRecordError('unknown_worker', 'This worker', field);
}

export async function loadRelation(
  { db, tenantId, viewer }: ViewerContext,
  workerId: string,
  field?: string,
): Promise<Relation> {
  const worker =
    workerId === viewer.id
      ? viewer
      : await db.queryOptionalRow<{ id: string; path: string }>(
          sql`SELECT id, path FROM workers WHERE tenant_id = ${tenantId} AND id = ${workerId}`,
        );
  if (!worker) throw createUnknownWorkerError(field);
  return getRelation(viewer, worker);
}

/** Returns the viewer's relation to a worker, or refuses with 403 when `isAllowed` rejects it. */
export async function authorizeForWorker(
  context: ViewerContext,
  workerId: string,
  isAllowed: (relation: Relation) => boolean,
  field?: string,
): Promise<Relation> {
  const relation = await loadRelation(context, workerId, field);
  if (!isAllowed(relation)) throw new ForbiddenError();
  return relation;
}
