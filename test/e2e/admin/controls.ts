import type { Locator, Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

export function tapButton(container: Page | Locator, name: string | RegExp) {
  return container.getByRole('button', { name, exact: true }).tap();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export async function searchAndChoose(page: Page, label: string, query: string) {
  await getField(page, label).fill(query);
  await page.getByRole('option', { name: new RegExp(`^${query}`) }).tap();
}

export async function selectOption(page: Page, label: string, optionName: string) {
  await page.getByRole('combobox', { name: label, exact: true }).tap();
  await page.getByRole('option', { name: optionName, exact: true }).tap();
}
