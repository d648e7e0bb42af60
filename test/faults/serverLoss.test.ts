import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createApiClient } from '@/test/support/apiClient';
import { createDeployment, startStalledMailServer } from './support/deployment';
import { SERVER_COMMAND } from './support/processes';
import { startTcpProxy } from './support/tcpProxy';

test('writes are neither lost nor duplicated when one of two servers is killed', async () => {
  const deployment = await createDeployment();
  const [killedServer, otherServer] = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const { admin } = await deployment.createTenant(killedServer);
  const failoverAdmin = createApiClient(otherServer.apiUrl, admin.getAccessToken);
  const units = Array.from({ length: 60 }, (_, index) => ({ id: randomUUID(), name: `Unit ${index}` }));
  const listStoredIds = async () => (await failoverAdmin.listAll('/org-units')).map(({ id }) => id).sort();

  const confirmedIds = [];
  await Promise.allSettled(
    units.map(async (unit) => {
      confirmedIds.push((await admin.post('/org-units', unit)).id);
      if (confirmedIds.length === 5) killedServer.sendSignal('SIGKILL');
    }),
  );
  const unconfirmedUnits = units.filter(({ id }) => !confirmedIds.includes(id));
  expect(unconfirmedUnits).not.toEqual([]);
  expect(await listStoredIds()).toEqual(expect.arrayContaining(confirmedIds));

  await Promise.all(unconfirmedUnits.map((unit) => failoverAdmin.post('/org-units', unit)));
  expect(await listStoredIds()).toEqual(units.map(({ id }) => id).sort());
  expect(await failoverAdmin.listAll('/audit?entityType=orgUnit')).toHaveLength(units.length);
});

test('mail that a killed server was sending is sent by another once its heartbeat is 45 seconds old', async () => {
  const deployment = await createDeployment();
  const stalledMailServer = await startStalledMailServer();
  const killedServer = await deployment.startServer({ SMTP_URL: stalledMailServer.smtpUrl });
  const tenant = await deployment.createTenant(killedServer);
  const worker = await tenant.createWorker('Emil', { invite: true });
  await stalledMailServer.waitForMessage();
  await deployment.startServer();

  killedServer.sendSignal('SIGKILL');
  await killedServer.waitForExit();
  await deployment.advanceQueueTime(45);

  await deployment.waitForRow("SELECT FROM mail_messages WHERE status = 'sent'");
  expect(deployment.mailbox.messages.map(({ to }) => to)).toEqual([worker.email]);
});

test('a retry after a lost reply books the time off once', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const { admin, createUser } = await deployment.createTenant(server);
  const employee = await createUser('Emil');
  const { id: typeId } = await admin.post('/time-off/types', { name: 'Vacation' });
  await admin.post('/time-off/grants', { workerId: employee.id, typeId, year: 2027, hours: 40 });
  const request = { id: randomUUID(), typeId, startDate: '2027-06-07', endDate: '2027-06-07' };
  const proxy = await startTcpProxy(server.apiUrl);
  const proxiedEmployee = createApiClient(proxy.url, employee.getAccessToken);

  proxy.dropReplies();
  await expect(proxiedEmployee.post('/time-off/requests', request)).rejects.toThrow('fetch failed');
  const storedRequest = await employee.get(`/time-off/requests/${request.id}`);
  proxy.resumeForwarding();

  expect(await proxiedEmployee.post('/time-off/requests', request)).toEqual(storedRequest);
  expect(await employee.listAll('/time-off/balances?year=2027')).toMatchObject([
    { pending: 8, available: 32 },
  ]);
  expect(await admin.listAll('/inbox?category=approval')).toHaveLength(1);
});

test.each([
  ['node', SERVER_COMMAND],
  ['npm start', ['npm', 'start', '--no-update-notifier']],
])('SIGTERM to %s finishes the request in flight', async (_name, command) => {
  const deployment = await createDeployment();
  const server = await deployment.startServer({}, command);
  const { admin } = await deployment.createTenant(server);
  const { waitForBlockedWrite, releaseLock } = await deployment.lockTable('org_units');
  const reply = admin.send('POST', '/org-units', { name: 'Sales' });
  await waitForBlockedWrite();

  server.sendSignal('SIGTERM');
  await server.waitForLogEntry('server stopping');
  await releaseLock();

  expect((await reply).status).toBe(201);
  expect((await server.waitForExit()).exitCode).toBe(0);
});

test('SIGTERM finishes the mail in flight', async () => {
  const deployment = await createDeployment();
  const stalledMailServer = await startStalledMailServer();
  const server = await deployment.startServer({ SMTP_URL: stalledMailServer.smtpUrl });
  await (await deployment.createTenant(server)).createWorker('Emil', { invite: true });
  await stalledMailServer.waitForMessage();

  server.sendSignal('SIGTERM');
  await server.waitForLogEntry('server stopping');
  stalledMailServer.confirmMessages();
  await server.waitForExit();

  expect((await deployment.pool.query('SELECT status FROM mail_messages')).rows).toEqual([
    { status: 'sent' },
  ]);
});
