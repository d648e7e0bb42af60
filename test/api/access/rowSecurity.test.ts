import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { runInTenant } from '@/server/platform/context';
import { runInTransaction } from '@/server/platform/database';
import { setUpServer } from '@/test/support/apiFixture';
import { createPopulatedTenant } from '@/test/support/populatedTenant';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const TABLES_WITHOUT_TENANT_DATA = ['job_runners', 'schema_migrations'];

const server = setUpServer();

const queryAsTenant = (tenantId, statement) =>
  runInTenant(server.services, tenantId, ({ db }) => db.queryRows(statement));

test('every tenant table has row security with the tenant policy and no other', async () => {
  const { rows: tables } = await server.services.pool.query(sql`
    SELECT relname AS name, relrowsecurity AS "hasRowSecurity",
           ARRAY(SELECT concat_ws(' ', cmd, qual, with_check) FROM pg_policies WHERE tablename = relname) AS policies
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      AND relname <> ALL(${TABLES_WITHOUT_TENANT_DATA})`);
  expect(tables.map(({ name }) => name)).toContain('workers');
  expect(tables).toEqual(
    tables.map(({ name }) => ({
      name,
      hasRowSecurity: true,
      policies: [
        `ALL (${name === 'tenants' ? 'id' : 'tenant_id'} = ( SELECT get_current_tenant_id() AS get_current_tenant_id))`,
      ],
    })),
  );
});

test('every foreign key starts with the tenant', async () => {
  const { rows } = await server.services.pool.query(`
    SELECT conname FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND contype = 'f'
      AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (tenant_id%'`);
  expect(rows).toEqual([]);
});

test('a query without a tenant filter returns the rows of one tenant, in every table', async () => {
  const tenant = await createPopulatedTenant(server);
  await createPopulatedTenant(server);
  for (const tableName of Object.keys(await readTenantTables(server, tenant.id))) {
    const rows = await queryAsTenant(tenant.id, sql`SELECT DISTINCT tenant_id FROM ${raw(tableName)}`);
    expect(rows, tableName).toEqual([{ tenantId: tenant.id }]);
  }
  expect(await queryAsTenant(tenant.id, sql`SELECT id FROM tenants`)).toEqual([{ id: tenant.id }]);
});

test('a row cannot be written into another tenant', async () => {
  const [tenant, otherTenant] = await Promise.all([createTestTenant(server), createTestTenant(server)]);
  const insert = sql`INSERT INTO idempotency_keys VALUES (${otherTenant.id}, gen_random_uuid(), '', now())`;
  await expect(queryAsTenant(tenant.id, insert)).rejects.toThrow('row-level security');
});

test('the request role reads no rows without a tenant', async () => {
  await createTestTenant(server);
  const rows = await runInTransaction(server.services.pool, { tenantId: '' }, (db) =>
    db.queryRows(sql`SELECT id FROM workers`),
  );
  expect(rows).toEqual([]);
});

test.each([...TABLES_WITHOUT_TENANT_DATA, 'graphile_worker.jobs'])(
  'the request role cannot read %s',
  async (tableName) => {
    const tenant = await createTestTenant(server);
    await expect(queryAsTenant(tenant.id, sql`SELECT FROM ${raw(tableName)}`)).rejects.toThrow(
      'permission denied',
    );
  },
);

test('a query that is started after its transaction has failed never runs', async () => {
  let transaction;
  const failure = runInTenant(server.services, (await createTestTenant(server)).id, async ({ db }) => {
    transaction = db;
    throw new Error('refused');
  });
  await expect(failure).rejects.toThrow('refused');
  await expect(transaction.queryRows(sql`SELECT id FROM workers`)).rejects.toThrow('transaction has ended');
});

test("the audit search, which runs as the owner, finds no other tenant's entries", async () => {
  const [tenant, otherTenant] = await Promise.all([createTestTeam(server), createTestTenant(server)]);
  const search = sql`SELECT unnest(find_audit_entries_mentioning(${tenant.manager.id}))`;
  const results = await Promise.all([tenant, otherTenant].map(({ id }) => queryAsTenant(id, search)));
  expect(results.map((entries) => entries.length)).toEqual([1, 0]);
});
