import sql from 'sql-template-tag';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/api/inbox';
import { buildTargetPath } from '@/domain/rules/inbox';
import { isAuthorizedUser } from '@/server/features/accounts/conditions';
import type { TenantContext } from '@/server/platform/context';
import { queueSelectedMail, sendMailJob } from '@/server/platform/mail';
import type { MailContent } from '@/server/platform/mailTemplate';

export interface NewNotification {
  kind: NotificationKind;
  recipientIds: string[];
  /** `title` and `body` are also mailed. They never hold pay, ratings, or the text of feedback or notes. */
  title: string;
  body: string;
  targetId: string;
  /** The other worker whose name is in `title` or `body`. */
  mentionedWorkerId?: string;
}

function buildMailContent(
  { kind, title, body, targetId }: Omit<NewNotification, 'recipientIds'>,
  recipientId: string,
): MailContent {
  const { targetType } = NOTIFICATION_KINDS[kind];
  return {
    subject: title,
    paragraphs: [body],
    link: { label: 'Open in Orrery', path: buildTargetPath({ recipientId, targetType, targetId }) },
    footnote: 'You can choose which emails you get in Settings.',
  };
}

/** Adds an inbox item for each recipient, and mails those who are users and have not opted out. */
export async function sendNotifications(
  context: TenantContext,
  notifications: NewNotification[],
): Promise<void> {
  const { db, tenantId, now, today } = context;
  const items = notifications.flatMap(({ recipientIds, ...content }) =>
    recipientIds.map((recipientId) => ({
      ...content,
      ...NOTIFICATION_KINDS[content.kind],
      recipientId,
      mailContent: buildMailContent(content, recipientId),
    })),
  );
  if (items.length === 0) return;
  const fromItems = sql`
    FROM json_to_recordset(${JSON.stringify(items)})
      AS item ("recipientId" uuid, kind text, category text, title text, body text, "targetType" text,
               "targetId" uuid, "mentionedWorkerId" uuid, "mailContent" jsonb)`;
  db.enqueue(sql`
    INSERT INTO notifications (tenant_id, created_at, recipient_id, kind, category, title, body, target_type,
                               target_id, mentioned_worker_id)
    SELECT ${tenantId}, ${now}, "recipientId", kind, category, title, body, "targetType", "targetId", "mentionedWorkerId"
    ${fromItems}`);
  await queueSelectedMail(
    context,
    sql`
    SELECT worker.id, item.kind, worker.email, "mailContent", "mentionedWorkerId" ${fromItems},
      LATERAL (SELECT * FROM workers WHERE tenant_id = ${tenantId} AND id = "recipientId" OFFSET 0) worker
    WHERE ${isAuthorizedUser('worker', today)} AND NOT EXISTS (
      SELECT FROM notification_preferences
      WHERE tenant_id = ${tenantId} AND worker_id = worker.id AND category = item.category AND NOT email_enabled)`,
    { job: sendMailJob, isBulk: false },
  );
}

export function sendNotification(context: TenantContext, notification: NewNotification): Promise<void> {
  return sendNotifications(context, [notification]);
}

/** Deletes the inbox items, and their mail if it has not been sent. An item and its mail share `created_at`. */
export function withdrawNotifications(
  { db, tenantId }: TenantContext,
  kind: NotificationKind,
  targetId: string,
): void {
  db.enqueue(sql`
    WITH item AS (
      DELETE FROM notifications WHERE tenant_id = ${tenantId} AND target_id = ${targetId} AND kind = ${kind}
      RETURNING recipient_id, created_at
    )
    DELETE FROM mail_messages mail USING item
    WHERE mail.tenant_id = ${tenantId} AND mail.worker_id = item.recipient_id AND mail.created_at = item.created_at
      AND mail.kind = ${kind} AND mail.status <> 'sent'`);
}
