import { randomUUID } from 'node:crypto';
import { testFakeApiContract } from '@/test/support/fakeApi/contract';
import { APPROVE, buildCancelPath, buildDecisionPath, DENY } from '@/test/support/timeOff';

async function submitRequest({ admin, employee }) {
  const { id: typeId } = await admin.post('/time-off/types', { name: 'Vacation' });
  await admin.post('/time-off/grants', { workerId: employee.id, typeId, year: 2027, hours: 40 });
  return employee.post('/time-off/requests', { typeId, startDate: '2027-06-07', endDate: '2027-06-07' });
}

/** Returns a case that sends each decision on one request of the employee, and returns the last reply. */
function buildDecisionCase(member: string, ...decisions) {
  return async (team) => {
    const path = buildDecisionPath(await submitRequest(team));
    let reply;
    for (const decision of decisions) reply = await team[member].send('POST', path, decision);
    return reply;
  };
}

/** Returns a case that dismisses the employee's notification of a decision. */
function buildDismissalCase(member: string) {
  return async (team) => {
    await buildDecisionCase('manager', APPROVE)(team);
    const [item] = await team.employee.listAll('/inbox');
    return team[member].send('PATCH', `/inbox/items/${item.id}`, { dismissed: true });
  };
}

async function approveCancelledRequest(team) {
  const request = await submitRequest(team);
  await team.employee.post(buildCancelPath(request));
  return team.manager.send('POST', buildDecisionPath(request), APPROVE);
}

async function readManagersRequestAsEmployee({ admin, manager, employee }) {
  const { id } = await submitRequest({ admin, employee: manager });
  return employee.send('GET', `/approvals/${id}`);
}

testFakeApiContract([
  ['listing the inbox', 200, ({ employee }) => employee.send('GET', '/inbox?category=alert')],
  ['an unknown category', 422, ({ employee }) => employee.send('GET', '/inbox?category=other')],
  ['the inbox summary', 200, ({ employee }) => employee.send('GET', '/inbox/summary')],
  ['marking all read', 204, ({ employee }) => employee.send('POST', '/inbox/mark-read', {})],
  ['dismissing an own item', 200, buildDismissalCase('employee')],
  ["dismissing another worker's item", 403, buildDismissalCase('manager')],
  ['an unknown item', 404, ({ employee }) => employee.send('PATCH', `/inbox/items/${randomUUID()}`, {})],
  ['listing preferences', 200, ({ employee }) => employee.send('GET', '/inbox/preferences')],
  [
    'changing a preference',
    200,
    ({ employee }) => employee.send('PATCH', '/inbox/preferences/alert', { pushEnabled: false }),
  ],
  ['listing approvals as an employee', 200, ({ employee }) => employee.send('GET', '/approvals')],
  [
    'an approval in scope',
    200,
    async (team) => team.director.send('GET', `/approvals/${(await submitRequest(team)).id}`),
  ],
  ['an approval out of scope', 403, readManagersRequestAsEmployee],
  ['an unknown approval', 404, ({ manager }) => manager.send('GET', `/approvals/${randomUUID()}`)],
  ['a repeated approval', 200, buildDecisionCase('manager', APPROVE, APPROVE)],
  ['a denial without a reason', 422, buildDecisionCase('manager', { decision: 'denied' })],
  ['a denial after an approval', 422, buildDecisionCase('manager', APPROVE, DENY)],
  ["a decision by the manager's manager", 403, buildDecisionCase('director', APPROVE)],
  ['approving a cancelled request', 422, approveCancelledRequest],
  [
    'a bulk approval of an unknown request',
    200,
    ({ manager }) => manager.send('POST', '/bulk-approvals', { ids: [randomUUID()] }),
  ],
  ['attention counts', 200, ({ manager }) => manager.send('GET', '/attention')],
  ['attention counts as an employee', 403, ({ employee }) => employee.send('GET', '/attention')],
  ["a rule's entries", 200, ({ manager }) => manager.send('GET', '/attention/noRaise')],
  ['an unknown rule', 404, ({ manager }) => manager.send('GET', '/attention/other')],
]);
