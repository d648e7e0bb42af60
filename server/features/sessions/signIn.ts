import type { Credentials } from '@/domain/api/credentialFields';
import { SECOND_FACTOR_ENROLLMENT_REQUIRED, SECOND_FACTOR_REQUIRED } from '@/domain/api/sessions';
import { isSecondFactorRequired } from '@/domain/rules/accounts';
import { revokePasswordCodes } from '@/server/features/accounts/codes';
import { authorizeIdentity, verifyCredentials } from '@/server/features/accounts/credentials';
import type { Account } from '@/server/features/accounts/queries';
import { linkDirectoryEntry } from '@/server/features/directory/queries';
import { confirmEnrollment } from '@/server/features/secondFactor/enrollment';
import { checkSecondFactorCode } from '@/server/features/secondFactor/verification';
import type { Tenant } from '@/server/features/tenants/queries';
import { runInTenant, type TenantContext } from '@/server/platform/context';
import { ApiError, UnauthenticatedError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';
import { createSession, deleteWorkerSessions } from './queries';
import { issueTokens, type TokenPair } from './tokens';

interface SignInRequest extends Credentials {
  secondFactorCode?: string | null;
  deviceName?: string;
}

interface SecondFactorResult {
  hasSecondFactor: boolean;
  /** Present when the code completed an enrollment. */
  recoveryCodes?: string[];
}

interface SignInResult {
  workerId: string;
  tokens: TokenPair;
  recoveryCodes?: string[];
}

async function enforceSecondFactor(
  context: TenantContext,
  tenant: Tenant,
  account: Account,
  code: SignInRequest['secondFactorCode'],
): Promise<SecondFactorResult | ApiError> {
  if (account.hasSecondFactor) {
    if (!code)
      return new UnauthenticatedError('Enter the code from your authenticator app.', SECOND_FACTOR_REQUIRED);
    const refusal = await checkSecondFactorCode(context, account, code);
    return refusal ?? { hasSecondFactor: true };
  }
  if (!isSecondFactorRequired(tenant.secondFactorRequirement, account.role))
    return { hasSecondFactor: false };
  if (!code) {
    return new UnauthenticatedError(
      `${tenant.name} requires two-step verification. Set it up to continue.`,
      SECOND_FACTOR_ENROLLMENT_REQUIRED,
    );
  }
  const confirmation = await confirmEnrollment(context, account, code);
  return confirmation instanceof ApiError ? confirmation : { hasSecondFactor: true, ...confirmation };
}

/** No session or token exists until every required factor has been verified in one request. */
export async function signIn(services: Services, request: SignInRequest): Promise<SignInResult> {
  const { tenant, identity } = await verifyCredentials(services, request);
  const outcome = await runInTenant(services, tenant.id, async (anonymousContext) => {
    const account = await authorizeIdentity(anonymousContext, identity);
    const { workerId } = account;
    const context = { ...anonymousContext, actorId: workerId };
    const secondFactor = await enforceSecondFactor(context, tenant, account, request.secondFactorCode);
    // Returned instead of thrown, so that the failed attempt commits.
    if (secondFactor instanceof ApiError) return secondFactor;

    const { hasSecondFactor, recoveryCodes } = secondFactor;
    if (recoveryCodes) deleteWorkerSessions(context, workerId);
    // This sign-in confirms a changed address, so the codes sent to the previous one must expire.
    if (account.securityEmail !== account.email) await revokePasswordCodes(context, workerId);
    if (identity.directoryEntryId) await linkDirectoryEntry(context, workerId, identity.directoryEntryId);
    const sessionId = await createSession(context, workerId, {
      deviceName: request.deviceName,
      hasSecondFactor,
    });
    return { workerId, tokens: await issueTokens(context, account, sessionId), recoveryCodes };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
