import { addPay, addRating } from '@/test/support/analytics';
import { createTestTeam } from '@/test/support/tenant';
import { expect, expectAccessibleInBothSchemes, test, VIEWPORTS } from './support';

const TOP_CELL = /High performance, high potential/;

/** Dora's scope: Mona and Emil in Company, both rated (3, 3), and Lena in its sub-unit Lab. */
async function createRatedTeam(server) {
  const team = await createTestTeam(server);
  const { admin, manager, employee } = team;
  const { orgUnitId: companyId } = await admin.get(`/workers/${manager.id}`);
  const lab = await admin.post('/org-units', { name: 'Lab', parentId: companyId });
  const lena = await team.createWorker('Lena', {
    orgUnitId: lab.id,
    managerId: manager.id,
    hireDate: '2023-03-06',
  });
  await addPay(admin, employee, 50_000, { rangeMid: 55_000 });
  await addPay(admin, manager, 64_000);
  await addRating(admin, manager, '2024', [3, 3]);
  await addRating(admin, employee, '2024', [3, 3]);
  await addRating(admin, lena, '2024', [3, 1]);
  return { ...team, companyId };
}

const getButton = (scope, name) => scope.getByRole('button', { name });
const getListedWorkers = (page) => getButton(page.getByRole('region'), /Example/);

let team;
test.beforeEach(async ({ server }) => {
  team = await createRatedTeam(server);
});

test('acceptance 11: a salary of 50,000 with a midpoint of 55,000 shows 0.91', async ({ page, openApp }) => {
  await openApp(team.manager, '/analytics');
  await page.getByRole('tab', { name: 'Compensation' }).tap();
  await getButton(page, '0.91 Median compa-ratio').tap();
  await expect(getListedWorkers(page)).toHaveText([/Emil Example.*\$50,000.*0\.91/s]);
});

test('acceptance 12: the top-right cell shows 2 and lists both workers', async ({ page, openApp }) => {
  await openApp(team.director, '/analytics?panel=talent');
  await expect(getButton(page, TOP_CELL).getByText('2', { exact: true })).toBeVisible();
  const grid = await page.getByRole('group', { name: 'Performance and potential' }).boundingBox();
  await page.touchscreen.tap(grid.x + (grid.width * 5) / 6, grid.y + grid.height / 6);
  await expect(getListedWorkers(page)).toHaveText([/Emil Example/, /Mona Example/]);
});

test('going back from a profile keeps the filters and the selection', async ({ page, openApp }) => {
  await openApp(team.director, '/analytics?period=2024');
  await getButton(page, 'Org unit: All units').tap();
  await getButton(page.getByRole('dialog'), /^Company/).tap();
  await getButton(page, 'Period: 2024').tap();
  await getButton(page, 'Previous year').tap();
  await getButton(page, 'Q2 2023').tap();
  await getButton(page, 'Hires in March 2023: 1').tap();
  await getListedWorkers(page).tap();
  await expect(page).toHaveURL(/\/workers\//);

  await page.goBack();

  await expect(page).toHaveURL(`/analytics?period=2023-Q2&orgUnit=${team.companyId}`);
  await expect(getButton(page, 'Hires in March 2023: 1')).toHaveAttribute('aria-pressed', 'true');
  await expect(getListedWorkers(page)).toHaveText([/Lena Example/]);
});

test('going back from "Show in swirl" keeps the selection', async ({ page, openApp }) => {
  await openApp(team.director, '/analytics?panel=talent');
  await getButton(page, TOP_CELL).tap();
  await getButton(page, 'Show in swirl').tap();
  await expect(getButton(page, 'Clear highlight')).toBeVisible();

  await page.goBack();

  await expect(getButton(page, TOP_CELL)).toHaveAttribute('aria-pressed', 'true');
});

test('on a phone, a unit leads down to its sub-units and their workers', async ({ page, openApp }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await team.createWorker('Otto', { orgUnitId: (await team.admin.post('/org-units', { name: 'Shop' })).id });
  await openApp(team.admin, '/analytics');
  await getButton(page, 'Show the units in Company').tap();
  await getButton(page, 'Directly in Company: 3 workers').tap();
  await expect(getListedWorkers(page)).toHaveText([/Dora/, /Emil/, /Mona/]);
});

test('the keyboard focus moves from a cell into its list and back', async ({ page, openApp }) => {
  await openApp(team.director, '/analytics?panel=talent');
  await getButton(page, TOP_CELL).press('Enter');
  await expect(page.getByRole('region')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Close list')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, TOP_CELL)).toBeFocused();
});

test('each panel and its list pass axe', async ({ page, openApp }) => {
  await openApp(team.director, '/analytics?period=2025');
  for (const [panel, figure] of [
    ['Workforce Planning', 'Headcount in December 2025'],
    ['Compensation', 'Level 3: median'],
    ['Talent', 'Newly rated'],
  ]) {
    await page.getByRole('tab', { name: panel }).tap();
    await getButton(page, figure).tap();
    await expect(getListedWorkers(page).first()).toBeVisible();
    await expectAccessibleInBothSchemes(page);
  }
});
