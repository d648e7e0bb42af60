// What a worker who leaves or is deleted no longer holds.
import sql from 'sql-template-tag';
import { writeAuditEntries } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import type { WorkerRow } from './queries';

export async function clearUnitHead(context: TenantContext, worker: WorkerRow): Promise<void> {
  const units = await context.db.queryRows<{ id: string }>(sql`
    UPDATE org_units SET head_worker_id = NULL, version = version + 1
    WHERE tenant_id = ${context.tenantId} AND head_worker_id = ${worker.id} RETURNING id`);
  await writeAuditEntries(
    context,
    units.map(({ id }) => ({
      entityType: 'orgUnit',
      entityId: id,
      action: 'updated',
      before: { headWorkerId: worker.id, headWorkerName: worker.fullName },
      after: { headWorkerId: null, headWorkerName: null },
    })),
  );
}

export async function reopenPositions(context: TenantContext, worker: WorkerRow): Promise<void> {
  const positions = await context.db.queryRows<{ id: string }>(sql`
    UPDATE positions SET state = 'open', worker_id = NULL, version = version + 1
    WHERE tenant_id = ${context.tenantId} AND worker_id = ${worker.id} AND state = 'filled' RETURNING id`);
  await writeAuditEntries(
    context,
    positions.map(({ id }) => ({
      entityType: 'position',
      entityId: id,
      action: 'reopened',
      before: { state: 'filled', workerId: worker.id, workerName: worker.fullName },
      after: { state: 'open', workerId: null, workerName: null },
    })),
  );
}
