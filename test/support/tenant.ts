import { randomBytes } from 'node:crypto';
import { signInWorker } from '@/dev/signIn';
import { createTenant } from '@/server/features/tenants/provisioning';
import { createApiClient } from './apiClient';
import type { TestServer } from './server';

export { TEST_PASSWORD } from '@/dev/signIn';

/** Creates an empty tenant with a signed-in admin. */
export async function createTestTenant(server: TestServer, { name = 'Example Ltd', timeZone = 'UTC' } = {}) {
  const { services } = server;
  const code = `test-${randomBytes(5).toString('hex')}`;
  const buildEmail = (firstName: string) => `${firstName.toLowerCase()}@${code}.example`;
  const { tenantId, adminId } = await createTenant(services, {
    code,
    name,
    timeZone,
    adminEmail: buildEmail('Ada'),
    adminFirstName: 'Ada',
    adminLastName: 'Admin',
  });

  async function signInAs(worker) {
    const user = await signInWorker(services, tenantId, worker);
    return { ...user, ...createApiClient(server.apiUrl, user.getAccessToken) };
  }

  const admin = await signInAs({ id: adminId, email: buildEmail('Ada'), role: 'admin' });
  let defaultOrgUnit;

  /** Returns the Worker. The default org unit is created on first use. */
  async function createWorker(firstName: string, fields = {}) {
    return admin.post('/workers', {
      firstName,
      lastName: 'Example',
      email: buildEmail(firstName),
      jobTitle: 'Analyst',
      jobLevel: 3,
      location: 'Lisbon',
      hireDate: '2020-01-06',
      orgUnitId:
        fields.orgUnitId ?? (await (defaultOrgUnit ??= admin.post('/org-units', { name: 'Company' }))).id,
      ...fields,
    });
  }

  /** Returns an API client that is signed in as a new worker. */
  async function createUser(firstName: string, fields = {}) {
    return signInAs(await createWorker(firstName, fields));
  }

  return { id: tenantId, code, admin, buildEmail, createWorker, createUser, signInAs };
}

/** Creates a tenant in which `employee` reports to `manager`, who reports to `director`. */
export async function createTestTeam(server: TestServer, tenantOptions = {}) {
  const tenant = await createTestTenant(server, tenantOptions);
  const director = await tenant.createUser('Dora', { role: 'manager' });
  const manager = await tenant.createUser('Mona', { role: 'manager', managerId: director.id });
  const employee = await tenant.createUser('Emil', { managerId: manager.id });
  return { ...tenant, director, manager, employee };
}
