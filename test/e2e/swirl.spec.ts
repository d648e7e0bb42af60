import type { Page } from '@playwright/test';
import range from 'lodash/range';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { buildPay, buildRating } from '@/test/support/records';
import { createTestTeam } from '@/test/support/tenant';
import { convertPolarToPoint, getPointAngle, normalizeAngle } from '@/utils/dial';
import {
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  flick,
  getCenter,
  longPress,
  startTouch,
  test,
  VIEWPORTS,
} from './support';

function getNodes(page: Page) {
  return page.getByRole('list', { name: 'Direct reports' }).getByRole('button');
}

function getNode(page: Page, firstName: string) {
  return getNodes(page).and(page.getByLabel(`${firstName} Example,`));
}

function getCenterNode(page: Page, firstName: string) {
  return page.getByRole('button', { name: `Profile of ${firstName} Example` });
}

/** Waits until the previous ring has gone and the nodes are opaque. */
async function waitForRing(page: Page) {
  await expect(page.getByRole('list', { name: 'Direct reports', includeHidden: true })).toHaveCount(1);
  await expect(page.getByRole('listitem').first()).toHaveCSS('opacity', '1');
}

async function waitForRotationEnd(page: Page) {
  await getNode(page, 'Emil').hover({ trial: true });
}

/** In degrees clockwise from the top of Mona's ring. */
async function measureAngle(page: Page, firstName: string) {
  const centerPoint = await getCenter(getCenterNode(page, 'Mona'));
  const { x, y } = await getCenter(getNode(page, firstName));
  return getPointAngle({ x: x - centerPoint.x, y: y - centerPoint.y });
}

/** The points of a clockwise quarter turn that starts on Emil's node. */
async function listQuarterTurnPoints(page: Page) {
  const centerPoint = await getCenter(getCenterNode(page, 'Mona'));
  const start = await getCenter(getNode(page, 'Emil'));
  const offset = { x: start.x - centerPoint.x, y: start.y - centerPoint.y };
  return range(0, 91, 10).map((angle) => {
    const { x, y } = convertPolarToPoint(getPointAngle(offset) + angle, Math.hypot(offset.x, offset.y));
    return { x: centerPoint.x + x, y: centerPoint.y + y };
  });
}

/** Gives Mona `reportCount` reports: Emil, then Worker02, Worker03 and so on. */
async function createRing(server, reportCount: number) {
  const team = await createTestTeam(server);
  for (const number of range(2, reportCount + 1))
    await team.createWorker(`Worker${String(number).padStart(2, '0')}`, { managerId: team.manager.id });
  return team;
}

test('acceptance 4: a tap re-centers the swirl, and a long press opens the profile', async ({
  page,
  server,
  openApp,
}) => {
  const team = await createTestTeam(server);
  await openApp(team.director, '/swirl');

  await getNode(page, 'Mona').tap();
  await expect(getCenterNode(page, 'Mona')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/swirl\\?center=${team.manager.id}$`));

  await waitForRing(page);
  await longPress(page, getNode(page, 'Emil'));
  await expect(page).toHaveURL(new RegExp(`/workers/${team.employee.id}`));
});

test('the ring follows a finger that starts on a node, which is no tap', async ({
  page,
  server,
  openApp,
}) => {
  await openApp((await createRing(server, 4)).manager, '/swirl');
  await waitForRing(page);
  const points = await listQuarterTurnPoints(page);

  const touch = await startTouch(page, points[0]);
  for (const point of points.slice(1)) await touch.moveTo(point);
  await expect.poll(() => measureAngle(page, 'Emil')).toBeCloseTo(45 + 90, 0);
  await touch.release();

  await waitForRotationEnd(page);
  await expect(page).toHaveURL(/\/swirl$/);
});

test('a mouse drag that ends on the node where it began is no click', async ({ page, server, openApp }) => {
  await openApp((await createRing(server, 4)).manager, '/swirl');
  await waitForRing(page);
  const points = await listQuarterTurnPoints(page);

  await page.mouse.move(points[0].x, points[0].y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y);
  await page.mouse.up();

  await waitForRotationEnd(page);
  await expect(page).toHaveURL(/\/swirl$/);
});

test('a flick coasts past the finger and settles on a detent', async ({ page, server, openApp }) => {
  await openApp((await createRing(server, 4)).manager, '/swirl');
  await waitForRing(page);
  const { x, y } = await getCenter(getCenterNode(page, 'Mona'));

  await flick(page, { x: x - 50, y: y - 250 }, { x: x + 50, y: y - 250 });

  await expect(async () => {
    const turnedAngle = normalizeAngle((await measureAngle(page, 'Emil')) - 45);
    expect(turnedAngle).toBeGreaterThan(45);
    expect(Math.round(turnedAngle) % 30).toBe(0);
  }).toPass();
});

test('the mouse wheel turns the ring', async ({ page, server, openApp }) => {
  await openApp((await createRing(server, 4)).manager, '/swirl');
  await getCenterNode(page, 'Mona').hover();

  await page.mouse.wheel(0, 400);

  await expect.poll(() => measureAngle(page, 'Emil')).toBeCloseTo(45 + 60, 0);
});

test('arrow keys and Enter go down to a report and back up', async ({ page, server, openApp }) => {
  await openApp((await createRing(server, 3)).manager, '/swirl');
  await page.getByRole('group', { name: /^Dial/ }).focus();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect(getNode(page, 'Worker02')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getCenterNode(page, 'Worker02')).toBeVisible();

  await expect(page.getByRole('group', { name: /^Dial/ })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(getCenterNode(page, 'Mona')).toBeVisible();
});

test("the browser's Back and Forward move between centers", async ({ page, server, openApp }) => {
  await openApp((await createTestTeam(server)).director, '/swirl');
  await getNode(page, 'Mona').press('Enter');
  await getNode(page, 'Emil').press('Enter');
  await expect(getCenterNode(page, 'Emil')).toBeVisible();

  await page.goBack();
  await expect(getCenterNode(page, 'Mona')).toBeVisible();
  await page.goBack();
  await expect(getCenterNode(page, 'Dora')).toBeVisible();
  await page.goForward();
  await expect(getCenterNode(page, 'Mona')).toBeVisible();
});

test('Enter in the list view keeps the keyboard focus in the list', async ({ page, server, openApp }) => {
  await openApp((await createTestTeam(server)).director, '/swirl');
  await page.getByRole('button', { name: 'List view' }).press('Enter');
  const list = page.getByRole('group', { name: 'Direct reports', exact: true });

  await list.getByRole('button', { name: /^Mona Example/ }).press('Enter');

  await expect(list).toContainText('Emil Example');
  await expect(list).toBeFocused();
});

test('49 reports on a phone come in pages of 24, 24 and 1', async ({ page, server, openApp }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp((await createRing(server, 49)).manager, '/swirl');
  await expect(page.getByText('1–24 of 49')).toBeVisible();

  await page.getByRole('button', { name: 'Next page' }).tap();
  await expect(getNode(page, 'Worker25')).toBeVisible();
  await expect(page.getByText('25–48 of 49')).toBeVisible();
  await expect(getNodes(page)).toHaveCount(24);

  await page.getByRole('button', { name: 'Next page' }).tap();
  await expect(getNodes(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('the time travel slider moves a recent hire out of the ring', async ({ page, server, openApp }) => {
  const team = await createTestTeam(server);
  await team.createWorker('Nina', {
    managerId: team.manager.id,
    hireDate: getDateInTimeZone(new Date(), 'UTC'),
  });
  await openApp(team.manager, '/swirl');
  await waitForRing(page);
  await page.getByRole('button', { name: 'Time travel' }).tap();
  await expectAccessible(page);

  await page.getByRole('slider', { name: 'Choose a month' }).tap();
  await expect(getNodes(page)).toHaveText([/Emil/]);

  await page.getByRole('button', { name: 'End time travel' }).tap();
  await expect(getNodes(page)).toHaveText([/Emil/, /Nina/]);
});

test("each step from the Pay lens to a legend row's workers passes axe", async ({
  page,
  server,
  openApp,
}) => {
  const team = await createTestTeam(server);
  await team.admin.post(`/workers/${team.employee.id}/compensation`, buildPay(40_000));
  await openApp(team.director, '/swirl');
  await waitForRing(page);
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('button', { name: 'Pay', exact: true }).tap();
  await expect(getNode(page, 'Mona')).toHaveAccessibleName(/Below 0.90: 1, No pay record: 1/);
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('button', { name: 'Below 0.90: 1', exact: true }).tap();
  await expect(page.getByRole('button', { name: /Emil Example.*0\.80/ })).toBeVisible();
});

test('"Show in swirl" leads from a talent cell along the highlighted branch to a profile', async ({
  page,
  server,
  openApp,
}) => {
  const team = await createTestTeam(server);
  await team.createWorker('Pia', { managerId: team.director.id });
  await team.admin.post(`/workers/${team.employee.id}/ratings`, buildRating('2024'));
  await openApp(team.director, '/analytics?panel=talent');
  await page.getByRole('group', { name: 'Performance and potential' }).getByLabel(': 1 worker').tap();
  await page.getByRole('button', { name: 'Show in swirl' }).tap();

  const highlightedNode = getNodes(page).and(page.getByLabel('highlighted'));
  await expect(highlightedNode).toHaveAccessibleName(/^Mona Example.*1 highlighted below$/);
  await waitForRing(page);
  await expectAccessible(page);
  await highlightedNode.tap();
  await expect(highlightedNode).toHaveAccessibleName(/^Emil Example/);
  await longPress(page, highlightedNode);

  await expect(page).toHaveURL(new RegExp(`/workers/${team.employee.id}`));
});
