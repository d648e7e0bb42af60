import { createTimeOffTeam } from '@/test/support/timeOff';
import { expect, test } from '../support';
import { fillFields, getField, searchAndChoose, selectOption, tapButton } from './controls';

test('each refusal is shown in place with its cause', async ({ page, server, openApp }) => {
  const { admin, director, manager } = await createTimeOffTeam(server);
  await openApp(admin, `/admin/workers?workerId=${director.id}`);

  await test.step('a duplicate email', async () => {
    await fillFields(page, { Email: manager.email.toUpperCase() });
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Email')).toHaveAccessibleDescription(/Mona Example/);
    await expect(getField(page, 'Email')).toHaveValue(manager.email.toUpperCase());
  });

  await test.step('a reporting cycle', async () => {
    await fillFields(page, { Email: director.email });
    await searchAndChoose(page, 'Manager', 'Emil');
    await tapButton(page, 'Save');
    await expect(getField(page, 'Manager')).toHaveAccessibleDescription(/Emil Example.*Dora Example/);
    await expect(getField(page, 'Manager')).toHaveValue('Emil Example');
  });

  await test.step('demoting the last admin', async () => {
    await tapButton(page, /^Ada Admin/);
    await tapButton(page, 'Discard');
    await page.getByRole('radio', { name: 'Employee' }).tap();
    await getField(page, 'First name').press('Enter');
    await expect(page.getByRole('alert').filter({ hasText: /admin who can sign in/ })).toBeInViewport();
  });

  await test.step('deleting an org unit that is in use', async () => {
    await selectOption(page, 'Go to section', 'Org units');
    await tapButton(page, 'Discard');
    await tapButton(page, /^Company/);
    await tapButton(page, 'Delete org unit');
    await tapButton(page, 'Delete');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      /still has \d active workers\. Move/,
    );
    await page.keyboard.press('Escape');
  });

  await test.step('deleting a time off type that is in use, with the offer to deactivate it', async () => {
    await selectOption(page, 'Go to section', 'Time off types');
    await tapButton(page, /^Vacation/);
    await tapButton(page, 'Delete time off type');
    await tapButton(page, 'Delete');
    await expect(page.getByRole('dialog')).toContainText('Vacation has grants');
    // A second tap at the same point would be ignored as a double tap.
    await page.getByRole('button', { name: 'Deactivate' }).press('Enter');
    await expect(page.getByRole('switch', { name: 'Active' })).not.toBeChecked();
  });
});
