import sql from 'sql-template-tag';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/api/inbox';
import { buildTargetPath } from '@/domain/rules/inbox';
import { isActive } from '@/server/features/workers/conditions';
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

interface MailRecipient {
  id: string;
  email: string;
}

function buildMail({ kind, title, body, targetId }: NewNotification, recipient: MailRecipient): MailMessage {
  const { targetType } = NOTIFICATION_KINDS[kind];
  return {
    workerId: recipient.id,
    kind,
    recipient: recipient.email,
    content: {
      subject: title,
      paragraphs: [body],
      link: {
        label: 'Open in Orrery',
        path: buildTargetPath({ recipientId: recipient.id, targetType, targetId }),
      },
      footnote: 'You can choose which emails you get in Settings.',
    },
  };
}

/** Adds an inbox item for each recipient, and mails those who are users and have not opted out. */
export async function sendNotification(context: TenantContext, notification: NewNotification): Promise<void> {
  const { db, tenantId, now, today } = context;
  const { kind, recipientIds, title, body, targetId, mentionedWorkerId = null } = notification;
  const { category, targetType } = NOTIFICATION_KINDS[kind];
  const mailRecipients = await db.queryRows<MailRecipient>(sql`
    WITH inserted AS (
      INSERT INTO notifications (tenant_id, recipient_id, kind, category, title, body, target_type, target_id,
                                 mentioned_worker_id, created_at)
      SELECT ${tenantId}, recipient_id, ${kind}, ${category}, ${title}, ${body}, ${targetType}, ${targetId},
             ${mentionedWorkerId}, ${now}
      FROM unnest(${recipientIds}::uuid[]) AS recipient_id
      RETURNING recipient_id
    )
    SELECT worker.id, worker.email
    FROM inserted
    JOIN workers worker ON worker.tenant_id = ${tenantId} AND worker.id = inserted.recipient_id
    LEFT JOIN notification_preferences preference
      ON preference.tenant_id = worker.tenant_id AND preference.worker_id = worker.id
      AND preference.category = ${category}
    WHERE worker.user_enabled AND ${isActive('worker', today)} AND preference.email_enabled IS NOT FALSE`);
  await queueMail(
    context,
    mailRecipients.map((recipient) => buildMail(notification, recipient)),
  );
}

export async function withdrawNotifications(
  { db, tenantId }: TenantContext,
  kind: NotificationKind,
  targetId: string,
): Promise<void> {
  await db.execute(
    sql`DELETE FROM notifications WHERE tenant_id = ${tenantId} AND target_id = ${targetId} AND kind = ${kind}`,
  );
}
