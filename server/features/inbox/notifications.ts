import sql from 'sql-template-tag';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/api/inbox';
import { buildTargetPath } from '@/domain/rules/inbox';
import { isAuthorizedUser } from '@/server/features/accounts/conditions';
import type { TenantContext } from '@/server/platform/context';
import { queueMail, type MailMessage } from '@/server/platform/mail';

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

interface MailedNotification {
  recipientId: string;
  email: string;
  kind: NotificationKind;
  title: string;
  body: string;
  targetId: string;
  mentionedWorkerId: string | null;
}

function buildMail(notification: MailedNotification): MailMessage {
  const { recipientId, email, kind, title, body, targetId, mentionedWorkerId } = notification;
  const { targetType } = NOTIFICATION_KINDS[kind];
  return {
    workerId: recipientId,
    kind,
    recipient: email,
    mentionedWorkerId,
    content: {
      subject: title,
      paragraphs: [body],
      link: { label: 'Open in Orrery', path: buildTargetPath({ recipientId, targetType, targetId }) },
      footnote: 'You can choose which emails you get in Settings.',
    },
  };
}

/** Adds an inbox item for each recipient, and mails those who are users and have not opted out. */
export async function sendNotifications(
  context: TenantContext,
  notifications: NewNotification[],
): Promise<void> {
  const { db, tenantId, now, today } = context;
  const items = notifications.flatMap(({ recipientIds, ...content }) =>
    recipientIds.map((recipientId) => ({ recipientId, ...content, ...NOTIFICATION_KINDS[content.kind] })),
  );
  if (items.length === 0) return;
  const mailedNotifications = await db.queryRows<MailedNotification>(sql`
    WITH inserted AS (
      INSERT INTO notifications (tenant_id, created_at, recipient_id, kind, category, title, body, target_type,
                                 target_id, mentioned_worker_id)
      SELECT ${tenantId}, ${now}, item.*
      FROM jsonb_to_recordset(${JSON.stringify(items)})
        AS item ("recipientId" uuid, kind text, category text, title text, body text, "targetType" text,
                 "targetId" uuid, "mentionedWorkerId" uuid)
      RETURNING recipient_id, kind, category, title, body, target_id, mentioned_worker_id
    )
    SELECT inserted.*, worker.email
    FROM inserted
    JOIN workers worker ON worker.tenant_id = ${tenantId} AND worker.id = inserted.recipient_id
    LEFT JOIN notification_preferences preference
      ON preference.tenant_id = worker.tenant_id AND preference.worker_id = worker.id
      AND preference.category = inserted.category
    WHERE ${isAuthorizedUser('worker', today)} AND preference.email_enabled IS NOT FALSE`);
  await queueMail(context, mailedNotifications.map(buildMail));
}

export function sendNotification(context: TenantContext, notification: NewNotification): Promise<void> {
  return sendNotifications(context, [notification]);
}

/** Deletes the inbox items, and their mail if it has not been sent. An item and its mail share `created_at`. */
export async function withdrawNotifications(
  { db, tenantId }: TenantContext,
  kind: NotificationKind,
  targetId: string,
): Promise<void> {
  await db.execute(sql`
    WITH item AS (
      DELETE FROM notifications WHERE tenant_id = ${tenantId} AND target_id = ${targetId} AND kind = ${kind}
      RETURNING recipient_id, created_at
    )
    DELETE FROM mail_messages mail USING item
    WHERE mail.tenant_id = ${tenantId} AND mail.worker_id = item.recipient_id AND mail.created_at = item.created_at
      AND mail.kind = ${kind} AND mail.status <> 'sent'`);
}
