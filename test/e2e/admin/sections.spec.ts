import { createTimeOffTeam } from '@/test/support/timeOff';
import { expect, expectAccessible, expectAccessibleInBothSchemes, test } from '../support';
import { fillFields, selectOption, tapButton } from './controls';

const SECTION_TITLES = [
  'Workers',
  'Org units',
  'Positions',
  'Compensation',
  'Talent ratings',
  'Time off types',
  'Grants',
  'Public holidays',
  'Audit log',
  'Undelivered mail',
  'Tenant',
];

// The other sections use the same controls and colors.
const DARK_CHECKED_TITLES = ['Workers', 'Audit log'];

test('a bulk grant is previewed, and then granted in one action', async ({ page, tenant, openApp }) => {
  const { admin, createWorker } = tenant;
  await admin.post('/time-off/types', { name: 'Vacation' });
  await Promise.all(['Ana', 'Ben', 'Cy'].map((name) => createWorker(name)));
  await openApp(admin, '/admin');
  await tapButton(page, /^Grant to many/);
  await selectOption(page, 'Time off type', 'Vacation');
  await fillFields(page, { Hours: '187,5' });
  await expect(page.getByRole('group', { name: '4 New' })).toBeVisible();
  expect(await admin.listAll('/time-off/grants')).toEqual([]);

  await tapButton(page, 'Grant');
  await expect(page.getByText('Everyone has a grant this year')).toBeVisible();
  expect(await admin.listAll('/time-off/grants')).toMatchObject(Array(4).fill({ hours: 187.5 }));
});

test('every section and its form is accessible', async ({ page, server, openApp }) => {
  test.slow();
  const { admin } = await createTimeOffTeam(server);
  await openApp(admin, '/admin');
  await expect(page.getByRole('heading', { name: 'Needs fixing' })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  for (const title of SECTION_TITLES) {
    await page.getByRole('link', { name: new RegExp(`^${title}`) }).tap();
    await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    for (const button of await page.getByRole('button', { name: /^(Add |Grant created)/ }).all())
      await button.tap();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await (DARK_CHECKED_TITLES.includes(title)
      ? expectAccessibleInBothSchemes(page)
      : expectAccessible(page));
    await tapButton(page, 'Back');
  }
});
