// Invitations and reset mail are queued with their opening only. The job adds the greeting and a new
// code when it sends them, so that no row holds a code in plain text.
import sql from 'sql-template-tag';
import { loadTenant, type Tenant } from '@/server/features/tenants/queries';
import type { TenantContext } from '@/server/platform/context';
import type { Job } from '@/server/platform/jobs';
import { defineMailJob, queueSelectedMail } from '@/server/platform/mail';
import type { MailContent } from '@/server/platform/mailTemplate';
import { buildSetPasswordPath, createPasswordCode, INVITATION_LIFETIME_MS, RESET_LIFETIME_MS } from './codes';
import { lockAccount, SECURITY_EMAIL, type Account } from './queries';

type Instructions = Omit<MailContent, 'subject'>;

type BuildInstructions = (
  context: TenantContext,
  tenant: Tenant,
  account: Account,
) => Promise<Instructions | undefined>;

export function buildInvitationOpening(tenant: Tenant): MailContent {
  return {
    subject: `You are invited to ${tenant.name} on Orrery`,
    paragraphs: [
      `${tenant.name} uses Orrery for time off, feedback and approvals, and your account is ready.`,
    ],
  };
}

async function buildInvitationInstructions(
  context: TenantContext,
  tenant: Tenant,
  account: Account,
): Promise<Instructions> {
  const signInDetails = `If the app asks for a tenant code, enter "${tenant.code}". You sign in as ${account.email}.`;
  if (tenant.usesDirectory) {
    return {
      paragraphs: [signInDetails, 'Use the password of your usual work account. There is nothing to set up.'],
      link: { label: 'Open Orrery', path: '/' },
    };
  }
  const code = await createPasswordCode(context, account.workerId, INVITATION_LIFETIME_MS);
  return {
    paragraphs: [`Choose a password to get started. ${signInDetails}`],
    link: { label: 'Set your password', path: buildSetPasswordPath(tenant.code, code) },
    footnote: 'This link works once and expires in 7 days. After that, ask your administrator for a new one.',
  };
}

function buildPasswordResetOpening(tenant: Tenant): MailContent {
  return {
    subject: 'Reset your Orrery password',
    paragraphs: [`We received a request to reset the password of your Orrery account at ${tenant.name}.`],
  };
}

async function buildPasswordResetInstructions(
  context: TenantContext,
  tenant: Tenant,
  account: Account,
): Promise<Instructions | undefined> {
  if (!account.canUseLocalPassword) return undefined;
  const code = await createPasswordCode(context, account.workerId, RESET_LIFETIME_MS);
  return {
    paragraphs: ['Choosing a new password signs you out on all of your devices.'],
    link: { label: 'Choose a new password', path: buildSetPasswordPath(tenant.code, code) },
    footnote:
      'This link works once and expires in 1 hour. If you did not ask for it, ignore this email and your password stays the same.',
  };
}

function defineCodeMailJob(name: string, buildInstructions: BuildInstructions): Job {
  return defineMailJob(name, async (context, { workerId, recipient, content }) => {
    const tenant = await loadTenant(context);
    // The link would not work yet. Throwing leaves the message in the queue for a later attempt.
    if (tenant.suspended) throw new Error(`Mail postponed: tenantId ${tenant.id} is suspended`);
    const account = await lockAccount(context, workerId);
    // The worker's access or address can change while the message waits in the queue.
    if (!account.isAuthorizedUser || account.securityEmail !== recipient) return undefined;
    const instructions = await buildInstructions(context, tenant, account);
    if (!instructions) return undefined;
    return {
      ...instructions,
      subject: content.subject,
      paragraphs: [`Hello ${account.firstName},`, ...content.paragraphs, ...instructions.paragraphs],
    };
  });
}

export const sendInvitationJob = defineCodeMailJob('send_invitation', buildInvitationInstructions);

export const sendPasswordResetJob = defineCodeMailJob('send_password_reset', buildPasswordResetInstructions);

/** Runs the same statement for an unknown `email`. The job decides whether the worker may have a code. */
export async function queuePasswordReset(
  context: TenantContext,
  tenant: Tenant,
  email: string,
): Promise<void> {
  const message = sql`
    SELECT worker.id, 'passwordReset', ${SECURITY_EMAIL}, ${JSON.stringify(buildPasswordResetOpening(tenant))}::jsonb, NULL::uuid
    FROM workers worker
    LEFT JOIN accounts account ON account.tenant_id = worker.tenant_id AND account.worker_id = worker.id
    WHERE worker.tenant_id = ${tenant.id} AND worker.email = ${email}`;
  await queueSelectedMail(context, message, { job: sendPasswordResetJob, isBulk: false });
}
