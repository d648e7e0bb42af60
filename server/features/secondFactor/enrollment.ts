// Every function here expects an account from `lockAccount`.
import { TOTP } from 'otpauth';
import type { Enrollment } from '@/domain/api/secondFactor';
import type { Account } from '@/server/features/accounts/queries';
import { reportSecurityEvent } from '@/server/features/accounts/securityNotices';
import { clearAttempts } from '@/server/features/accounts/throttle';
import { deleteWorkerSessions } from '@/server/features/sessions/queries';
import { loadTenant } from '@/server/features/tenants/queries';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { deleteSecondFactor, insertUnconfirmedKey, markConfirmed } from './queries';
import { replaceRecoveryCodes } from './recoveryCodes';
import { checkSecondFactorCode } from './verification';

function assertNotEnrolled(account: Account): void {
  if (account.hasSecondFactor) {
    throw new RuleError('second_factor_enabled', 'Two-step verification is already on for your account.');
  }
}

/** Replaces the key of an unfinished enrollment. */
export async function startEnrollment(context: TenantContext, account: Account): Promise<Enrollment> {
  assertNotEnrolled(account);
  const tenant = await loadTenant(context);
  // The tenant code tells apart the authenticator entries of one address in two tenants.
  const totp = new TOTP({ issuer: 'Orrery', label: `${account.email} (${tenant.code})` });
  await deleteSecondFactor(context, account.workerId);
  await insertUnconfirmedKey(context, account.workerId, totp.secret.base32);
  return { key: totp.secret.base32, uri: totp.toString() };
}

export async function confirmEnrollment(
  context: TenantContext,
  account: Account,
  code: string,
): Promise<{ recoveryCodes: string[] } | RuleError> {
  assertNotEnrolled(account);
  const refusal = await checkSecondFactorCode(context, account, code);
  if (refusal) return refusal;
  await markConfirmed(context, account.workerId);
  await reportSecurityEvent(context, account, 'secondFactorEnabled');
  return { recoveryCodes: await replaceRecoveryCodes(context, account.workerId) };
}

/** Removes a worker's second factor on behalf of an admin or the operator. */
export async function resetSecondFactor(context: TenantContext, account: Account): Promise<void> {
  if (!account.hasSecondFactor) {
    throw new RuleError(
      'second_factor_missing',
      `${account.firstName} has no two-step verification to reset.`,
    );
  }
  deleteWorkerSessions(context, account.workerId);
  await Promise.all([
    deleteSecondFactor(context, account.workerId),
    clearAttempts(context, 'secondFactor', account.workerId),
  ]);
  await reportSecurityEvent(context, account, 'secondFactorReset');
}
