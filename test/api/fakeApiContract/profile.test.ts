import { testFakeApiContract } from '@/test/support/fakeApi/contract';

const note = { body: 'Text' };
const feedback = { body: 'Text', visibility: 'managerOnly' };

testFakeApiContract([
  [
    'feedback to a report',
    201,
    ({ manager, employee }) => manager.send('POST', `/workers/${employee.id}/feedback`, feedback),
  ],
  [
    'feedback from an employee',
    403,
    ({ manager, employee }) => employee.send('POST', `/workers/${manager.id}/feedback`, feedback),
  ],
  [
    "an employee reading a colleague's feedback",
    403,
    ({ manager, employee }) => employee.send('GET', `/workers/${manager.id}/feedback`),
  ],
  ['reading notes on oneself', 403, ({ manager }) => manager.send('GET', `/workers/${manager.id}/notes`)],
  ['an employee listing their notes', 200, ({ employee }) => employee.send('GET', '/notes')],
  [
    "deleting another author's note",
    404,
    async ({ admin, manager, employee }) => {
      const { id } = await manager.post(`/workers/${employee.id}/notes`, note);
      return admin.send('DELETE', `/notes/${id}`);
    },
  ],
  [
    'a stale edit of a note',
    422,
    async ({ manager, employee }) => {
      const { id, version } = await manager.post(`/workers/${employee.id}/notes`, note);
      await manager.patch(`/notes/${id}`, { body: 'First edit', version });
      return manager.send('PATCH', `/notes/${id}`, { body: 'Second edit', version });
    },
  ],
]);
