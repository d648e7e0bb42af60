// Status and access follow from the exit date alone. This file applies the other effects of an exit.
import sql from 'sql-template-tag';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { isActiveOn } from '@/domain/rules/organization';
import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { deleteWorkerSessions } from '@/server/features/sessions/queries';
import { runInEachTenant, type TenantContext } from '@/server/platform/context';
import { runInTransaction } from '@/server/platform/database';
import type { Job } from '@/server/platform/jobs';
import { lockOrganization } from '@/server/platform/locks';
import type { Services } from '@/server/platform/services';
import { deleteExitPlan, findExitPlan } from './exitPlans';
import { loadWorker, type WorkerRow } from './queries';
import {
  exceedsDepthLimit,
  findNearestManager,
  isInSubtree,
  listReportIds,
  measureSubtrees,
} from './reportingLines';
import { moveReports } from './teamMoves';
import { clearUnitHead, reopenPositions } from './vacancies';

interface DueExit {
  workerId: string;
  exitDate: string;
  newManagerId: string | null;
  reopenPosition: boolean;
}

/** The chosen manager, unless they have left since or the move would exceed the depth limit. */
async function findSuccessor(
  context: TenantContext,
  exit: DueExit,
  leaver: WorkerRow,
  reportIds: string[],
): Promise<WorkerRow | undefined> {
  if (!exit.newManagerId) return undefined;
  const successor = await loadWorker(context, exit.newManagerId);
  if (!isActiveOn(successor, exit.exitDate)) return undefined;
  // A successor whose own exit has been applied would never pass the reports on.
  if (successor.status === 'inactive' && !(await findExitPlan(context, successor.id))) return undefined;
  if (isInSubtree(successor, leaver)) return successor;
  const { levelCount } = await measureSubtrees(context, reportIds);
  return exceedsDepthLimit(successor, levelCount) ? undefined : successor;
}

async function reassignReports(context: TenantContext, exit: DueExit, leaver: WorkerRow): Promise<void> {
  const reportIds = await listReportIds(context, leaver.id);
  if (reportIds.length === 0) return;
  const ownManager = await findNearestManager(context, leaver);
  const successor = await findSuccessor(context, exit, leaver, reportIds);
  const effectiveDate = exit.exitDate;
  if (successor && isInSubtree(successor, leaver)) {
    // A successor from inside the team first moves to the leaver's manager, which avoids a cycle.
    await moveReports(context, {
      reportIds: [successor.id],
      previous: successor,
      newManager: ownManager,
      effectiveDate,
    });
  }
  await moveReports(context, {
    reportIds: reportIds.filter((id) => id !== successor?.id),
    previous: { managerId: leaver.id, managerName: leaver.fullName },
    newManager: successor ?? ownManager,
    effectiveDate,
  });
}

async function applyExit(context: TenantContext, exit: DueExit): Promise<void> {
  const leaver = await loadWorker(context, exit.workerId);
  await reassignReports(context, exit, leaver);
  deleteExitPlan(context, leaver.id);
  deleteWorkerSessions(context, leaver.id);
  await clearUnitHead(context, leaver);
  if (exit.reopenPosition) await reopenPositions(context, leaver);
  await reassignPendingApprovals(context, [leaver.id]);
}

/** Applies exits by date, and those of one date from the bottom up, so that each leaver keeps their manager. */
export async function applyDueExits(context: TenantContext): Promise<void> {
  const exits = await context.db.queryRows<DueExit>(sql`
    SELECT plan.worker_id, worker.exit_date, plan.new_manager_id, plan.reopen_position
    FROM scheduled_exits plan
    JOIN workers worker ON worker.tenant_id = plan.tenant_id AND worker.id = plan.worker_id
    WHERE plan.tenant_id = ${context.tenantId} AND worker.exit_date <= ${context.today}
    ORDER BY worker.exit_date, worker.path DESC`);
  for (const exit of exits) await applyExit(context, exit);
}

/**
 * Starts every write to workers. It takes the organization lock and applies the exits that the job has
 * not reached yet, so that the write never reads an active worker with an inactive manager.
 */
export async function beginWorkerWrite(context: TenantContext): Promise<void> {
  lockOrganization(context);
  await applyDueExits({ ...context, actorId: null });
}

/** A new time zone can move today across an exit date, in either direction. */
export async function alignExitsWithTimeZone(context: TenantContext, timeZone: string): Promise<void> {
  const { db, tenantId, now } = context;
  const today = getDateInTimeZone(now, timeZone);
  const rescheduled = await db.queryRows<{ workerId: string }>(sql`
    INSERT INTO scheduled_exits (tenant_id, worker_id)
    SELECT tenant_id, id FROM workers WHERE tenant_id = ${tenantId} AND exit_date > ${today}
    ON CONFLICT DO NOTHING RETURNING worker_id`);
  const zoneContext = { ...context, timeZone, today };
  await applyDueExits(zoneContext);
  await reassignPendingApprovals(
    zoneContext,
    rescheduled.map(({ workerId }) => workerId),
  );
}

async function applyScheduledExits(services: Services): Promise<void> {
  const tenants = await runInTransaction(services.pool, { tenantId: null, readOnly: true }, (db) =>
    db.queryRows<{ id: string; timeZone: string; firstExitDate: string }>(sql`
      SELECT tenant.id, tenant.time_zone, min(worker.exit_date) AS first_exit_date
      FROM scheduled_exits plan
      JOIN workers worker ON worker.tenant_id = plan.tenant_id AND worker.id = plan.worker_id
      JOIN tenants tenant ON tenant.id = plan.tenant_id
      WHERE NOT tenant.suspended
      GROUP BY tenant.id`),
  );
  const dueTenants = tenants.filter(
    ({ timeZone, firstExitDate }) => firstExitDate <= getDateInTimeZone(services.clock(), timeZone),
  );
  await runInEachTenant(services, dueTenants, beginWorkerWrite);
}

export const applyScheduledExitsJob: Job = {
  name: 'apply_scheduled_exits',
  schedule: '* * * * *',
  run: applyScheduledExits,
};
