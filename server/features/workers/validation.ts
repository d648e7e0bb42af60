// Each refusal names its cause and its resolution, on the input field that it concerns.
import sql from 'sql-template-tag';
import { formatLongDate } from '@/domain/rules/dates';
import { MAX_HIERARCHY_DEPTH } from '@/domain/rules/organization';
import { formatCount } from '@/domain/rules/text';
import { canSignIn } from '@/server/features/accounts/conditions';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { loadWorker, selectWorkerColumns, type WorkerRow } from './queries';
import type { WorkerRecord } from './records';
import { exceedsDepthLimit, isInSubtree, listReportIds } from './reportingLines';

export function assertExitNotBeforeHire(
  { hireDate, exitDate }: WorkerRecord,
  field: 'hireDate' | 'exitDate',
): void {
  if (exitDate === null || exitDate >= hireDate) return;
  const message =
    field === 'exitDate'
      ? `The exit cannot be before the hire date, ${formatLongDate(hireDate)}. For someone who never started, use the hire date itself.`
      : `The hire date cannot be after the exit on ${formatLongDate(exitDate)}. Change the exit first, or use Rehire for someone who returns.`;
  throw new RuleError('exit_before_hire', message, field);
}

export function assertHireNotBeforeExit(hireDate: string, previousExitDate: string | null): void {
  if (previousExitDate === null || hireDate >= previousExitDate) return;
  throw new RuleError(
    'hire_before_exit',
    `The earlier employment ended on ${formatLongDate(previousExitDate)}. Choose that date or a later one.`,
    'hireDate',
  );
}

export async function assertEmailUnused(
  { db, tenantId, today }: TenantContext,
  email: string,
): Promise<void> {
  const owner = await db.queryOptionalRow<WorkerRow>(sql`
    SELECT ${selectWorkerColumns(today)} FROM workers worker WHERE tenant_id = ${tenantId} AND email = ${email}`);
  if (!owner) return;
  const message =
    owner.status === 'active'
      ? `${owner.fullName} already has this email address. Use another, or edit that worker.`
      : `${owner.fullName}, who has left, has this email address. Rehire them, or use another.`;
  throw new RuleError('duplicate_email', message, 'email');
}

/** Loads a worker who is about to be given reports. Only a leaver may report to a leaver. */
export async function loadEligibleManager(
  context: TenantContext,
  managerId: string,
  { field, isReportActive }: { field: string; isReportActive: boolean },
): Promise<WorkerRow> {
  const manager = await loadWorker(context, managerId, field);
  if (isReportActive && manager.status === 'inactive') {
    throw new RuleError('inactive_manager', `${manager.fullName} has left. Choose an active manager.`, field);
  }
  if (manager.orgUnitId === null) {
    throw new RuleError(
      'unplaced_manager',
      `${manager.fullName} is not in an org unit yet. Place them in one first, or choose another manager.`,
      field,
    );
  }
  return manager;
}

export function assertNoCycle(worker: WorkerRow, manager: WorkerRow): void {
  if (!isInSubtree(manager, worker)) return;
  const message =
    manager.id === worker.id
      ? 'Nobody can be their own manager. Choose someone else, or no manager.'
      : `${manager.fullName} is in ${worker.fullName}'s team, so this would make a loop. Move ${manager.fullName} out of the team first, or choose someone else.`;
  throw new RuleError('cycle', message, 'managerId');
}

export function assertWithinDepthLimit(manager: WorkerRow, addedLevelCount: number, field: string): void {
  if (!exceedsDepthLimit(manager, addedLevelCount)) return;
  throw new RuleError(
    'too_deep',
    `Reporting lines can go at most ${MAX_HIERARCHY_DEPTH} levels deep. Choose a manager higher up.`,
    field,
  );
}

export async function assertDemotable(context: TenantContext, worker: WorkerRow): Promise<void> {
  const reportCount = (await listReportIds(context, worker.id)).length;
  if (reportCount === 0) return;
  throw new RuleError(
    'has_reports',
    `${worker.fullName} still has ${formatCount(reportCount, 'direct report')}. Move the team to another manager first.`,
    'role',
  );
}

/** An admin with a scheduled exit does not count as a remaining one, or exits could remove them all. */
export async function assertNotLastAdmin(
  { db, tenantId, today }: TenantContext,
  worker: WorkerRow,
  field?: string,
): Promise<void> {
  if (worker.role !== 'admin') return;
  const { isLastAdmin } = await db.queryRow<{ isLastAdmin: boolean | null }>(sql`
    SELECT bool_or(id = ${worker.id}) AND NOT bool_or(id <> ${worker.id} AND exit_date IS NULL) AS is_last_admin
    FROM workers admin WHERE tenant_id = ${tenantId} AND role = 'admin' AND ${canSignIn('admin', today)}`);
  if (!isLastAdmin) return;
  throw new RuleError(
    'last_admin',
    `${worker.fullName} is the last admin who can sign in and is not due to leave. First make someone else an admin and have them accept their invitation.`,
    field,
  );
}

export async function assertNotAnonymized({ db, tenantId }: TenantContext, workerId: string): Promise<void> {
  const { anonymized } = await db.queryRow<{ anonymized: boolean }>(
    sql`SELECT anonymized FROM workers WHERE tenant_id = ${tenantId} AND id = ${workerId}`,
  );
  if (!anonymized) return;
  throw new RuleError(
    'anonymized',
    'This worker was anonymized and can no longer be changed. If they return, add them as a new worker.',
  );
}
