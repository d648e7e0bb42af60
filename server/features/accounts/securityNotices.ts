import { loadTenant } from '@/server/features/tenants/queries';
import type { TenantContext } from '@/server/platform/context';
import { queueMail } from '@/server/platform/mail';
import type { MailContent } from '@/server/platform/mailTemplate';
import { writeAccountAuditEntry, type Account } from './queries';

const UNRECOGNIZED_CHANGE_WARNING =
  'If this was not you, reset your password and tell your administrator right away.';

/** By the action under which each event is audited. */
const SECURITY_NOTICES = {
  passwordChanged: {
    subject: 'Your Orrery password was changed',
    paragraphs: [
      'Your password was just changed, and your other devices were signed out.',
      UNRECOGNIZED_CHANGE_WARNING,
    ],
  },
  secondFactorEnabled: {
    subject: 'Two-step verification is on',
    paragraphs: [
      'From now on, signing in also takes a code from your authenticator app.',
      UNRECOGNIZED_CHANGE_WARNING,
    ],
  },
  secondFactorRemoved: {
    subject: 'Two-step verification was turned off',
    paragraphs: [
      'Your authenticator app and recovery codes were removed from your account.',
      UNRECOGNIZED_CHANGE_WARNING,
    ],
  },
  secondFactorReset: {
    subject: 'Your two-step verification was reset',
    paragraphs: [
      'An administrator removed your authenticator app and recovery codes, and signed you out on all of your devices. Sign in with your password, then set up two-step verification again.',
      'If you did not ask for this, tell your administrator right away.',
    ],
  },
  recoveryCodeUsed: {
    subject: 'One of your recovery codes was used',
    paragraphs: [
      'A recovery code was just used instead of your authenticator app, and will not work again. You can get new codes in Settings.',
      UNRECOGNIZED_CHANGE_WARNING,
    ],
  },
  recoveryCodesReplaced: {
    subject: 'You have new recovery codes',
    paragraphs: [
      'New recovery codes were just created. Your earlier ones no longer work.',
      UNRECOGNIZED_CHANGE_WARNING,
    ],
  },
} satisfies Record<string, MailContent>;

/** Security notices ignore notification preferences. */
export async function sendSecurityNotice(
  context: TenantContext,
  account: Account,
  { subject, paragraphs }: MailContent,
  recipients: string[] = [account.securityEmail],
): Promise<void> {
  const tenant = await loadTenant(context);
  const content = {
    subject,
    paragraphs: [`Hello ${account.firstName},`, ...paragraphs],
    footnote: `This is a security notice about your Orrery account at ${tenant.name}.`,
  };
  await queueMail(
    context,
    recipients.map((recipient) => ({
      workerId: account.workerId,
      kind: 'securityNotice',
      recipient,
      content,
    })),
  );
}

/** Audits a change to a worker's credentials, and tells the worker by mail. */
export async function reportSecurityEvent(
  context: TenantContext,
  account: Account,
  event: keyof typeof SECURITY_NOTICES,
): Promise<void> {
  writeAccountAuditEntry(context, account.workerId, event);
  await sendSecurityNotice(context, account, SECURITY_NOTICES[event]);
}
