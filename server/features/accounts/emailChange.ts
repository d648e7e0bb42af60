import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { revokePasswordCodes } from './codes';
import { lockAccount } from './queries';
import { sendSecurityNotice } from './securityNotices';

const SUBJECT = 'Your Orrery email address was changed';

interface EmailChange {
  workerId: string;
  previousEmail: string;
  newEmail: string;
}

/** Call it in the transaction that changes `workers.email`. */
export async function handleEmailChange(
  context: TenantContext,
  { workerId, previousEmail, newEmail }: EmailChange,
): Promise<void> {
  if (previousEmail === newEmail) return;
  const account = await lockAccount(context, workerId);
  await revokePasswordCodes(context, workerId);

  if (account.lastSignInAt === null) {
    // The previous address may be a third party's, who must not keep a password or learn the new address.
    await context.db.execute(sql`
      UPDATE accounts SET password_hash = NULL, invited_at = NULL
      WHERE tenant_id = ${context.tenantId} AND worker_id = ${workerId}`);
    const paragraphs = [
      `An administrator changed the address of your account. It no longer uses ${previousEmail}, and links that were sent here no longer work.`,
    ];
    await sendSecurityNotice(context, account, { subject: SUBJECT, paragraphs }, [previousEmail]);
    return;
  }

  const paragraphs = [
    `An administrator changed the address that you sign in with from ${previousEmail} to ${newEmail}. Your password is the same.`,
    `Security emails go to ${account.securityEmail} until you sign in with the new address.`,
    'If the new address is not yours, do not sign in with it, and tell your administrator right away.',
  ];
  const recipients = uniq([previousEmail, account.securityEmail]);
  await sendSecurityNotice(context, account, { subject: SUBJECT, paragraphs }, recipients);
}
