import once from 'lodash/once';
import type { Role } from '@/domain/rules/permissions';
import { hashPassword } from '@/server/features/accounts/passwords';
import { savePasswordHash } from '@/server/features/accounts/queries';
import { createSession } from '@/server/features/sessions/queries';
import { signAccessToken } from '@/server/platform/accessTokens';
import { runInTenant } from '@/server/platform/context';
import type { Services } from '@/server/platform/services';

/** The password of every worker that `signInWorker` has signed in. */
export const TEST_PASSWORD = 'a password that is used only in tests';

const getTestPasswordHash = once(() => hashPassword(TEST_PASSWORD));

interface WorkerIdentity {
  id: string;
  email: string;
  role: Role;
}

export interface SignedInUser extends WorkerIdentity {
  sessionId: string;
  getAccessToken(): Promise<string>;
}

/** Skips password verification, and signs a new access token per request so that the clock may jump. */
export async function signInWorker(
  services: Services,
  tenantId: string,
  { id, email, role }: WorkerIdentity,
): Promise<SignedInUser> {
  const passwordHash = await getTestPasswordHash();
  const sessionId = await runInTenant(services, tenantId, async (context) => {
    await savePasswordHash(context, id, passwordHash);
    return createSession(context, id);
  });
  const claims = { tenantId, workerId: id, sessionId, role };
  return {
    id,
    email,
    role,
    sessionId,
    getAccessToken: () => signAccessToken(claims, services.settings.TOKEN_SECRET, services.clock()),
  };
}
