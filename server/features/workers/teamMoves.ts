import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { writeAuditEntries } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { recordJobChanges } from './jobChanges';
import type { WorkerRow } from './queries';
import { moveSubtrees, promoteToManager } from './reportingLines';

interface TeamMove {
  /** Active workers who share one manager. Everyone below them moves along. */
  reportIds: string[];
  previous: Pick<WorkerRow, 'managerId' | 'managerName'>;
  /** Undefined leaves the reports without a manager. */
  newManager: WorkerRow | undefined;
  effectiveDate: string;
}

export async function moveReports(
  context: TenantContext,
  { reportIds, previous, newManager, effectiveDate }: TeamMove,
): Promise<void> {
  if (reportIds.length === 0) return;
  const before = { managerId: previous.managerId, managerName: previous.managerName };
  const after = { managerId: newManager?.id ?? null, managerName: newManager?.fullName ?? null };
  await moveSubtrees(context, reportIds, after.managerId);
  await recordJobChanges(context, reportIds, effectiveDate);
  await writeAuditEntries(
    context,
    reportIds.map((id) => ({
      entityType: 'worker',
      entityId: id,
      workerId: id,
      action: 'moved',
      before,
      after,
    })),
  );
  if (newManager) await promoteToManager(context, newManager);
  await reassignPendingApprovals(context, reportIds);
}
