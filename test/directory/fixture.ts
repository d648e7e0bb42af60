import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createTenantWithAuth } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/apiClient';
import { runCommand } from '@/test/support/operator';
import type { TestServer } from '@/test/support/server';
import { SERVICE_DN, startSlapd, SUFFIX } from './slapd';

export const DIRECTORY_PASSWORD = 'wörk pass';

/**
 * Creates a tenant with an admin and an employee, who have local passwords and entries in a directory
 * that runs until the current test ends. The tenant is not connected to it yet.
 */
export async function createTenantAndDirectory(server: TestServer) {
  const slapd = await startSlapd();
  onTestFinished(slapd.stop);
  const tenant = await createTenantWithAuth(server);
  const employee = await tenant.createUser('Emil');

  /** Returns the DN. */
  async function addEntry(mail: string | string[], userPassword = DIRECTORY_PASSWORD) {
    const cn = randomUUID();
    await slapd.client.add(`cn=${cn},${SUFFIX}`, {
      objectClass: 'inetOrgPerson',
      cn,
      sn: 'Example',
      mail,
      userPassword,
    });
    return `cn=${cn},${SUFFIX}`;
  }
  const runDirectoryCommand = (name: string, options = {}) =>
    runCommand(server, `directory ${name}`, { tenant: tenant.code, ...options });
  const signIn = (email: string, fields = {}) =>
    tenant.auth.signIn(email, { password: DIRECTORY_PASSWORD, ...fields });

  await addEntry(tenant.admin.email);
  return {
    ...tenant,
    slapd,
    employee,
    employeeDn: await addEntry(employee.email.toUpperCase()),
    addEntry,
    runDirectoryCommand,
    signIn,
    connectDirectory: (options = {}) =>
      runDirectoryCommand('connect', {
        url: slapd.url,
        searchBase: SUFFIX,
        bindDn: SERVICE_DN,
        bindPasswordFile: slapd.passwordFile,
        ...options,
      }),
    async startSession(email: string) {
      const { accessToken } = (await signIn(email)).body;
      return createApiClient(server.apiUrl, () => accessToken);
    },
  };
}

export async function createConnectedTenant(server: TestServer) {
  const tenant = await createTenantAndDirectory(server);
  await tenant.connectDirectory();
  return tenant;
}
