import sql from 'sql-template-tag';
import type { Relation } from '@/domain/rules/permissions';
import type { Viewer, ViewerContext } from '@/server/platform/context';
import { ForbiddenError, NotFoundError, RuleError } from '@/server/platform/errors';

const WORKER_NOT_FOUND_MESSAGE = 'This worker does not exist, or was deleted.';

export function getRelation(viewer: Viewer, worker: { id: string; path: string }): Relation {
  const isSelf = worker.id === viewer.id;
  return { role: viewer.role, isSelf, isInScope: !isSelf && worker.path.startsWith(viewer.path) };
}

/** An unknown worker is a 404 when the path names them, and a 422 when the input `field` does. */
export function createUnknownWorkerError(field?: string): NotFoundError | RuleError {
  return field
    ? new RuleError('unknown_worker', WORKER_NOT_FOUND_MESSAGE, field)
    : new NotFoundError(WORKER_NOT_FOUND_MESSAGE);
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
