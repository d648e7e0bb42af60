import sql from 'sql-template-tag';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import type { WorkerRow } from './queries';
import { buildWorkerAuditValues } from './records';
import { clearUnitHead, reopenPositions } from './vacancies';
import { assertNotLastAdmin } from './validation';

async function hasHistory({ db, tenantId }: TenantContext, id: string): Promise<boolean> {
  const record = await db.queryOptionalRow(sql`
    SELECT FROM accounts WHERE tenant_id = ${tenantId} AND worker_id = ${id} AND last_sign_in_at IS NOT NULL
    UNION ALL SELECT FROM workers WHERE tenant_id = ${tenantId} AND manager_id = ${id}
    UNION ALL SELECT FROM workers WHERE tenant_id = ${tenantId} AND id = ${id} AND anonymized
    UNION ALL SELECT FROM time_off_requests WHERE tenant_id = ${tenantId} AND worker_id = ${id}
    UNION ALL SELECT FROM feedback WHERE tenant_id = ${tenantId} AND (worker_id = ${id} OR author_id = ${id})
    UNION ALL SELECT FROM private_notes WHERE tenant_id = ${tenantId} AND (worker_id = ${id} OR author_id = ${id})
    LIMIT 1`);
  return record !== undefined;
}

export async function deleteWorker(context: TenantContext, worker: WorkerRow): Promise<void> {
  const { id } = worker;
  await assertNotLastAdmin(context, worker);
  if (await hasHistory(context, id)) {
    // The message never says which history, since that would disclose that a private note exists.
    const resolutionHint =
      worker.status === 'active' ? 'Deactivate them instead.' : 'A leaver can be anonymized instead.';
    throw new RuleError(
      'has_history',
      `${worker.fullName} has history and cannot be deleted. ${resolutionHint}`,
    );
  }
  await clearUnitHead(context, worker);
  await reopenPositions(context, worker);
  context.db.enqueue(sql`DELETE FROM workers WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
  writeAuditEntry(context, {
    entityType: 'worker',
    entityId: id,
    workerId: id,
    action: 'deleted',
    before: buildWorkerAuditValues(worker),
  });
}
