import times from 'lodash/times';
import { createTestTeam } from '@/test/support/tenant';
import { expect, test, VIEWPORTS } from '../support';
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

test("on a phone, the browser's Back closes the record after asking about its edit", async ({
  page,
  tenant,
  openApp,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(tenant.admin, '/admin/org-units');
  await tapButton(page, 'Add org unit');
  await fillFields(page, { Name: 'Sales' });

  await page.goBack();
  await tapButton(page, 'Keep editing');
  await expect(page).toHaveURL('/admin/org-units?recordId=new');

  await page.goBack();
  await tapButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Org units', level: 1 })).toBeVisible();
  await expect(page).toHaveURL('/admin/org-units');
});

test('going back returns the keyboard focus to the control that was pressed', async ({
  page,
  tenant,
  openApp,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(tenant.admin, '/admin');
  const tile = page.getByRole('link', { name: /^Workers/ });
  const row = page.getByRole('button', { name: /^Ada / });
  await tile.press('Enter');
  await row.press('Enter');

  await page.getByRole('button', { name: 'Workers', exact: true }).press('Enter');
  await expect(row).toBeFocused();
  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');
  await expect(tile).toBeFocused();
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

test('the unit tree scrolls to a linked unit beyond its first page', async ({ page, tenant, openApp }) => {
  const { admin } = tenant;
  const units = await Promise.all(
    times(52, (index) => admin.post('/org-units', { name: `Unit ${index + 10}` })),
  );
  const linkedUnit = await admin.post('/org-units', { name: 'Linked', parentId: units.at(-1).id });
  await openApp(admin, `/admin/org-units?recordId=${linkedUnit.id}`);
  await expect(page.getByRole('button', { name: /^Linked/ })).toBeInViewport();
});
