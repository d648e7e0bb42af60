import sql from 'sql-template-tag';
import type { TeamMoveSummary } from '@/domain/api/workerAdmin';
import type { WorkerSummary } from '@/domain/api/workers';
import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { writeAuditEntries } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { recordJobChanges } from './jobChanges';
import type { WorkerRow } from './queries';
import {
  isInSubtree,
  listReportIds,
  measureSubtrees,
  moveSubtrees,
  promoteToManager,
} from './reportingLines';
import { assertWithinDepthLimit, loadEligibleManager } from './validation';

const SAMPLE_REPORT_COUNT = 8;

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
  moveSubtrees(context, reportIds, after.managerId);
  recordJobChanges(context, reportIds, effectiveDate);
  writeAuditEntries(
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

function assertCanTakeOverTeam(manager: WorkerRow, newManager: WorkerRow): void {
  if (!isInSubtree(newManager, manager) || newManager.managerId === manager.id) return;
  const message =
    newManager.id === manager.id
      ? `The team already reports to ${manager.fullName}. Choose someone else.`
      : `${newManager.fullName} is further down in this team, so this would make a loop. Choose a direct report, or someone outside the team.`;
  throw new RuleError('cycle', message, 'newManagerId');
}

/** Checks a move of all of `manager`'s direct reports, and describes it. It writes nothing. */
export async function planTeamMove(
  context: TenantContext,
  manager: WorkerRow,
  newManagerId: string,
): Promise<{ move: TeamMove; summary: TeamMoveSummary }> {
  const { db, tenantId, today } = context;
  const newManager = await loadEligibleManager(context, newManagerId, {
    field: 'newManagerId',
    isReportActive: true,
  });
  assertCanTakeOverTeam(manager, newManager);
  const reportIds = (await listReportIds(context, manager.id)).filter((id) => id !== newManagerId);
  const [{ levelCount, activeWorkerCount }, sampleReports, pendingRequests] = await Promise.all([
    measureSubtrees(context, reportIds),
    db.queryRows<WorkerSummary>(sql`
      SELECT id, first_name, last_name, job_title FROM workers
      WHERE tenant_id = ${tenantId} AND manager_id = ${manager.id} AND id = ANY(${reportIds}::uuid[])
      ORDER BY full_name, id LIMIT ${SAMPLE_REPORT_COUNT}`),
    db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM time_off_requests
      WHERE tenant_id = ${tenantId} AND status = 'pending' AND worker_id = ANY(${reportIds}::uuid[])`),
  ]);
  assertWithinDepthLimit(newManager, levelCount, 'newManagerId');
  const previous = { managerId: manager.id, managerName: manager.fullName };
  return {
    move: { reportIds, previous, newManager, effectiveDate: today },
    summary: {
      reportCount: reportIds.length,
      sampleReports,
      teamSize: activeWorkerCount,
      pendingRequestCount: pendingRequests.count,
      promotesNewManager: newManager.role === 'employee' && reportIds.length > 0,
    },
  };
}
