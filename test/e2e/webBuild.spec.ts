import { expect, test } from './support';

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
