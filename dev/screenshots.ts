// The entry point of `npm run screenshots`: captures the production build on a temporary demo database.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chromium, expect, type Page } from '@playwright/test';
import noop from 'lodash/noop';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { findChromiumPath } from './chromium';
import { prepareDevDatabase } from './database';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { startMailCatcher } from './mailCatcher';
import { LOOPBACK_ADDRESS } from './network';
import { buildDatabaseUrl, queryCluster } from './postgres';
import { waitUntil } from './wait';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const LOADING_TIMEOUT_MS = 30_000;

interface Screenshot {
  name: string;
  address: string;
  colorScheme?: 'dark';
  preparePage?(page: Page): Promise<void>;
}

const SCREENSHOTS: Screenshot[] = [
  { name: 'swirl', address: '/swirl' },
  {
    name: 'pay-lens',
    address: '/swirl',
    colorScheme: 'dark',
    async preparePage(page) {
      await page.getByRole('button', { name: 'Pay', exact: true }).tap();
      await page.getByText('Below 0.90').first().waitFor();
    },
  },
  {
    name: 'approvals',
    address: '/inbox?segment=approval',
    preparePage: (page) => page.getByRole('button', { name: /^Priya Raman/ }).tap(),
  },
  { name: 'time-off', address: '/time-off/new' },
  { name: 'analytics', address: '/analytics' },
];

async function signInAsManager(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Tenant code').fill(DEMO_LOGINS.manager.tenantCode);
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByLabel('Work email').fill(DEMO_LOGINS.manager.email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('navigation').waitFor();
}

async function captureScreenshots(baseURL: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const viewport = { width: 1180, height: 820 };
    const page = await browser.newPage({ baseURL, viewport, hasTouch: true, reducedMotion: 'reduce' });
    await signInAsManager(page);
    for (const { name, address, colorScheme = 'light', preparePage } of SCREENSHOTS) {
      await page.emulateMedia({ colorScheme });
      await page.goto(address, { waitUntil: 'networkidle' });
      await preparePage?.(page);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, {
        timeout: LOADING_TIMEOUT_MS,
      });
      const path = `${OUTPUT_DIRECTORY}/${name}.webp`;
      await page.screenshot({ path, quality: 90 });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

async function runWithServer(env: NodeJS.ProcessEnv, work: (origin: string) => Promise<void>): Promise<void> {
  const server = spawn(process.execPath, ['server/dist/main.js'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  let log = '';
  server.stdout.on('data', (chunk) => (log += chunk));
  try {
    const port = await waitUntil('the server to listen', () => /"port":(\d+)/.exec(log)?.[1]);
    await work(`http://${LOOPBACK_ADDRESS}:${port}`);
  } finally {
    server.kill();
    await exit;
  }
}

async function main(): Promise<void> {
  const databaseName = `orrery_screenshots_${process.pid}`;
  const mailCatcher = await startMailCatcher(noop);
  const environment: NodeJS.ProcessEnv = {
    NODE_ENV: 'production',
    DATABASE_URL: buildDatabaseUrl(databaseName),
    PORT: '0',
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}`,
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'people@orrery.example',
  };
  const services = createServices(parseSettings({ ...environment, LOG_LEVEL: 'warn' }));
  try {
    await prepareDevDatabase(services).finally(() => services.pool.end());
    await runWithServer(environment, captureScreenshots);
  } finally {
    await queryCluster(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    await mailCatcher.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
