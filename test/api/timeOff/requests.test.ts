import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import {
  APPROVE,
  buildCancelPath,
  buildDecisionPath,
  createTimeOffTeam,
  DENY,
  listInboxTitles,
} from '@/test/support/timeOff';

const server = setUpServer();

const YEAR_END_PARTS = [
  { startDate: '2027-12-30', endDate: '2027-12-31' },
  { startDate: '2028-01-03', endDate: '2028-01-03' },
];

test('a week uses up a 40 h grant', async () => {
  const { submitRequest, sendRequest, getBalance } = await createTimeOffTeam(server);
  expect(await submitRequest('2027-06-07', '2027-06-11')).toMatchObject({
    status: 'pending',
    totalHours: 40,
    typeName: 'Vacation',
    assigneeName: 'Mona Example',
  });
  expect(await getBalance()).toMatchObject({ granted: 40, used: 0, pending: 40, available: 0 });
  expect((await sendRequest('2027-06-14')).body.code).toBe('insufficient_balance');
});

test.each(['America/Toronto', 'Pacific/Auckland'])('dates do not shift in %s', async (timeZone) => {
  const { submitRequest, manager } = await createTimeOffTeam(server, { timeZone });
  await submitRequest('2027-06-07');
  expect(await manager.listAll('/approvals')).toMatchObject([
    { startDate: '2027-06-07', endDate: '2027-06-07', totalHours: 8 },
  ]);
});

test('three days of 6.4 h fit a 19.2 h grant exactly', async () => {
  const { submitRequest, getBalance } = await createTimeOffTeam(server, { hours: 19.2 });
  await submitRequest('2027-06-07', '2027-06-09', { hoursPerDay: 6.4 });
  expect(await getBalance()).toMatchObject({ pending: 19.2, available: 0 });
});

test('a range across a year end is refused', async () => {
  const { sendRequest } = await createTimeOffTeam(server);
  expect(await sendRequest('2027-12-30', '2028-01-03')).toMatchObject({
    status: 422,
    body: { message: 'Split at year end' },
  });
});

test('approved dates are blocked until the request is cancelled', async () => {
  const { submitRequest, sendRequest, manager, employee } = await createTimeOffTeam(server);
  const request = await submitRequest('2027-06-07', '2027-06-08');
  await manager.post(buildDecisionPath(request), APPROVE);
  expect((await sendRequest('2027-06-08', '2027-06-09')).body.message).toBe(
    'These dates overlap your approved request for 7–8 June',
  );
  await employee.post(buildCancelPath(request));
  expect((await sendRequest('2027-06-08', '2027-06-09')).status).toBe(201);
});

test('of two simultaneous requests that exceed the balance together, one is refused', async () => {
  const { sendRequest, getBalance } = await createTimeOffTeam(server);
  const replies = await Promise.all([
    sendRequest('2027-06-07', '2027-06-09'),
    sendRequest('2027-06-14', '2027-06-16'),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect((await getBalance()).available).toBe(16);
});

test('a submit succeeds while the mail server rejects its mail', async () => {
  const { submitRequest, manager, employee } = await createTimeOffTeam(server);
  server.mailbox.rejectedRecipients.add(manager.email);
  await submitRequest();
  expect(await employee.listAll('/time-off/requests')).toHaveLength(1);
});

test('a split request stores nothing when one part breaks a rule', async () => {
  const { employee, typeId } = await createTimeOffTeam(server);
  const reply = await employee.send('POST', '/time-off/split-requests', { typeId, parts: YEAR_END_PARTS });
  expect(reply.body.message).toMatch(/granted for 2028/);
  expect(await employee.listAll('/time-off/requests')).toEqual([]);
});

test('a repeated split request stores and notifies each part once', async () => {
  const { employee, manager, typeId, grantHours } = await createTimeOffTeam(server);
  await grantHours(employee, { year: 2028 });
  const body = { id: randomUUID(), typeId, parts: YEAR_END_PARTS };
  const [first, repeat] = await Promise.all(
    [1, 2].map(() => employee.post('/time-off/split-requests', body)),
  );
  expect(first.items.map(({ totalHours }) => totalHours)).toEqual([16, 8]);
  expect(repeat).toEqual(first);
  expect(await listInboxTitles(manager, 'approval')).toHaveLength(2);
});

test('balances default to this year and name the years that have grants', async () => {
  const { employee, grantHours } = await createTimeOffTeam(server);
  await grantHours(employee, { year: 2028, hours: 8 });
  expect(await employee.get('/time-off/balances')).toMatchObject({
    items: [{ year: 2027, granted: 40 }],
    years: [2027, 2028],
  });
});

test('balances are paged with the largest grant first', async () => {
  const { admin, employee, grantHours } = await createTimeOffTeam(server);
  const sickLeave = await admin.post('/time-off/types', { name: 'Sick leave' });
  await grantHours(employee, { typeId: sickLeave.id, hours: 8 });
  expect(await employee.listAll('/time-off/balances', 1)).toMatchObject([
    { typeName: 'Vacation' },
    { typeName: 'Sick leave' },
  ]);
});

test('the requests of one year are paged newest first', async () => {
  const { employee, submitRequest, grantHours } = await createTimeOffTeam(server);
  await grantHours(employee, { year: 2028 });
  for (const date of ['2027-06-09', '2028-01-03', '2027-06-07']) await submitRequest(date);
  const requests = await employee.listAll('/time-off/requests?year=2027', 1);
  expect(requests.map(({ startDate }) => startDate)).toEqual(['2027-06-07', '2027-06-09']);
});

test("only the worker, their managers and admins read a worker's time off", async () => {
  const { employee, manager, director, admin, createUser, submitRequest } = await createTimeOffTeam(server);
  const peer = await createUser('Pia', { managerId: manager.id });
  const otherManager = await createUser('Otto', { role: 'manager' });
  const { id } = await submitRequest();
  const paths = [
    `/time-off/balances?workerId=${employee.id}`,
    `/time-off/requests?workerId=${employee.id}`,
    `/time-off/requests/${id}`,
    `/approvals/${id}`,
  ];
  for (const path of paths) {
    const replies = await Promise.all(
      [employee, manager, director, admin, peer, otherManager].map((user) => user.send('GET', path)),
    );
    expect(
      replies.map(({ status }) => status),
      path,
    ).toEqual([200, 200, 200, 200, 403, 403]);
  }
});

test('only the requester cancels', async () => {
  const { submitRequest, manager } = await createTimeOffTeam(server);
  expect((await manager.send('POST', buildCancelPath(await submitRequest()))).status).toBe(403);
});

test("approved time off cannot be cancelled once it has started in the tenant's time zone", async () => {
  const { submitRequest, manager, employee } = await createTimeOffTeam(server, {
    timeZone: 'Pacific/Auckland',
  });
  const request = await submitRequest('2027-03-02');
  await manager.post(buildDecisionPath(request), APPROVE);
  server.clock.setTime('2027-03-01T11:30:00Z');
  expect((await employee.send('POST', buildCancelPath(request))).body.code).toBe('not_cancellable');
});

test('a denied request names who denied it and why', async () => {
  const { submitRequest, manager, employee } = await createTimeOffTeam(server);
  const denied = await manager.post(buildDecisionPath(await submitRequest()), DENY);
  expect(denied).toMatchObject({
    approverName: 'Mona Example',
    decisionReason: 'Release week',
    assigneeName: null,
  });
  expect(await employee.get(`/time-off/requests/${denied.id}`)).toEqual(denied);
});

test('a request after a scheduled exit is flagged to the approver alone', async () => {
  const { admin, employee, manager, submitRequest } = await createTimeOffTeam(server);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: '2027-06-01' });
  const { id } = await submitRequest('2027-06-07');
  expect((await manager.get(`/approvals/${id}`)).extendsPastExit).toBe(true);
  expect((await employee.get(`/approvals/${id}`)).extendsPastExit).toBe(false);
});

test('an exit cancels only the pending requests that start on or after it', async () => {
  const { admin, employee, manager, submitRequest } = await createTimeOffTeam(server);
  await submitRequest('2027-02-26');
  await submitRequest(TODAY);
  await manager.post(buildDecisionPath(await submitRequest('2027-06-07')), APPROVE);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: TODAY });
  const requests = await admin.listAll(`/time-off/requests?workerId=${employee.id}`);
  expect(requests.map(({ status }) => status)).toEqual(['approved', 'cancelled', 'pending']);
});

test('each status change of a request is audited', async () => {
  const { employee, manager, submitRequest } = await createTimeOffTeam(server);
  const request = await submitRequest();
  await manager.post(buildDecisionPath(request), APPROVE);
  await employee.post(buildCancelPath(request));
  const { rows } = await server.services.pool.query(
    'SELECT action, actor_id FROM audit_entries WHERE entity_id = $1 ORDER BY id',
    [request.id],
  );
  expect(rows).toEqual([
    { action: 'submitted', actor_id: employee.id },
    { action: 'approved', actor_id: manager.id },
    { action: 'cancelled', actor_id: employee.id },
  ]);
});

test('a rehired worker can record time off from their earlier employment', async () => {
  const { admin, employee, typeId, signInAs } = await createTimeOffTeam(server);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: '2027-02-01' });
  const rehired = await signInAs(
    await admin.post(`/workers/${employee.id}/rehire`, { hireDate: '2027-02-15' }),
  );
  const body = { typeId, startDate: '2027-01-18', endDate: '2027-01-18' };
  expect((await rehired.send('POST', '/time-off/requests', body)).status).toBe(201);
});
