import { expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { buildPay } from '@/test/support/records';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

test('an edit is logged with its actor, its worker and only the changed values', async () => {
  const { admin, employee } = await createTestTeam(server);
  const { id } = await admin.post(`/workers/${employee.id}/compensation`, buildPay(50_000));
  await admin.patch(`/compensation/${id}`, { baseSalary: 52_000 });
  const [entry] = await admin.listAll(`/audit?workerId=${employee.id}`);
  expect(entry).toMatchObject({
    actorName: 'Ada Admin',
    workerName: 'Emil Example',
    entityName: '2024-01-01',
  });
  expect([entry.before, entry.after]).toEqual([{ baseSalary: 50_000 }, { baseSalary: 52_000 }]);
});

test("a position's entry names its unit", async () => {
  const { admin } = await createTestTenant(server);
  const unit = await admin.post('/org-units', { name: 'Sales' });
  await admin.post('/positions', { orgUnitId: unit.id, title: 'Analyst', jobLevel: 3 });
  expect(await admin.listAll('/audit?entityType=position')).toMatchObject([
    { after: { orgUnitName: 'Sales' } },
  ]);
});

test('a deleted worker keeps their name in the log', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  const { id } = await createWorker('Emil');
  await admin.delete(`/workers/${id}`);
  const entries = await admin.listAll(`/audit?workerId=${id}`);
  expect(entries.map(({ workerName }) => workerName)).toEqual(['Emil Example', 'Emil Example']);
});

test('the actor filter keeps only what that worker changed', async () => {
  const { admin, createUser } = await createTestTenant(server);
  const otherAdmin = await createUser('Olga', { role: 'admin' });
  await otherAdmin.post('/org-units', { name: 'Sales' });
  expect(await admin.listAll(`/audit?actorId=${otherAdmin.id}`)).toMatchObject([{ entityName: 'Sales' }]);
});

test("the date range is inclusive in the tenant's time zone", async () => {
  const { admin } = await createTestTenant(server, { timeZone: 'Pacific/Auckland' });
  for (const localTime of ['03-09T23:59', '03-10T00:00', '03-10T23:59', '03-11T00:00']) {
    server.clock.setTime(`2027-${localTime}:00+13:00`);
    await admin.post('/org-units', { name: localTime });
  }
  const entries = await admin.listAll('/audit?from=2027-03-10&to=2027-03-10');
  expect(entries.map(({ entityName }) => entityName)).toEqual(['03-10T23:59', '03-10T00:00']);
});

test('paging keeps the order of entries that share a timestamp', async () => {
  const { id, admin } = await createTestTeam(server);
  await server.services.pool.query(
    "UPDATE audit_entries SET created_at = '2027-03-01' WHERE tenant_id = $1",
    [id],
  );
  expect(await admin.listAll('/audit', 1)).toEqual((await admin.get('/audit')).items);
});

test('only admins read the log', async () => {
  const { director } = await createTestTeam(server);
  expect((await director.send('GET', '/audit')).status).toBe(403);
});

test("another tenant's worker in a filter is a 422", async () => {
  const [{ admin }, otherTenant] = await Promise.all([createTestTenant(server), createTestTenant(server)]);
  expect((await admin.send('GET', `/audit?workerId=${otherTenant.admin.id}`)).status).toBe(422);
});

test('feedback is logged without its text', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  await manager.post(`/workers/${employee.id}/feedback`, {
    body: 'Needs coaching',
    visibility: 'managerOnly',
  });
  const entries = await admin.listAll('/audit?entityType=feedback');
  expect(entries.map(({ after }) => after)).toEqual([{ visibility: 'managerOnly' }]);
});

test('an admin gets no audit entry for feedback that was hidden from them', async () => {
  const { admin, manager } = await createTestTeam(server);
  const entriesBefore = await admin.listAll('/audit');
  const input = { body: 'Needs coaching', visibility: 'workerAndManager' };
  const { id } = await manager.post(`/workers/${admin.id}/feedback`, input);
  await manager.patch(`/feedback/${id}`, { visibility: 'managerOnly' });
  expect(await admin.listAll('/audit')).toEqual(entriesBefore);
});

test('notes are never logged', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  const entriesBefore = await admin.listAll('/audit');
  const { id } = await manager.post(`/workers/${employee.id}/notes`, { body: 'Ready for more' });
  await manager.patch(`/notes/${id}`, { body: 'Ready now' });
  await manager.delete(`/notes/${id}`);
  expect(await admin.listAll('/audit')).toEqual(entriesBefore);
});
