import mapKeys from 'lodash/mapKeys';
import type { NewWorker } from '@/domain/api/workerAdmin';
import { isActiveOn } from '@/domain/rules/organization';
import { inviteWorkers } from '@/server/features/accounts/invitations';
import { reassignPendingApprovals } from '@/server/features/approvals/routing';
import { createCompensationRecord } from '@/server/features/compensation/records';
import { createGrant } from '@/server/features/grants/writes';
import { assertOrgUnitExists } from '@/server/features/orgUnits/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { ApiError, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { scheduleExit } from './exitPlans';
import { beginWorkerWrite } from './exits';
import { startEmployment } from './jobChanges';
import { loadWorker, type WorkerRow } from './queries';
import { buildWorkerAuditValues, insertWorkerRow, type WorkerRecord } from './records';
import { promoteToManager } from './reportingLines';
import {
  assertEmailUnused,
  assertExitNotBeforeHire,
  assertWithinDepthLimit,
  loadEligibleManager,
} from './validation';

/** Reports the field errors of `write` under `path`, such as `grants.0.typeId` for `typeId`. */
async function prefixFieldErrors(path: string, write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (!(error instanceof ApiError && error.fields)) throw error;
    const fields = mapKeys(error.fields, (_message, field) => `${path}.${field}`);
    throw new ApiError(error.status, error.code, error.message, fields);
  }
}

async function createFirstRecords(
  context: ViewerContext,
  worker: WorkerRow,
  { compensation, grants, invite }: NewWorker,
): Promise<void> {
  if (compensation) {
    await prefixFieldErrors('compensation', createCompensationRecord(context, worker.id, compensation));
  }
  for (const [index, grant] of (grants ?? []).entries()) {
    await prefixFieldErrors(`grants.${index}`, createGrant(context, { ...grant, workerId: worker.id }));
  }
  if (!invite) return;
  if (!worker.userEnabled || worker.status === 'inactive') {
    throw new RuleError(
      'not_invitable',
      'Only an active worker who is allowed to sign in can be invited. Allow sign-in, or save without the invitation.',
      'invite',
    );
  }
  await inviteWorkers(context, [worker.id]);
}

export async function createWorker(context: ViewerContext, input: NewWorker): Promise<WorkerRow> {
  await beginWorkerWrite(context);
  const { id, isRepeat } = await reserveRecordId(context, 'worker', input);
  if (isRepeat) return loadWorker(context, id);

  const record: WorkerRecord = {
    ...input,
    id,
    managerId: input.managerId ?? null,
    exitDate: input.exitDate ?? null,
    userEnabled: input.userEnabled ?? true,
    role: input.role ?? 'employee',
  };
  const isActive = isActiveOn(record, context.today);
  assertExitNotBeforeHire(record, 'exitDate');
  const [manager] = await Promise.all([
    record.managerId
      ? loadEligibleManager(context, record.managerId, { field: 'managerId', isReportActive: isActive })
      : undefined,
    assertEmailUnused(context, record.email),
    assertOrgUnitExists(context, input.orgUnitId, 'orgUnitId'),
  ]);
  if (manager) assertWithinDepthLimit(manager, 1, 'managerId');

  insertWorkerRow(context, record);
  startEmployment(context, id);
  const worker = await loadWorker(context, id);
  writeAuditEntry(context, {
    entityType: 'worker',
    entityId: id,
    workerId: id,
    action: 'created',
    after: buildWorkerAuditValues(worker),
  });
  if (isActive && manager) await promoteToManager(context, manager);
  if (isActive && record.exitDate) scheduleExit(context, id);
  if (worker.role === 'admin') await reassignPendingApprovals(context, [id]);
  await createFirstRecords(context, worker, input);
  return worker;
}
