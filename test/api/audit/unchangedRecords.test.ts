import { expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTimeOffTeam } from '@/test/support/timeOff';

const server = setUpServer();

test.each([
  ['the tenant', () => '/tenant'],
  ['a worker', ({ employee }) => `/workers/${employee.id}`],
  ['a time off type', ({ typeId }) => `/time-off/types/${typeId}`],
  ['a grant', ({ grant }) => `/time-off/grants/${grant.id}`],
  [
    'a holiday',
    async ({ admin }) =>
      `/holidays/${(await admin.post('/holidays', { date: '2027-05-01', name: 'May Day' })).id}`,
  ],
  [
    'a note',
    async ({ admin, employee }) =>
      `/notes/${(await admin.post(`/workers/${employee.id}/notes`, { body: 'Likes maps' })).id}`,
  ],
])('saving %s with no change keeps its version and writes no audit entry', async (_name, preparePath) => {
  const team = await createTimeOffTeam(server);
  const path = await preparePath(team);
  const entries = await team.admin.listAll('/audit');
  expect((await team.admin.patch(path, { version: 1 })).version).toBe(1);
  expect(await team.admin.listAll('/audit')).toEqual(entries);
});
