import { expect, test } from 'vitest';
import { decryptSecret, encryptSecret } from '@/server/platform/encryption';
import {
  createAuthClient,
  createTenantWithAuth,
  enrollSecondFactor,
  startSecondServer,
} from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();

const NEW_KEY = 'another key that is used only in tests';

async function createEnrolledAdmin() {
  const { id, code, admin } = await createTenantWithAuth(server);
  const { key, generateNextCode } = await enrollSecondFactor(server, admin);
  async function signInOnServerWith(environmentOverrides) {
    const secondFactorCode = generateNextCode();
    const auth = createAuthClient(await startSecondServer(server, environmentOverrides), code);
    return auth.signIn(admin.email, { secondFactorCode });
  }
  return { tenantId: id, key, signInOnServerWith };
}

test('an authenticator key is not stored in plain text', async () => {
  const { tenantId, key } = await createEnrolledAdmin();
  const [factor] = (await readTenantTables(server, tenantId)).second_factors;
  expect(factor.encrypted_key).not.toContain(Buffer.from(key).toString('hex'));
});

test('a secret does not decrypt for another owner', () => {
  const { settings } = server.services;
  expect(() =>
    decryptSecret(settings, encryptSecret(settings, 'secret', 'owner'), 'another owner'),
  ).toThrow();
});

test('an authenticator key survives a new TOKEN_SECRET', async () => {
  const { signInOnServerWith } = await createEnrolledAdmin();
  expect((await signInOnServerWith({ TOKEN_SECRET: NEW_KEY })).status).toBe(200);
});

test('a server that lacks the encryption key answers 503 instead of skipping the second factor', async () => {
  const { signInOnServerWith } = await createEnrolledAdmin();
  expect((await signInOnServerWith({ ENCRYPTION_KEYS: undefined })).status).toBe(503);
});

test('after "secrets reencrypt" the old encryption key can be removed', async () => {
  const { signInOnServerWith } = await createEnrolledAdmin();
  await runCommand(
    server,
    'secrets reencrypt',
    {},
    { ENCRYPTION_KEYS: `${NEW_KEY},${server.environment.ENCRYPTION_KEYS}` },
  );
  expect((await signInOnServerWith({ ENCRYPTION_KEYS: NEW_KEY })).status).toBe(200);
});

test('a server without ENCRYPTION_KEYS starts, and offers no second factor', async () => {
  const { admin } = await createTenantWithAuth(
    await startSecondServer(server, { ENCRYPTION_KEYS: undefined }),
  );
  expect((await admin.get('/me/second-factor')).isAvailable).toBe(false);
  const { body } = await admin.send('POST', '/me/second-factor/enrollment', {
    currentPassword: TEST_PASSWORD,
  });
  expect(body.code).toBe('encryption_unavailable');
});
