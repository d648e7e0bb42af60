import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { runInTenant } from '@/server/platform/context';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

async function runInNewTenant(work) {
  return runInTenant(server.services, (await createTestTenant(server)).id, work);
}

test('the error of an enqueued statement fails the commit', async () => {
  const transaction = runInNewTenant(async ({ db }) => db.enqueue(sql`SELECT 1 / 0`));
  await expect(transaction).rejects.toThrow('division by zero');
});

test('the next statement reports the error of an enqueued statement', async () => {
  const transaction = runInNewTenant(({ db }) => {
    db.enqueue(sql`SELECT 1 / 0`);
    return db.queryRows(sql`SELECT 1`);
  });
  await expect(transaction).rejects.toThrow('division by zero');
});

test('a plan mode applies to one statement', async () => {
  const readSetting = sql`SELECT current_setting('enable_hashjoin') AS value`;
  const rows = await runInNewTenant(({ db }) =>
    Promise.all([db.queryRow(readSetting, 'scan'), db.queryRow(readSetting)]),
  );
  expect(rows).toEqual([{ value: 'on' }, { value: 'off' }]);
});

test('a tenant that is newer than the statistics is planned for as the largest tenant', async () => {
  const { pool } = server.services;
  for (const rowCount of [900, 50, 50]) {
    const { id } = await createTestTenant(server);
    await pool.query(sql`
      INSERT INTO idempotency_keys SELECT ${id}, gen_random_uuid(), '', now() FROM generate_series(1, ${rowCount})`);
  }
  await pool.query('ANALYZE idempotency_keys');
  const { queryPlan } = await runInNewTenant(({ db }) =>
    db.queryRow(sql`EXPLAIN (FORMAT JSON) SELECT * FROM idempotency_keys`),
  );
  expect(queryPlan[0].Plan['Plan Rows']).toBe(900);
});
