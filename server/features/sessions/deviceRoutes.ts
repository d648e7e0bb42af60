import { sessionRoutes } from '@/domain/api/sessions';
import { loadAccount, lockAccount, writeAccountAuditEntry } from '@/server/features/accounts/queries';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { NotFoundError } from '@/server/platform/errors';
import { deleteOtherSessions, deleteSession, deleteWorkerSessions, listSessions } from './queries';

async function endSession(context: TenantContext, workerId: string, sessionId: string): Promise<void> {
  const wasDeleted = await deleteSession(context, workerId, sessionId);
  if (!wasDeleted) throw new NotFoundError('This device is already signed out.');
}

export const deviceSessionEndpoints: Endpoint[] = [
  defineEndpoint(sessionRoutes.listOwnSessions, (context, { query }) =>
    listSessions(context, context.viewer.id, query),
  ),

  defineEndpoint(sessionRoutes.endOtherSessions, deleteOtherSessions),

  defineEndpoint(sessionRoutes.endOwnSession, (context, { params }) =>
    endSession(context, context.viewer.id, params.id),
  ),

  defineEndpoint(sessionRoutes.listWorkerSessions, async (context, { params, query }) => {
    const { workerId } = await loadAccount(context, params.id);
    return listSessions(context, workerId, query);
  }),

  defineEndpoint(sessionRoutes.endWorkerSessions, async (context, { params }) => {
    const { workerId } = await lockAccount(context, params.id);
    deleteWorkerSessions(context, workerId);
    writeAccountAuditEntry(context, workerId, 'allSessionsEnded');
  }),

  defineEndpoint(sessionRoutes.endWorkerSession, async (context, { params }) => {
    await endSession(context, params.id, params.sessionId);
    writeAccountAuditEntry(context, params.id, 'sessionEnded');
  }),
];
