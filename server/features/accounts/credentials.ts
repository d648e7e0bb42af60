import type { Credentials } from '@/domain/api/credentialFields';
import { UNAUTHORIZED_USER_MESSAGE } from '@/domain/api/sessions';
import { TENANT_NOT_FOUND_MESSAGE } from '@/domain/api/tenants';
import { verifyDirectoryPassword } from '@/server/features/directory/authentication';
import { canEntryUseAccount, findDirectory } from '@/server/features/directory/queries';
import { findActiveTenant, type Tenant } from '@/server/features/tenants/queries';
import { runInTenant, type TenantContext, type ViewerContext } from '@/server/platform/context';
import { ApiError, ForbiddenError, RuleError, UnauthenticatedError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';
import { verifyPassword } from './passwords';
import { findAccountByEmail, lockAccount, type Account } from './queries';
import { clearAttempts, countAttempt, revertAttempt } from './throttle';

/** The result of a correct password. */
interface Identity {
  /** The worker with the address, as read before the check. A directory entry may have none. */
  account: Account | undefined;
  /** Null when the local password matched. */
  directoryEntryId: string | null;
}

type TransactionRunner = <Result>(work: (context: TenantContext) => Promise<Result>) => Promise<Result>;

function createWrongCredentialsError(): UnauthenticatedError {
  return new UnauthenticatedError('The email address or password is not correct.', 'wrong_credentials');
}

/** Checks a password under the failure throttle. Returns undefined when it is wrong. */
async function checkPassword(
  services: Services,
  runTransaction: TransactionRunner,
  { email, password }: Pick<Credentials, 'email' | 'password'>,
): Promise<Identity | undefined> {
  const [account, directory] = await runTransaction(async (context) => {
    await countAttempt(context, 'password', email);
    return Promise.all([findAccountByEmail(context, email), findDirectory(context)]);
  });

  const localPasswordHash = account?.canUseLocalPassword ? account.passwordHash : null;
  let directoryEntryId: string | null = null;
  if (!(await verifyPassword(localPasswordHash, password))) {
    if (!directory) return undefined;
    try {
      directoryEntryId = await verifyDirectoryPassword(services, directory, email, password);
    } catch (error) {
      // An outage is no failed attempt, unless the attempt was also a guess at an emergency password.
      if (localPasswordHash === null)
        await runTransaction((context) => revertAttempt(context, 'password', email));
      throw error;
    }
    if (directoryEntryId === null) return undefined;
  }

  await runTransaction((context) => clearAttempts(context, 'password', email));
  return { account, directoryEntryId };
}

/** The first step of signing in. It holds no database connection while it hashes or calls the directory. */
export async function verifyCredentials(
  services: Services,
  credentials: Credentials,
): Promise<{ tenant: Tenant; identity: Identity }> {
  const tenant = await findActiveTenant(services, credentials.tenantCode);
  if (!tenant) throw new UnauthenticatedError(TENANT_NOT_FOUND_MESSAGE, 'unknown_tenant');
  const identity = await checkPassword(
    services,
    (work) => runInTenant(services, tenant.id, work),
    credentials,
  );
  if (!identity) throw createWrongCredentialsError();
  return { tenant, identity };
}

/** The second step: returns the identity's account, locked, or refuses with 403. */
export async function authorizeIdentity(context: TenantContext, identity: Identity): Promise<Account> {
  const unauthorizedError = new ForbiddenError(UNAUTHORIZED_USER_MESSAGE, 'unauthorized_user');
  if (!identity.account) throw unauthorizedError;
  const account = await lockAccount(context, identity.account.workerId);
  // A reset that committed during the password check must not leave a session behind.
  if (account.passwordHash !== identity.account.passwordHash || account.email !== identity.account.email) {
    throw createWrongCredentialsError();
  }
  if (!account.isAuthorizedUser) throw unauthorizedError;
  if (identity.directoryEntryId && !(await canEntryUseAccount(context, identity.directoryEntryId, account))) {
    throw unauthorizedError;
  }
  return account;
}

/**
 * Checks the viewer's password before a change to their credentials, and returns their account, locked.
 * A refusal is returned instead of thrown, so that the handler can commit the failed attempt.
 */
export async function reauthenticateViewer(
  services: Services,
  context: ViewerContext,
  password: string,
): Promise<Account | ApiError> {
  const account = await lockAccount(context, context.viewer.id);
  try {
    const identity = await checkPassword(services, (work) => work(context), {
      email: account.email,
      password,
    });
    const isViewer = identity && [null, account.directoryEntryId].includes(identity.directoryEntryId);
    return isViewer
      ? account
      : new RuleError('wrong_password', 'This password is not correct.', 'currentPassword');
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}
