import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORTS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.landscape,
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
});
