import type { Page } from '@playwright/test';
import { addDays } from '@/domain/rules/dates';
import { FUTURE_MONDAY, FUTURE_YEAR } from '@/test/support/futureDates';
import { APPROVE, buildDecisionPath, createTimeOffTeam, listInboxTitles } from '@/test/support/timeOff';
import {
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  getCenter,
  swipe,
  test as baseTest,
  VIEWPORTS,
} from './support';
import { submitCredentials, submitTenantCode } from './support/signInForms';

const test = baseTest.extend({
  team: async ({ server }, provide) => provide(await createTimeOffTeam(server, { year: FUTURE_YEAR })),
});

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getStatus = async (team, { id }) => (await team.admin.get(`/time-off/requests/${id}`)).status;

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
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Reason' }).fill('Release week');
  await getButton(page, 'Deny request').tap();
  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect(await getStatus(team, request)).toBe('denied');

  await openApp(team.employee, '/inbox');
  await getButton(page, /^Your time off was denied/).tap();
  await expect(page.getByText('Release week')).toBeVisible();
  await expect(page.getByLabel(/^40\sh Available now/)).toBeVisible();
});

test('approving takes two taps from Home', async ({ page, team, openApp }) => {
  const request = await team.submitRequest(FUTURE_MONDAY);
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(team.manager);
  await getButton(page, /^Pending approvals 1/).tap();
  await getButton(page, /^Approve: Emil Example/).tap();
  await expect(page.getByText('Request approved')).toBeVisible();
  expect(await getStatus(team, request)).toBe('approved');
});

test("on a phone, the browser's Back closes the open request", async ({ page, team, openApp }) => {
  await team.submitRequest(FUTURE_MONDAY);
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(team.manager, '/inbox?segment=approval');
  await getButton(page, /^(Unread.*)?Emil Example/).tap();
  await expect(getButton(page, 'Back to Approvals')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Approvals 1' })).toBeVisible();
});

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

test('a mouse drag from the Approve button only marks the approval read', async ({ page, team, openApp }) => {
  await team.submitRequest(FUTURE_MONDAY);
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(team.manager, '/inbox?segment=approval');
  await expect(page.getByRole('img', { name: 'Unread' })).toBeVisible();
  const { x, y } = await getCenter(getButton(page, /^Approve: Emil/));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 200, y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('img', { name: 'Unread' })).toBeHidden();
  await expect(getButton(page, /^Approve: Emil/)).toBeEnabled();
  expect(await team.manager.listAll('/approvals')).toMatchObject([{ read: true }]);
});

test('the mailed link opens its approval through sign-in', async ({ page, server, team }) => {
  await team.submitRequest(FUTURE_MONDAY, FUTURE_MONDAY, { comment: 'Family visit' });
  await page.setViewportSize(VIEWPORTS.phone);
  const { text } = await server.mailbox.takeMail(team.manager.email, /requested time off/);
  await page.goto(/http\S+/.exec(text)[0]);
  await submitTenantCode(page, team.code);
  await submitCredentials(page, team.manager.email);
  await expect(page.getByText('Family visit')).toBeVisible();
});

test('polling each minute loads a new request and its banner', async ({ page, team, openApp }) => {
  await page.clock.install();
  await openApp(team.manager);
  await expect(page.getByText('Nobody is waiting for you')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await team.submitRequest(FUTURE_MONDAY);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Emil Example requested time off')).toBeVisible();
  await expect(getButton(page, /^Pending approvals 1/)).toBeVisible();
});

test("a manager's Home, Needs attention and the Inbox pass axe", async ({ page, team, openApp }) => {
  await team.submitRequest(FUTURE_MONDAY);
  const ownRequest = await team.grantAndSubmit(team.manager, FUTURE_MONDAY);
  await team.director.post(buildDecisionPath(ownRequest), APPROVE);
  await openApp(team.manager);
  const attentionRow = getButton(page, /No feedback in the last/);
  await expect(attentionRow).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await attentionRow.tap();
  await expect(getButton(page, 'Give Feedback: Emil Example')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('tab', { name: /^Inbox/ }).tap();
  await expect(page.getByText('Nobody else away')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('tab', { name: /^Notifications/ }).tap();
  await expect(getButton(page, /^Dismiss: /)).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});
