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
