import { describe, expect, test } from 'vitest';
import {
  createAuthClient,
  createTenantWithAuth,
  NEW_PASSWORD,
  startSecondServer,
  WRONG_PASSWORD,
} from '@/test/support/accounts';
import { setUpServer, TODAY } from '@/test/support/apiFixture';

const server = setUpServer();

describe('sign-in', () => {
  test('a correct password gives a token for the worker and their tenant', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    const { body } = await auth.signIn(admin.email);
    expect((await auth.getSignedInWorker(body.accessToken)).body).toMatchObject({
      id: admin.id,
      canChangePassword: true,
      hasSecondFactor: false,
      tenant: { code, timeZone: 'UTC', utcOffsetMinutes: 0, usesDirectory: false },
    });
  });

  test('the tenant code and address match in any case and with spaces around them', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    const reply = await auth.signIn(` ${admin.email.toUpperCase()} `, {
      tenantCode: ` ${code.toUpperCase()} `,
    });
    expect(reply.status).toBe(200);
  });

  test('an address that was entered with capitals signs in without them', async () => {
    const { auth, createUser } = await createTenantWithAuth(server);
    await createUser('Emil', { email: 'Emil.Berg@Company.Example' });
    expect((await auth.signIn('emil.berg@company.example')).status).toBe(200);
  });

  test('a wrong password, an unknown address and a worker without a password get the same 401', async () => {
    const { auth, admin, buildEmail, createWorker } = await createTenantWithAuth(server);
    const { body } = await auth.signIn(admin.email, { password: WRONG_PASSWORD });
    expect(await auth.signIn(buildEmail('Nobody'))).toMatchObject({ status: 401, body });
    expect(await auth.signIn((await createWorker('Emil')).email)).toMatchObject({ status: 401, body });
  });

  test("one tenant's password does not open the same address in another tenant", async () => {
    const { admin } = await createTenantWithAuth(server);
    const otherTenant = await createTenantWithAuth(server);
    await otherTenant.createWorker('Ada', { email: admin.email });
    expect((await otherTenant.auth.signIn(admin.email)).status).toBe(401);
  });

  test('a disabled worker gets the 403 only with the correct password', async () => {
    const { auth, createUser } = await createTenantWithAuth(server);
    const { email } = await createUser('Emil', { userEnabled: false });
    expect((await auth.signIn(email, { password: WRONG_PASSWORD })).status).toBe(401);
    expect(await auth.signIn(email)).toMatchObject({
      status: 403,
      body: { message: 'You are not an authorized user of this tenant' },
    });
  });

  test('a deactivated worker is refused on the next request', async () => {
    const { auth, admin, createUser } = await createTenantWithAuth(server);
    const { id, email } = await createUser('Emil');
    const { body: tokens } = await auth.signIn(email);
    await admin.post(`/workers/${id}/deactivation`, { exitDate: TODAY });
    expect((await auth.getSignedInWorker(tokens.accessToken)).status).toBe(401);
    expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(401);
    expect((await auth.signIn(email)).status).toBe(403);
  });

  test('a future hire can sign in', async () => {
    const { auth, createUser } = await createTenantWithAuth(server);
    const { email } = await createUser('Emil', { hireDate: '2027-09-01' });
    expect((await auth.signIn(email)).status).toBe(200);
  });
});

describe('failure throttle', () => {
  test.each(['Ada', 'Nobody'])('five wrong passwords block the address of %s', async (firstName) => {
    const { auth, buildEmail } = await createTenantWithAuth(server);
    await auth.failSignIn(buildEmail(firstName), 5);
    expect((await auth.signIn(buildEmail(firstName))).status).toBe(429);
  });

  test('only five of twelve simultaneous attempts are checked', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    expect(await auth.failSignIn(admin.email, 12)).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
  });

  test('each further failure doubles the block, up to 15 minutes', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await auth.failSignIn(admin.email, 5);
    const blockMinutes = [];
    for (let failureIndex = 0; failureIndex < 6; failureIndex++) {
      server.clock.advanceTime({ minutes: 15 });
      await auth.failSignIn(admin.email, 1);
      const { headers } = await auth.signIn(admin.email);
      blockMinutes.push(Math.ceil(Number(headers.get('retry-after')) / 60));
    }
    expect(blockMinutes).toEqual([1, 2, 4, 8, 15, 15]);
  });

  test('the first block ends after 30 seconds, however many attempts it refused', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await auth.failSignIn(admin.email, 9);
    server.clock.advanceTime({ seconds: 30 });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('a correct password restarts the count', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await auth.failSignIn(admin.email, 4);
    await auth.signIn(admin.email);
    expect(await auth.failSignIn(admin.email, 2)).toEqual([401, 401]);
  });

  test('a colleague at the same client address is not blocked', async () => {
    const { auth, admin, buildEmail } = await createTenantWithAuth(server);
    await auth.failSignIn(buildEmail('Emil'), 6);
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('a password reset ends the block', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await auth.failSignIn(admin.email, 5);
    await auth.requestReset(admin.email);
    await auth.setPassword(await auth.takeMailedCode(admin.email));
    expect((await auth.signIn(admin.email, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('the block holds on another server', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    const secondAuth = createAuthClient(await startSecondServer(server), code);
    await auth.failSignIn(admin.email, 5);
    expect((await secondAuth.signIn(admin.email)).status).toBe(429);
  });
});
