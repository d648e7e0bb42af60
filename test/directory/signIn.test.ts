import { describe, expect, test } from 'vitest';
import { enrollSecondFactor, NEW_PASSWORD, WRONG_PASSWORD } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { createConnectedTenant, createTenantAndDirectory, DIRECTORY_PASSWORD } from './fixture';

const server = setUpServer();

describe('sign-in through the directory', () => {
  test('the directory password opens the worker with that address', async () => {
    const { startSession, employee } = await createConnectedTenant(server);
    expect(await (await startSession(employee.email)).get('/me')).toMatchObject({
      id: employee.id,
      canChangePassword: false,
      tenant: { usesDirectory: true },
    });
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const { signIn, employee, buildEmail } = await createConnectedTenant(server);
    const { body } = await signIn(employee.email, { password: WRONG_PASSWORD });
    expect(await signIn(buildEmail('Nobody'))).toMatchObject({ status: 401, body });
  });

  test('five wrong passwords block the address', async () => {
    const { auth, signIn, employee } = await createConnectedTenant(server);
    await auth.failSignIn(employee.email, 5);
    expect((await signIn(employee.email)).status).toBe(429);
  });

  test('a verified entry without a worker gets the 403', async () => {
    const { signIn, addEntry, buildEmail } = await createConnectedTenant(server);
    await addEntry(buildEmail('Contractor'));
    expect(await signIn(buildEmail('Contractor'))).toMatchObject({
      status: 403,
      body: { message: 'You are not an authorized user of this tenant' },
    });
  });

  test('an asterisk in the address is no wildcard', async () => {
    const { signIn, buildEmail } = await createConnectedTenant(server);
    expect((await signIn(buildEmail('Em*'))).status).toBe(401);
  });

  test('an address with two entries is refused', async () => {
    const { signIn, addEntry, employee } = await createConnectedTenant(server);
    await addEntry(employee.email);
    expect((await signIn(employee.email)).status).toBe(401);
  });

  test('the second factor applies on top of the directory password', async () => {
    const { signIn, startSession, employee } = await createConnectedTenant(server);
    const session = await startSession(employee.email);
    const { generateNextCode } = await enrollSecondFactor(server, session, DIRECTORY_PASSWORD);
    expect((await signIn(employee.email)).body.code).toBe('second_factor_required');
    expect((await signIn(employee.email, { secondFactorCode: generateNextCode() })).status).toBe(200);
  });
});

describe('the link between a worker and an entry', () => {
  async function assignAddressOfAnotherEntry({ admin, addEntry, buildEmail, employee, startSession }) {
    const email = buildEmail('Other');
    await addEntry(email);
    await (await startSession(admin.email)).patch(`/workers/${employee.id}`, { email });
    return email;
  }

  test('an edited address does not transfer a linked account', async () => {
    const tenant = await createConnectedTenant(server);
    await tenant.signIn(tenant.employee.email);
    expect((await tenant.signIn(await assignAddressOfAnotherEntry(tenant))).status).toBe(403);
  });

  test('an edited address does not transfer an account that was last used with a local password', async () => {
    const tenant = await createConnectedTenant(server);
    expect((await tenant.signIn(await assignAddressOfAnotherEntry(tenant))).status).toBe(403);
  });

  test('one entry with two addresses cannot open two workers', async () => {
    const { addEntry, connectDirectory, createWorker, signIn } = await createTenantAndDirectory(server);
    const [first, second] = [await createWorker('First'), await createWorker('Second')];
    await addEntry([first.email, second.email]);
    await connectDirectory();
    expect((await signIn(first.email)).status).toBe(200);
    expect((await signIn(second.email)).status).toBe(403);
  });

  test('a renamed entry keeps its account', async () => {
    const { slapd, signIn, employee, employeeDn } = await createConnectedTenant(server);
    await signIn(employee.email);
    await slapd.client.modifyDN(employeeDn, 'cn=Renamed');
    expect((await signIn(employee.email)).status).toBe(200);
  });

  test.each(['unlink', 'unlink-all'])(
    'a recreated entry is refused until the operator runs "%s"',
    async (command) => {
      const { slapd, addEntry, runDirectoryCommand, signIn, employee, employeeDn } =
        await createConnectedTenant(server);
      await signIn(employee.email);
      await slapd.client.del(employeeDn);
      await addEntry(employee.email);
      expect((await signIn(employee.email)).status).toBe(403);
      await runDirectoryCommand(command, command === 'unlink' ? { email: employee.email } : {});
      expect((await signIn(employee.email)).status).toBe(200);
    },
  );
});

describe('local passwords in a directory tenant', () => {
  test('they stop working, and their sessions end', async () => {
    const { auth, admin } = await createConnectedTenant(server);
    expect((await auth.signIn(admin.email)).status).toBe(401);
    expect((await admin.send('GET', '/me')).status).toBe(401);
  });

  test('an admin who has only a local password does not count as able to sign in', async () => {
    const { admin, connectDirectory, createUser, startSession } = await createTenantAndDirectory(server);
    await createUser('Otto', { role: 'admin' });
    await connectDirectory();
    const session = await startSession(admin.email);
    expect((await session.send('PATCH', `/workers/${admin.id}`, { role: 'employee' })).status).toBe(422);
  });

  test('an invitation carries no code', async () => {
    const { admin, employee, startSession } = await createConnectedTenant(server);
    await (await startSession(admin.email)).post(`/workers/${employee.id}/invitation`);
    expect((await server.mailbox.takeMail(employee.email, /usual work account/)).text).not.toContain(
      'set-password',
    );
  });

  test('a code from before the connection is refused', async () => {
    const { auth, connectDirectory, employee } = await createTenantAndDirectory(server);
    await auth.requestReset(employee.email);
    const code = await auth.takeMailedCode(employee.email);
    await connectDirectory();
    expect((await auth.setPassword(code)).status).toBe(422);
  });

  test('a password change is refused', async () => {
    const { employee, startSession } = await createConnectedTenant(server);
    const session = await startSession(employee.email);
    const change = { currentPassword: DIRECTORY_PASSWORD, newPassword: NEW_PASSWORD };
    expect((await session.send('POST', '/me/password', change)).body.code).toBe('directory_password');
  });
});

describe('emergency access', () => {
  test("a named admin's local password works while the directory is down", async () => {
    const { auth, admin, slapd, runDirectoryCommand } = await createConnectedTenant(server);
    await slapd.stop();
    await runDirectoryCommand('grant-emergency-access', { email: admin.email });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('revoking it stops the local password', async () => {
    const { auth, admin, runDirectoryCommand } = await createConnectedTenant(server);
    await runDirectoryCommand('grant-emergency-access', { email: admin.email });
    await runDirectoryCommand('revoke-emergency-access', { email: admin.email });
    expect((await auth.signIn(admin.email)).status).toBe(401);
  });

  test('only an admin can be named', async () => {
    const { employee, runDirectoryCommand } = await createConnectedTenant(server);
    await expect(runDirectoryCommand('grant-emergency-access', { email: employee.email })).rejects.toThrow(
      'Only admins',
    );
  });
});
