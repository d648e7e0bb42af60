import { expect, test } from 'vitest';
import { createTenantWithAuth, enrollSecondFactor, WRONG_PASSWORD } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { generateTotpCode } from '@/test/support/totp';

const server = setUpServer();

async function createTenantRequiring(secondFactorRequirement: string) {
  const tenant = await createTenantWithAuth(server);
  const manager = await tenant.createUser('Mona', { role: 'manager' });
  const employee = await tenant.createUser('Emil');
  const { generateNextCode } = await enrollSecondFactor(server, tenant.admin);
  await tenant.admin.patch('/tenant', { secondFactorRequirement });
  return { ...tenant, manager, employee, generateNextCode };
}

test('an admin who has no second factor cannot require one', async () => {
  const { admin } = await createTenantWithAuth(server);
  const { body } = await admin.send('PATCH', '/tenant', { secondFactorRequirement: 'admins' });
  expect(body.code).toBe('own_second_factor_missing');
});

test.each([
  ['admins', [200, 200, 200]],
  ['managers', [200, 401, 200]],
  ['everyone', [200, 401, 401]],
])('requiring it for %s stops the covered sessions that lack it', async (requirement, expectedStatuses) => {
  const { admin, manager, employee } = await createTenantRequiring(requirement);
  const replies = await Promise.all([admin, manager, employee].map((user) => user.send('GET', '/me')));
  expect(replies.map(({ status }) => status)).toEqual(expectedStatuses);
});

test('a promotion into a covered role ends a session that lacks it', async () => {
  const { auth, admin, employee } = await createTenantRequiring('managers');
  const { body: tokens } = await auth.signIn(employee.email);
  await admin.patch(`/workers/${employee.id}`, { role: 'manager' });
  expect((await auth.getSignedInWorker(tokens.accessToken)).status).toBe(401);
  expect((await auth.refreshTokens(tokens.refreshToken)).status).toBe(401);
});

test('a covered worker gets no token before they enroll', async () => {
  const { auth, employee } = await createTenantRequiring('everyone');
  expect(await auth.signIn(employee.email)).toMatchObject({
    status: 401,
    body: { code: 'second_factor_enrollment_required' },
  });
  expect((await auth.signIn(employee.email, { secondFactorCode: '123456' })).status).toBe(422);
});

test('enrolling at sign-in gives a session and recovery codes', async () => {
  const { auth, employee } = await createTenantRequiring('everyone');
  const { key } = (await auth.startEnrollment(employee.email)).body;
  const { body } = await auth.signIn(employee.email, {
    secondFactorCode: generateTotpCode(key, server.clock.getTime()),
  });
  expect(body.recoveryCodes).toHaveLength(10);
  expect((await auth.getSignedInWorker(body.accessToken)).body.hasSecondFactor).toBe(true);
});

test('enrolling at sign-in needs the password', async () => {
  const { auth, employee } = await createTenantRequiring('everyone');
  expect((await auth.startEnrollment(employee.email, WRONG_PASSWORD)).status).toBe(401);
});

test('the password alone cannot replace an existing key', async () => {
  const { auth, admin } = await createTenantRequiring('admins');
  expect((await auth.startEnrollment(admin.email)).body.code).toBe('second_factor_enabled');
});

test('removing a required second factor ends access until the next enrollment', async () => {
  const { admin, generateNextCode } = await createTenantRequiring('admins');
  await admin.post('/me/second-factor/removal', {
    currentPassword: TEST_PASSWORD,
    secondFactorCode: generateNextCode(),
  });
  expect((await admin.send('GET', '/me')).status).toBe(401);
});
