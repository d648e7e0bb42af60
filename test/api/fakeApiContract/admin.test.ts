import { randomUUID } from 'node:crypto';
import { testFakeApiContract } from '@/test/support/fakeApi/contract';

async function createType(admin) {
  const { id } = await admin.post('/time-off/types', { name: 'Vacation' });
  return { id, path: `/time-off/types/${id}` };
}

testFakeApiContract([
  ['reading a type', 200, async ({ admin }) => admin.send('GET', (await createType(admin)).path)],
  ['deleting an unused type', 204, async ({ admin }) => admin.send('DELETE', (await createType(admin)).path)],
  [
    'deleting a type with a grant',
    422,
    async ({ admin, employee }) => {
      const { id, path } = await createType(admin);
      await admin.post('/time-off/grants', { workerId: employee.id, typeId: id, year: 2027, hours: 8 });
      return admin.send('DELETE', path);
    },
  ],
  [
    'a stale edit of a type',
    422,
    async ({ admin }) => {
      const { path } = await createType(admin);
      await admin.patch(path, { active: false });
      return admin.send('PATCH', path, { name: 'Leave', version: 1 });
    },
  ],
  ['reading an unknown type', 404, ({ admin }) => admin.send('GET', `/time-off/types/${randomUUID()}`)],
]);
