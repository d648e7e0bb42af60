import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@/test/support/tenant';
import { expect, test } from '../support';
import { submitCredentials } from '../support/signInForms';
import { fillFields, getField, searchAndChoose, tapButton } from './controls';

const TENANT_CREATE_COMMAND =
  'tenant create --code acme --name Acme --admin-email sam@acme.example --admin-first-name Sam --admin-last-name Ward';

async function setPasswordAndSignIn(page: Page, textWithLink: string, email: string) {
  await page.goto(/http\S+set-password\S+/.exec(textWithLink)[0]);
  await page.getByLabel('New password').fill(TEST_PASSWORD);
  await tapButton(page, 'Save password');
  await submitCredentials(page, email);
}

test("acceptance 3: an admin fills an empty tenant, B is on A's swirl, and the invited A signs in", async ({
  page,
  server,
  createPage,
}) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/cli.ts', ...TENANT_CREATE_COMMAND.split(' ')],
    { env: { ...process.env, ...server.environment, PUBLIC_URL: server.origin } },
  );
  await setPasswordAndSignIn(page, stdout, 'sam@acme.example');

  await page.getByRole('tab', { name: 'Admin', exact: true }).tap();
  await tapButton(page, /^Create your first org unit/);
  await fillFields(page, { Name: 'Engineering' });
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Engineering' })).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, /^Add your workers/);
  await fillFields(page, {
    'First name': 'Alice',
    'Last name': 'Ames',
    Email: 'alice@acme.example',
    'Job title': 'Lead',
    'Job level': '5',
  });
  await searchAndChoose(page, 'Org unit', 'Engineering');
  await page.getByRole('switch', { name: 'Send the invitation now' }).tap();
  await tapButton(page, 'Save and add another');
  await expect(getField(page, 'First name')).toBeFocused();
  await fillFields(page, {
    'First name': 'Bruno',
    'Last name': 'Berg',
    Email: 'bruno@acme.example',
    'Job title': 'Engineer',
  });
  await searchAndChoose(page, 'Manager', 'Alice');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Bruno Berg' })).toBeVisible();

  const alicePage = await createPage();
  const invitation = await server.mailbox.takeMail('alice@acme.example', /set-password/);
  await setPasswordAndSignIn(alicePage, invitation.text, 'alice@acme.example');
  await alicePage.getByRole('tab', { name: 'Org Swirl' }).tap();
  await expect(alicePage.getByRole('button', { name: 'Profile of Alice Ames' })).toBeVisible();
  await expect(
    alicePage.getByRole('list', { name: 'Direct reports' }).getByLabel(/^Bruno Berg/),
  ).toBeVisible();
});
