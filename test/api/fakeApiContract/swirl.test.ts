import { testFakeApiContract } from '@/test/support/fakeApi/contract';

testFakeApiContract([
  ["a manager's view of the top ring", 200, ({ manager }) => manager.send('GET', '/swirl')],
  ["an employee's view of the top ring", 403, ({ employee }) => employee.send('GET', '/swirl')],
  ['a center without an org unit', 422, ({ admin }) => admin.send('GET', `/swirl?centerId=${admin.id}`)],
  ['a name search', 200, ({ manager }) => manager.send('GET', '/workers?q=em')],
]);
