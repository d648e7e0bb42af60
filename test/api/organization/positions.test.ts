import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();
let tenant, admin, worker;

beforeEach(async () => {
  tenant = await createTestTenant(server);
  admin = tenant.admin;
  worker = await tenant.createWorker('Emil');
});

const buildPosition = (fields) => ({ orgUnitId: worker.orgUnitId, title: 'Analyst', jobLevel: 3, ...fields });
const addPosition = (fields = {}) => admin.post('/positions', buildPosition(fields));
const getRefusalCode = async (fields) =>
  (await admin.send('POST', '/positions', buildPosition(fields))).body.code;
const listTitles = async (filter) =>
  (await admin.listAll(`/positions?${filter}`, 1)).map(({ title }) => title);

test('assigning a worker fills an open position', async () => {
  const position = await admin.patch(`/positions/${(await addPosition()).id}`, { workerId: worker.id });
  expect(position).toMatchObject({ state: 'filled', workerName: 'Emil Example' });
});

test('reopening a position releases its worker', async () => {
  const { id } = await addPosition({ workerId: worker.id });
  expect(await admin.patch(`/positions/${id}`, { state: 'open' })).toMatchObject({
    state: 'open',
    workerId: null,
  });
});

test('a filled position needs no worker', async () => {
  expect(await addPosition({ state: 'filled' })).toMatchObject({ state: 'filled', workerId: null });
});

test('an open position takes no worker', async () => {
  expect(await getRefusalCode({ state: 'open', workerId: worker.id })).toBe('invalid_staffing');
});

test('a worker can fill two positions', async () => {
  await addPosition({ workerId: worker.id });
  await addPosition({ workerId: worker.id, title: 'Interim lead' });
  expect(await listTitles(`workerId=${worker.id}`)).toEqual(['Analyst', 'Interim lead']);
});

test('a closed position can name the leaver who last held it', async () => {
  const leaver = await tenant.createWorker('Lea', { exitDate: '2026-01-01' });
  const fields = { state: 'closed', workerId: leaver.id };
  expect(await addPosition(fields)).toMatchObject(fields);
});

test('deleting a worker reopens their position', async () => {
  const { id } = await addPosition({ workerId: worker.id });
  await admin.delete(`/workers/${worker.id}`);
  expect((await admin.get(`/positions/${id}`)).state).toBe('open');
});

test("another tenant's unit is refused", async () => {
  const otherUnit = await (await createTestTenant(server)).admin.post('/org-units', { name: 'Other' });
  expect(await getRefusalCode({ orgUnitId: otherUnit.id })).toBe('unknown_org_unit');
});

test('a position cannot be reopened in a deleted unit', async () => {
  const unit = await admin.post('/org-units', { name: 'Research' });
  const { id } = await addPosition({ orgUnitId: unit.id, state: 'closed' });
  await admin.delete(`/org-units/${unit.id}`);
  expect((await admin.send('PATCH', `/positions/${id}`, { state: 'open' })).body.code).toBe(
    'unknown_org_unit',
  );
});

test('a deleted position leaves the list', async () => {
  await admin.delete(`/positions/${(await addPosition()).id}`);
  expect(await listTitles('')).toEqual([]);
});

test.each([
  ['', ['Analyst', 'Senior Éditeur']],
  ['state=open', ['Senior Éditeur']],
  ['q=edit', ['Senior Éditeur']],
  ['q=emil', ['Analyst']],
])('the list pages through the positions matching %j', async (filter, expected) => {
  await addPosition({ title: 'Senior Éditeur' });
  await addPosition({ workerId: worker.id });
  expect(await listTitles(filter)).toEqual(expected);
});

test('the unit filter includes the units below', async () => {
  const parent = await admin.post('/org-units', { name: 'Engineering' });
  const child = await admin.post('/org-units', { name: 'Mobile', parentId: parent.id });
  await addPosition({ title: 'Developer', orgUnitId: child.id });
  await addPosition();
  expect(await listTitles(`orgUnitId=${parent.id}`)).toEqual(['Developer']);
});
