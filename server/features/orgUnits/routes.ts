import isMatch from 'lodash/isMatch';
import sql from 'sql-template-tag';
import type { AuditValues } from '@/domain/api/audit';
import { orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import { matchesSearchText } from '@/server/features/workers/search';
import { writeAuditEntry } from '@/server/platform/audit';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import {
  assertOrgUnitExists,
  insertOrgUnit,
  listOrgUnits,
  loadOrgUnit,
  removeOrgUnit,
  updateOrgUnit,
} from './queries';
import { assertOrgUnitUnused, assertValidHead, assertValidParent } from './validation';

function buildAuditValues({ name, parentId, ancestors, headWorkerId, headWorkerName }: OrgUnit): AuditValues {
  return { name, parentId, parentName: ancestors.at(-1)?.name ?? null, headWorkerId, headWorkerName };
}

export const orgUnitEndpoints: Endpoint[] = [
  defineEndpoint(orgUnitRoutes.searchOrgUnits, (context, { query }) =>
    listOrgUnits(context, query.q ? matchesSearchText('unit', query.q) : sql`true`, query),
  ),

  defineEndpoint(orgUnitRoutes.listChildOrgUnits, async (context, { query }) => {
    if (!query.parentId) return listOrgUnits(context, sql`unit.parent_id IS NULL`, query);
    await assertOrgUnitExists(context, query.parentId, 'parentId');
    return listOrgUnits(context, sql`unit.parent_id = ${query.parentId}`, query);
  }),

  defineEndpoint(orgUnitRoutes.getOrgUnit, (context, { params }) => loadOrgUnit(context, params.id)),

  defineEndpoint(orgUnitRoutes.createOrgUnit, async (context, { body }) => {
    lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'orgUnit', body);
    if (isRepeat) return loadOrgUnit(context, id);

    const { name, parentId = null, headWorkerId = null } = body;
    if (parentId) await assertValidParent(context, parentId);
    if (headWorkerId) await assertValidHead(context, headWorkerId);
    insertOrgUnit(context, { id, name, parentId, headWorkerId });
    const unit = await loadOrgUnit(context, id);
    writeAuditEntry(context, {
      entityType: 'orgUnit',
      entityId: id,
      action: 'created',
      after: buildAuditValues(unit),
    });
    return unit;
  }),

  defineEndpoint(
    orgUnitRoutes.updateOrgUnit,
    async (context, { params: { id }, body: { version, ...changes } }) => {
      lockOrganization(context);
      const before = await loadOrgUnit(context, id);
      assertCurrentVersion(before, version);
      if (isMatch(before, changes)) return before;

      const { parentId, headWorkerId } = changes;
      if (parentId && parentId !== before.parentId) await assertValidParent(context, parentId, before);
      if (headWorkerId && headWorkerId !== before.headWorkerId) await assertValidHead(context, headWorkerId);
      updateOrgUnit(context, { ...before, ...changes });
      const after = await loadOrgUnit(context, id);
      writeAuditEntry(context, {
        entityType: 'orgUnit',
        entityId: id,
        action: 'updated',
        before: buildAuditValues(before),
        after: buildAuditValues(after),
      });
      return after;
    },
  ),

  defineEndpoint(orgUnitRoutes.deleteOrgUnit, async (context, { params: { id } }) => {
    lockOrganization(context);
    const unit = await loadOrgUnit(context, id);
    await assertOrgUnitUnused(context, unit);
    removeOrgUnit(context, id);
    writeAuditEntry(context, {
      entityType: 'orgUnit',
      entityId: id,
      action: 'deleted',
      before: buildAuditValues(unit),
    });
  }),
];
