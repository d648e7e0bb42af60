import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSecondServer } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

describe('request bodies', () => {
  async function sendRawBody(body, headers) {
    const { admin } = await createTestTenant(server);
    const response = await fetch(`${server.apiUrl}/tenant`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${await admin.getAccessToken()}`, ...headers },
      body: Buffer.from(body),
    });
    return { status: response.status, ...(await response.json()) };
  }
  const JSON_TYPE = { 'content-type': 'application/json' };

  test.each([{}, { 'content-type': 'text/plain' }, { 'content-type': 'application/x-www-form-urlencoded' }])(
    'a body with the headers %o is a 400 that names the content type',
    async (headers) => {
      expect(await sendRawBody('{"name":"New"}', headers)).toMatchObject({
        status: 400,
        message: expect.stringContaining('Content-Type: application/json'),
      });
    },
  );

  test.each([
    ['{"name":', JSON_TYPE],
    ['{}', { 'content-type': 'application/json; charset=latin1' }],
    ['{}', { ...JSON_TYPE, 'content-encoding': 'gzip' }],
  ])('the body %s with the headers %o is a 400', async (body, headers) => {
    expect(await sendRawBody(body, headers)).toMatchObject({ status: 400, code: 'unreadable_body' });
  });

  test.each([
    [100_000, 200],
    [100_001, 413],
  ])('a body of %i bytes gets %i', async (byteCount, expectedStatus) => {
    expect((await sendRawBody('{"name":"New"}'.padEnd(byteCount), JSON_TYPE)).status).toBe(expectedStatus);
  });
});

describe('with a rate limit of one request', () => {
  async function getStatuses(path, forwardedAddresses, environment = {}) {
    const { anonymous } = await startSecondServer(server, { RATE_LIMIT_PER_MINUTE: '1', ...environment });
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await anonymous.send('GET', path, undefined, { 'x-forwarded-for': address })).status);
    }
    return statuses;
  }
  const BEHIND_PROXY = { TRUSTED_PROXIES: '127.0.0.0/8' };

  test('X-Forwarded-For is ignored by default', async () => {
    expect(await getStatuses('/me', ['192.0.2.1', '192.0.2.2'])).toEqual([401, 429]);
  });

  test('clients behind a trusted proxy are counted separately', async () => {
    expect(await getStatuses('/me', ['192.0.2.1', '192.0.2.2'], BEHIND_PROXY)).toEqual([401, 401]);
  });

  test('an address that the client prepends is ignored behind a trusted proxy', async () => {
    expect(await getStatuses('/me', ['192.0.2.1', '192.0.2.2, 192.0.2.1'], BEHIND_PROXY)).toEqual([401, 429]);
  });

  test('health checks are not limited', async () => {
    expect(await getStatuses('/health', ['192.0.2.1', '192.0.2.1'])).toEqual([200, 200]);
  });
});

test("a request's statements time out before the app does", async () => {
  const { admin } = await createTestTenant(server);
  const { pool } = server.services;
  await pool.query(
    "ALTER TABLE idempotency_keys ADD timeout text DEFAULT current_setting('statement_timeout')",
  );
  const { id } = await admin.post('/org-units', { id: randomUUID(), name: 'Sales' });
  expect((await pool.query('SELECT timeout FROM idempotency_keys WHERE id = $1', [id])).rows).toEqual([
    { timeout: '14s' },
  ]);
});

test.each(['/health', '/me', '/unknown'])('the reply to %s is not to be cached', async (path) => {
  expect((await server.anonymous.send('GET', path)).headers.get('cache-control')).toBe('no-store');
});

test.each(['/health', '/me', '/unknown'])(
  'a browser does not run the reply to %s as a page',
  async (path) => {
    expect(Object.fromEntries((await server.anonymous.send('GET', path)).headers)).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);
