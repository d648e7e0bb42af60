import { expect, test } from './support';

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
