import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { prepareDevDatabase } from '@/dev/database';
import { DEMO_LOGINS, DEMO_PASSWORD } from '@/dev/demo/logins';
import { queryDatabase } from '@/dev/postgres';
import { NOTIFICATION_KINDS } from '@/domain/api/inbox';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { createDatabase } from '@/test/support/database';
import { buildEnvironment, startTestServer } from '@/test/support/server';

async function prepareDatabase(databaseUrl: string, options = {}) {
  const services = createServices(parseSettings(buildEnvironment(databaseUrl, 'smtp://unused.invalid')));
  await prepareDevDatabase(services, options).finally(() => services.pool.end());
}

let database;
let server;
beforeAll(async () => {
  database = await createDatabase();
  await prepareDatabase(database.url);
  server = await startTestServer(database.url);
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
});

test.each(Object.entries(DEMO_LOGINS))('the %s login signs in', async (_name, login) => {
  const { status } = await server.anonymous.send('POST', '/auth/sign-in', {
    ...login,
    password: DEMO_PASSWORD,
  });
  expect(status).toBe(200);
});

test('the demo logins have inbox items of every kind', async () => {
  const rows = await queryDatabase(
    database.url,
    'SELECT kind FROM notifications JOIN workers ON workers.id = recipient_id WHERE email = ANY($1)',
    [Object.values(DEMO_LOGINS).map(({ email }) => email)],
  );
  expect(new Set(rows.map(({ kind }) => kind))).toEqual(new Set(Object.keys(NOTIFICATION_KINDS)));
});

test('a second start keeps the data', async () => {
  await queryDatabase(database.url, "UPDATE tenants SET name = 'Renamed' WHERE code = 'newco'");
  await prepareDatabase(database.url);
  expect(await server.anonymous.get('/tenants/newco')).toMatchObject({ name: 'Renamed' });
});

test('a database with tables and no marker is refused unchanged, even on a reset', async () => {
  const otherDatabase = await createDatabase();
  onTestFinished(otherDatabase.drop);
  await queryDatabase(otherDatabase.url, 'CREATE TABLE invoices AS SELECT 1 AS id');
  await expect(prepareDatabase(otherDatabase.url, { reset: true })).rejects.toThrow(
    'was not set up by npm run dev',
  );
  expect(await queryDatabase(otherDatabase.url, 'TABLE invoices')).toEqual([{ id: 1 }]);
});
