import { expect, test } from 'vitest';
import { createTenantWithAuth } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';
import { createPopulatedTenant } from '@/test/support/populatedTenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();

test('"tenant remove" deletes a tenant that has rows in every table', async () => {
  const tenant = await createPopulatedTenant(server);
  const tables = await readTenantTables(server, tenant.id);
  const emptyTableNames = Object.keys(tables).filter((name) => tables[name].length === 0);
  expect(emptyTableNames, 'tables that this test must fill first').toEqual([]);

  await runCommand(server, 'tenant remove', { code: tenant.code, confirm: tenant.code });

  expect(Object.values(await readTenantTables(server, tenant.id)).flat()).toEqual([]);
});

test('"tenant remove" leaves other tenants unchanged', async () => {
  const [{ code }, otherTenant] = await Promise.all([
    createTenantWithAuth(server),
    createTenantWithAuth(server),
  ]);
  const expectedTables = await readTenantTables(server, otherTenant.id);
  await runCommand(server, 'tenant remove', { code, confirm: code });
  expect(await readTenantTables(server, otherTenant.id)).toEqual(expectedTables);
});

test.each([{}, { confirm: 'another-code' }])(
  '"tenant remove" with %o changes nothing',
  async (confirmation) => {
    const { admin, code } = await createTenantWithAuth(server);
    await expect(runCommand(server, 'tenant remove', { code, ...confirmation })).rejects.toThrow(
      `--confirm ${code}`,
    );
    expect((await admin.send('GET', '/me')).status).toBe(200);
  },
);
