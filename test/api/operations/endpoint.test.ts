import { expect, test } from 'vitest';
import { runInTenant } from '@/server/platform/context';
import { queueMail } from '@/server/platform/mail';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

test('the health check answers 200', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
});

test('a request without a token is a 401', async () => {
  const { admin } = await createTestTenant(server);
  expect((await server.anonymous.send('GET', `/workers/${admin.id}`)).status).toBe(401);
});

test('a malformed id in the path is a 404', async () => {
  const { admin } = await createTestTenant(server);
  expect((await admin.send('GET', '/workers/not-an-id')).status).toBe(404);
});

test("another tenant's id in the path is a 404", async () => {
  const [tenant, otherTenant] = await Promise.all([createTestTenant(server), createTestTenant(server)]);
  expect((await tenant.admin.send('GET', `/workers/${otherTenant.admin.id}`)).status).toBe(404);
});

test('a response holds only the declared fields', async () => {
  const { admin } = await createTestTenant(server);
  expect(await admin.get(`/workers/${admin.id}`)).not.toHaveProperty('path');
});

test('queued mail is delivered with its text escaped in HTML', async () => {
  const { id, admin } = await createTestTenant(server);
  const content = { subject: 'Hello', paragraphs: ['<b>Ada</b>'] };
  await runInTenant(server.services, id, (context) =>
    queueMail(context, [{ workerId: admin.id, kind: 'test', recipient: admin.email, content }]),
  );
  expect((await server.mailbox.takeMail(admin.email)).html).toContain('&lt;b&gt;Ada&lt;/b&gt;');
});
