import isEqual from 'lodash/isEqual';
import { positionRoutes } from '@/domain/api/positions';
import { applyStaffingChange, findStaffingError, OPEN_STAFFING } from '@/domain/rules/positions';
import { loadWorker } from '@/server/features/workers/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import {
  deletePosition,
  findPositionOfWorker,
  insertPosition,
  isCurrentOrgUnit,
  loadPosition,
  updatePosition,
  type PositionValues,
} from './queries';

function pickValues({ orgUnitId, title, jobLevel, state, workerId }: PositionValues): PositionValues {
  return { orgUnitId, title, jobLevel, state, workerId };
}

async function assertWorkerAssignable(context: TenantContext, workerId: string): Promise<void> {
  const [worker, filledPosition] = await Promise.all([
    loadWorker(context, workerId, 'workerId'),
    findPositionOfWorker(context, workerId),
  ]);
  if (worker.status === 'inactive') {
    throw new RuleError(
      'inactive_worker',
      `${worker.fullName} has left. Choose an active worker.`,
      'workerId',
    );
  }
  if (filledPosition) {
    const message = `${worker.fullName} already fills the position ${filledPosition.title}. Reopen or close that one first.`;
    throw new RuleError('worker_has_position', message, 'workerId');
  }
}

async function validatePosition(
  context: TenantContext,
  after: PositionValues,
  before?: PositionValues,
): Promise<void> {
  const staffingError = findStaffingError(after);
  if (staffingError) throw new RuleError('invalid_staffing', staffingError, 'workerId');
  // A closed position may stay in a unit that has since been deleted.
  const needsCurrentUnit = after.state !== 'closed' || after.orgUnitId !== before?.orgUnitId;
  if (needsCurrentUnit && !(await isCurrentOrgUnit(context, after.orgUnitId))) {
    throw new RuleError('unknown_org_unit', 'This org unit does not exist, or was deleted.', 'orgUnitId');
  }
  if (after.workerId && after.workerId !== before?.workerId)
    await assertWorkerAssignable(context, after.workerId);
}

function auditPosition(
  context: TenantContext,
  entityId: string,
  change: { action: string; before?: PositionValues; after?: PositionValues },
): Promise<void> {
  const workerId = change.after?.workerId ?? change.before?.workerId;
  return writeAuditEntry(context, { ...change, entityType: 'position', entityId, workerId });
}

export const positionEndpoints: Endpoint[] = [
  defineEndpoint(positionRoutes.createPosition, async (context, { body }) => {
    await lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'position', body);
    if (!isRepeat) {
      const after = pickValues({ ...body, ...applyStaffingChange(OPEN_STAFFING, body) });
      await validatePosition(context, after);
      await Promise.all([
        insertPosition(context, id, after),
        auditPosition(context, id, { action: 'created', after }),
      ]);
    }
    return loadPosition(context, id);
  }),

  defineEndpoint(positionRoutes.updatePosition, async (context, { params: { id }, body }) => {
    await lockOrganization(context);
    const position = await loadPosition(context, id);
    assertCurrentVersion(position, body.version);
    const before = pickValues(position);
    const after = pickValues({ ...before, ...body, ...applyStaffingChange(before, body) });
    if (isEqual(before, after)) return position;

    await validatePosition(context, after, before);
    await Promise.all([
      updatePosition(context, id, after),
      auditPosition(context, id, { action: 'updated', before, after }),
    ]);
    return loadPosition(context, id);
  }),

  defineEndpoint(positionRoutes.deletePosition, async (context, { params: { id } }) => {
    await lockOrganization(context);
    const before = pickValues(await loadPosition(context, id));
    await Promise.all([
      deletePosition(context, id),
      auditPosition(context, id, { action: 'deleted', before }),
    ]);
  }),
];
