import sql from 'sql-template-tag';
import { addMonths } from '@/domain/rules/dates';
import { calculateReminderAgeDays } from '@/domain/rules/timeOff';
import { listHolidaysOfWorkers } from '@/server/features/holidays/queries';
import { sendNotifications } from '@/server/features/inbox/notifications';
import { joinWorkerAndType } from '@/server/features/timeOff/conditions';
import { runInEachTenant, type TenantContext } from '@/server/platform/context';
import { runInTransaction } from '@/server/platform/database';
import type { Job } from '@/server/platform/jobs';
import { lockWorkers } from '@/server/platform/locks';
import { selectDeciderIds } from './conditions';
import { buildReminder, SUBJECT_COLUMNS, type RequestSubject } from './notifications';

async function remindApprovers(context: TenantContext): Promise<void> {
  const { db, tenantId, now, today } = context;
  const tenantHolidays = await listHolidaysOfWorkers(context, [], {
    startDate: addMonths(today, -1),
    endDate: today,
  });
  const ageDays = calculateReminderAgeDays(
    today,
    tenantHolidays.map(({ date }) => date),
  );
  if (ageDays === undefined) return;

  const isDue = sql`
    tenant_id = ${tenantId} AND status = 'pending' AND NOT reminded
    AND created_at <= ${now}::timestamptz - ${ageDays} * interval '24 hours'`;
  lockWorkers(context, sql`ARRAY(SELECT worker_id FROM time_off_requests WHERE ${isDue})`);
  const requests = await db.queryRows<RequestSubject & { deciderIds: string[] }>(sql`
    WITH request AS (UPDATE time_off_requests SET reminded = true WHERE ${isDue} RETURNING *)
    SELECT ${SUBJECT_COLUMNS}, ${selectDeciderIds(tenantId, today)} AS decider_ids
    FROM request ${joinWorkerAndType('request')}`);
  await sendNotifications(
    context,
    requests.map((request) => buildReminder(request, request.deciderIds, today)),
  );
}

export const remindApproversJob: Job = {
  name: 'remind_approvers',
  schedule: '20 * * * *',
  async run(services) {
    const tenants = await runInTransaction(services.pool, { tenantId: null, readOnly: true }, (db) =>
      db.queryRows<{ id: string }>(sql`
        SELECT id FROM tenants WHERE NOT suspended AND EXISTS (
          SELECT FROM time_off_requests WHERE tenant_id = tenants.id AND status = 'pending' AND NOT reminded)`),
    );
    await runInEachTenant(services, tenants, remindApprovers);
  },
};
