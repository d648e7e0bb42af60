import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAuthClient, createTenantWithAuth, startSecondServer } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/apiClient';
import { setUpServer } from '@/test/support/apiFixture';
import { TEST_PASSWORD } from '@/test/support/tenant';

const server = setUpServer();

async function startSession(fields = {}) {
  const tenant = await createTenantWithAuth(server);
  const { body: tokens, headers } = await tenant.auth.signIn(tenant.admin.email, fields);
  const device = createApiClient(server.apiUrl, () => tokens.accessToken);
  return { ...tenant, tokens, device, setCookie: headers.get('set-cookie') };
}

describe('tokens', () => {
  test('an access token lasts 10 minutes', async () => {
    const { device } = await startSession();
    server.clock.advanceTime({ minutes: 9 });
    expect((await device.send('GET', '/me')).status).toBe(200);
    server.clock.advanceTime({ minutes: 1 });
    expect((await device.send('GET', '/me')).status).toBe(401);
  });

  test('a retry with a rotated token within 30 seconds continues the session', async () => {
    const { auth, tokens } = await startSession();
    await auth.refreshTokens(tokens.refreshToken);
    server.clock.advanceTime({ seconds: 15 });
    const { body: retried } = await auth.refreshTokens(tokens.refreshToken);
    server.clock.advanceTime({ minutes: 10 });
    expect((await auth.refreshTokens(retried.refreshToken)).status).toBe(200);
  });

  test('using a rotated token after 30 seconds ends the session', async () => {
    const { auth, tokens } = await startSession();
    const { body: rotated } = await auth.refreshTokens(tokens.refreshToken);
    server.clock.advanceTime({ seconds: 31 });
    expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(401);
    expect((await auth.getSignedInWorker(rotated.accessToken)).status).toBe(401);
  });

  test('two replies to one token cannot both continue the session', async () => {
    const { auth, tokens } = await startSession();
    const [first, second] = await Promise.all([1, 2].map(() => auth.refreshTokens(tokens.refreshToken)));
    expect([first.status, second.status]).toEqual([200, 200]);
    await auth.refreshTokens(first.body.refreshToken);
    server.clock.advanceTime({ seconds: 31 });
    expect((await auth.refreshTokens(second.body.refreshToken)).status).toBe(401);
  });

  test('a session ends after 7 days without use', async () => {
    const { auth, tokens } = await startSession();
    server.clock.advanceTime({ days: 7 });
    expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(401);
  });

  test('a session ends after 30 days, even in use', async () => {
    const { auth, tokens } = await startSession();
    let { refreshToken } = tokens;
    const statuses = [];
    for (const days of [6, 6, 6, 6, 5, 1]) {
      server.clock.advanceTime({ days });
      const reply = await auth.refreshTokens(refreshToken);
      statuses.push(reply.status);
      refreshToken = reply.body.refreshToken;
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 401]);
  });

  test.each([undefined, '', 'garbage', `${randomUUID()}.\0`])(
    'refresh token %# is a 401',
    async (refreshToken) => {
      expect((await server.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
    },
  );

  test('sign-out ends both tokens of that session only', async () => {
    const { auth, admin, device, tokens } = await startSession();
    await device.post('/auth/sign-out');
    expect((await device.send('GET', '/me')).status).toBe(401);
    expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(401);
    expect((await admin.send('GET', '/me')).status).toBe(200);
  });

  test('a new TOKEN_SECRET invalidates access tokens and keeps sessions', async () => {
    const { code, tokens } = await startSession();
    const auth = createAuthClient(await startSecondServer(server, { TOKEN_SECRET: 'b'.repeat(32) }), code);
    expect((await auth.getSignedInWorker(tokens.accessToken)).status).toBe(401);
    expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(200);
  });
});

describe('refresh cookie', () => {
  test('useCookie puts the refresh token only into an HttpOnly SameSite cookie', async () => {
    const { tokens, setCookie } = await startSession({ useCookie: true });
    expect(Object.keys(tokens)).toEqual(['accessToken']);
    expect(setCookie).toMatch(/^orrery_refresh=.*; HttpOnly; SameSite=Strict$/);
  });

  test('a refresh by cookie rotates the cookie and keeps the token out of the body', async () => {
    const [cookie] = (await startSession({ useCookie: true })).setCookie.split(';');
    const { body, headers } = await server.anonymous.send('POST', '/auth/refresh', {}, { cookie });
    expect(Object.keys(body)).toEqual(['accessToken']);
    expect(headers.get('set-cookie').split(';')[0]).not.toBe(cookie);
  });

  test('the cookie is Secure when PUBLIC_URL is https', async () => {
    const { admin, code } = await createTenantWithAuth(server);
    const auth = createAuthClient(await startSecondServer(server, { PUBLIC_URL: 'https://127.0.0.1' }), code);
    const { headers } = await auth.signIn(admin.email, { useCookie: true });
    expect(headers.get('set-cookie')).toMatch(/^__Host-orrery_refresh=.*; Secure;/);
  });

  test('sign-out clears the cookie', async () => {
    const { device } = await startSession({ useCookie: true });
    const { headers } = await device.send('POST', '/auth/sign-out');
    expect(headers.get('set-cookie')).toMatch(/^orrery_refresh=;/);
  });
});

describe('signed-in devices', () => {
  test('the list is newest first, across pages, and marks the current device', async () => {
    const { device } = await startSession({ deviceName: ' Ada’s  iPad ' });
    expect(await device.listAll('/me/sessions', 1)).toMatchObject([
      { deviceName: 'Ada’s iPad', isCurrent: true },
      { deviceName: 'Unknown device', isCurrent: false },
    ]);
  });

  test('a browser is named from its User-Agent header', async () => {
    const { admin, code } = await createTenantWithAuth(server);
    const credentials = { tenantCode: code, email: admin.email, password: TEST_PASSWORD };
    await server.anonymous.send('POST', '/auth/sign-in', credentials, {
      'user-agent': 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    });
    expect((await admin.get('/me/sessions')).items[0].deviceName).toBe('Firefox on Windows');
  });

  test('a refresh updates the last use', async () => {
    const { auth, admin, tokens } = await startSession();
    server.clock.advanceTime({ days: 2 });
    await auth.refreshTokens(tokens.refreshToken);
    expect((await admin.get('/me/sessions')).items[0].lastUsedAt).toMatch(/^2027-03-03/);
  });

  test('a user ends one of their devices', async () => {
    const { admin, device } = await startSession();
    await admin.delete(`/me/sessions/${(await admin.get('/me/sessions')).items[0].id}`);
    expect((await device.send('GET', '/me')).status).toBe(401);
  });

  test('ending all other devices keeps the current one', async () => {
    const { admin } = await startSession();
    await admin.delete('/me/sessions');
    expect((await admin.get('/me/sessions')).items).toMatchObject([{ isCurrent: true }]);
  });

  test("another worker's session id is a 404", async () => {
    const { admin, createUser } = await createTenantWithAuth(server);
    const [session] = (await admin.get('/me/sessions')).items;
    const employee = await createUser('Emil');
    expect((await employee.send('DELETE', `/me/sessions/${session.id}`)).status).toBe(404);
  });

  test("an admin ends one of a worker's devices", async () => {
    const { admin, createUser } = await createTenantWithAuth(server);
    const employee = await createUser('Emil');
    const [session] = (await admin.get(`/workers/${employee.id}/sessions`)).items;
    await admin.delete(`/workers/${employee.id}/sessions/${session.id}`);
    expect((await employee.send('GET', '/me')).status).toBe(401);
  });

  test("an admin ends all of a worker's devices", async () => {
    const { auth, admin, createUser } = await createTenantWithAuth(server);
    const employee = await createUser('Emil');
    await auth.signIn(employee.email);
    await admin.delete(`/workers/${employee.id}/sessions`);
    expect((await admin.get(`/workers/${employee.id}/sessions`)).items).toEqual([]);
  });
});
