// Removes an exited or deleted worker from org units and positions.
import sql from 'sql-template-tag';
import type { PositionState } from '@/domain/rules/positions';
import { writeAuditEntries } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import type { WorkerRow } from './queries';

export async function clearUnitHead(context: TenantContext, worker: WorkerRow): Promise<void> {
  const units = await context.db.queryRows<{ id: string }>(sql`
    UPDATE org_units SET head_worker_id = NULL, version = version + 1
    WHERE tenant_id = ${context.tenantId} AND head_worker_id = ${worker.id} RETURNING id`);
  writeAuditEntries(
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

/** A position whose org unit has been deleted is closed instead. */
export async function reopenPositions(context: TenantContext, worker: WorkerRow): Promise<void> {
  const positions = await context.db.queryRows<{ id: string; state: PositionState }>(sql`
    UPDATE positions position
    SET state = CASE WHEN unit.archived THEN 'closed' ELSE 'open' END, worker_id = NULL, version = position.version + 1
    FROM org_units unit
    WHERE position.tenant_id = ${context.tenantId} AND position.worker_id = ${worker.id} AND position.state = 'filled'
      AND unit.tenant_id = position.tenant_id AND unit.id = position.org_unit_id
    RETURNING position.id, position.state`);
  writeAuditEntries(
    context,
    positions.map(({ id, state }) => ({
      entityType: 'position',
      entityId: id,
      action: state === 'open' ? 'reopened' : 'closed',
      before: { state: 'filled', workerId: worker.id, workerName: worker.fullName },
      after: { state, workerId: null, workerName: null },
    })),
  );
}
