import { randomUUID } from 'node:crypto';
import { testFakeApiContract } from '@/test/support/fakeApi/contract';
import { buildCancelPath } from '@/test/support/timeOff';

const WEEK = { startDate: '2027-06-07', endDate: '2027-06-11' };
const CALENDAR_PATH = '/time-off/calendar?from=2027-06-07&to=2027-06-11';

/** Grants the employee 40 hours for 2027, and returns the id of their type. */
async function grantVacation({ admin, employee }) {
  const { id: typeId } = await admin.post('/time-off/types', { name: 'Vacation' });
  await admin.post('/time-off/grants', { workerId: employee.id, typeId, year: 2027, hours: 40 });
  return typeId;
}

/** Sends each body as the employee, and returns the last reply. */
async function sendRequests(team, ...bodies) {
  const typeId = await grantVacation(team);
  let reply;
  for (const body of bodies) {
    const path = body.parts ? '/time-off/split-requests' : '/time-off/requests';
    reply = await team.employee.send('POST', path, { typeId, ...body });
  }
  return reply;
}

async function cancelRequestAs(user, team) {
  return user.send('POST', buildCancelPath((await sendRequests(team, WEEK)).body));
}

const identifiedWeek = { ...WEEK, id: randomUUID() };
const partDayWeek = { ...WEEK, hoursPerDay: 1 };
const nextMonday = { startDate: '2027-06-14', endDate: '2027-06-14' };

testFakeApiContract([
  ['listing types', 200, ({ employee }) => employee.send('GET', '/time-off/types')],
  ['listing own holidays', 200, ({ employee }) => employee.send('GET', '/holidays')],
  [
    "listing a report's balances",
    200,
    ({ manager, employee }) => manager.send('GET', `/time-off/balances?workerId=${employee.id}`),
  ],
  [
    "listing a manager's requests",
    403,
    ({ manager, employee }) => employee.send('GET', `/time-off/requests?workerId=${manager.id}`),
  ],
  [
    'reading an unknown request',
    404,
    ({ employee }) => employee.send('GET', `/time-off/requests/${randomUUID()}`),
  ],
  ['a request within the balance', 201, (team) => sendRequests(team, WEEK)],
  ['a repeated request id', 201, (team) => sendRequests(team, identifiedWeek, identifiedWeek)],
  ['a request above the balance', 422, (team) => sendRequests(team, WEEK, nextMonday)],
  ['an overlapping request', 422, (team) => sendRequests(team, partDayWeek, partDayWeek)],
  [
    'a split within the balance',
    201,
    (team) => sendRequests(team, { hoursPerDay: 4, parts: [WEEK, nextMonday] }),
  ],
  ['a split above the balance', 422, (team) => sendRequests(team, { parts: [WEEK, nextMonday] })],
  ['cancelling an own request', 200, (team) => cancelRequestAs(team.employee, team)],
  ["cancelling a report's request", 403, (team) => cancelRequestAs(team.manager, team)],
  ["a manager's team calendar", 200, ({ manager }) => manager.send('GET', CALENDAR_PATH)],
  ["an employee's team calendar", 403, ({ employee }) => employee.send('GET', CALENDAR_PATH)],
]);
