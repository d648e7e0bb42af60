import { readdirSync } from 'node:fs';
import { expect, inject, onTestFinished, test } from 'vitest';
import { queryCluster, queryDatabase } from '@/dev/postgres';
import { createDatabase } from '@/test/support/database';
import { buildEnvironment, startTestServer } from '@/test/support/server';
import { createTestTenant } from '@/test/support/tenant';
import { CLI_COMMAND, runProcess, SERVER_COMMAND } from './support/processes';
import { startTcpProxy } from './support/tcpProxy';

const MIGRATE_HINT = { exitCode: 1, output: expect.stringContaining('Run: npm run -s cli -- migrate') };

const runOnDatabase = (command, databaseUrl) =>
  runProcess(command, buildEnvironment(databaseUrl, 'smtp://127.0.0.1:0'));
const runMigrate = (databaseUrl) => runOnDatabase([...CLI_COMMAND, 'migrate', '--json'], databaseUrl);

async function createTemporaryDatabase(templateName?: string) {
  const database = await createDatabase(templateName);
  onTestFinished(database.drop);
  return database.url;
}

/** Exercises row security, the name index and the job queue. */
async function expectWorkingServer(databaseUrl: string) {
  const server = await startTestServer(databaseUrl);
  onTestFinished(server.stop);
  const { admin, createWorker } = await createTestTenant(server);
  const worker = await createWorker('Emil', { lastName: 'Lefèvre', invite: true });
  expect(await admin.listAll('/workers?q=lefe')).toMatchObject([{ id: worker.id }]);
  expect((await server.mailbox.takeMail(worker.email)).text).toContain('/set-password');
}

test('an unreachable database stops the start with a message that names the setting', async () => {
  const proxy = await startTcpProxy(await createTemporaryDatabase());
  proxy.dropConnections();
  expect(await runOnDatabase(SERVER_COMMAND, proxy.url)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Cannot connect to PostgreSQL at DATABASE_URL'),
  });
});

test('an empty database stops the start with the command to run', async () => {
  expect(await runOnDatabase(SERVER_COMMAND, await createTemporaryDatabase())).toEqual(MIGRATE_HINT);
});

test('a pending migration stops the start with the command to run', async () => {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseName'));
  await queryDatabase(
    databaseUrl,
    'DELETE FROM schema_migrations WHERE id = (SELECT max(id) FROM schema_migrations)',
  );
  expect(await runOnDatabase(SERVER_COMMAND, databaseUrl)).toEqual(MIGRATE_HINT);
});

test('two simultaneous migrations apply each file once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const results = await Promise.all([runMigrate(databaseUrl), runMigrate(databaseUrl)]);
  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  const appliedNames = results.flatMap(({ output }) => JSON.parse(output).applied);
  expect(appliedNames.map((name) => `${name}.sql`)).toEqual(readdirSync('server/migrations').sort());
});

test('migrate recreates the privileges that a restore omitted', async () => {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseName'));
  for (const objectType of ['TABLES', 'SEQUENCES', 'FUNCTIONS']) {
    await queryDatabase(databaseUrl, `REVOKE ALL ON ALL ${objectType} IN SCHEMA public FROM orrery_request`);
  }
  expect(await runOnDatabase(SERVER_COMMAND, databaseUrl)).toEqual(MIGRATE_HINT);
  await runMigrate(databaseUrl);
  await expectWorkingServer(databaseUrl);
});

test('a database owner with only CREATEROLE can migrate and serve', async () => {
  const database = await createDatabase();
  const ownerName = `${database.name}_owner`;
  await queryCluster(`
    CREATE ROLE ${ownerName} LOGIN CREATEROLE PASSWORD '${ownerName}';
    ALTER DATABASE ${database.name} OWNER TO ${ownerName}`);
  onTestFinished(async () => {
    await database.drop();
    await queryCluster(`DROP ROLE ${ownerName}`);
  });
  // From PostgreSQL 16, CREATEROLE does not cover a role that someone else created, as the test setup did.
  const [{ server_version_num: serverVersion }] = await queryCluster('SHOW server_version_num');
  if (serverVersion >= 160_000) await queryCluster(`GRANT orrery_request TO ${ownerName}`);
  const ownerUrl = Object.assign(new URL(database.url), { username: ownerName, password: ownerName }).href;

  expect(await runMigrate(ownerUrl)).toMatchObject({ exitCode: 0 });
  await expectWorkingServer(ownerUrl);
});
