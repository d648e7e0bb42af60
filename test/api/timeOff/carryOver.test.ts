import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/rules/dates';
import { setUpServer } from '@/test/support/apiFixture';
import { buildCancelPath, buildDecisionPath, createTimeOffTeam, DENY } from '@/test/support/timeOff';

const server = setUpServer();

const copyGrants = (admin, fromYear, fields = {}) =>
  admin.post('/time-off/grant-copies', { fromYear, maxCarryOverHours: 16, ...fields });

test('the carry-over follows later requests of the previous year', async () => {
  const { admin, manager, employee, submitRequest, getBalance } = await createTimeOffTeam(server);
  await copyGrants(admin, 2027);
  const firstRequest = await submitRequest('2027-06-07', '2027-06-10');
  const secondRequest = await submitRequest('2027-06-11');
  expect((await getBalance(2028)).granted).toBe(40);
  await manager.post(buildDecisionPath(secondRequest), DENY);
  expect((await getBalance(2028)).granted).toBe(48);
  await employee.post(buildCancelPath(firstRequest));
  expect((await getBalance(2028)).granted).toBe(56);
});

test('carried-over hours cannot be spent in both years', async () => {
  const { admin, submitRequest, sendRequest, getBalance } = await createTimeOffTeam(server, { hours: 8 });
  await copyGrants(admin, 2027);
  await submitRequest('2028-01-03', '2028-01-04');
  expect((await sendRequest('2027-06-07')).body.message).toMatch(/carried over/);
  expect((await getBalance(2027)).pending).toBe(0);
});

test('hours that were carried over twice cannot be spent in the first year too', async () => {
  const { admin, submitRequest, sendRequest } = await createTimeOffTeam(server, { hours: 8 });
  await copyGrants(admin, 2027);
  await copyGrants(admin, 2028);
  await submitRequest('2029-01-01', '2029-01-03');
  expect((await sendRequest('2027-06-07')).body.code).toBe('insufficient_balance');
});

test.each([
  ['an edit', ({ admin, grant }) => admin.patch(`/time-off/grants/${grant.id}`, { hours: 4 }), 44],
  ['a deletion', ({ admin, grant }) => admin.delete(`/time-off/grants/${grant.id}`), 40],
  ['a move', ({ admin, grant }) => admin.patch(`/time-off/grants/${grant.id}`, { year: 2030 }), 40],
  [
    'a bulk overwrite',
    ({ admin, typeId }) =>
      admin.post('/time-off/bulk-grants', { typeId, year: 2027, hours: 4, overwrite: true }),
    44,
  ],
])("the carry-over follows %s of the previous year's grant", async (_name, changeGrant, expectedHours) => {
  const team = await createTimeOffTeam(server);
  await copyGrants(team.admin, 2027);
  await changeGrant(team);
  expect((await team.getBalance(2028)).granted).toBe(expectedHours);
});

test('the carry-over returns when a deleted grant is entered again', async () => {
  const { admin, employee, grant, grantHours, getBalance } = await createTimeOffTeam(server);
  await copyGrants(admin, 2027);
  await admin.delete(`/time-off/grants/${grant.id}`);
  await grantHours(employee, { hours: 10 });
  expect((await getBalance(2028)).granted).toBe(50);
});

test('a booked carry-over outlasts its source only until the booking is cancelled', async () => {
  const { admin, employee, grant, submitRequest, getBalance } = await createTimeOffTeam(server, { hours: 8 });
  await copyGrants(admin, 2027);
  const request = await submitRequest('2028-01-03', '2028-01-04');
  await admin.delete(`/time-off/grants/${grant.id}`);
  expect(await getBalance(2028)).toMatchObject({ granted: 16, available: 0 });
  await employee.post(buildCancelPath(request));
  expect(await getBalance(2028)).toMatchObject({ granted: 8, available: 8 });
});

test('a copy over a grant of equal hours still links it to the previous year', async () => {
  const { admin, employee, grantHours, submitRequest, getBalance } = await createTimeOffTeam(server);
  await grantHours(employee, { year: 2028, hours: 56 });
  await copyGrants(admin, 2027, { overwrite: true });
  await submitRequest('2027-06-07', '2027-06-11');
  expect((await getBalance(2028)).granted).toBe(40);
});

test('a recalculation is audited', async () => {
  const { admin, submitRequest } = await createTimeOffTeam(server);
  await copyGrants(admin, 2027);
  await submitRequest('2027-06-07', '2027-06-10');
  expect((await admin.get('/audit?entityType=grant')).items[0]).toMatchObject({
    action: 'recalculated',
    before: { hours: 56, carryOverHours: 16 },
    after: { year: 2028, hours: 48, carryOverHours: 8 },
  });
});

test('after any operations in three linked years, each carry-over is what the previous year leaves', async () => {
  const operation = fc.record({
    kind: fc.constantFrom('submit', 'submit', 'cancel', 'editFirstGrant'),
    monday: fc.constantFrom(
      '2027-06-07',
      '2027-06-14',
      '2028-06-05',
      '2028-06-12',
      '2029-06-04',
      '2029-06-11',
    ),
    size: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 12, maxLength: 12 }), async (operations) => {
      const { admin, employee, grant, sendRequest } = await createTimeOffTeam(server, { hours: 16 });
      await copyGrants(admin, 2027);
      await copyGrants(admin, 2028);
      const liveRequests = [];
      for (const { kind, monday, size } of operations) {
        if (kind === 'editFirstGrant')
          await admin.send('PATCH', `/time-off/grants/${grant.id}`, { hours: 8 * size });
        if (kind === 'cancel' && liveRequests.length > 0)
          await employee.post(buildCancelPath(liveRequests.shift()));
        if (kind === 'submit') {
          const { status, body } = await sendRequest(monday, addDays(monday, size));
          if (status !== 422) liveRequests.push(body);
        }
        const grants = await admin.listAll('/time-off/grants');
        grants.slice(1).forEach(({ hours, carryOverHours, used, pending }, index) => {
          const expectedCarryOver = Math.max(Math.min(grants[index].available, 16), used + pending - 16);
          expect([hours, carryOverHours]).toEqual([16 + expectedCarryOver, expectedCarryOver]);
        });
      }
    }),
    { numRuns: 5, endOnFailure: true },
  );
});
