import { describe, expect, test } from 'vitest';
import {
  createTenantWithAuth,
  enrollSecondFactor,
  NEW_PASSWORD,
  WRONG_PASSWORD,
} from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();

async function createEnrolledAdmin() {
  const tenant = await createTenantWithAuth(server);
  const signInWithCode = (secondFactorCode: string) =>
    tenant.auth.signIn(tenant.admin.email, { secondFactorCode });
  return { ...tenant, ...(await enrollSecondFactor(server, tenant.admin)), signInWithCode };
}

describe('enrollment', () => {
  test('the URI holds the key', async () => {
    const { admin } = await createTenantWithAuth(server);
    const { key, uri } = await admin.post('/me/second-factor/enrollment', { currentPassword: TEST_PASSWORD });
    expect(uri).toMatch(new RegExp(`^otpauth://totp/Orrery:.*secret=${key}&`));
  });

  test('it needs the current password', async () => {
    const { admin } = await createTenantWithAuth(server);
    const { body } = await admin.send('POST', '/me/second-factor/enrollment', {
      currentPassword: WRONG_PASSWORD,
    });
    expect(body.code).toBe('wrong_password');
  });

  test('a key has no effect until a valid code confirms it', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    await admin.post('/me/second-factor/enrollment', { currentPassword: TEST_PASSWORD });
    await admin.send('POST', '/me/second-factor/confirmation', { secondFactorCode: 'wrong' });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('it ends the sessions that were started without it', async () => {
    const { auth, admin } = await createTenantWithAuth(server);
    const { accessToken } = (await auth.signIn(admin.email)).body;
    await enrollSecondFactor(server, admin);
    expect((await auth.getSignedInWorker(accessToken)).status).toBe(401);
  });
});

describe('sign-in with a second factor', () => {
  test('the password alone asks for a code', async () => {
    const { auth, admin } = await createEnrolledAdmin();
    expect(await auth.signIn(admin.email)).toMatchObject({
      status: 401,
      body: { code: 'second_factor_required' },
    });
  });

  test('a code is accepted with a space in it', async () => {
    const { signInWithCode, generateNextCode } = await createEnrolledAdmin();
    expect((await signInWithCode(generateNextCode().replace(/\d{3}/, '$& '))).status).toBe(200);
  });

  test('a code works once, also for simultaneous requests', async () => {
    const { signInWithCode, generateNextCode } = await createEnrolledAdmin();
    const replies = await Promise.all(Array(3).fill(generateNextCode()).map(signInWithCode));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test.each([
    [30, 200],
    [60, 422],
  ])('a code that is %i seconds old gets %i', async (seconds, expectedStatus) => {
    const { signInWithCode, generateNextCode } = await createEnrolledAdmin();
    const code = generateNextCode();
    server.clock.advanceTime({ seconds });
    expect((await signInWithCode(code)).status).toBe(expectedStatus);
  });

  test('five wrong codes block even a valid one', async () => {
    const { auth, admin, signInWithCode, recoveryCodes } = await createEnrolledAdmin();
    await auth.failSignIn(admin.email, 5, { secondFactorCode: 'wrong' });
    expect((await signInWithCode(recoveryCodes[0])).status).toBe(429);
  });

  test('a password reset does not remove it', async () => {
    const { auth, admin } = await createEnrolledAdmin();
    await auth.requestReset(admin.email);
    await auth.setPassword(await auth.takeMailedCode(admin.email));
    expect((await auth.signIn(admin.email, { password: NEW_PASSWORD })).body.code).toBe(
      'second_factor_required',
    );
  });
});

describe('recovery codes', () => {
  test('each of the ten works once', async () => {
    const { admin, signInWithCode, recoveryCodes } = await createEnrolledAdmin();
    expect((await signInWithCode(recoveryCodes[0])).status).toBe(200);
    expect((await signInWithCode(recoveryCodes[0])).status).toBe(422);
    expect((await admin.get('/me/second-factor')).recoveryCodeCount).toBe(9);
  });

  test('one is accepted in lowercase, with spaces, and with zeros for the letter O', async () => {
    const { signInWithCode, recoveryCodes } = await createEnrolledAdmin();
    const typedCode = recoveryCodes[0].replaceAll('O', '0').replaceAll('-', ' ').toLowerCase();
    expect((await signInWithCode(typedCode)).status).toBe(200);
  });

  test('new codes replace the earlier ones', async () => {
    const { admin, signInWithCode, recoveryCodes, generateNextCode } = await createEnrolledAdmin();
    const replacementReply = await admin.post('/me/second-factor/recovery-codes', {
      currentPassword: TEST_PASSWORD,
      secondFactorCode: generateNextCode(),
    });
    expect((await signInWithCode(recoveryCodes[0])).status).toBe(422);
    expect((await signInWithCode(replacementReply.recoveryCodes[0])).status).toBe(200);
  });
});

describe('removal and reset', () => {
  test('a user removes their own with both factors', async () => {
    const { auth, admin, generateNextCode } = await createEnrolledAdmin();
    await admin.post('/me/second-factor/removal', {
      currentPassword: TEST_PASSWORD,
      secondFactorCode: generateNextCode(),
    });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('the password alone does not remove it', async () => {
    const { admin } = await createEnrolledAdmin();
    await admin.send('POST', '/me/second-factor/removal', {
      currentPassword: TEST_PASSWORD,
      secondFactorCode: 'wrong',
    });
    expect((await admin.get('/me')).hasSecondFactor).toBe(true);
  });

  async function resetEmployeeSecondFactor() {
    const tenant = await createTenantWithAuth(server);
    const employee = await tenant.createUser('Emil');
    await enrollSecondFactor(server, employee);
    await tenant.admin.delete(`/workers/${employee.id}/second-factor`);
    return { ...tenant, employee };
  }

  test("after an admin's reset the worker is signed out, and signs in with their password", async () => {
    const { auth, employee } = await resetEmployeeSecondFactor();
    expect((await employee.send('GET', '/me')).status).toBe(401);
    expect((await auth.signIn(employee.email)).status).toBe(200);
  });

  test("an admin's reset is audited and mailed", async () => {
    const { id, admin, employee } = await resetEmployeeSecondFactor();
    expect((await readTenantTables(server, id)).audit_entries).toContainEqual(
      expect.objectContaining({ action: 'secondFactorReset', actor_id: admin.id, worker_id: employee.id }),
    );
    expect((await server.mailbox.takeMail(employee.email, /was reset/)).text).toContain(
      'An administrator removed',
    );
  });

  test('an admin cannot reset their own', async () => {
    const { admin } = await createEnrolledAdmin();
    expect((await admin.send('DELETE', `/workers/${admin.id}/second-factor`)).status).toBe(422);
  });

  test("the operator resets a sole admin's", async () => {
    const { auth, admin, code } = await createEnrolledAdmin();
    await runCommand(server, 'user reset-second-factor', { tenant: code, email: admin.email });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });
});
