import { randomUUID } from 'node:crypto';
import { testFakeApiContract } from '@/test/support/fakeApi/contract';

const currentPassword = 'a password that nobody has';

testFakeApiContract([
  [
    'a password change with a wrong password',
    422,
    ({ employee }) =>
      employee.send('POST', '/me/password', { currentPassword, newPassword: 'a new and long password' }),
  ],
  [
    'an enrollment with a wrong password',
    422,
    ({ employee }) => employee.send('POST', '/me/second-factor/enrollment', { currentPassword }),
  ],
  [
    'ending an unknown session',
    404,
    ({ employee }) => employee.send('DELETE', `/me/sessions/${randomUUID()}`),
  ],
  [
    '/me after ending the other sessions',
    200,
    async ({ employee }) => {
      await employee.send('DELETE', '/me/sessions');
      return employee.send('GET', '/me');
    },
  ],
]);
