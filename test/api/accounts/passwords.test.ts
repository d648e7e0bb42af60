import { describe, expect, test } from 'vitest';
import { waitUntil } from '@/dev/wait';
import { createTenantWithAuth, NEW_PASSWORD, WRONG_PASSWORD } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();

async function createTenantWithResetCode() {
  const tenant = await createTenantWithAuth(server);
  await tenant.auth.requestReset(tenant.admin.email);
  return { ...tenant, resetCode: await tenant.auth.takeMailedCode(tenant.admin.email) };
}

describe('password reset', () => {
  test('the new password replaces the old one', async () => {
    const { auth, admin, resetCode } = await createTenantWithResetCode();
    await auth.setPassword(resetCode);
    expect((await auth.signIn(admin.email)).status).toBe(401);
    expect((await auth.signIn(admin.email, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('a reset ends all sessions', async () => {
    const { auth, admin, resetCode } = await createTenantWithResetCode();
    await auth.setPassword(resetCode);
    expect((await admin.send('GET', '/me')).status).toBe(401);
  });

  test('a code works once, also for simultaneous requests', async () => {
    const { auth, resetCode } = await createTenantWithResetCode();
    const replies = await Promise.all([1, 2, 3].map(() => auth.setPassword(resetCode)));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 422, 422]);
  });

  test("using one code invalidates the worker's other codes", async () => {
    const { auth, admin, resetCode } = await createTenantWithResetCode();
    await auth.requestReset(admin.email);
    await auth.setPassword(await auth.takeMailedCode(admin.email));
    expect((await auth.setPassword(resetCode)).status).toBe(422);
  });

  test.each([
    [59, 204],
    [60, 422],
  ])('a code that is %i minutes old gets %i', async (minutes, expectedStatus) => {
    const { auth, resetCode } = await createTenantWithResetCode();
    server.clock.advanceTime({ minutes });
    expect((await auth.setPassword(resetCode)).status).toBe(expectedStatus);
  });

  test('a code does not work in another tenant', async () => {
    const { resetCode } = await createTenantWithResetCode();
    const otherTenant = await createTenantWithAuth(server);
    expect((await otherTenant.auth.setPassword(resetCode)).status).toBe(422);
  });

  test('a code is accepted in capitals and with spaces around it', async () => {
    const { auth, resetCode } = await createTenantWithResetCode();
    expect((await auth.setPassword(` ${resetCode.toUpperCase()}\n`)).status).toBe(204);
  });

  test('a disabled worker is mailed no code', async () => {
    const { auth, id, createUser } = await createTenantWithAuth(server);
    const { email } = await createUser('Emil', { userEnabled: false });
    await auth.requestReset(email);
    await waitUntil(
      'an empty mail queue',
      async () => (await readTenantTables(server, id)).mail_messages.length === 0,
    );
    expect(server.mailbox.messages.filter(({ to }) => to === email)).toEqual([]);
  });

  test.each(['Ada', 'Nobody'])('the sixth request for the address of %s is a 429', async (firstName) => {
    const { auth, buildEmail } = await createTenantWithAuth(server);
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => auth.requestReset(buildEmail(firstName))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('twenty wrong codes block the client address', async () => {
    const { auth, resetCode } = await createTenantWithResetCode();
    await Promise.all(Array.from({ length: 20 }, () => auth.setPassword('wrong')));
    expect((await auth.setPassword(resetCode)).status).toBe(429);
  });

  test('a password is stored as an Argon2id hash', async () => {
    const { id } = await createTenantWithAuth(server);
    expect(JSON.stringify(await readTenantTables(server, id))).toContain('$argon2id$');
  });

  test('the database holds no code, password or token in plain text', async () => {
    const { auth, admin, id, resetCode } = await createTenantWithResetCode();
    const { refreshToken } = (await auth.signIn(admin.email)).body;
    const dump = JSON.stringify(await readTenantTables(server, id));
    for (const secret of [resetCode, TEST_PASSWORD, refreshToken]) {
      expect(dump).not.toContain(secret);
      expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe('password policy', () => {
  test.each([
    [14, 422],
    [15, 204],
    [128, 204],
    [129, 422],
  ])('%i code points get %i', async (length, expectedStatus) => {
    const { auth, resetCode } = await createTenantWithResetCode();
    expect((await auth.setPassword(resetCode, '🪐'.repeat(length))).status).toBe(expectedStatus);
  });

  test.each(['1qaz2wsx3edc4rfv', 'Password123456789'])(
    '%s is refused without using up the code',
    async (password) => {
      const { auth, resetCode } = await createTenantWithResetCode();
      expect((await auth.setPassword(resetCode, password)).body.code).toBe('common_password');
      expect((await auth.setPassword(resetCode)).status).toBe(204);
    },
  );

  test('composed and decomposed accents are the same password', async () => {
    const { auth, admin, resetCode } = await createTenantWithResetCode();
    const password = 'crème brûlée à volonté';
    await auth.setPassword(resetCode, password.normalize('NFC'));
    expect((await auth.signIn(admin.email, { password: password.normalize('NFD') })).status).toBe(200);
  });
});

describe('password change', () => {
  const change = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  test('the new password signs in', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await admin.post('/me/password', change);
    expect((await auth.signIn(admin.email, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('it ends all sessions except the current one', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await auth.signIn(admin.email);
    await admin.post('/me/password', change);
    expect((await admin.get('/me/sessions')).items).toMatchObject([{ isCurrent: true }]);
  });

  test('the worker is told by mail', async () => {
    const { admin } = await createTenantWithAuth(server);
    await admin.post('/me/password', change);
    expect((await server.mailbox.takeMail(admin.email)).subject).toBe('Your Orrery password was changed');
  });

  test('a wrong current password is a field error', async () => {
    const { admin } = await createTenantWithAuth(server);
    expect(
      await admin.send('POST', '/me/password', { ...change, currentPassword: WRONG_PASSWORD }),
    ).toMatchObject({
      status: 422,
      body: { fields: { currentPassword: 'This password is not correct.' } },
    });
  });

  test('wrong current passwords are throttled', async () => {
    const { admin } = await createTenantWithAuth(server);
    const wrongChange = { ...change, currentPassword: WRONG_PASSWORD };
    await Promise.all(Array.from({ length: 5 }, () => admin.send('POST', '/me/password', wrongChange)));
    expect((await admin.send('POST', '/me/password', change)).status).toBe(429);
  });
});
