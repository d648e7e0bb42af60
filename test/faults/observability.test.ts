import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { createDeployment } from './support/deployment';

async function startWithTenant(environmentOverrides = {}) {
  const deployment = await createDeployment();
  const server = await deployment.startServer(environmentOverrides);
  return { deployment, server, ...(await deployment.createTenant(server)) };
}

async function stopAndReadOutput(server) {
  server.sendSignal('SIGTERM');
  return (await server.waitForExit()).output;
}

test('a request is logged with its route template and the id from its response header', async () => {
  const { server, admin, id: tenantId } = await startWithTenant();
  const requestId = (await admin.send('GET', `/workers/${admin.id}`)).headers.get('x-request-id');
  expect(await server.waitForLogEntry(requestId)).toEqual({
    level: 'info',
    time: expect.any(String),
    msg: 'request',
    requestId,
    method: 'GET',
    route: '/workers/:id',
    status: 200,
    durationMs: expect.any(Number),
    tenantId,
  });
});

test('the log holds nothing from paths, query strings, headers or bodies', async () => {
  const { server, admin, code } = await startWithTenant();
  const tokens = await admin.post('/auth/sign-in', {
    tenantCode: code,
    email: admin.email,
    password: TEST_PASSWORD,
  });
  await admin.send('GET', '/workers?q=Lovelace', undefined, {
    authorization: `Bearer ${tokens.accessToken}`,
  });
  await admin.send('GET', '/Lovelace');

  const output = await stopAndReadOutput(server);
  for (const value of ['Lovelace', admin.email, TEST_PASSWORD, tokens.accessToken, tokens.refreshToken]) {
    expect(output).not.toContain(value);
  }
});

test('a failed request is logged without the value that the error quotes', async () => {
  const { deployment, server, admin } = await startWithTenant();
  await deployment.pool.query('ALTER TABLE org_units ADD CHECK (name::integer > 0)');
  const reply = await admin.send('POST', '/org-units', { name: 'Lovelace' });

  expect(await server.waitForLogEntry('request failed')).toMatchObject({
    requestId: reply.headers.get('x-request-id'),
    error: {
      type: 'DatabaseError',
      code: '22P02',
      stack: expect.arrayContaining([expect.stringMatching(/^at /)]),
    },
  });
  expect(await stopAndReadOutput(server)).not.toContain('Lovelace');
});

test('a failed job is logged without the value that the error quotes', async () => {
  const { deployment, server, createWorker } = await startWithTenant();
  await deployment.pool.query(
    "ALTER TABLE mail_messages ADD CHECK (status = 'queued' OR recipient::integer > 0)",
  );
  const worker = await createWorker('Emil', { invite: true });

  expect(await server.waitForLogEntry('job failed')).toMatchObject({
    job: 'send_invitation',
    error: { code: '22P02' },
  });
  expect(await stopAndReadOutput(server)).not.toContain(worker.email);
});

test('metrics are off by default', async () => {
  const server = await (await createDeployment()).startServer();
  expect(server.metricsPort).toBeUndefined();
});

test('metrics are served on METRICS_PORT only', async () => {
  const { server, admin } = await startWithTenant({ METRICS_PORT: '0' });
  await admin.get(`/workers/${admin.id}`);
  const readText = async (url) => (await fetch(url)).text();

  const metrics = await readText(`http://127.0.0.1:${server.metricsPort}/metrics`);
  expect(metrics).toContain(
    'orrery_http_request_duration_seconds_count{method="GET",route="/workers/:id",status="200"} 1',
  );
  expect(metrics).toContain('orrery_jobs{state="failed"} 0');
  expect(await readText(new URL('/metrics', server.apiUrl))).not.toContain('orrery_jobs');
});
