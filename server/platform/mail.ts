import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { runInTenant, runInTenantIfExists, type TenantContext } from './context';
import type { Job } from './jobs';
import { renderMail, type MailContent } from './mailTemplate';
import { redactTokens } from './randomTokens';
import type { Services } from './services';

// With the delays of capRetryDelays, the last attempt comes after about a day.
const MAX_DELIVERY_ATTEMPTS = 40;

const DEFAULT_PRIORITY = 0;
const BULK_PRIORITY = 10;

export interface MailMessage {
  workerId: string;
  /** What the message is for, such as 'invitation'. Admins see it when delivery fails. */
  kind: string;
  recipient: string;
  content: MailContent;
  /** The other worker whose name is in `content`. */
  mentionedWorkerId?: string | null;
}

const payloadSchema = z.object({ tenantId: z.string(), messageId: z.string() });
type MailPayload = z.output<typeof payloadSchema>;

/** Completes a message just before it is sent. Returning undefined discards the message. */
type PrepareContent = (context: TenantContext, message: MailMessage) => Promise<MailContent | undefined>;

async function prepareMessage(
  context: TenantContext,
  messageId: string,
  prepareContent: PrepareContent,
): Promise<MailMessage | undefined> {
  const { db, tenantId } = context;
  const message = await db.queryOptionalRow<MailMessage>(sql`
    SELECT worker_id, kind, recipient, content FROM mail_messages
    WHERE tenant_id = ${tenantId} AND id = ${messageId} AND status IN ('queued', 'retrying')`);
  if (!message) return undefined;
  const content = await prepareContent(context, message);
  if (content) return { ...message, content };
  await db.execute(sql`DELETE FROM mail_messages WHERE tenant_id = ${tenantId} AND id = ${messageId}`);
  return undefined;
}

async function setDeliveryStatus(
  services: Services,
  { tenantId, messageId }: MailPayload,
  status: 'sent' | 'retrying' | 'failed',
  lastError: string | null,
): Promise<void> {
  await runInTenant(services, tenantId, ({ db }) =>
    db.execute(sql`
      UPDATE mail_messages SET status = ${status}, last_error = ${lastError}
      WHERE tenant_id = ${tenantId} AND id = ${messageId}`),
  );
}

export async function sendMail(
  { settings, mailTransport }: Services,
  recipient: string,
  content: MailContent,
): Promise<void> {
  await mailTransport.sendMail({
    from: settings.MAIL_FROM,
    to: { name: '', address: recipient },
    ...renderMail(content, settings.PUBLIC_URL),
  });
}

/** A mail that holds a secret gets its own job, whose `prepareContent` creates it, so that no row stores it. */
export function defineMailJob(name: string, prepareContent: PrepareContent): Job {
  async function runDelivery(services: Services, rawPayload: unknown, attemptNumber: number): Promise<void> {
    const payload = payloadSchema.parse(rawPayload);
    const message = await runInTenantIfExists(services, payload.tenantId, (context) =>
      prepareMessage(context, payload.messageId, prepareContent),
    );
    if (!message) return;
    try {
      await sendMail(services, message.recipient, message.content);
    } catch (error) {
      const willRetry = attemptNumber < MAX_DELIVERY_ATTEMPTS;
      // Admins read the reason, in which a spam filter may quote a link with its code.
      const reason = redactTokens(String(error));
      await setDeliveryStatus(services, payload, willRetry ? 'retrying' : 'failed', reason);
      if (willRetry) throw error;
      return;
    }
    await setDeliveryStatus(services, payload, 'sent', null);
  }
  return { name, run: runDelivery };
}

export const sendMailJob = defineMailJob('send_mail', async (_context, { content }) => content);

interface QueueOptions {
  job: Job;
  /** Bulk mail is sent only while no other mail is queued. */
  isBulk: boolean;
}

/** Queues a message per row of `selection`, which has the columns of a `MailMessage`. Returns their number. */
export async function queueSelectedMail(
  { db, tenantId, now }: TenantContext,
  selection: Sql,
  { job, isBulk }: QueueOptions,
): Promise<number> {
  const { messageCount } = await db.queryRow<{ messageCount: number }>(sql`
    WITH message (worker_id, kind, recipient, content, mentioned_worker_id) AS (${selection}),
    queued AS (
      INSERT INTO mail_messages (tenant_id, worker_id, kind, recipient, content, mentioned_worker_id, created_at)
      SELECT ${tenantId}, worker_id, kind, recipient, content, mentioned_worker_id, ${now} FROM message
      RETURNING json_build_object('tenantId', tenant_id, 'messageId', id) AS payload
    )
    SELECT count(*) AS message_count,
           enqueue_jobs(${job.name}, array_agg(payload), ${isBulk ? BULK_PRIORITY : DEFAULT_PRIORITY})
    FROM queued`);
  return messageCount;
}

/** Queues messages in the caller's transaction, in one statement. */
export async function queueMail(
  context: TenantContext,
  messages: MailMessage[],
  job: Job = sendMailJob,
): Promise<void> {
  if (messages.length === 0) return;
  const selection = sql`
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(messages)})
      AS ("workerId" uuid, kind text, recipient text, content jsonb, "mentionedWorkerId" uuid)`;
  await queueSelectedMail(context, selection, { job, isBulk: false });
}
