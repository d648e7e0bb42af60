import { expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';
import { APPROVE, buildDecisionPath, createTimeOffTeam, DENY, listInboxTitles } from '@/test/support/timeOff';

const server = setUpServer();

/** Gives `employee` a denial, and then an approval with a low-balance alert. */
async function createTeamWithInboxItems() {
  const team = await createTimeOffTeam(server, { hours: 8 });
  for (const decision of [DENY, APPROVE])
    await team.manager.post(buildDecisionPath(await team.submitRequest()), decision);
  return { ...team, items: await team.employee.listAll('/inbox') };
}

test('the inbox is paged newest first across categories', async () => {
  const { employee, items } = await createTeamWithInboxItems();
  expect(items.map(({ kind }) => kind).indexOf('timeOffDenied')).toBe(2);
  expect(await employee.listAll('/inbox', 1)).toEqual(items);
});

test('an item that is marked read leaves the unread list', async () => {
  const { employee, items } = await createTeamWithInboxItems();
  await employee.patch(`/inbox/items/${items[0].id}`, { read: true });
  expect(await employee.listAll('/inbox?unreadOnly=true')).toEqual(items.slice(1));
});

test('marking one category read leaves the others unread', async () => {
  const { employee } = await createTeamWithInboxItems();
  await employee.post('/inbox/mark-read', { category: 'notification' });
  expect(await employee.get('/inbox/summary')).toMatchObject({
    unreadCounts: { notification: 0, alert: 1, approval: 0 },
    latestUnread: [{ kind: 'lowBalance' }],
  });
});

test("marking all read changes the viewer's inbox alone", async () => {
  const { employee, manager } = await createTeamWithInboxItems();
  await manager.post('/inbox/mark-read');
  expect(await employee.listAll('/inbox?unreadOnly=true')).toHaveLength(3);
  await employee.post('/inbox/mark-read');
  expect(await employee.listAll('/inbox?unreadOnly=true')).toEqual([]);
});

test('undo restores a dismissed item unchanged', async () => {
  const { employee, items } = await createTeamWithInboxItems();
  await employee.patch(`/inbox/items/${items[0].id}`, { dismissed: true });
  expect(await employee.listAll('/inbox')).toEqual(items.slice(1));
  await employee.patch(`/inbox/items/${items[0].id}`, { dismissed: false });
  expect(await employee.listAll('/inbox')).toEqual(items);
});

test("an admin cannot change another worker's item", async () => {
  const { admin, items } = await createTeamWithInboxItems();
  expect((await admin.send('PATCH', `/inbox/items/${items[0].id}`, { read: true })).status).toBe(403);
});

test('dismissing a pending approval only marks it read', async () => {
  const { manager, submitRequest } = await createTimeOffTeam(server);
  await submitRequest();
  const [item] = await manager.listAll('/inbox');
  await manager.patch(`/inbox/items/${item.id}`, { dismissed: true });
  expect(await manager.listAll('/inbox')).toEqual([{ ...item, read: true }]);
});

test('the summary counts pending approvals whether or not they are read', async () => {
  const { manager, submitRequest } = await createTimeOffTeam(server);
  const oldest = await submitRequest('2027-06-07');
  await submitRequest('2027-06-08');
  await manager.post('/inbox/mark-read', { targetId: oldest.id });
  expect(await manager.get('/inbox/summary')).toMatchObject({
    unreadCounts: { approval: 1 },
    pendingApprovals: { count: 2, oldestCreatedAt: oldest.createdAt, requesters: [{ firstName: 'Emil' }] },
  });
});

test('a preference changes one channel of one category', async () => {
  const { admin } = await createTestTenant(server);
  await admin.patch('/inbox/preferences/alert', { pushEnabled: false });
  await admin.patch('/inbox/preferences/alert', { emailEnabled: true });
  expect(await admin.listAll('/inbox/preferences')).toEqual([
    { category: 'notification', pushEnabled: true, emailEnabled: true },
    { category: 'alert', pushEnabled: false, emailEnabled: true },
    { category: 'approval', pushEnabled: true, emailEnabled: true },
  ]);
});

test('switching email off queues no mail and still fills the inbox', async () => {
  const { manager, submitRequest } = await createTimeOffTeam(server);
  await manager.patch('/inbox/preferences/approval', { emailEnabled: false });
  await submitRequest();
  const { rowCount } = await server.services.pool.query('SELECT FROM mail_messages WHERE worker_id = $1', [
    manager.id,
  ]);
  expect(rowCount).toBe(0);
  expect(await listInboxTitles(manager, 'approval')).toEqual(['Emil Example requested time off']);
});

test('a shared device is registered to its latest user alone', async () => {
  const { id, manager, employee } = await createTestTeam(server);
  for (const user of [manager, employee])
    await user.post('/devices', { installationId: 'tablet-1', platform: 'ios' });
  const { rows } = await server.services.pool.query(
    'SELECT worker_id FROM device_registrations WHERE tenant_id = $1',
    [id],
  );
  expect(rows).toEqual([{ worker_id: employee.id }]);
});
