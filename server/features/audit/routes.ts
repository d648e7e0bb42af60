import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { auditRoutes, type AuditLogEntry } from '@/domain/api/audit';
import { createUnknownWorkerError } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { listAuditRows, loadNamesById, type AuditRow } from './queries';

function attachNames(row: AuditRow, namesById: Record<string, string>): AuditLogEntry {
  const getName = (id: string | null): string | null => (id && namesById[id]) ?? null;
  return {
    ...row,
    actorName: getName(row.actorId),
    workerName: getName(row.workerId),
    entityName: getName(row.entityId),
  };
}

export const auditEndpoints: Endpoint[] = [
  defineEndpoint(auditRoutes.listAuditEntries, async (context, { query }) => {
    const { items, nextCursor } = await listAuditRows(context, query);
    const referencedIds = items.flatMap((row) => [row.actorId, row.workerId, row.entityId]);
    const namesById = await loadNamesById(
      context,
      uniq(compact([query.workerId, query.actorId, ...referencedIds])),
    );
    for (const field of ['workerId', 'actorId'] as const) {
      const id = query[field];
      if (id && !(id in namesById)) throw createUnknownWorkerError(field);
    }
    return { items: items.map((row) => attachNames(row, namesById)), nextCursor };
  }),
];
