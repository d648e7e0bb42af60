import { randomUUID } from 'node:crypto';
import map from 'lodash/map';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { expectRefusal } from '@/test/support/refusals';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();
let tenant, admin;
beforeEach(async () => {
  tenant = await createTestTenant(server);
  admin = tenant.admin;
});

const createUnit = (name, parent?) => admin.post('/org-units', { name, parentId: parent?.id });

async function createChain(levelCount) {
  let unit;
  for (let level = 1; level <= levelCount; level++) unit = await createUnit(`Level ${level}`, unit);
  return unit;
}

test('the top of the tree counts child units and active workers', async () => {
  const sales = await createUnit('Sales');
  await createUnit('North', sales);
  await tenant.createWorker('Ann', { orgUnitId: sales.id });
  await tenant.createWorker('Leo', { orgUnitId: sales.id, exitDate: '2024-01-01' });
  expect(await admin.listAll('/org-unit-tree')).toMatchObject([
    { name: 'Sales', childCount: 1, workerCount: 1 },
  ]);
});

test('child units are paged by name, including duplicate names', async () => {
  const sales = await createUnit('Sales');
  for (const name of ['West', 'east', 'West', 'Éire']) await createUnit(name, sales);
  const units = await admin.listAll(`/org-unit-tree?parentId=${sales.id}`, 1);
  expect(map(units, 'name')).toEqual(['east', 'Éire', 'West', 'West']);
});

test('a search distinguishes units of the same name by their ancestors', async () => {
  const group = await createUnit('Group');
  await createUnit('Opérations', await createUnit('France', group));
  await createUnit('Opérations', await createUnit('Canada', group));
  const units = await admin.listAll('/org-units?q=OPER');
  expect(units.map(({ ancestors }) => map(ancestors, 'name').join('/')).sort()).toEqual([
    'Group/Canada',
    'Group/France',
  ]);
});

test.each([
  ['manager', 'GET', 200],
  ['manager', 'POST', 403],
  ['employee', 'GET', 403],
])('as %s, %s /org-units is a %i', async (role, method, status) => {
  const user = await tenant.createUser('Uma', { role });
  expect((await user.send(method, '/org-units')).status).toBe(status);
});

test('a repeated create stores one unit', async () => {
  const body = { id: randomUUID(), name: 'Sales' };
  await Promise.all([admin.post('/org-units', body), admin.post('/org-units', body)]);
  expect(await admin.listAll('/org-units')).toHaveLength(1);
});

test('a null parent moves a unit to the top', async () => {
  const unit = await createUnit('North', await createUnit('Sales'));
  expect(await admin.patch(`/org-units/${unit.id}`, { parentId: null })).toMatchObject({
    name: 'North',
    ancestors: [],
  });
});

test('a unit cannot move below itself', async () => {
  const top = await createUnit('Top');
  const grandchild = await createUnit('Grandchild', await createUnit('Child', top));
  await expectRefusal(
    admin.send('PATCH', `/org-units/${top.id}`, { parentId: grandchild.id }),
    'cycle',
    'parentId',
  );
});

test('a move counts the levels below the moved unit against the depth limit', async () => {
  const level99 = await createChain(99);
  const branch = await createUnit('Branch');
  await createUnit('Leaf', branch);
  await admin.patch(`/org-units/${branch.id}`, { parentId: level99.parentId });
  await expectRefusal(
    admin.send('PATCH', `/org-units/${branch.id}`, { parentId: level99.id }),
    'too_deep',
    'parentId',
  );
});

test('an edit from a stale copy is refused', async () => {
  const { id, version } = await createUnit('Sales');
  await admin.patch(`/org-units/${id}`, { name: 'Revenue', version });
  await expectRefusal(admin.send('PATCH', `/org-units/${id}`, { name: 'Growth', version }), 'stale_version');
});

test('a leaver cannot head a unit', async () => {
  const { id } = await tenant.createWorker('Leo', { exitDate: '2024-01-01' });
  await expectRefusal(
    admin.send('POST', '/org-units', { name: 'Sales', headWorkerId: id }),
    'inactive_head',
    'headWorkerId',
  );
});

test('deleting a unit in use names each cause and its resolution', async () => {
  const unit = await createUnit('Sales');
  await createUnit('North', unit);
  await tenant.createWorker('Ann', { orgUnitId: unit.id });
  await admin.post('/positions', { orgUnitId: unit.id, title: 'Seller', jobLevel: 2, state: 'open' });
  const message = await expectRefusal(admin.send('DELETE', `/org-units/${unit.id}`), 'in_use');
  expect(message).toMatch(
    /^Sales still has 1 active worker, 1 open position and 1 sub-unit\. Move or deactivate/,
  );
});

test('a deleted unit and its parent leave the lists and stay in job history', async () => {
  const parent = await createUnit('Sales');
  const unit = await createUnit('North', parent);
  const leaver = await tenant.createWorker('Leo', { orgUnitId: unit.id, exitDate: '2024-01-01' });
  await admin.delete(`/org-units/${unit.id}`);
  await admin.delete(`/org-units/${parent.id}`);
  expect(await admin.listAll('/org-units')).toEqual([]);
  expect(await admin.listAll(`/workers/${leaver.id}/job-history`)).toMatchObject([{ orgUnitName: 'North' }]);
});
