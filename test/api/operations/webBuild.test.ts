import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';

const INDEX_HTML = '<!doctype html><title>Orrery</title>';
const SCRIPT_PATH = '/_expo/static/index-0123abcd.js';
const SCRIPT = 'console.log(1);';

describe('over HTTP with a browser build', () => {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'orrery-web-'));
  mkdirSync(path.join(buildDirectory, path.dirname(SCRIPT_PATH)), { recursive: true });
  writeFileSync(path.join(buildDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(buildDirectory, SCRIPT_PATH), SCRIPT);
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/compressWebBuild.ts', buildDirectory]);
  afterAll(() => rmSync(buildDirectory, { recursive: true }));

  const server = setUpServer({ WEB_BUILD_DIRECTORY: buildDirectory });

  test.each(['/', '/time-off/new', '/admin/', '/set-password?code=a.b'])(
    '%s serves index.html',
    async (address) => {
      expect(await (await fetch(server.origin + address)).text()).toBe(INDEX_HTML);
    },
  );

  test('index.html is revalidated', async () => {
    expect((await fetch(`${server.origin}/swirl`)).headers.get('cache-control')).toBe('no-cache');
  });

  test('a hashed asset is immutable', async () => {
    expect((await fetch(server.origin + SCRIPT_PATH)).headers.get('cache-control')).toContain('immutable');
  });

  test.each(['br', 'gzip'])('an asset is served with the %s encoding', async (encoding) => {
    const response = await fetch(server.origin + SCRIPT_PATH, { headers: { 'accept-encoding': encoding } });
    expect([response.headers.get('content-encoding'), await response.text()]).toEqual([encoding, SCRIPT]);
  });

  test.each(['/_expo/static/old.js', '/assets/missing', '/robots.txt', '/api/unknown'])(
    '%s is a 404',
    async (address) => {
      expect((await fetch(server.origin + address)).status).toBe(404);
    },
  );

  test('the content policy allows scripts from the same origin only', async () => {
    expect((await fetch(server.origin)).headers.get('content-security-policy')).toContain(
      "script-src 'self';",
    );
  });

  test('the content policy does not upgrade requests', async () => {
    expect((await fetch(server.origin)).headers.get('content-security-policy')).not.toContain('upgrade');
  });

  test('no other origin is allowed by default', async () => {
    const { headers } = await server.anonymous.send('GET', '/health', undefined, {
      origin: 'https://a.example',
    });
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('over HTTPS without a browser build', () => {
  const server = setUpServer({
    PUBLIC_URL: 'https://people.example',
    ALLOWED_ORIGINS: 'https://App.people.example/, https://intranet.people.example',
    WEB_BUILD_DIRECTORY: path.join(tmpdir(), 'orrery-missing-directory'),
  });

  test('an app address is a 404', async () => {
    expect((await fetch(server.origin)).status).toBe(404);
  });

  test('responses ask for strict transport security', async () => {
    const { headers } = await server.anonymous.send('GET', '/health');
    expect(headers.get('strict-transport-security')).toContain('max-age');
  });

  test('a listed origin may send credentials', async () => {
    const origin = 'https://app.people.example';
    const { headers } = await server.anonymous.send('OPTIONS', '/auth/refresh', undefined, { origin });
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-credentials': 'true',
    });
  });
});
