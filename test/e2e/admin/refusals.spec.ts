import { createTestTeam } from '@/test/support/tenant';
import { createTimeOffTeam } from '@/test/support/timeOff';
import { expect, test } from '../support';
import { fillFields, getField, searchAndChoose, tapButton } from './controls';

test('a reporting cycle is refused beside the manager', async ({ page, server, openApp }) => {
  const { admin, director } = await createTestTeam(server);
  await openApp(admin, `/admin/workers?workerId=${director.id}`);
  await searchAndChoose(page, 'Manager', 'Emil');
  await tapButton(page, 'Save');
  await expect(getField(page, 'Manager')).toHaveAccessibleDescription(/Emil Example.*Dora Example/);
  await expect(getField(page, 'Manager')).toHaveValue('Emil Example');
});

test('a duplicate email is refused beside its field', async ({ page, server, openApp }) => {
  const { admin, employee, manager } = await createTestTeam(server);
  await openApp(admin, `/admin/workers?workerId=${employee.id}`);
  await fillFields(page, { Email: manager.email.toUpperCase() });
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Email')).toHaveAccessibleDescription(/Mona Example/);
  await expect(getField(page, 'Email')).toHaveValue(manager.email.toUpperCase());
});

test('demoting the last admin is refused in view', async ({ page, tenant, openApp }) => {
  await openApp(tenant.admin, `/admin/workers?workerId=${tenant.admin.id}`);
  await page.getByRole('radio', { name: 'Employee' }).tap();
  await getField(page, 'First name').press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: /admin who can sign in/ })).toBeInViewport();
});

test('deleting an org unit that is in use is refused with the way out', async ({ page, tenant, openApp }) => {
  const { orgUnitId } = await tenant.createWorker('Emil');
  await openApp(tenant.admin, `/admin/org-units?recordId=${orgUnitId}`);
  await tapButton(page, 'Delete org unit');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/still has 1 active worker\. Move/);
});

test('deleting a time off type that is in use offers to deactivate it', async ({ page, server, openApp }) => {
  const { admin, typeId } = await createTimeOffTeam(server);
  await openApp(admin, `/admin/time-off-types?recordId=${typeId}`);
  await tapButton(page, 'Delete time off type');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('Vacation has grants');
  await tapButton(page, 'Deactivate');
  await expect(page.getByRole('switch', { name: 'Active' })).not.toBeChecked();
});
