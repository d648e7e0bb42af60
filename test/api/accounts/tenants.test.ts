import { describe, expect, test } from 'vitest';
import { createAuthClient, createTenantWithAuth, NEW_PASSWORD } from '@/test/support/accounts';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';

const server = setUpServer();

describe('lookup', () => {
  test('a code matches in any case and gives only the public fields', async () => {
    const { id, code } = await createTenantWithAuth(server);
    expect(await server.anonymous.get(`/tenants/%20${code.toUpperCase()}`)).toEqual({
      id,
      code,
      name: 'Example Ltd',
      usesDirectory: false,
    });
  });

  test('an unknown code is "Tenant not found"', async () => {
    expect(await server.anonymous.send('GET', '/tenants/unknown')).toMatchObject({
      status: 404,
      body: { message: 'Tenant not found' },
    });
  });
});

describe('settings', () => {
  test('an edit changes only the fields that it names', async () => {
    const { admin } = await createTenantWithAuth(server);
    await admin.patch('/tenant', { name: 'Renamed Ltd' });
    expect(await admin.get('/tenant')).toMatchObject({ name: 'Renamed Ltd', timeZone: 'UTC', version: 2 });
  });

  test('a stale edit is refused', async () => {
    const { admin } = await createTenantWithAuth(server);
    await admin.patch('/tenant', { name: 'First', version: 1 });
    expect((await admin.send('PATCH', '/tenant', { name: 'Second', version: 1 })).body.code).toBe(
      'stale_version',
    );
  });

  test.each([
    [' europe/lisbon ', 'Europe/Lisbon'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
  ])('time zone "%s" is stored as %s', async (timeZone, expected) => {
    const { admin } = await createTenantWithAuth(server);
    expect((await admin.patch('/tenant', { timeZone })).timeZone).toBe(expected);
  });

  test.each(['Mars/Olympus', '+01:00', ''])('time zone "%s" is refused', async (timeZone) => {
    const { admin } = await createTenantWithAuth(server);
    const { body } = await admin.send('PATCH', '/tenant', { timeZone });
    expect(body.fields).toEqual({ timeZone: 'Choose a time zone such as Europe/Lisbon' });
  });

  test('the time zone decides when an exit date begins', async () => {
    const { admin, createUser } = await createTenantWithAuth(server);
    const leaver = await createUser('Lea', { exitDate: '2027-03-02' });
    server.clock.setTime(`${TODAY}T13:00:00Z`);
    expect((await leaver.send('GET', '/me')).status).toBe(200);
    await admin.patch('/tenant', { timeZone: 'Pacific/Auckland' });
    expect((await leaver.send('GET', '/me')).status).toBe(401);
  });
});

describe('operator commands', () => {
  const newTenant = {
    name: 'Acme',
    adminEmail: 'Ada@acme.example',
    adminFirstName: 'Ada',
    adminLastName: 'Byron',
  };

  test('"tenant create" prints a code with which the first admin signs in', async () => {
    const { setupCode } = await runCommand(server, 'tenant create', { ...newTenant, code: 'ACME' });
    const auth = createAuthClient(server, 'acme');
    await auth.setPassword(setupCode);
    expect((await auth.signIn('ada@acme.example', { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('"tenant create" refuses a code that is in use', async () => {
    const { code } = await createTenantWithAuth(server);
    await expect(runCommand(server, 'tenant create', { ...newTenant, code })).rejects.toThrow(
      'already in use',
    );
  });

  test('an invalid value is reported with its option', async () => {
    const options = { ...newTenant, code: 'valid', adminEmail: 'ada' };
    await expect(runCommand(server, 'tenant create', options)).rejects.toThrow(/^--admin-email: /);
  });

  test('an unknown tenant is named in the error', async () => {
    await expect(runCommand(server, 'tenant suspend', { code: 'unknown' })).rejects.toThrow('"unknown"');
  });

  test('"tenant list" shows status and size', async () => {
    const { code } = await createTenantWithAuth(server);
    expect(await runCommand(server, 'tenant list')).toContainEqual(
      expect.objectContaining({ code, suspended: false, workerCount: 1 }),
    );
  });

  test('a suspended tenant is not found and refuses every sign-in', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    await runCommand(server, 'tenant suspend', { code });
    expect((await server.anonymous.send('GET', `/tenants/${code}`)).status).toBe(404);
    expect((await admin.send('GET', '/me')).status).toBe(401);
    expect((await auth.signIn(admin.email)).status).toBe(401);
  });

  test('a resumed tenant accepts new sign-ins', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    await runCommand(server, 'tenant suspend', { code });
    await runCommand(server, 'tenant resume', { code });
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('resuming a tenant restores no session', async () => {
    const { admin, code } = await createTenantWithAuth(server);
    await runCommand(server, 'tenant suspend', { code });
    await runCommand(server, 'tenant resume', { code });
    expect((await admin.send('GET', '/me')).status).toBe(401);
  });

  test('"user issue-code" lets a locked-out user set a password', async () => {
    const { auth, admin, code } = await createTenantWithAuth(server);
    const commandOutput = await runCommand(server, 'user issue-code', { tenant: code, email: admin.email });
    expect((await auth.setPassword(commandOutput.code)).status).toBe(204);
  });

  test('"mail test" sends a message', async () => {
    await runCommand(server, 'mail test', { to: 'operator@acme.example' });
    expect((await server.mailbox.takeMail('operator@acme.example')).subject).toBe('Orrery can send mail');
  });

  test('"mail test" fails when the mail server refuses', async () => {
    server.mailbox.rejectedRecipients.add('rejected@acme.example');
    await expect(runCommand(server, 'mail test', { to: 'rejected@acme.example' })).rejects.toThrow(
      'SMTP_URL',
    );
  });
});
