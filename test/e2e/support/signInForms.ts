import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@/test/support/tenant';

export async function submitTenantCode(page: Page, code: string) {
  await page.getByLabel('Tenant code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).tap();
}

export async function submitCredentials(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}
