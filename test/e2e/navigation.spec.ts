import { expect, expectAccessible, test } from './support';

test('a tab keeps its address when the rail returns to it from a pushed screen', async ({
  page,
  tenant,
  openApp,
}) => {
  await openApp(tenant.admin, '/admin/audit');
  await page.getByRole('tab', { name: 'Settings', exact: true }).tap();
  await page.getByRole('button', { name: 'My profile' }).tap();
  await expect(page).toHaveURL(`/workers/${tenant.admin.id}`);
  await page.getByRole('tab', { name: 'Admin', exact: true }).tap();
  await expect(page).toHaveURL('/admin/audit');
});

test("the browser's Back button returns to the previous tab, without the open dialog", async ({
  page,
  tenant,
  openApp,
}) => {
  await openApp(tenant.admin);
  await page.getByRole('tab', { name: 'Settings', exact: true }).tap();
  await page.getByRole('button', { name: 'Change password' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a hidden tab's controls cannot take the keyboard focus", async ({ page, tenant, openApp }) => {
  await openApp(tenant.admin, '/settings');
  const button = page.locator('button', { hasText: 'Change tenant' });
  await expect(button).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(page).toHaveURL('/');
  await button.focus();
  await expect(button).not.toBeFocused();
});

for (const [address, title] of [
  ['/no-such-page', 'Page not found'],
  ['/admin', 'You do not have access to this page'],
]) {
  test(`"${title}" passes axe`, async ({ page, tenant, openApp }) => {
    await openApp(await tenant.createUser('Emil'), address);
    await expect(page.getByText(title)).toBeVisible();
    await expectAccessible(page);
  });
}
