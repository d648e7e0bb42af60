import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@/domain/api/accounts';
import { deleteOtherSessions, deleteWorkerSessions } from '@/server/features/sessions/queries';
import { findActiveTenant } from '@/server/features/tenants/queries';
import { runInTenant, type TenantContext } from '@/server/platform/context';
import { defineEndpoint, definePublicEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { ApiError, RuleError } from '@/server/platform/errors';
import { queuePasswordReset } from './codeMail';
import { findCodeOwnerId, revokePasswordCodes } from './codes';
import { reauthenticateViewer } from './credentials';
import { assertUncommonPassword, hashPassword } from './passwords';
import { lockAccount, savePasswordHash, writeAccountAuditEntry, type Account } from './queries';
import { reportSecurityEvent } from './securityNotices';
import { clearAttempts, countAttempt, revertAttempt } from './throttle';

/** Hides the few milliseconds that queueing a mail adds for a known address. */
const MIN_RESET_REQUEST_DURATION_MS = 100;

function createInvalidCodeError(): RuleError {
  return new RuleError(
    'invalid_code',
    'This link or code is not valid. It may have expired or been used already. Ask for a new one.',
    'code',
  );
}

async function replacePassword(
  context: TenantContext,
  account: Account,
  passwordHash: string,
): Promise<void> {
  await Promise.all([
    savePasswordHash(context, account.workerId, passwordHash),
    revokePasswordCodes(context, account.workerId),
    clearAttempts(context, 'password', account.email),
  ]);
  if (account.passwordHash === null) writeAccountAuditEntry(context, account.workerId, 'passwordSet');
  else await reportSecurityEvent(context, account, 'passwordChanged');
}

export const passwordEndpoints: Endpoint[] = [
  definePublicEndpoint(accountRoutes.setPassword, async ({ services, request }, { body }) => {
    const tenant = await findActiveTenant(services, body.tenantCode);
    if (!tenant) throw createInvalidCodeError();
    const clientAddress = String(request.ip);
    const workerId = await runInTenant(services, tenant.id, async (context) => {
      await countAttempt(context, 'passwordCode', clientAddress);
      const ownerId = await findCodeOwnerId(context, body.code);
      if (ownerId) await revertAttempt(context, 'passwordCode', clientAddress);
      return ownerId;
    });
    if (!workerId) throw createInvalidCodeError();

    assertUncommonPassword(body.password, 'password');
    const passwordHash = await hashPassword(body.password);
    await runInTenant(services, tenant.id, async (context) => {
      const account = await lockAccount(context, workerId);
      // A simultaneous request may have used the code while the password was hashed.
      const isCodeUnused = (await findCodeOwnerId(context, body.code)) === workerId;
      if (!isCodeUnused || !account.isAuthorizedUser || !account.canUseLocalPassword) {
        throw createInvalidCodeError();
      }
      await replacePassword({ ...context, actorId: workerId }, account, passwordHash);
      deleteWorkerSessions(context, workerId);
    });
  }),

  definePublicEndpoint(accountRoutes.requestPasswordReset, async ({ services }, { body }) => {
    const tenant = await findActiveTenant(services, body.tenantCode);
    if (!tenant) return;
    const minimumDuration = sleep(MIN_RESET_REQUEST_DURATION_MS);
    await runInTenant(services, tenant.id, async (context) => {
      await countAttempt(context, 'resetRequest', body.email);
      await queuePasswordReset(context, tenant, body.email);
    });
    await minimumDuration;
  }),

  defineEndpoint(accountRoutes.changePassword, async (context, { body }, { services }) => {
    const account = await reauthenticateViewer(services, context, body.currentPassword);
    if (account instanceof ApiError) return account;
    if (!account.canUseLocalPassword) {
      throw new RuleError(
        'directory_password',
        'You sign in with your work account. Change its password where you usually do.',
      );
    }
    assertUncommonPassword(body.newPassword, 'newPassword');
    await replacePassword(context, account, await hashPassword(body.newPassword));
    await deleteOtherSessions(context);
  }),
];
