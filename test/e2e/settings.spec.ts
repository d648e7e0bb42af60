import type { Page } from '@playwright/test';
import { createTestTeam, TEST_PASSWORD } from '@/test/support/tenant';
import { generateTotpCode } from '@/test/support/totp';
import { expect, expectAccessible, test } from './support';
import { submitCredentials } from './support/signInForms';

const getSettingsTab = (page: Page) => page.getByRole('tab', { name: 'Settings' });

async function signOut(page: Page) {
  await getSettingsTab(page).tap();
  await page.getByRole('button', { name: /^Sign out Signed in/ }).tap();
}

test('a user enrolls an authenticator, signs in with a code, and uses a recovery code', async ({
  page,
  server,
  tenant,
  openApp,
}) => {
  await openApp(tenant.admin, '/settings');
  await page.getByRole('button', { name: /^Two-step verification/ }).tap();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expectAccessible(page);
  const key = (await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(' ', '');
  await page.getByLabel('6-digit code').fill(generateTotpCode(key, server.clock.getTime()));
  await page.getByRole('button', { name: 'Turn on' }).tap();
  const recoveryCode = await page.getByRole('dialog').getByRole('listitem').first().innerText();
  await page.getByRole('button', { name: 'I saved them' }).tap();

  await signOut(page);
  await submitCredentials(page, tenant.admin.email);
  // Each code works once, so the sign-in needs the next period's.
  server.clock.advanceTime({ seconds: 30 });
  await page.getByLabel('6-digit code').fill(generateTotpCode(key, server.clock.getTime()));
  await page.getByRole('button', { name: 'Verify' }).tap();

  await signOut(page);
  await submitCredentials(page, tenant.admin.email);
  await page.getByRole('button', { name: 'Use a recovery code' }).tap();
  await page.getByLabel('Recovery code').fill(recoveryCode.toLowerCase());
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Verify' }).tap();
  await getSettingsTab(page).tap();
  await expect(page.getByText('9 left')).toBeVisible();
});

test('the next user of a tablet sees nothing of the last', async ({ page, server, openApp }) => {
  const { admin, director, manager } = await createTestTeam(server);
  await director.post(`/workers/${manager.id}/notes`, { body: 'Wants to lead' });
  await openApp(director, `/workers/${manager.id}?tab=notes`);
  await expect(page.getByText('Wants to lead')).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(manager.email);

  await signOut(page);
  await submitCredentials(page, admin.email);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect((await page.content()) + (await readStorage())).not.toMatch(/Dora|Mona\b|Wants to lead/);

  await page.getByRole('button', { name: 'My Notes' }).tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a shared device signs out five minutes after the last keystroke in a dialog', async ({
  page,
  tenant,
  openApp,
}) => {
  await page.clock.install();
  await openApp(tenant.admin, '/settings');
  await page.getByRole('switch', { name: 'Shared device' }).tap();
  await page.getByRole('button', { name: 'Change password' }).tap();
  await page.clock.fastForward('04:00');
  await page.getByLabel('Current password').press('ArrowLeft');
  await page.clock.fastForward('04:35');
  await expect(page.getByText('Signing out soon')).toBeVisible();
  await page.clock.fastForward('00:30');
  await expect(page.getByText('This shared device signed out')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Settings passes axe with each appearance', async ({ page, tenant, openApp }) => {
  await openApp(tenant.admin, '/settings');
  await expect(page.getByRole('switch', { name: 'Alerts: Email' })).toBeVisible();
  for (const appearance of ['Dark', 'Light']) {
    await page.getByRole('radio', { name: appearance }).tap();
    await expect(page.locator('html')).toHaveCSS('color-scheme', appearance.toLowerCase());
    await expectAccessible(page);
  }
});
