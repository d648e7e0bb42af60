import { expect, test } from 'vitest';
import { addPay, addRating, approveRequest, listFirstNames, requestTimeOff } from '@/test/support/analytics';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam } from '@/test/support/tenant';

const server = setUpServer();

async function listReasons(viewer, rule: string) {
  return (await viewer.listAll(`/attention/${rule}`)).map(({ reason }) => reason);
}

async function loadCounts(viewer) {
  return Object.fromEntries((await viewer.get('/attention')).rules.map(({ rule, count }) => [rule, count]));
}

test("the counts cover the manager's scope, without the manager", async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  for (const worker of [manager, employee]) {
    await addPay(admin, worker, 30_000);
    await addRating(admin, worker, '2026', [3, 1]);
  }
  expect(await loadCounts(manager)).toEqual({
    underpaidTopPerformer: 1,
    outsideRange: 1,
    noRaise: 1,
    noTimeOff: 1,
    noFeedback: 1,
  });
});

test.each([
  [3, 44_500, ['Top performance at a compa-ratio of 0.89']],
  [3, 45_000, []],
  [2, 44_500, []],
])('performance %d at a salary of %d gives %j', async (performance, salary, expected) => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addPay(admin, employee, salary);
  await addRating(admin, employee, '2026', [performance, 2]);
  expect(await listReasons(manager, 'underpaidTopPerformer')).toEqual(expected);
});

test.each([
  [39_999.99, ['Paid below the minimum of the range']],
  [40_000, []],
  [70_000, []],
  [70_000.01, ['Paid above the maximum of the range']],
])('a salary of %d in a range of 40,000 to 70,000 gives %j', async (salary, expected) => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addPay(admin, employee, salary);
  expect(await listReasons(manager, 'outsideRange')).toEqual(expected);
});

test.each([
  ['a raise within 24 months', { baseSalary: 51_000, effectiveDate: '2025-03-02' }, []],
  [
    'a raise 24 months ago',
    { baseSalary: 51_000, effectiveDate: '2025-03-01' },
    ['No raise since 1 March 2025'],
  ],
  ['a new range alone', { rangeMid: 55_000, effectiveDate: '2026-01-01' }, ['No raise since 1 January 2024']],
  ['a pay cut', { baseSalary: 45_000, effectiveDate: '2026-01-01' }, ['No raise since 1 January 2024']],
  ['a change of currency', { baseSalary: 45_000, currency: 'GBP', effectiveDate: '2026-01-01' }, []],
])('the raise rule after %s', async (_description, secondRecord, expected) => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addPay(admin, employee, 50_000);
  await addPay(admin, employee, 50_000, secondRecord);
  expect(await listReasons(manager, 'noRaise')).toEqual(expected);
});

test('the cost to reach the midpoint is totalled per currency over all pages', async () => {
  const { admin, createWorker } = await createTestTeam(server);
  await addPay(admin, await createWorker('Ana'), 39_000.1);
  await addPay(admin, await createWorker('Ben'), 38_000.2);
  await addPay(admin, await createWorker('Cai'), 90_000);
  await addPay(admin, await createWorker('Dev'), 30_000, { currency: 'EUR' });
  expect((await admin.get('/attention/outsideRange?limit=1')).costsToMidpoint).toEqual([
    { currency: 'USD', amount: 22_999.7, workerCount: 2 },
    { currency: 'EUR', amount: 20_000, workerCount: 1 },
  ]);
});

test.each([
  ['2026-09-01', ['No time off since 1 September 2026']],
  ['2026-09-02', []],
  ['2027-03-02', ['No time off on record']],
])('an approved day off on %s gives %j', async (date, expected) => {
  const { admin, manager, employee } = await createTestTeam(server);
  await approveRequest(manager, await requestTimeOff(admin, employee, date));
  expect(await listReasons(manager, 'noTimeOff')).toEqual(expected);
});

test('time off counts from the moment that it is approved', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  const request = await requestTimeOff(admin, employee, '2027-02-01');
  expect((await loadCounts(manager)).noTimeOff).toBe(1);
  await approveRequest(manager, request);
  expect((await loadCounts(manager)).noTimeOff).toBe(0);
});

test('feedback clears the entry at once, for six months', async () => {
  const { manager, employee } = await createTestTeam(server);
  expect((await loadCounts(manager)).noFeedback).toBe(1);
  await manager.post(`/workers/${employee.id}/feedback`, {
    body: 'Thorough review',
    visibility: 'managerOnly',
  });
  expect((await loadCounts(manager)).noFeedback).toBe(0);
  server.clock.setTime('2027-09-01T09:00:00Z');
  expect(await listReasons(manager, 'noFeedback')).toEqual(['No feedback since 1 March 2027']);
});

test('an admin does not learn of "manager only" feedback about themselves', async () => {
  const { manager, createUser } = await createTestTeam(server);
  const admin = await createUser('Abel', { role: 'admin' });
  await manager.post(`/workers/${admin.id}/feedback`, { body: 'Often late', visibility: 'managerOnly' });
  expect((await admin.get('/attention/noFeedback')).items[0]).toMatchObject({
    id: admin.id,
    reason: 'No feedback on record',
  });
});

test('a recent hire and a recent rehire are not flagged for what they could not have had', async () => {
  const { admin, manager, employee, createWorker } = await createTestTeam(server);
  await addPay(admin, await createWorker('Nia', { managerId: manager.id, hireDate: '2026-09-02' }), 50_000);
  await addPay(admin, employee, 50_000);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: '2025-01-01' });
  await admin.post(`/workers/${employee.id}/rehire`, { hireDate: '2027-01-04' });
  expect(await listFirstNames(manager, '/analytics/workforce/workers')).toEqual(['Emil', 'Nia']);
  expect(await loadCounts(manager)).toMatchObject({ noRaise: 0, noTimeOff: 0, noFeedback: 0 });
});

test('an entry about time off carries no pay', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addPay(admin, employee, 50_000);
  expect((await manager.get('/attention/noTimeOff')).items[0]).not.toHaveProperty('baseSalary');
});
