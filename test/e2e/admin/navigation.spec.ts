import times from 'lodash/times';
import { createTestTeam } from '@/test/support/tenant';
import { expect, test } from '../support';
import { fillFields, getField, tapButton } from './controls';

test("the browser's Back returns from a linked section to the unsaved form", async ({
  page,
  tenant,
  openApp,
}) => {
  await openApp(tenant.admin, '/admin/workers?workerId=new');
  await fillFields(page, { 'First name': 'Ines' });
  await tapButton(page, 'Create one');
  await expect(page).toHaveURL('/admin/org-units?recordId=new');
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Ines');
});

test('opening another worker asks before it discards an edit', async ({ page, server, openApp }) => {
  const { admin, employee } = await createTestTeam(server);
  const address = `/admin/workers?workerId=${employee.id}`;
  await openApp(admin, address);
  await fillFields(page, { Location: 'Oslo' });
  await tapButton(page, /^Mona Example/);
  await tapButton(page, 'Keep editing');
  await expect(getField(page, 'Location')).toHaveValue('Oslo');
  await expect(page).toHaveURL(address);

  await tapButton(page, /^Mona Example/);
  await tapButton(page, 'Discard');
  await expect(getField(page, 'First name')).toHaveValue('Mona');
});

test('a list keeps its scroll position under a pushed section', async ({ page, tenant, openApp }) => {
  await Promise.all(times(30, (index) => tenant.createWorker(`Worker${index + 10}`)));
  await openApp(tenant.admin, `/admin/workers?workerId=${tenant.admin.id}&tab=history`);
  await page.getByRole('button', { name: /^Worker10/ }).hover();
  await page.mouse.wheel(0, 1000);
  const scrolledRow = page.getByRole('button', { name: /^Worker27/ });
  await expect(scrolledRow).toBeInViewport();

  await tapButton(page, 'Pay');
  await expect(page.getByRole('heading', { name: 'Compensation' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(scrolledRow).toBeInViewport();
});
