import type { Page } from '@playwright/test';
import { addDays } from '@/domain/rules/dates';
import { FUTURE_MONDAY, FUTURE_YEAR } from '@/test/support/futureDates';
import {
  APPROVE,
  buildCancelPath,
  buildDecisionPath,
  createTimeOffTeam,
  listInboxTitles,
} from '@/test/support/timeOff';
import { test as baseTest, expect, expectAccessible, getCenter, swipe, VIEWPORTS } from './support';
import { submitCredentials, submitTenantCode } from './support/signInForms';

const APPROVALS_PATH = '/inbox?segment=approval';

const test = baseTest.extend({
  team: async ({ server }, provide) => provide(await createTimeOffTeam(server, { year: FUTURE_YEAR })),
});

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getStatus = async (team, { id }) => (await team.admin.get(`/time-off/requests/${id}`)).status;

async function takeMailedLink(server, recipient) {
  const { text } = await server.mailbox.takeMail(recipient.email, /requested time off/);
  return /http\S+/.exec(text)[0];
}

test('acceptance 7: a denial needs a reason, notifies the requester and restores the balance', async ({
  page,
  team,
  openApp,
}) => {
  const request = await team.submitRequest(FUTURE_MONDAY, addDays(FUTURE_MONDAY, 4));
  await openApp(team.manager, '/inbox');
  await page.getByRole('tab', { name: 'Approvals 1' }).tap();
  await getButton(page, 'Deny').tap();
  await getButton(page, 'Deny request').tap();
  await expect(page.getByText('Say why you are denying this request')).toBeVisible();
  expect(await getStatus(team, request)).toBe('pending');

  await page.getByRole('textbox', { name: 'Reason' }).fill('Release week');
  await getButton(page, 'Deny request').tap();
  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect(await getStatus(team, request)).toBe('denied');

  await openApp(team.employee, '/inbox');
  await getButton(page, /^Your time off was denied/).tap();
  await expect(page.getByText('Release week')).toBeVisible();
  await expect(page.getByLabel('40 h Available now')).toBeVisible();
});

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`approving takes two taps from Home (${sizeName})`, async ({ page, team, openApp }) => {
    const request = await team.submitRequest(FUTURE_MONDAY);
    await page.setViewportSize(viewport);
    await openApp(team.manager);
    await getButton(page, /^Pending approvals 1/).tap();
    await getButton(page, /^Approve: Emil Example/).tap();
    await expect(page.getByText('Request approved')).toBeVisible();
    expect(await getStatus(team, request)).toBe('approved');
  });
}

test('a swipe dismisses a notification, and Undo restores it', async ({ page, team, openApp }) => {
  await team.manager.post(buildDecisionPath(await team.submitRequest(FUTURE_MONDAY)), APPROVE);
  await openApp(team.employee, '/inbox');
  const row = getButton(page, /^Your time off was approved/);
  await swipe(page, row, 'left');
  await expect(page.getByText('No notifications')).toBeVisible();
  expect(await listInboxTitles(team.employee, 'notification')).toEqual([]);

  await getButton(page, 'Undo').tap();
  await expect(row).toBeEnabled();
  expect(await listInboxTitles(team.employee, 'notification')).toEqual(['Your time off was approved']);
});

test.describe('swiping a pending approval', () => {
  test.use({ viewport: VIEWPORTS.phone });

  async function dragApproveButton(page: Page) {
    const { x, y } = await getCenter(getButton(page, /^Approve: Emil/));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 200, y, { steps: 10 });
    await page.mouse.up();
  }

  const gestures = {
    'by touch': (page: Page) => swipe(page, getButton(page, /^Emil Example/), 'right'),
    'by mouse, from its Approve button,': dragApproveButton,
  };
  for (const [gestureName, performGesture] of Object.entries(gestures)) {
    test(`${gestureName} only marks it read`, async ({ page, team, openApp }) => {
      await team.submitRequest(FUTURE_MONDAY);
      await openApp(team.manager, APPROVALS_PATH);
      await expect(page.getByRole('img', { name: 'Unread' })).toBeVisible();
      await performGesture(page);
      await expect(page.getByRole('img', { name: 'Unread' })).toBeHidden();
      await expect(getButton(page, /^Approve: Emil/)).toBeEnabled();
      expect(await team.manager.listAll('/approvals')).toMatchObject([{ read: true }]);
    });
  }
});

test('several requests are approved at once', async ({ page, team, openApp }) => {
  const requests = [];
  for (const offset of [0, 1, 2]) requests.push(await team.submitRequest(addDays(FUTURE_MONDAY, offset)));
  await openApp(team.manager, APPROVALS_PATH);
  await getButton(page, 'Select several').tap();
  const checkboxes = page.getByRole('checkbox', { name: /^Emil Example/ });
  await checkboxes.nth(0).tap();
  await checkboxes.nth(2).tap();
  await getButton(page, 'Approve 2').tap();
  await expect(page.getByRole('tab', { name: 'Approvals 1' })).toBeVisible();
  const statuses = await Promise.all(requests.map((request) => getStatus(team, request)));
  expect(statuses).toEqual(['approved', 'pending', 'approved']);
});

test('approving a request that was cancelled elsewhere says so', async ({ page, team, openApp }) => {
  const request = await team.submitRequest(FUTURE_MONDAY);
  await openApp(team.manager, `${APPROVALS_PATH}&requestId=${request.id}`);
  await expect(page.getByText('Nobody else away')).toBeVisible();
  await team.employee.post(buildCancelPath(request));
  await getButton(page, 'Approve').tap();
  await expect(page.getByRole('alert')).toContainText('Emil Example: This request was cancelled.');
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('a mailed approval that another admin has decided says so', async ({ page, server, team, openApp }) => {
  const secondAdmin = await team.createUser('Alma', { role: 'admin' });
  const request = await team.grantAndSubmit(team.director, FUTURE_MONDAY);
  const link = await takeMailedLink(server, team.admin);
  await secondAdmin.post(buildDecisionPath(request), APPROVE);
  await openApp(team.admin, link);
  await expect(page.getByText('This request was approved by Alma Example.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('the mailed link opens its approval through sign-in', async ({ page, server, team }) => {
  await team.submitRequest(FUTURE_MONDAY, FUTURE_MONDAY, { comment: 'Family visit' });
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto(await takeMailedLink(server, team.manager));
  await submitTenantCode(page, team.code);
  await submitCredentials(page, team.manager.email);
  await expect(page.getByText('Family visit')).toBeVisible();
});

test('the poll each minute brings a new request and its banner', async ({ page, team, openApp }) => {
  await page.clock.install();
  await openApp(team.manager);
  await expect(page.getByText('Nobody is waiting for you')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await team.submitRequest(FUTURE_MONDAY);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Emil Example requested time off')).toBeVisible();
  await expect(getButton(page, /^Pending approvals 1/)).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home, Needs attention and the Inbox pass axe (${colorScheme})`, async ({ page, team, openApp }) => {
    await team.submitRequest(FUTURE_MONDAY);
    await team.director.post(
      buildDecisionPath(await team.grantAndSubmit(team.manager, FUTURE_MONDAY)),
      APPROVE,
    );
    await page.emulateMedia({ colorScheme });
    await openApp(team.manager);
    const steps = [
      getButton(page, /No feedback in the last/),
      page.getByRole('tab', { name: /^Inbox/ }),
      page.getByRole('tab', { name: 'Approvals 1' }),
    ];
    const expectedContents = [
      getButton(page, 'Give Feedback: Emil Example'),
      getButton(page, /^Dismiss: /),
      page.getByText('Nobody else away'),
    ];
    await expect(steps[0]).toBeVisible();
    await expectAccessible(page);
    for (const [index, control] of steps.entries()) {
      await control.tap();
      await expect(expectedContents[index]).toBeVisible();
      await expectAccessible(page);
    }
  });
}
