import sql, { type Sql } from 'sql-template-tag';
import { loadTenant } from '@/server/features/tenants/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { queueSelectedMail } from '@/server/platform/mail';
import { refreshStatistics } from '@/server/platform/statistics';
import { buildInvitationOpening, sendInvitationJob } from './codeMail';
import { isAuthorizedUser, needsInvitation } from './conditions';
import { SECURITY_EMAIL } from './queries';

/** `soleWorkerId` is null for a bulk invitation, whose mail has the lowest priority. */
async function inviteMatchingWorkers(
  context: TenantContext,
  condition: Sql,
  soleWorkerId: string | null,
): Promise<number> {
  const { tenantId, now } = context;
  const content = buildInvitationOpening(await loadTenant(context));
  // ARRAY() evaluates `condition` before the first insert, while `accounts` has the size that was planned for.
  const messages = sql`
    INSERT INTO accounts AS account (tenant_id, worker_id, invited_at)
    SELECT ${tenantId}, id, ${now} FROM unnest(ARRAY(
      SELECT id FROM workers worker WHERE worker.tenant_id = ${tenantId} AND ${condition} ORDER BY id)) AS id
    ON CONFLICT (tenant_id, worker_id) DO UPDATE SET invited_at = excluded.invited_at
    RETURNING worker_id, 'invitation',
      (SELECT ${SECURITY_EMAIL} FROM workers worker
       WHERE worker.tenant_id = account.tenant_id AND worker.id = account.worker_id),
      ${JSON.stringify(content)}::jsonb, NULL::uuid`;
  const isBulk = soleWorkerId === null;
  const workerCount = await queueSelectedMail(context, messages, { job: sendInvitationJob, isBulk });
  await refreshStatistics(context, 'accounts', workerCount);
  await refreshStatistics(context, 'mail_messages', workerCount);
  if (workerCount > 0) {
    writeAuditEntry(context, {
      entityType: 'account',
      entityId: soleWorkerId,
      workerId: soleWorkerId,
      action: 'invited',
      after: isBulk ? { workerCount } : undefined,
    });
  }
  return workerCount;
}

/** Invites and audits. Skips workers who are inactive or not `userEnabled`, and returns the number invited. */
export function inviteWorkers(context: TenantContext, workerIds: string[]): Promise<number> {
  const condition = sql`worker.id = ANY(${workerIds}::uuid[]) AND ${isAuthorizedUser('worker', context.today)}`;
  const [firstWorkerId = null] = workerIds;
  return inviteMatchingWorkers(context, condition, workerIds.length === 1 ? firstWorkerId : null);
}

export function inviteUninvitedWorkers(context: TenantContext): Promise<number> {
  return inviteMatchingWorkers(context, needsInvitation('worker', context.today), null);
}

export async function countUninvitedWorkers({ db, tenantId, today }: TenantContext): Promise<number> {
  const statement = sql`
    SELECT count(*) FROM workers worker
    WHERE worker.tenant_id = ${tenantId} AND ${needsInvitation('worker', today)}`;
  return (await db.queryRow<{ count: number }>(statement, 'scan')).count;
}
