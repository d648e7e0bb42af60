import { randomUUID } from 'node:crypto';
import { testFakeApiContract } from '@/test/support/fakeApi/contract';

const password = 'a password that nobody has';

testFakeApiContract([
  ['a known tenant', 200, ({ anonymous, code }) => anonymous.send('GET', `/tenants/${code}`)],
  ['an unknown tenant', 404, ({ anonymous }) => anonymous.send('GET', '/tenants/unknown')],
  [
    'a wrong password',
    401,
    ({ anonymous, code, employee }) =>
      anonymous.send('POST', '/auth/sign-in', { tenantCode: code, email: employee.email, password }),
  ],
  ['a sign-in without credentials', 422, ({ anonymous }) => anonymous.send('POST', '/auth/sign-in', {})],
  [
    'an unknown refresh token',
    401,
    ({ anonymous }) => anonymous.send('POST', '/auth/refresh', { refreshToken: 'unknown' }),
  ],
  [
    'an unknown password code',
    422,
    ({ anonymous, code }) =>
      anonymous.send('POST', '/auth/set-password', { tenantCode: code, code: 'unknown', password }),
  ],
  [
    'a reset for an unknown address',
    204,
    ({ anonymous, code }) =>
      anonymous.send('POST', '/auth/forgot-password', { tenantCode: code, email: 'nobody@example.com' }),
  ],
  ['/me with a token', 200, ({ employee }) => employee.send('GET', '/me')],
  ['/me without a token', 401, ({ anonymous }) => anonymous.send('GET', '/me')],
  ['a sign-out', 204, ({ employee }) => employee.send('POST', '/auth/sign-out')],
  [
    '/me after sign-out',
    401,
    async ({ employee }) => {
      await employee.post('/auth/sign-out');
      return employee.send('GET', '/me');
    },
  ],
  [
    "a manager reading a report's profile",
    200,
    ({ manager, employee }) => manager.send('GET', `/workers/${employee.id}`),
  ],
  [
    "an employee reading a colleague's profile",
    403,
    ({ manager, employee }) => employee.send('GET', `/workers/${manager.id}`),
  ],
  ['an unknown worker', 404, ({ admin }) => admin.send('GET', `/workers/${randomUUID()}`)],
  ['a malformed worker id', 404, ({ admin }) => admin.send('GET', '/workers/not-an-id')],
]);
