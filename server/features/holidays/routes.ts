import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import { holidayRoutes, type Holiday } from '@/domain/api/holidays';
import { formatLongDate } from '@/domain/rules/dates';
import { canReadTimeOff } from '@/domain/rules/permissions';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, ForbiddenError, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import { findDuplicateHoliday, listHolidays, loadHoliday } from './queries';

const AUDITED_FIELDS = ['date', 'name', 'location'] as const;

/** Creates `holiday`, or updates it when `before` is given. */
async function saveHoliday(context: TenantContext, holiday: Holiday, before?: Holiday): Promise<Holiday> {
  const { id, date, name, location, version } = holiday;
  const duplicate = await findDuplicateHoliday(context, holiday);
  if (duplicate) {
    const message = `${duplicate.name} on ${formatLongDate(date)} is already a holiday for ${duplicate.location ?? 'everyone'}.`;
    throw new RuleError('duplicate_holiday', message, 'date');
  }
  context.db.enqueue(
    before
      ? sql`UPDATE public_holidays SET date = ${date}, name = ${name}, location = ${location}, version = ${version}
            WHERE tenant_id = ${context.tenantId} AND id = ${id}`
      : sql`INSERT INTO public_holidays (tenant_id, id, date, name, location)
            VALUES (${context.tenantId}, ${id}, ${date}, ${name}, ${location})`,
  );
  writeAuditEntry(context, {
    entityType: 'holiday',
    entityId: id,
    action: before ? 'updated' : 'created',
    before: before && pick(before, AUDITED_FIELDS),
    after: pick(holiday, AUDITED_FIELDS),
  });
  return holiday;
}

export const holidayEndpoints: Endpoint[] = [
  defineEndpoint(holidayRoutes.listHolidays, async (context, { query }) => {
    const { allLocations, workerId = context.viewer.id, ...filters } = query;
    if (allLocations) {
      if (context.viewer.role !== 'admin') throw new ForbiddenError();
      return listHolidays(context, filters);
    }
    await authorizeForWorker(context, workerId, canReadTimeOff, 'workerId');
    return listHolidays(context, { ...filters, workerId });
  }),

  defineEndpoint(holidayRoutes.getHoliday, (context, { params }) => loadHoliday(context, params.id)),

  defineEndpoint(holidayRoutes.createHoliday, async (context, { body }) => {
    lockOrganization(context);
    const { id, isRepeat } = await reserveRecordId(context, 'holiday', body);
    if (isRepeat) return loadHoliday(context, id);
    return saveHoliday(context, { ...body, id, location: body.location || null, version: 1 });
  }),

  defineEndpoint(holidayRoutes.updateHoliday, async (context, { params: { id }, body }) => {
    lockOrganization(context);
    const before = await loadHoliday(context, id);
    assertCurrentVersion(before, body.version);
    const { date = before.date, name = before.name, location = before.location } = body;
    const values = { date, name, location: location || null };
    if (isMatch(before, values)) return before;
    return saveHoliday(context, { ...values, id, version: before.version + 1 }, before);
  }),

  defineEndpoint(holidayRoutes.deleteHoliday, async (context, { params: { id } }) => {
    lockOrganization(context);
    const holiday = await loadHoliday(context, id);
    context.db.enqueue(sql`DELETE FROM public_holidays WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
    writeAuditEntry(context, {
      entityType: 'holiday',
      entityId: id,
      action: 'deleted',
      before: pick(holiday, AUDITED_FIELDS),
    });
  }),
];
