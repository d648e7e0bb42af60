import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import sumBy from 'lodash/sumBy';
import { expect, test } from './support';

// Home's API responses take the rest of the 800 kB.
const MAX_INITIAL_FILE_BYTES = 790_000;

test("the page's scripts, styles and fonts fit the first load with zlib's gzip", () => {
  const html = readFileSync('dist/web/index.html', 'utf8');
  const initialPaths = readdirSync('dist/web', { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => html.includes(`"/${filePath}"`) || filePath.endsWith('.woff2'),
  );
  expect(initialPaths).toContainEqual(expect.stringMatching(/\.js$/));
  const gzippedBytes = sumBy(
    initialPaths,
    (filePath) => gzipSync(readFileSync(`dist/web/${filePath}`)).length,
  );
  expect(gzippedBytes).toBeLessThanOrEqual(MAX_INITIAL_FILE_BYTES);
});

test('the everyday screens open offline once Home has loaded', async ({ page, context, tenant, openApp }) => {
  await openApp(tenant.admin);
  await page.waitForFunction(() => {
    const urls = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join();
    return urls.includes('/everydayScreens-') && urls.includes('/deferredLibraries-');
  });
  await context.setOffline(true);

  for (const name of ['Org Swirl', 'Time Off', 'Inbox', 'Settings']) {
    await page.getByRole('navigation').getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  await page.getByRole('button', { name: 'My profile' }).tap();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
});

test('a signed-in address loads under the content policy', async ({ page, tenant, openApp }) => {
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      console.error(`${violatedDirective} blocked ${blockedURI}`),
    ),
  );
  await openApp(tenant.admin, '/settings');
  await expect(page.getByText('Time Off', { exact: true }).first()).toBeVisible();
  await expect(page).toHaveURL('/settings');
});
