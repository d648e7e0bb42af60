import { expect, test } from 'vitest';
import { listFirstNames } from '@/test/support/analytics';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

async function loadMonth(viewer, month: string) {
  return (await viewer.get('/analytics/workforce')).months.find((entry) => entry.month === month);
}

async function createUnitTree() {
  const tenant = await createTestTenant(server);
  const createUnit = (name: string, parent?) =>
    tenant.admin.post('/org-units', { name, parentId: parent?.id });
  const company = await createUnit('Company');
  const product = await createUnit('Product', company);
  const [design, sales] = [await createUnit('Désign', product), await createUnit('Sales', company)];
  return { ...tenant, company, product, design, sales };
}

test('an empty tenant has no figures', async () => {
  const { admin } = await createTestTenant(server);
  expect(await admin.get('/analytics/workforce')).toMatchObject({
    headcount: 0,
    units: [],
    turnover: null,
    averageSpan: null,
  });
});

test('a leaver is counted until the month of the exit', async () => {
  const { admin, employee } = await createTestTeam(server);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: '2027-02-15' });
  expect(await loadMonth(admin, '2027-01')).toMatchObject({ headcount: 3, exits: 0 });
  expect(await loadMonth(admin, '2027-02')).toMatchObject({ headcount: 2, exits: 1 });
});

test('a rehire is counted before the exit and after the return, and not in between', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  const { id } = await createWorker('Remy', { exitDate: '2026-06-15' });
  await admin.post(`/workers/${id}/rehire`, { hireDate: '2027-02-01' });
  const months = await Promise.all(['2026-05', '2026-12', '2027-02'].map((month) => loadMonth(admin, month)));
  expect(months.map(({ headcount }) => headcount)).toEqual([1, 0, 1]);
});

test('a worker hired twice in one month is two hires and two rows, also across pages', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  const { id } = await createWorker('Remy', { hireDate: '2027-01-04', exitDate: '2027-01-11' });
  await admin.post(`/workers/${id}/rehire`, { hireDate: '2027-01-25' });
  const rows = await admin.listAll('/analytics/workforce/workers?hiredIn=2027-01', 1);
  expect(await loadMonth(admin, '2027-01')).toMatchObject({ hires: 2, exits: 1, headcount: 1 });
  expect(rows.map(({ eventDate }) => eventDate)).toEqual(['2027-01-04', '2027-01-25']);
});

test('a worker who exits on the hire date is a hire and an exit, and in no headcount', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  await createWorker('Noa', { hireDate: '2027-01-31', exitDate: '2027-01-31' });
  expect(await loadMonth(admin, '2027-01')).toMatchObject({ hires: 1, exits: 1, headcount: 0 });
});

test('a future hire is counted only in a projected period', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  await createWorker('Finn', { hireDate: '2027-03-02' });
  expect(await admin.get('/analytics/workforce')).toMatchObject({ projected: false, headcount: 0, hires: 0 });
  expect(await admin.get('/analytics/workforce?period=2027-q1')).toMatchObject({
    projected: true,
    headcount: 1,
    hires: 1,
  });
});

test('turnover is the exits over the average month-end headcount', async () => {
  const { admin, employee } = await createTestTeam(server);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: '2026-07-01' });
  expect(await admin.get('/analytics/workforce?period=2026')).toMatchObject({
    turnover: 1 / 2.5,
    netChange: -1,
  });
});

test('the average span is the mean of the report counts in its list', async () => {
  const { admin, manager, createWorker } = await createTestTeam(server);
  await createWorker('Eve', { managerId: manager.id });
  expect((await admin.get('/analytics/workforce')).averageSpan).toBe(1.5);
  expect(await admin.listAll('/analytics/workforce/workers?managers=true')).toMatchObject([
    { firstName: 'Dora', reportCount: 1 },
    { firstName: 'Mona', reportCount: 2 },
  ]);
});

test('a unit has a bar for each child with everything below it, and one for its own members', async () => {
  const { admin, createWorker, company, product, design } = await createUnitTree();
  for (const [name, unit] of Object.entries({ Cai: company, Pia: product, Dev: design }))
    await createWorker(name, { orgUnitId: unit.id });
  expect((await admin.get(`/analytics/workforce?orgUnit=${company.id}`)).units).toMatchObject([
    { name: 'Product', headcount: 2, direct: false, hasSubUnits: true },
    { name: 'Company', headcount: 1, direct: true, hasSubUnits: false },
    { name: 'Sales', headcount: 0, direct: false, hasSubUnits: false },
  ]);
});

test('a unit that holds everyone is broken down at the first level that divides them', async () => {
  const { admin, createWorker, product, design } = await createUnitTree();
  for (const [name, unit] of Object.entries({ Pia: product, Dev: design, Dan: design }))
    await createWorker(name, { orgUnitId: unit.id });
  expect((await admin.get('/analytics/workforce')).breakdown).toMatchObject({
    parentName: 'Product',
    units: [
      { name: 'Désign', headcount: 2, direct: false },
      { name: 'Product', headcount: 1, direct: true },
    ],
  });
});

test('bars that already divide the workers have no breakdown', async () => {
  const { admin, createWorker, company, design, sales } = await createUnitTree();
  for (const [name, unit] of Object.entries({ Dev: design, Dan: design, Sam: sales }))
    await createWorker(name, { orgUnitId: unit.id });
  expect((await admin.get(`/analytics/workforce?orgUnit=${company.id}`)).breakdown).toBeNull();
});

test('a panel names the filtered unit after its ancestors', async () => {
  const { admin, design } = await createUnitTree();
  const { orgUnitPath } = await admin.get(`/analytics/workforce?orgUnit=${design.id}`);
  expect(orgUnitPath.map(({ name }) => name)).toEqual(['Company', 'Product', 'Désign']);
});

test('a list for a past period shows the unit and level of that time', async () => {
  const { admin, createWorker, product, sales } = await createUnitTree();
  const { id } = await createWorker('Tara', { orgUnitId: sales.id, jobLevel: 2 });
  await admin.patch(`/workers/${id}`, { orgUnitId: product.id, jobLevel: 5 });
  expect(await admin.listAll('/analytics/workforce/workers?period=2026')).toMatchObject([
    { orgUnitName: 'Sales', jobLevel: 2 },
  ]);
});

test('a deleted unit has a bar only while it had members', async () => {
  const { admin, createWorker, company, sales } = await createUnitTree();
  await createWorker('Sam', { orgUnitId: sales.id, exitDate: '2027-01-01' });
  await admin.delete(`/org-units/${sales.id}`);
  const findBar = async (period: string) =>
    (await admin.get(`/analytics/workforce?orgUnit=${company.id}&period=${period}`)).units.find(
      ({ name }) => name === 'Sales',
    );
  expect(await findBar('2026')).toMatchObject({ headcount: 1, archived: true });
  expect(await findBar('2027')).toBeUndefined();
});

test('a manager sees the open positions of units that they head, or where they or their team work', async () => {
  const { admin, createUser, createWorker, company, product, design, sales } = await createUnitTree();
  const manager = await createUser('Mona', { role: 'manager', orgUnitId: product.id });
  await createWorker('Dev', { orgUnitId: design.id, managerId: manager.id });
  await admin.patch(`/org-units/${sales.id}`, { headWorkerId: manager.id });
  for (const unit of [company, product, design, sales]) {
    for (const state of ['open', 'closed'])
      await admin.post('/positions', { orgUnitId: unit.id, title: unit.name, jobLevel: 3, state });
  }
  const positions = await manager.listAll('/analytics/workforce/positions', 2);
  expect(positions.map(({ title }) => title)).toEqual(['Désign', 'Product', 'Sales']);
  expect((await manager.get('/analytics/workforce')).openPositions).toBe(3);
});

test("a manager can filter by their team's units and those above them", async () => {
  const { createUser, createWorker, company, design } = await createUnitTree();
  const manager = await createUser('Mona', { role: 'manager', orgUnitId: company.id });
  await createWorker('Dev', { orgUnitId: design.id, managerId: manager.id });
  expect((await manager.listAll('/analytics/org-units', 2)).map(({ name }) => name)).toEqual([
    'Company',
    'Désign',
    'Product',
  ]);
});

test('the unit search ignores case and accents', async () => {
  const { admin } = await createUnitTree();
  expect(await admin.listAll('/analytics/org-units?q=DES')).toMatchObject([
    { name: 'Désign', parentName: 'Product' },
  ]);
});

test('a small team and a small unit of a larger tenant are counted as in the whole', async () => {
  const { admin, createUser, createWorker, design, sales } = await createUnitTree();
  const manager = await createUser('Mona', { role: 'manager', orgUnitId: sales.id });
  await createWorker('Dev', { orgUnitId: design.id, managerId: manager.id });
  for (let index = 0; index < 8; index++) await createWorker(`Seller${index}`, { orgUnitId: sales.id });
  expect(await listFirstNames(manager, '/analytics/talent/workers')).toEqual(['Dev']);
  expect(await listFirstNames(admin, `/analytics/talent/workers?orgUnit=${design.id}`)).toEqual(['Dev']);
});
