import { expect, test } from 'vitest';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { APPROVE, buildCancelPath, buildDecisionPath, createTimeOffTeam } from '@/test/support/timeOff';

const server = setUpServer();

const WEEK_PATH = '/time-off/calendar?from=2027-06-07&to=2027-06-11';

async function listAbsentFirstNames(user, scope) {
  return (await user.listAll(`${WEEK_PATH}&scope=${scope}`, 1)).map(({ firstName }) => firstName);
}

test("the calendar covers direct reports or the viewer's whole scope", async () => {
  const { admin, director, manager, submitRequest, grantAndSubmit } = await createTimeOffTeam(server);
  await Promise.all([submitRequest(), grantAndSubmit(manager), grantAndSubmit(director)]);
  expect(await listAbsentFirstNames(director, 'direct')).toEqual(['Mona']);
  expect(await listAbsentFirstNames(director, 'all')).toEqual(['Mona', 'Emil']);
  expect(await listAbsentFirstNames(admin, 'all')).toEqual(['Dora', 'Mona', 'Emil']);
});

test('direct reports are paged by name', async () => {
  const { manager, createUser, submitRequest, grantAndSubmit } = await createTimeOffTeam(server);
  await submitRequest();
  await grantAndSubmit(await createUser('Bea', { managerId: manager.id }));
  expect(await listAbsentFirstNames(manager, 'direct')).toEqual(['Bea', 'Emil']);
});

test('the calendar holds only live requests that overlap the range', async () => {
  const { manager, employee, submitRequest } = await createTimeOffTeam(server);
  const { id } = await submitRequest('2027-06-04', '2027-06-07');
  await submitRequest('2027-06-14');
  await employee.post(buildCancelPath(await submitRequest('2027-06-09')));
  expect(await manager.listAll(WEEK_PATH)).toMatchObject([
    { absences: [{ id, endDate: '2027-06-07', hoursPerDay: 8 }] },
  ]);
});

test('a leaver is not away after their exit', async () => {
  const { admin, manager, employee, submitRequest } = await createTimeOffTeam(server);
  await manager.post(buildDecisionPath(await submitRequest()), APPROVE);
  await admin.post(`/workers/${employee.id}/deactivation`, { exitDate: TODAY });
  expect(await manager.listAll(WEEK_PATH)).toEqual([]);
});

test("the calendar holds the holidays of the listed workers' locations", async () => {
  const { admin, manager, employee, submitRequest } = await createTimeOffTeam(server);
  await admin.patch(`/workers/${employee.id}`, { location: 'Porto' });
  await submitRequest();
  for (const location of ['Porto', 'Oslo'])
    await admin.post('/holidays', { date: '2027-06-10', name: 'City Day', location });
  expect((await manager.get(WEEK_PATH)).holidays).toMatchObject([{ location: 'Porto' }]);
});

test.each(['2027-06-06', '2028-06-07'])('a range from 2027-06-07 to %s is refused', async (endDate) => {
  const { manager } = await createTimeOffTeam(server);
  const reply = await manager.send('GET', `/time-off/calendar?from=2027-06-07&to=${endDate}`);
  expect(reply.body.fields).toEqual({ to: 'Choose a range of 1 to 366 days' });
});
