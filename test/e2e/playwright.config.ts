import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORTS } from './support/browser';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    // Without a GPU, software compositing is faster than Chromium's emulation of one.
    launchOptions: getLaunchOptions(['--disable-gpu']),
    viewport: VIEWPORTS.landscape,
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
});
