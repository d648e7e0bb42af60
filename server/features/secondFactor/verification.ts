import { TOTP } from 'otpauth';
import type { Account } from '@/server/features/accounts/queries';
import { reportSecurityEvent } from '@/server/features/accounts/securityNotices';
import { clearAttempts, countAttempt } from '@/server/features/accounts/throttle';
import type { TenantContext } from '@/server/platform/context';
import { decryptSecret } from '@/server/platform/encryption';
import { RuleError } from '@/server/platform/errors';
import { findSecondFactor, saveLastUsedCounter } from './queries';
import { consumeRecoveryCode } from './recoveryCodes';

const AUTHENTICATOR_CODE = /^\d{6}$/;
/** Codes of this many 30-second periods before and after the current one are accepted, for clock drift. */
const DRIFT_PERIODS = 1;

async function consumeAuthenticatorCode(
  context: TenantContext,
  workerId: string,
  code: string,
): Promise<boolean> {
  const factor = await findSecondFactor(context, workerId);
  if (!factor) return false;
  const totp = new TOTP({ secret: decryptSecret(context.settings, factor.encryptedKey, workerId) });
  const timestamp = context.now.getTime();
  const periodOffset = totp.validate({ token: code, timestamp, window: DRIFT_PERIODS });
  if (periodOffset === null) return false;
  const counter = totp.counter({ timestamp }) + periodOffset;
  if (counter <= factor.lastUsedCounter) return false;
  await saveLastUsedCounter(context, workerId, counter);
  return true;
}

/**
 * Consumes an authenticator code or a recovery code of a locked account. A refusal is returned instead
 * of thrown, so that the caller can commit the failed attempt.
 */
export async function checkSecondFactorCode(
  context: TenantContext,
  account: Account,
  code: string,
): Promise<RuleError | undefined> {
  const { workerId } = account;
  await countAttempt(context, 'secondFactor', workerId);
  const isRecoveryCode = !AUTHENTICATOR_CODE.test(code);
  const isValid = isRecoveryCode
    ? await consumeRecoveryCode(context, workerId, code)
    : await consumeAuthenticatorCode(context, workerId, code);
  if (!isValid) {
    return new RuleError(
      'wrong_second_factor_code',
      'This code is not correct, or it was already used. Try the next one.',
      'secondFactorCode',
    );
  }
  await clearAttempts(context, 'secondFactor', workerId);
  if (isRecoveryCode) await reportSecurityEvent(context, account, 'recoveryCodeUsed');
  return undefined;
}
