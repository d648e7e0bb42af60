import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient';
import { startTestServer, type TestServer } from './server';
import { createTestTenant, TEST_PASSWORD } from './tenant';
import { generateTotpCode } from './totp';

export const NEW_PASSWORD = 'a different password for tests';
export const WRONG_PASSWORD = 'not the password of any account';

/** The signed-out calls of one tenant. Those that send a request return the reply, whatever its status. */
export function createAuthClient(server: TestServer, tenantCode: string) {
  const post = (path: string, body) =>
    server.anonymous.send('POST', `/auth/${path}`, { tenantCode, ...body });
  const signIn = (email: string, fields = {}) =>
    post('sign-in', { email, password: TEST_PASSWORD, ...fields });
  return {
    signIn,
    async failSignIn(email: string, attemptCount: number, fields: object = { password: WRONG_PASSWORD }) {
      const replies = await Promise.all(Array.from({ length: attemptCount }, () => signIn(email, fields)));
      return replies.map(({ status }) => status).sort();
    },
    refreshTokens: (refreshToken: string) => post('refresh', { refreshToken }),
    requestReset: (email: string) => post('forgot-password', { email }),
    setPassword: (code: string, password = NEW_PASSWORD) => post('set-password', { code, password }),
    startEnrollment: (email: string, password = TEST_PASSWORD) =>
      post('second-factor-enrollment', { email, password }),
    getSignedInWorker: (accessToken: string) =>
      createApiClient(server.apiUrl, () => accessToken).send('GET', '/me'),
    async takeMailedCode(email: string) {
      const { text } = await server.mailbox.takeMail(email, /set-password/);
      return /code=(\w+)/.exec(text)[1];
    },
  };
}

export async function createTenantWithAuth(server: TestServer) {
  const tenant = await createTestTenant(server);
  return { ...tenant, auth: createAuthClient(server, tenant.code) };
}

/** Starts another server on the same database and at the same time, until the current test ends. */
export async function startSecondServer(server: TestServer, environmentOverrides = {}) {
  const secondServer = await startTestServer(server.environment.DATABASE_URL, {
    ...server.environment,
    ...environmentOverrides,
  });
  secondServer.clock.setTime(server.clock.getTime());
  onTestFinished(secondServer.stop);
  return secondServer;
}

/** Turns on the second factor of a signed-in user. */
export async function enrollSecondFactor(server: TestServer, user, currentPassword = TEST_PASSWORD) {
  const { key } = await user.post('/me/second-factor/enrollment', { currentPassword });
  /** Advances the clock to the next period first, because each code works once. */
  function generateNextCode() {
    server.clock.advanceTime({ seconds: 30 });
    return generateTotpCode(key, server.clock.getTime());
  }
  const { recoveryCodes } = await user.post('/me/second-factor/confirmation', {
    secondFactorCode: generateNextCode(),
  });
  return { key, recoveryCodes, generateNextCode };
}
