import { secondFactorRoutes, type BothFactors } from '@/domain/api/secondFactor';
import { isSecondFactorRequired } from '@/domain/rules/accounts';
import {
  authorizeIdentity,
  reauthenticateViewer,
  verifyCredentials,
} from '@/server/features/accounts/credentials';
import { loadAccount, lockAccount, type Account } from '@/server/features/accounts/queries';
import { reportSecurityEvent } from '@/server/features/accounts/securityNotices';
import { deleteOtherSessions, setSessionsSecondFactor } from '@/server/features/sessions/queries';
import { loadTenant } from '@/server/features/tenants/queries';
import { runInTenant, type ViewerContext } from '@/server/platform/context';
import { isEncryptionAvailable } from '@/server/platform/encryption';
import { defineEndpoint, definePublicEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { ApiError, RuleError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';
import { confirmEnrollment, resetSecondFactor, startEnrollment } from './enrollment';
import { deleteSecondFactor } from './queries';
import { countRecoveryCodes, replaceRecoveryCodes } from './recoveryCodes';
import { checkSecondFactorCode } from './verification';

async function verifyBothFactors(
  services: Services,
  context: ViewerContext,
  { currentPassword, secondFactorCode }: BothFactors,
): Promise<Account | ApiError> {
  const account = await reauthenticateViewer(services, context, currentPassword);
  if (account instanceof ApiError) return account;
  if (!account.hasSecondFactor) {
    return new RuleError('second_factor_missing', 'Two-step verification is not on for your account.');
  }
  const refusal = await checkSecondFactorCode(context, account, secondFactorCode);
  return refusal ?? account;
}

export const secondFactorEndpoints: Endpoint[] = [
  definePublicEndpoint(secondFactorRoutes.startRequiredEnrollment, async ({ services }, { body }) => {
    const { tenant, identity } = await verifyCredentials(services, body);
    return runInTenant(services, tenant.id, async (context) => {
      const account = await authorizeIdentity(context, identity);
      if (!isSecondFactorRequired(tenant.secondFactorRequirement, account.role)) {
        throw new RuleError(
          'second_factor_optional',
          'Sign in, then turn on two-step verification in Settings.',
        );
      }
      return startEnrollment(context, account);
    });
  }),

  defineEndpoint(secondFactorRoutes.getSecondFactorStatus, async (context) => {
    const [account, tenant, recoveryCodeCount] = await Promise.all([
      loadAccount(context, context.viewer.id),
      loadTenant(context),
      countRecoveryCodes(context, context.viewer.id),
    ]);
    return {
      isAvailable: isEncryptionAvailable(context.settings),
      isEnabled: account.hasSecondFactor,
      isRequired: isSecondFactorRequired(tenant.secondFactorRequirement, account.role),
      recoveryCodeCount,
    };
  }),

  defineEndpoint(secondFactorRoutes.startEnrollment, async (context, { body }, { services }) => {
    const account = await reauthenticateViewer(services, context, body.currentPassword);
    return account instanceof ApiError ? account : startEnrollment(context, account);
  }),

  defineEndpoint(secondFactorRoutes.confirmEnrollment, async (context, { body }) => {
    const account = await lockAccount(context, context.viewer.id);
    const confirmation = await confirmEnrollment(context, account, body.secondFactorCode);
    if (confirmation instanceof ApiError) return confirmation;
    await deleteOtherSessions(context);
    await setSessionsSecondFactor(context, true);
    return confirmation;
  }),

  defineEndpoint(secondFactorRoutes.replaceRecoveryCodes, async (context, { body }, { services }) => {
    const account = await verifyBothFactors(services, context, body);
    if (account instanceof ApiError) return account;
    await reportSecurityEvent(context, account, 'recoveryCodesReplaced');
    return { recoveryCodes: await replaceRecoveryCodes(context, account.workerId) };
  }),

  // Also allowed when a second factor is required, to move to a new authenticator: the sessions then
  // stop working, and the next sign-in enrolls again.
  defineEndpoint(secondFactorRoutes.removeSecondFactor, async (context, { body }, { services }) => {
    const account = await verifyBothFactors(services, context, body);
    if (account instanceof ApiError) return account;
    await deleteSecondFactor(context, account.workerId);
    await setSessionsSecondFactor(context, false);
    await reportSecurityEvent(context, account, 'secondFactorRemoved');
  }),

  defineEndpoint(secondFactorRoutes.resetSecondFactor, async (context, { params }) => {
    // Removing one's own takes both factors, which this route would bypass.
    if (params.id === context.viewer.id) {
      throw new RuleError('own_second_factor', 'Change your own two-step verification in Settings.');
    }
    await resetSecondFactor(context, await lockAccount(context, params.id));
  }),
];
