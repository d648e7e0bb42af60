import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import sumBy from 'lodash/sumBy';
import { expect, test } from './support';

// By zlib, whose gzip is larger than the build's own. Fonts, styles and data take the rest of the 800 kB.
const MAX_INITIAL_SCRIPT_BYTES = 720_000;

test("the page's initial scripts fit the first load", () => {
  const scriptPaths = readFileSync('dist/web/index.html', 'utf8').match(/(?<=<script src=")[^"]+/g);
  expect(scriptPaths).not.toBeNull();
  const gzippedBytes = sumBy(
    scriptPaths,
    (scriptPath) => gzipSync(readFileSync(`dist/web${scriptPath}`)).length,
  );
  expect(gzippedBytes).toBeLessThanOrEqual(MAX_INITIAL_SCRIPT_BYTES);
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
