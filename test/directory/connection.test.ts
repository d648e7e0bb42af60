import { describe, expect, test } from 'vitest';
import { verifyDirectoryPassword } from '@/server/features/directory/authentication';
import { selectTransport } from '@/server/features/directory/connection';
import { findDirectory } from '@/server/features/directory/queries';
import { runInTenant } from '@/server/platform/context';
import { createAuthClient, startSecondServer } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';
import { createConnectedTenant, createTenantAndDirectory, DIRECTORY_PASSWORD } from './fixture';
import { SERVICE_PASSWORD } from './slapd';

const server = setUpServer();

describe.each([
  ['TLS', 'tlsUrl'],
  ['StartTLS', 'url'],
])('%s', (transport, urlKey) => {
  test('sign-in works with the CA of the certificate', async () => {
    const { slapd, connectDirectory, signIn, employee } = await createTenantAndDirectory(server);
    expect(await connectDirectory({ url: slapd[urlKey], caFile: slapd.caFile })).toMatchObject({ transport });
    expect((await signIn(employee.email)).status).toBe(200);
  });

  test('a certificate from another CA is refused', async () => {
    const { slapd, connectDirectory } = await createTenantAndDirectory(server);
    await expect(connectDirectory({ url: slapd[urlKey], caFile: slapd.unrelatedCaFile })).rejects.toThrow(
      /self.signed/,
    );
  });

  test('a certificate for another host name is refused', async () => {
    const { slapd, connectDirectory } = await createTenantAndDirectory(server);
    const url = slapd[urlKey].replace('127.0.0.1', 'localhost');
    await expect(connectDirectory({ url, caFile: slapd.caFile })).rejects.toThrow('does not match');
  });

  test('a directory that accepts the connection and never answers is a 503', async () => {
    const { slapd, connectDirectory, signIn, employee } = await createTenantAndDirectory(server);
    await connectDirectory({ url: slapd[urlKey], caFile: slapd.caFile });
    slapd.child.kill('SIGSTOP');
    expect((await signIn(employee.email)).status).toBe(503);
  });
});

test.each([
  ['ldap://127.0.0.1', 'plaintext'],
  ['ldap://[::1]:389', 'plaintext'],
  ['ldap://localhost', 'plaintext'],
  ['ldap://directory.example', 'StartTLS'],
  ['ldap://127.0.0.1.example', 'StartTLS'],
  ['ldaps://localhost', 'TLS'],
])('the transport for %s without a CA is %s', (url, expectedTransport) => {
  expect(selectTransport({ url, caCertificate: null })).toBe(expectedTransport);
});

describe('a directory that is down', () => {
  test('sign-in is a 503 that names the directory', async () => {
    const { slapd, signIn, employee } = await createConnectedTenant(server);
    await slapd.stop();
    expect(await signIn(employee.email)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('company directory') },
    });
  });

  test('attempts do not count as wrong passwords', async () => {
    const { auth, slapd, signIn, employee } = await createConnectedTenant(server);
    await slapd.stop();
    await auth.failSignIn(employee.email, 5);
    expect((await signIn(employee.email)).status).toBe(503);
  });

  test('guesses at an emergency password still count', async () => {
    const { auth, admin, slapd, runDirectoryCommand } = await createConnectedTenant(server);
    await runDirectoryCommand('grant-emergency-access', { email: admin.email });
    await slapd.stop();
    await auth.failSignIn(admin.email, 5);
    expect((await auth.signIn(admin.email)).status).toBe(429);
  });
});

test('an empty password never binds, even past input validation', async () => {
  const { id, employee } = await createConnectedTenant(server);
  const directory = await runInTenant(server.services, id, findDirectory);
  expect(await verifyDirectoryPassword(server.services, directory, employee.email, '')).toBeNull();
});

describe('commands', () => {
  test('"connect" saves nothing when the service password is wrong', async () => {
    const { code, slapd, connectDirectory } = await createTenantAndDirectory(server);
    const bindPasswordFile = slapd.writeDataFile('wrong-password', 'wrong');
    await expect(connectDirectory({ bindPasswordFile })).rejects.toThrow('InvalidCredentialsError');
    expect((await server.anonymous.get(`/tenants/${code}`)).usesDirectory).toBe(false);
  });

  test('"connect" refuses a mail attribute that no entry has', async () => {
    const { connectDirectory } = await createTenantAndDirectory(server);
    await expect(connectDirectory({ mailAttribute: 'uid' })).rejects.toThrow('has "uid"');
  });

  test('"test" finds the entry of an address', async () => {
    const { runDirectoryCommand, employee, employeeDn } = await createConnectedTenant(server);
    expect((await runDirectoryCommand('test', { email: employee.email })).matchingDns).toEqual([employeeDn]);
  });

  test('"disconnect" returns the tenant to local passwords', async () => {
    const { auth, runDirectoryCommand, signIn, employee } = await createConnectedTenant(server);
    await runDirectoryCommand('disconnect');
    expect((await signIn(employee.email)).status).toBe(401);
    expect((await auth.signIn(employee.email)).status).toBe(200);
  });
});

describe('the service password', () => {
  test('it is not stored in plain text', async () => {
    const { id } = await createConnectedTenant(server);
    const { encryptedBindPassword } = await runInTenant(server.services, id, findDirectory);
    expect(encryptedBindPassword.includes(SERVICE_PASSWORD)).toBe(false);
  });

  test('it survives a rotation of the encryption key', async () => {
    const { code, employee } = await createConnectedTenant(server);
    const newKey = 'another key that is used only in tests';
    await runCommand(
      server,
      'secrets reencrypt',
      {},
      { ENCRYPTION_KEYS: `${newKey},${server.environment.ENCRYPTION_KEYS}` },
    );
    const auth = createAuthClient(await startSecondServer(server, { ENCRYPTION_KEYS: newKey }), code);
    expect((await auth.signIn(employee.email, { password: DIRECTORY_PASSWORD })).status).toBe(200);
  });
});
