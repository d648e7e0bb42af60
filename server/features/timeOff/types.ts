import pick from 'lodash/pick';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { storableString } from '@/domain/api/fields';
import { timeOffTypeRoutes, type TimeOffType } from '@/domain/api/timeOffTypes';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, NotFoundError, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const TYPE_NOT_FOUND_MESSAGE = 'This type of time off does not exist, or was deleted.';
const TYPE_COLUMNS = sql`id, tenant_id, name, active, version`;
const sortKeySchema = z.tuple([storableString, z.guid()]);

/** An unknown type is a 404 when the path names it, and a 422 when the input `field` does. */
export async function loadTimeOffType(
  { db, tenantId }: TenantContext,
  id: string,
  field?: string,
): Promise<TimeOffType> {
  const type = await db.queryOptionalRow<TimeOffType>(
    sql`SELECT ${TYPE_COLUMNS} FROM time_off_types WHERE tenant_id = ${tenantId} AND id = ${id}`,
  );
  if (type) return type;
  throw field
    ? new RuleError('unknown_type', TYPE_NOT_FOUND_MESSAGE, field)
    : new NotFoundError(TYPE_NOT_FOUND_MESSAGE);
}

async function assertUniqueName({ db, tenantId }: TenantContext, id: string, name: string): Promise<void> {
  const duplicate = await db.queryOptionalRow<TimeOffType>(sql`
    SELECT ${TYPE_COLUMNS} FROM time_off_types
    WHERE tenant_id = ${tenantId} AND id <> ${id} AND fold_label(name) = fold_label(${name})`);
  if (!duplicate) return;
  const advice = duplicate.active ? 'Choose another name.' : 'Reactivate it, or choose another name.';
  throw new RuleError('duplicate_type', `A type named ${duplicate.name} already exists. ${advice}`, 'name');
}

async function assertTypeUnused({ db, tenantId }: TenantContext, { id, name }: TimeOffType): Promise<void> {
  const { usage } = await db.queryRow<{ usage: 'requests' | 'grants' | null }>(sql`
    SELECT CASE
      WHEN EXISTS (SELECT FROM time_off_requests WHERE tenant_id = ${tenantId} AND type_id = ${id}) THEN 'requests'
      WHEN EXISTS (SELECT FROM time_off_grants WHERE tenant_id = ${tenantId} AND type_id = ${id}) THEN 'grants'
    END AS usage`);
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
): Promise<void> {
  return writeAuditEntry(context, {
    entityType: 'timeOffType',
    entityId,
    action,
    before: before && pick(before, 'name', 'active'),
    after: after && pick(after, 'name', 'active'),
  });
}

export const timeOffTypeEndpoints: Endpoint[] = [
  defineEndpoint(timeOffTypeRoutes.listTimeOffTypes, async ({ db, tenantId }, { query }) => {
    const after = decodeCursor(query.cursor, sortKeySchema);
    const types = await db.queryRows<TimeOffType>(sql`
      SELECT ${TYPE_COLUMNS} FROM time_off_types
      WHERE tenant_id = ${tenantId} ${after ? sql`AND (name, id) > (${after[0]}, ${after[1]})` : empty}
        ${query.q ? sql`AND strpos(fold_label(name), fold_label(${query.q})) > 0` : empty}
      ORDER BY name, id LIMIT ${query.limit + 1}`);
    return buildPage(types, query.limit, ({ name, id }) => [name, id]);
  }),

  defineEndpoint(timeOffTypeRoutes.getTimeOffType, (context, { params }) =>
    loadTimeOffType(context, params.id),
  ),

  defineEndpoint(timeOffTypeRoutes.createTimeOffType, async (context, { body }) => {
    await lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'timeOffType', body);
    if (isRepeat) return loadTimeOffType(context, id);
    await assertUniqueName(context, id, body.name);
    const type = await context.db.queryRow<TimeOffType>(sql`
      INSERT INTO time_off_types (tenant_id, id, name, active)
      VALUES (${context.tenantId}, ${id}, ${body.name}, ${body.active ?? true})
      RETURNING ${TYPE_COLUMNS}`);
    await auditTypeChange(context, id, 'created', { after: type });
    return type;
  }),

  defineEndpoint(timeOffTypeRoutes.updateTimeOffType, async (context, { params: { id }, body }) => {
    const [, before] = await Promise.all([lockOrganization(context), loadTimeOffType(context, id)]);
    assertCurrentVersion(before, body.version);
    const name = body.name ?? before.name;
    const active = body.active ?? before.active;
    if (name === before.name && active === before.active) return before;
    await assertUniqueName(context, id, name);
    const after = await context.db.queryRow<TimeOffType>(sql`
      UPDATE time_off_types
      SET name = ${name}, active = ${active}, version = version + 1
      WHERE tenant_id = ${context.tenantId} AND id = ${id}
      RETURNING ${TYPE_COLUMNS}`);
    await auditTypeChange(context, id, 'updated', { before, after });
    return after;
  }),

  defineEndpoint(timeOffTypeRoutes.deleteTimeOffType, async (context, { params: { id } }) => {
    const [, before] = await Promise.all([lockOrganization(context), loadTimeOffType(context, id)]);
    await assertTypeUnused(context, before);
    await context.db.execute(
      sql`DELETE FROM time_off_types WHERE tenant_id = ${context.tenantId} AND id = ${id}`,
    );
    await auditTypeChange(context, id, 'deleted', { before });
  }),
];
