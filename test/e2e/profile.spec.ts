import type { Page } from '@playwright/test';
import { buildPay, buildRating } from '@/test/support/records';
import { createTestTeam } from '@/test/support/tenant';
import { expect, expectAccessibleInBothSchemes, test } from './support';

async function saveText(page: Page, editorName: string, text: string) {
  await page.getByRole('button', { name: editorName }).tap();
  const editor = page.getByRole('dialog', { name: editorName });
  await editor.getByRole('textbox').fill(text);
  await editor.getByRole('button', { name: 'Save' }).tap();
  await expect(editor).toBeHidden();
  await expect(page.getByText(text)).toBeVisible();
}

test("acceptance 8: an admin does not see a manager's note on the worker's profile", async ({
  page,
  server,
  openApp,
}) => {
  const { admin, manager, employee } = await createTestTeam(server);
  await openApp(manager, `/workers/${employee.id}`);
  await saveText(page, 'Add Note', 'Wants to lead a project');

  await openApp(admin, `/workers/${employee.id}`);
  await page.getByRole('tab', { name: 'My Notes' }).tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(page.getByText('Wants to lead a project')).toHaveCount(0);
});

test('acceptance 9: "worker and manager" feedback appears on the worker\'s own profile', async ({
  page,
  server,
  openApp,
}) => {
  const { manager, employee } = await createTestTeam(server);
  await openApp(manager, `/workers/${employee.id}`);
  await saveText(page, 'Give Feedback', 'A <b>clear</b> demo');
  await expect(page.getByText('Worker and manager')).toBeVisible();

  await openApp(employee);
  await page.getByRole('button', { name: 'My profile' }).tap();
  await expect(page.getByRole('tab', { name: 'Feedback', selected: true })).toBeVisible();
  await expect(page.getByText('A <b>clear</b> demo')).toBeVisible();
});

test("the browser's Back asks before it discards a typed note", async ({ page, server, openApp }) => {
  const { director, manager } = await createTestTeam(server);
  await openApp(director, `/workers/${manager.id}`);
  await page.getByRole('button', { name: /Emil/ }).tap();
  await page.getByRole('button', { name: 'Add Note' }).tap();
  await page.getByRole('textbox').fill('Wants to lead');

  await page.goBack();

  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await expect(page.getByRole('textbox')).toHaveValue('Wants to lead');
});

test('pay and rating are behind one tap, and hide when the profile is left', async ({
  page,
  server,
  openApp,
}) => {
  const { admin, director, employee } = await createTestTeam(server);
  await admin.post(`/workers/${employee.id}/compensation`, buildPay(50_250));
  await admin.post(`/workers/${employee.id}/ratings`, buildRating());
  await openApp(director, `/workers/${employee.id}`);
  const showButton = page.getByRole('button', { name: 'Show pay and rating' });
  const values = page.getByText(/^(\$50,250|Compa-ratio 1\.01|Medium performance, high potential)$/);
  await expect(page.getByText('No feedback yet')).toBeVisible();
  await expect(values).toHaveCount(0);

  await showButton.tap();
  await expect(values).toHaveCount(3);

  await page.getByRole('link', { name: /Mona/ }).tap();
  await expect(page.getByRole('button', { name: /Emil/ })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: /Emil/ })).toBeVisible();
  await expect(values).toHaveCount(0);
});

test("a profile outside the manager's scope offers no pay or rating", async ({ page, server, openApp }) => {
  const { admin, director, manager } = await createTestTeam(server);
  await admin.post(`/workers/${director.id}/compensation`, buildPay(50_250));
  await openApp(manager, `/workers/${director.id}`);
  await expect(page.getByText('Dora is outside your team')).toBeVisible();
  await expect(page.getByText(/Pay and rating|50,250/)).toHaveCount(0);
});

test('the profile, its editor and My Notes pass axe', async ({ page, server, openApp }) => {
  const { admin, manager } = await createTestTeam(server);
  await admin.post(`/workers/${manager.id}/compensation`, buildPay());
  await admin.post(`/workers/${manager.id}/feedback`, { body: 'A clear demo', visibility: 'managerOnly' });
  await admin.post(`/workers/${manager.id}/notes`, { body: 'Wants to lead' });
  await openApp(admin, `/workers/${manager.id}`);
  await page.getByRole('button', { name: 'Show pay and rating' }).tap();
  await expect(page.getByText('Compa-ratio')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('button', { name: 'Edit feedback' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'My Notes' }).tap();
  await expect(page.getByText('Wants to lead')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});
