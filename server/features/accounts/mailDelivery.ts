import sql, { empty } from 'sql-template-tag';
import type { MailDelivery, UndeliveredMail } from '@/domain/api/accounts';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { TenantContext } from '@/server/platform/context';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

export function findLatestInvitationMail(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<MailDelivery | undefined> {
  return db.queryOptionalRow<MailDelivery>(sql`
    SELECT status, recipient, last_error FROM mail_messages
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND kind = 'invitation'
    ORDER BY created_at DESC LIMIT 1`);
}

export async function deleteUndeliveredInvitations(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<void> {
  await db.execute(sql`
    DELETE FROM mail_messages
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND kind = 'invitation'
      AND status IN ('retrying', 'failed')`);
}

export async function listUndeliveredMail(
  { db, tenantId }: TenantContext,
  { limit, cursor }: PageQuery,
): Promise<Page<UndeliveredMail>> {
  const lastKey = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await db.queryRows<UndeliveredMail>(sql`
    SELECT mail.id, mail.worker_id, worker.full_name AS worker_name, mail.recipient, mail.status,
           mail.last_error, mail.created_at,
           CASE WHEN mail.kind IN ('invitation', 'passwordReset', 'securityNotice') THEN mail.kind
                ELSE 'notification' END AS kind
    FROM mail_messages mail
    JOIN workers worker ON worker.tenant_id = mail.tenant_id AND worker.id = mail.worker_id
    WHERE mail.tenant_id = ${tenantId} AND mail.status IN ('retrying', 'failed')
      ${lastKey ? sql`AND (mail.created_at, mail.id) < (${lastKey[0]}, ${lastKey[1]})` : empty}
    ORDER BY mail.created_at DESC, mail.id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (mail) => [mail.createdAt, mail.id]);
}
