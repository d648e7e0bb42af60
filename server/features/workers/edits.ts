// The one path by which an existing worker changes: edit, deactivation, its withdrawal, and rehire.
import isMatch from 'lodash/isMatch';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import type { ExitPlan } from '@/domain/api/roster';
import { isActiveOn, JOB_FIELDS, type JobField } from '@/domain/rules/organization';
import { handleEmailChange } from '@/server/features/accounts/emailChange';
import { lockAccount } from '@/server/features/accounts/queries';
import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { assertOrgUnitExists } from '@/server/features/orgUnits/queries';
import { deleteWorkerSessions } from '@/server/features/sessions/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { changeEmploymentDates, findPreviousExitDate } from './employmentDates';
import { deleteExitPlan, scheduleExit } from './exitPlans';
import { applyDueExits } from './exits';
import { correctLatestJobPeriod, recordJobChanges, startEmployment } from './jobChanges';
import { loadWorker, type WorkerRow } from './queries';
import { buildWorkerAuditValues, updateWorkerRow, type WorkerRecord } from './records';
import { findNearestManager, measureSubtrees, moveSubtrees, promoteToManager } from './reportingLines';
import {
  assertDemotable,
  assertEmailUnused,
  assertExitNotBeforeHire,
  assertHireNotBeforeExit,
  assertNoCycle,
  assertNotAnonymized,
  assertNotLastAdmin,
  assertWithinDepthLimit,
  loadEligibleManager,
} from './validation';

interface WorkerEdit {
  /** Names the edit in the audit log. 'corrected' and 'rehired' also change how job history is written. */
  action: 'updated' | 'corrected' | 'deactivated' | 'exitScheduled' | 'exitWithdrawn' | 'rehired';
  /** An undefined field keeps its value. */
  changes: Partial<Omit<WorkerRecord, 'id'>>;
  /** Given when the exit plan changes. */
  exitPlan?: { before: ExitPlan; after: ExitPlan };
}

interface Transition {
  action: WorkerEdit['action'];
  before: WorkerRow;
  after: WorkerRecord;
  isActive: boolean;
  /** A leaver becomes active again, so their unchanged unit and manager must be checked too. */
  isReturning: boolean;
}

function hasChanged({ before, after }: Transition, ...fields: (keyof WorkerRecord)[]): boolean {
  return fields.some((field) => before[field] !== after[field]);
}

/** The field whose change takes admin access away, now or on a later date. */
function findAdminRemovingField(transition: Transition): string | undefined {
  const { after } = transition;
  if (hasChanged(transition, 'role')) return 'role';
  if (hasChanged(transition, 'userEnabled') && !after.userEnabled) return 'userEnabled';
  return hasChanged(transition, 'exitDate') && after.exitDate !== null ? 'exitDate' : undefined;
}

async function validateFields(context: TenantContext, transition: Transition): Promise<void> {
  const { action, before, after, isReturning } = transition;
  if (before.status === 'inactive') await assertNotAnonymized(context, before.id);
  const adminRemovingField = findAdminRemovingField(transition);
  if (adminRemovingField) await assertNotLastAdmin(context, before, adminRemovingField);
  if (hasChanged(transition, 'role') && after.role === 'employee') await assertDemotable(context, before);
  if (hasChanged(transition, 'email')) {
    await assertEmailUnused(context, after.email);
    // A new address clears the password of a worker who has never signed in.
    const { lastSignInAt } = await lockAccount(context, before.id);
    if (lastSignInAt === null) await assertNotLastAdmin(context, before, 'email');
  }

  assertExitNotBeforeHire(after, hasChanged(transition, 'exitDate') ? 'exitDate' : 'hireDate');
  if (action === 'rehired') assertHireNotBeforeExit(after.hireDate, before.exitDate);
  else if (hasChanged(transition, 'hireDate')) {
    assertHireNotBeforeExit(after.hireDate, await findPreviousExitDate(context, before.id));
  }

  const isUnitChanged = hasChanged(transition, 'orgUnitId');
  if (after.orgUnitId === null) {
    if (isUnitChanged)
      throw new RuleError('missing_org_unit', 'Every worker needs an org unit. Choose one.', 'orgUnitId');
  } else if (isUnitChanged || isReturning) {
    await assertOrgUnitExists(context, after.orgUnitId, 'orgUnitId');
  }
}

async function assignManager(context: TenantContext, transition: Transition): Promise<void> {
  const { before, after, isActive } = transition;
  if (after.managerId) {
    const [manager, { levelCount }] = await Promise.all([
      loadEligibleManager(context, after.managerId, { field: 'managerId', isReportActive: isActive }),
      measureSubtrees(context, [before.id]),
    ]);
    assertNoCycle(before, manager);
    assertWithinDepthLimit(manager, levelCount, 'managerId');
    if (isActive) await promoteToManager(context, manager);
  }
  if (hasChanged(transition, 'managerId')) moveSubtrees(context, [before.id], after.managerId);
}

async function writeJobHistory(
  context: TenantContext,
  transition: Transition,
  correctedFields: JobField[],
): Promise<void> {
  const { action, before, after, isReturning } = transition;
  if (action === 'rehired' || before.orgUnitId === null) return startEmployment(context, before.id);
  if (hasChanged(transition, 'hireDate', 'exitDate')) await changeEmploymentDates(context, before, after);
  if (correctedFields.length > 0) correctLatestJobPeriod(context, before.id, correctedFields);
  if (isReturning || hasChanged(transition, ...JOB_FIELDS))
    recordJobChanges(context, [before.id], context.today);
}

async function updateAccess(context: TenantContext, transition: Transition): Promise<void> {
  const { before, after, isReturning } = transition;
  if (hasChanged(transition, 'userEnabled') || isReturning) deleteWorkerSessions(context, before.id);
  if (hasChanged(transition, 'email')) {
    await handleEmailChange(context, {
      workerId: before.id,
      previousEmail: before.email,
      newEmail: after.email,
    });
  }
}

async function updateExit(
  context: TenantContext,
  { before, after, isActive }: Transition,
  plan?: ExitPlan,
): Promise<void> {
  if (after.exitDate === null) return deleteExitPlan(context, before.id);
  // A leaver's exit has been applied already, and a new past date changes only their history.
  if (before.status === 'inactive' && !isActive) return;
  scheduleExit(context, before.id, plan);
  if (!isActive) await applyDueExits(context);
}

/** `before` must have been loaded after `beginWorkerWrite`. */
export async function editWorker(
  context: TenantContext,
  before: WorkerRow,
  edit: WorkerEdit,
): Promise<WorkerRow> {
  const { action, exitPlan } = edit;
  const changes: WorkerEdit['changes'] = omitBy(edit.changes, isUndefined);
  const correctedFields = action === 'corrected' ? JOB_FIELDS.filter((field) => field in changes) : [];
  if (isMatch(before, changes) && !exitPlan && correctedFields.length === 0) return before;

  const after = { ...before, ...changes };
  const isActive = isActiveOn(after, context.today);
  const isReturning = isActive && before.status === 'inactive';
  if (isReturning && changes.managerId === undefined) {
    after.managerId = (await findNearestManager(context, before))?.id ?? null;
  }
  const transition = { action, before, after, isActive, isReturning };

  await validateFields(context, transition);
  if (isReturning || hasChanged(transition, 'managerId')) await assignManager(context, transition);
  updateWorkerRow(context, after);
  await writeJobHistory(context, transition, correctedFields);
  await updateAccess(context, transition);
  if (exitPlan || hasChanged(transition, 'exitDate')) await updateExit(context, transition, exitPlan?.after);
  if (hasChanged(transition, 'managerId', 'role', 'userEnabled', 'exitDate')) {
    await reassignPendingApprovals(context, [before.id]);
  }

  const savedWorker = await loadWorker(context, before.id);
  writeAuditEntry(context, {
    entityType: 'worker',
    entityId: savedWorker.id,
    workerId: savedWorker.id,
    action,
    before: { ...buildWorkerAuditValues(before), ...exitPlan?.before },
    after: { ...buildWorkerAuditValues(savedWorker), ...exitPlan?.after },
  });
  return savedWorker;
}
