import pick from 'lodash/pick';
import { timeOffTypeRoutes, type TimeOffType } from '@/domain/api/timeOffTypes';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import {
  deleteTimeOffType,
  findDuplicateType,
  findTypeUsage,
  insertTimeOffType,
  listTimeOffTypes,
  loadTimeOffType,
  updateTimeOffType,
} from './queries';

async function assertUniqueName(context: TenantContext, id: string, name: string): Promise<void> {
  const duplicate = await findDuplicateType(context, id, name);
  if (!duplicate) return;
  const resolutionHint = duplicate.active ? 'Choose another name.' : 'Reactivate it, or choose another name.';
  throw new RuleError(
    'duplicate_type',
    `A type named ${duplicate.name} already exists. ${resolutionHint}`,
    'name',
  );
}

async function assertTypeUnused(context: TenantContext, { id, name }: TimeOffType): Promise<void> {
  const usage = await findTypeUsage(context, id);
  if (usage) {
    throw new RuleError(
      'type_in_use',
      `${name} has ${usage}, so it cannot be deleted. Deactivate it to stop new requests and keep its history.`,
    );
  }
}

function auditTypeChange(
  context: TenantContext,
  entityId: string,
  action: string,
  { before, after }: { before?: TimeOffType; after?: TimeOffType },
): void {
  writeAuditEntry(context, {
    entityType: 'timeOffType',
    entityId,
    action,
    before: before && pick(before, 'name', 'active'),
    after: after && pick(after, 'name', 'active'),
  });
}

export const timeOffTypeEndpoints: Endpoint[] = [
  defineEndpoint(timeOffTypeRoutes.listTimeOffTypes, (context, { query }) =>
    listTimeOffTypes(context, query),
  ),

  defineEndpoint(timeOffTypeRoutes.getTimeOffType, (context, { params }) =>
    loadTimeOffType(context, params.id),
  ),

  defineEndpoint(timeOffTypeRoutes.createTimeOffType, async (context, { body }) => {
    lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'timeOffType', body);
    if (isRepeat) return loadTimeOffType(context, id);
    await assertUniqueName(context, id, body.name);
    const type = await insertTimeOffType(context, id, { name: body.name, active: body.active ?? true });
    auditTypeChange(context, id, 'created', { after: type });
    return type;
  }),

  defineEndpoint(timeOffTypeRoutes.updateTimeOffType, async (context, { params: { id }, body }) => {
    lockOrganization(context);
    const before = await loadTimeOffType(context, id);
    assertCurrentVersion(before, body.version);
    const name = body.name ?? before.name;
    const active = body.active ?? before.active;
    if (name === before.name && active === before.active) return before;
    await assertUniqueName(context, id, name);
    const after = await updateTimeOffType(context, id, { name, active });
    auditTypeChange(context, id, 'updated', { before, after });
    return after;
  }),

  defineEndpoint(timeOffTypeRoutes.deleteTimeOffType, async (context, { params: { id } }) => {
    lockOrganization(context);
    const before = await loadTimeOffType(context, id);
    await assertTypeUnused(context, before);
    deleteTimeOffType(context, id);
    auditTypeChange(context, id, 'deleted', { before });
  }),
];
