import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { positionRoutes, type Position } from '@/domain/api/positions';
import { applyStaffingChange, findStaffingError, OPEN_STAFFING } from '@/domain/rules/positions';
import { assertOrgUnitExists } from '@/server/features/orgUnits/queries';
import { loadWorker } from '@/server/features/workers/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import {
  deletePosition,
  insertPosition,
  listPositions,
  loadPosition,
  updatePosition,
  type PositionValues,
} from './queries';

const STORED_FIELDS = ['orgUnitId', 'title', 'jobLevel', 'state', 'workerId'] as const;
const AUDITED_FIELDS = [...STORED_FIELDS, 'orgUnitName', 'workerName'] as const;

async function validatePosition(
  context: TenantContext,
  after: PositionValues,
  before?: PositionValues,
): Promise<void> {
  const staffingError = findStaffingError(after);
  if (staffingError) throw new RuleError('invalid_staffing', staffingError, 'workerId');
  // A closed position may stay in a unit that has since been deleted.
  const needsCurrentUnit = after.state !== 'closed' || after.orgUnitId !== before?.orgUnitId;
  if (needsCurrentUnit) await assertOrgUnitExists(context, after.orgUnitId, 'orgUnitId');
  if (after.workerId) await loadWorker(context, after.workerId, 'workerId');
}

function auditPosition(
  context: TenantContext,
  entityId: string,
  { action, before, after }: { action: string; before?: Position; after?: Position },
): void {
  writeAuditEntry(context, {
    entityType: 'position',
    entityId,
    action,
    workerId: after?.workerId ?? before?.workerId,
    before: before && pick(before, AUDITED_FIELDS),
    after: after && pick(after, AUDITED_FIELDS),
  });
}

export const positionEndpoints: Endpoint[] = [
  defineEndpoint(positionRoutes.listPositions, async (context, { query }) => {
    const [page] = await Promise.all([
      listPositions(context, query),
      query.orgUnitId && assertOrgUnitExists(context, query.orgUnitId, 'orgUnitId'),
      query.workerId && loadWorker(context, query.workerId, 'workerId'),
    ]);
    return page;
  }),

  defineEndpoint(positionRoutes.getPosition, (context, { params }) => loadPosition(context, params.id)),

  defineEndpoint(positionRoutes.createPosition, async (context, { body }) => {
    lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'position', body);
    if (isRepeat) return loadPosition(context, id);

    const values = { ...body, ...applyStaffingChange(OPEN_STAFFING, body) };
    await validatePosition(context, values);
    insertPosition(context, id, values);
    const after = await loadPosition(context, id);
    auditPosition(context, id, { action: 'created', after });
    return after;
  }),

  defineEndpoint(positionRoutes.updatePosition, async (context, { params: { id }, body }) => {
    lockOrganization(context);
    const before = await loadPosition(context, id);
    assertCurrentVersion(before, body.version);
    const values = pick({ ...before, ...body, ...applyStaffingChange(before, body) }, STORED_FIELDS);
    if (isMatch(before, values)) return before;

    await validatePosition(context, values, before);
    updatePosition(context, id, values);
    const after = await loadPosition(context, id);
    auditPosition(context, id, { action: 'updated', before, after });
    return after;
  }),

  defineEndpoint(positionRoutes.deletePosition, async (context, { params: { id } }) => {
    lockOrganization(context);
    const before = await loadPosition(context, id);
    deletePosition(context, id);
    auditPosition(context, id, { action: 'deleted', before });
  }),
];
