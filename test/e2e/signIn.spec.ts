import { expect, expectAccessible, test } from './support';
import { submitCredentials, submitTenantCode } from './support/signInForms';

test('acceptance 1: an unknown tenant code shows "Tenant not found" and stays on the screen', async ({
  page,
}) => {
  await page.goto('/');
  await submitTenantCode(page, 'no-such-tenant');
  await expect(page.getByText('Tenant not found', { exact: true })).toBeVisible();
  await expect(page).toHaveURL('/tenant');
  await expectAccessible(page);
});

test('acceptance 2: an account with no enabled worker is refused and signed out', async ({
  page,
  tenant,
}) => {
  const user = await tenant.createUser('Emil');
  await tenant.admin.patch(`/workers/${user.id}`, { userEnabled: false });
  await page.goto('/');
  await submitTenantCode(page, tenant.code);
  await submitCredentials(page, user.email);
  await expect(page.getByText('You are not an authorized user of this tenant')).toBeVisible();
  await expectAccessible(page);
  expect(await page.context().cookies()).toEqual([]);
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
});

test('an invited worker sets a password from the mailed link and signs in', async ({
  page,
  server,
  tenant,
}) => {
  const password = 'a password of my own choice';
  const worker = await tenant.createWorker('Ines');
  await tenant.admin.post(`/workers/${worker.id}/invitation`);
  const { text } = await server.mailbox.takeMail(worker.email, /set-password/);
  await page.goto(/http\S+set-password\S+/.exec(text)[0]);
  await page.getByLabel('New password').fill(password);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save password' }).tap();
  await submitCredentials(page, worker.email, password);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Forgot password and its confirmation pass axe', async ({ page, tenant }) => {
  await page.goto('/');
  await submitTenantCode(page, tenant.code);
  await page.getByRole('button', { name: 'Forgot password?' }).tap();
  await expect(page.getByRole('heading', { name: 'Forgot password' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Work email' }).fill(tenant.admin.email);
  await page.getByRole('button', { name: 'Send link' }).tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await expectAccessible(page);
});

test('a reload keeps the session, with no token readable by scripts', async ({ page, tenant }) => {
  await page.goto('/settings');
  await submitTenantCode(page, tenant.code);
  await submitCredentials(page, tenant.admin.email);
  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(page.getByText('Signed in as an administrator')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /token|refresh/i,
  );
});

test('an offline sign-out is not undone by the cookie', async ({ page, context, tenant, openApp }) => {
  await openApp(tenant.admin, '/settings');
  await expect(page.getByText('Signed in as an administrator')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.getByRole('button', { name: /^Sign out Signed in/ }).tap();
  await expect(page).toHaveURL('/sign-in');
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a browser tab follows the sign-out and sign-in of another', async ({
  page,
  context,
  tenant,
  openApp,
}) => {
  await openApp(tenant.admin, '/settings');
  await expect(page.getByText('Signed in as an administrator')).toBeVisible();
  const otherPage = await context.newPage();
  await otherPage.goto('/settings');
  await otherPage.getByRole('button', { name: /^Sign out Signed in/ }).tap();
  await expect(page).toHaveURL('/sign-in');
  await submitCredentials(otherPage, tenant.admin.email);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
