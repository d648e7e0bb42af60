import sql, { type Sql } from 'sql-template-tag';
import { isSessionLive } from '@/server/features/sessions/queries';
import { runInTransaction } from '@/server/platform/database';
import { addMilliseconds, DAY_MS } from '@/server/platform/durations';
import type { Job } from '@/server/platform/jobs';

const RETENTION_DAYS = { unconfirmedEnrollment: 1, idempotencyKey: 30, sentMail: 30, failedMail: 90 };

function buildDeleteStatements(now: Date): Sql[] {
  const getCutoff = (dayCount: number): Date => addMilliseconds(now, -dayCount * DAY_MS);
  return [
    sql`DELETE FROM sessions WHERE NOT ${isSessionLive(now)}`,
    sql`DELETE FROM password_codes WHERE expires_at <= ${now}`,
    sql`DELETE FROM throttles WHERE expires_at <= ${now}`,
    sql`DELETE FROM second_factors
        WHERE NOT confirmed AND created_at < ${getCutoff(RETENTION_DAYS.unconfirmedEnrollment)}`,
    sql`DELETE FROM idempotency_keys WHERE created_at < ${getCutoff(RETENTION_DAYS.idempotencyKey)}`,
    sql`DELETE FROM mail_messages
        WHERE (status = 'sent' AND created_at < ${getCutoff(RETENTION_DAYS.sentMail)})
           OR (status = 'failed' AND created_at < ${getCutoff(RETENTION_DAYS.failedMail)})`,
  ];
}

export const deleteExpiredRecordsJob: Job = {
  name: 'delete_expired_records',
  schedule: '17 * * * *',
  async run({ pool, clock }) {
    // One transaction per table, so that the job never holds locks in an order that requests do not use.
    for (const statement of buildDeleteStatements(clock())) {
      await runInTransaction(pool, { tenantId: null }, (db) => db.execute(statement));
    }
  },
};
