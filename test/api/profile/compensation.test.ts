import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { buildPay } from '@/test/support/records';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';

const server = setUpServer();
let team, admin, path;

beforeEach(async () => {
  team = await createTestTeam(server);
  admin = team.admin;
  path = `/workers/${team.employee.id}/compensation`;
});

const addRecord = (effectiveDate) => admin.post(path, buildPay(50_000, { effectiveDate }));

async function listValidity() {
  const { rows } = await server.services.pool.query(
    'SELECT effective_date, valid_to FROM compensation_records WHERE worker_id = $1 ORDER BY 1',
    [team.employee.id],
  );
  return rows.map((row) => [row.effective_date, row.valid_to]);
}

test.each([
  [50_000, 55_000, 0.91],
  [50_250, 50_000, 1.01],
  [100_000, 50_000, 2],
])('a salary of %d with a midpoint of %d has a compa-ratio of %d', async (baseSalary, rangeMid, expected) => {
  expect((await admin.post(path, buildPay(baseSalary, { rangeMid }))).compaRatio).toBe(expected);
});

test.each([0.01, 958_562.68, 999_999_999_998.99])('a salary of %d is stored exactly', async (baseSalary) => {
  expect((await admin.post(path, buildPay(baseSalary))).baseSalary).toBe(baseSalary);
});

test.each([
  [' eur ', 'EUR'],
  ['HRK', 'HRK'],
])('the currency %j is stored as %s', async (currency, expected) => {
  expect((await admin.post(path, buildPay(50_000, { currency }))).currency).toBe(expected);
});

test.each([
  ['currency', 'EUO'],
  ['currency', 'XXX'],
  ['baseSalary', 0],
  ['baseSalary', 50_000.005],
  ['rangeMid', 39_999],
  ['rangeMax', 49_999],
])('%s %j is refused beside its field', async (field, value) => {
  const reply = await admin.send('POST', path, buildPay(50_000, { [field]: value }));
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]]);
});

test('an edit is checked against the stored range', async () => {
  const { id } = await addRecord('2024-01-01');
  const reply = await admin.send('PATCH', `/compensation/${id}`, { rangeMid: 80_000 });
  expect(reply.body.fields).toEqual({ rangeMax: 'The maximum cannot be below the midpoint' });
});

test('of two simultaneous records for one date, one is refused', async () => {
  const replies = await Promise.all([1, 2].map((salary) => admin.send('POST', path, buildPay(salary))));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test("a record cannot move to another record's date", async () => {
  await addRecord('2024-01-01');
  const { id } = await addRecord('2025-01-01');
  const reply = await admin.send('PATCH', `/compensation/${id}`, { effectiveDate: '2024-01-01' });
  expect(reply.body.code).toBe('duplicate_effective_date');
});

test('a repeated create returns the first record', async () => {
  const input = buildPay(50_000, { id: randomUUID() });
  expect(await admin.post(path, input)).toEqual(await admin.post(path, input));
});

test('an edit from a stale copy is refused', async () => {
  const { id, version } = await addRecord('2024-01-01');
  await admin.patch(`/compensation/${id}`, { baseSalary: 51_000, version });
  const reply = await admin.send('PATCH', `/compensation/${id}`, { baseSalary: 52_000, version });
  expect(reply.body.code).toBe('stale_version');
});

test('records are listed newest first with their status', async () => {
  for (const date of ['2027-03-02', '2024-01-01', TODAY]) await addRecord(date);
  const records = await team.manager.listAll(path, 2);
  expect(records.map(({ effectiveDate, status }) => [effectiveDate, status])).toEqual([
    ['2027-03-02', 'scheduled'],
    [TODAY, 'current'],
    ['2024-01-01', 'past'],
  ]);
});

test("a leaver's last record is past", async () => {
  await addRecord('2024-01-01');
  await admin.post(`/workers/${team.employee.id}/deactivation`, { exitDate: TODAY });
  expect(await admin.listAll('/compensation?q=emil&status=past')).toMatchObject([{ status: 'past' }]);
});

test('moving a record past another reorders their validity', async () => {
  const { id } = await addRecord('2024-01-01');
  await addRecord('2025-01-01');
  await admin.patch(`/compensation/${id}`, { effectiveDate: '2026-01-01' });
  expect(await listValidity()).toEqual([
    ['2025-01-01', '2026-01-01'],
    ['2026-01-01', 'infinity'],
  ]);
});

test('deleting a record extends the one before it', async () => {
  await addRecord('2024-01-01');
  await admin.delete(`/compensation/${(await addRecord('2025-01-01')).id}`);
  expect(await listValidity()).toEqual([['2024-01-01', 'infinity']]);
});

test('pay is read only by those who oversee the worker', async () => {
  const peer = await team.createUser('Pia', { role: 'manager', managerId: team.director.id });
  const viewers = [admin, team.director, team.manager, peer, team.employee];
  const replies = await Promise.all(viewers.map((viewer) => viewer.send('GET', path)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 403, 403]);
});

test('a manager cannot read their own pay', async () => {
  expect((await team.manager.send('GET', `/workers/${team.manager.id}/compensation`)).status).toBe(403);
});

test.each(['GET', 'PATCH', 'DELETE'])("%s of another tenant's record is a 404", async (method) => {
  const { id } = await addRecord('2024-01-01');
  const otherTenant = await createTestTenant(server);
  expect((await otherTenant.admin.send(method, `/compensation/${id}`)).status).toBe(404);
});

test("each change to an admin's own pay alerts the other admins", async () => {
  const otherAdmin = await team.createUser('Olga', { role: 'admin' });
  const { id } = await otherAdmin.post(`/workers/${otherAdmin.id}/compensation`, buildPay());
  await otherAdmin.patch(`/compensation/${id}`, { baseSalary: 90_000 });
  await otherAdmin.delete(`/compensation/${id}`);
  expect(await admin.listAll('/inbox?category=alert')).toHaveLength(3);
});

test.each([
  ['', ['Dora 2024-01-01', 'Emil 2028-01-01', 'Emil 2024-01-01', 'Mona 2024-01-01']],
  ['q=emi', ['Emil 2028-01-01', 'Emil 2024-01-01']],
  ['status=scheduled', ['Emil 2028-01-01']],
])('the tenant-wide list pages through the records matching %j', async (filter, expected) => {
  for (const { id } of [team.manager, team.employee, team.director]) {
    await admin.post(`/workers/${id}/compensation`, buildPay());
  }
  await addRecord('2028-01-01');
  const records = await admin.listAll(`/compensation?${filter}`, 1);
  expect(records.map((record) => `${record.worker.firstName} ${record.effectiveDate}`)).toEqual(expected);
});
