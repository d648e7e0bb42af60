import { expect, test } from 'vitest';
import { createDeployment, startStalledMailServer } from './support/deployment';
import { startTcpProxy } from './support/tcpProxy';

const UNAVAILABLE_REPLY = {
  status: 503,
  body: { code: 'unavailable', message: 'Orrery cannot reach its database. Try again in a moment.' },
};

async function startBehindDatabaseProxy(environmentOverrides = {}) {
  const deployment = await createDeployment();
  const proxy = await startTcpProxy(deployment.databaseUrl);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url, ...environmentOverrides });
  return { deployment, proxy, server, ...(await deployment.createTenant(server)) };
}

test('requests get a 503 during an outage and succeed after it', async () => {
  const { proxy, admin, code } = await startBehindDatabaseProxy();
  const sendRequests = () =>
    Promise.all([
      admin.send('GET', '/health'),
      admin.send('GET', `/tenants/${code}`),
      admin.send('POST', '/auth/forgot-password', { tenantCode: code, email: admin.email }),
      admin.send('GET', '/me'),
      admin.send('POST', '/org-units', { name: 'Sales' }),
    ]);

  proxy.dropConnections();
  expect(await sendRequests()).toMatchObject(Array(5).fill(UNAVAILABLE_REPLY));

  proxy.resumeForwarding();
  expect((await sendRequests()).map(({ status }) => status)).toEqual([200, 200, 204, 200, 201]);
});

test('a write whose connection is dropped gets a 503 and stores nothing', async () => {
  const { deployment, proxy, admin } = await startBehindDatabaseProxy();
  const { waitForBlockedWrite, releaseLock } = await deployment.lockTable('audit_entries');
  const reply = admin.send('POST', '/org-units', { name: 'Sales' });
  await waitForBlockedWrite();

  proxy.dropConnections();
  expect(await reply).toMatchObject(UNAVAILABLE_REPLY);

  await releaseLock();
  proxy.resumeForwarding();
  expect(await admin.listAll('/org-units')).toEqual([]);
});

test('a canceled statement gets a 503 that says nothing was changed', async () => {
  const { deployment, admin } = await startBehindDatabaseProxy();
  const { waitForBlockedWrite } = await deployment.lockTable('org_units');
  const reply = admin.send('POST', '/org-units', { name: 'Sales' });
  const { pid } = await waitForBlockedWrite();

  // Raises the same SQLSTATE as statement_timeout, without the wait.
  await deployment.pool.query('SELECT pg_cancel_backend($1)', [pid]);

  expect(await reply).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('nothing was changed') },
  });
});

test('jobs run again after an outage in which the outcome of a job could not be stored', async () => {
  const mailServer = await startStalledMailServer();
  const { deployment, proxy, server, createWorker } = await startBehindDatabaseProxy({
    SMTP_URL: mailServer.smtpUrl,
  });
  await createWorker('Emil', { invite: true });
  await mailServer.waitForMessage();

  proxy.dropConnections();
  mailServer.confirmMessages();
  await server.waitForLogEntry('job runner failed');
  proxy.resumeForwarding();

  const worker = await createWorker('Finn', { invite: true });
  await deployment.waitForRow(
    `SELECT FROM mail_messages WHERE worker_id = '${worker.id}' AND status = 'sent'`,
  );
  expect(mailServer.recipients).toContain(worker.email);
});
