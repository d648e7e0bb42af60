import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { waitUntil } from '@/dev/wait';
import { deleteExpiredRecordsJob } from '@/server/features/accounts/cleanup';
import { createTenantWithAuth } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();

const EXPIRING_TABLES = [
  'sessions',
  'refresh_tokens',
  'password_codes',
  'throttles',
  'second_factors',
  'idempotency_keys',
  'mail_messages',
];

/** Fills every expiring table, runs the job `days` later, and returns the tables that still have rows. */
async function listTablesLeftAfter(days: number) {
  const { auth, admin, id } = await createTenantWithAuth(server);
  await auth.signIn(admin.email);
  await auth.requestReset(admin.email);
  await admin.post('/me/second-factor/enrollment', { currentPassword: TEST_PASSWORD });
  await admin.post('/org-units', { id: randomUUID(), name: 'Sales' });
  await waitUntil(
    'sent mail',
    async () => (await readTenantTables(server, id)).mail_messages[0].status === 'sent',
  );

  server.clock.advanceTime({ days });
  await deleteExpiredRecordsJob.run(server.services, {}, 1);
  const tables = await readTenantTables(server, id);
  return EXPIRING_TABLES.filter((name) => tables[name].length > 0);
}

test('the cleanup job keeps records that have not expired', async () => {
  expect(await listTablesLeftAfter(0)).toEqual(EXPIRING_TABLES);
});

test('the cleanup job deletes expired records', async () => {
  expect(await listTablesLeftAfter(31)).toEqual([]);
});

test('repeating a create after its idempotency key was deleted is a 422', async () => {
  const { admin, signInAs } = await createTenantWithAuth(server);
  const orgUnit = { id: randomUUID(), name: 'Sales' };
  await admin.post('/org-units', orgUnit);
  server.clock.advanceTime({ days: 31 });
  await deleteExpiredRecordsJob.run(server.services, {}, 1);
  const laterSession = await signInAs(admin);
  expect((await laterSession.send('POST', '/org-units', orgUnit)).body.code).toBe('id_reused');
});
