import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createDatabase } from '@/test/support/database';
import { startTestServer, type TestServer } from '@/test/support/server';
import { createTestTenant, TEST_PASSWORD } from '@/test/support/tenant';
import { createBrowserMonitor } from './browserMonitor';
import { storeSession } from './session';

type TestTenant = Awaited<ReturnType<typeof createTestTenant>>;

interface TestFixtures {
  /** The real server, with its clock at the present. */
  server: TestServer;
  /** An empty tenant with a signed-in admin. */
  tenant: TestTenant;
  /** Loads `address` with `user` signed in. A second call switches the user. */
  openApp: (user: TestTenant['admin'], address?: string, targetPage?: Page) => Promise<void>;
  /** A page with its own cookies and storage, for a second device. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Push a pattern here for a console message that the test provokes on purpose. */
  expectedConsoleMessages: RegExp[];
  browserMonitor: ReturnType<typeof createBrowserMonitor>;
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, provide) => {
      const database = await createDatabase(process.env.TEMPLATE_DATABASE_NAME);
      const server = await startTestServer(database.url);
      // Mailed links need the port, which is known only after the server has started.
      server.services.settings.PUBLIC_URL = server.origin;
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    workerServer.clock.setTime(new Date());
    await provide(workerServer);
  },

  baseURL: ({ server }, provide) => provide(server.origin),

  tenant: async ({ server }, provide) => provide(await createTestTenant(server)),

  expectedConsoleMessages: ({}, provide) => provide([]),

  browserMonitor: [
    async ({ server, context, expectedConsoleMessages }, provide) => {
      const monitor = createBrowserMonitor(server.origin);
      monitor.watchContext(context);
      await provide(monitor);
      const unexpectedMessages = monitor.consoleMessages.filter(
        (message) => !expectedConsoleMessages.some((pattern) => pattern.test(message)),
      );
      expect.soft(unexpectedMessages, 'console errors and warnings').toEqual([]);
      expect.soft(monitor.externalUrls, 'requests to other origins').toEqual([]);
    },
    { auto: true },
  ],

  createPage: async ({ browser, browserMonitor }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      browserMonitor.watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ page }, provide) =>
    provide(async (user, address = '/', targetPage = page) => {
      const { email, tenant } = await user.get('/me');
      await storeSession(targetPage, { tenantCode: tenant.code, email, password: TEST_PASSWORD });
      await targetPage.goto(address);
    }),
});
