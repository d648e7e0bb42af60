import type { Page } from '@playwright/test';
import { addDays, formatLongDate, getFirstDayOf, parseDate } from '@/domain/rules/dates';
import { FUTURE_MONDAY, FUTURE_YEAR, getUtcToday } from '@/test/support/futureDates';
import { createTimeOffTeam } from '@/test/support/timeOff';
import { expect, expectAccessible, expectAccessibleInBothSchemes, test as baseTest } from './support';

const [WEDNESDAY, THURSDAY, FRIDAY] = [2, 3, 4].map((offset) => addDays(FUTURE_MONDAY, offset));
const TAB_PATH = `/time-off?year=${FUTURE_YEAR}`;
const FORM_PATH = '/time-off/new';

/** The employee of `team` has 40 hours in this year and 40 in the next. */
const test = baseTest.extend({
  team: async ({ server }, provide) => {
    const team = await createTimeOffTeam(server, { year: FUTURE_YEAR });
    await team.grantHours(team.employee, { year: FUTURE_YEAR - 1 });
    await provide(team);
  },
});

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getDay = (page: Page, date: string) => getButton(page, parseDate(date).format('dddd D MMMM YYYY'));
const listRequests = async (team) => (await team.employee.listAll('/time-off/requests')).reverse();

async function fillDates(page: Page, startDate: string, endDate?: string) {
  await page.getByLabel('Start date').fill(startDate);
  if (endDate) await page.getByLabel('End date').fill(endDate);
}

async function submitForm(page: Page) {
  await getButton(page, 'Submit').tap();
  await expect(page.getByText(/^(Request|\d+ requests) submitted$/)).toBeVisible();
}

test('acceptance 5: a week against a 40 h grant leaves 0 h and is pending', async ({
  page,
  team,
  openApp,
}) => {
  await openApp(team.employee, TAB_PATH);
  await getButton(page, 'Request').tap();
  await fillDates(page, FUTURE_MONDAY, FRIDAY);
  await expect(page.getByLabel('Total: 40 h')).toBeVisible();
  await expect(page.getByLabel('Available after: 0 h')).toBeVisible();

  await submitForm(page);

  await expect(getButton(page, /Vacation · 40\sh Waiting for Mona Example Pending/)).toBeVisible();
});

test('acceptance 6: a further day is blocked for insufficient balance', async ({ page, team, openApp }) => {
  await team.submitRequest(FUTURE_MONDAY, FRIDAY);
  await openApp(team.employee, FORM_PATH);

  await fillDates(page, addDays(FUTURE_MONDAY, 7));

  await expect(page.getByText('Insufficient balance: this needs 8 h and you have 0 h')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('acceptance 10: offline, the banner shows and Request is disabled', async ({
  page,
  context,
  team,
  openApp,
}) => {
  await openApp(team.employee, TAB_PATH);
  await expect(page.getByText('40 granted')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText(/You are offline/)).toBeVisible();
  await expect(getButton(page, 'Request')).toBeDisabled();
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await expect(page.getByText('40 granted')).toBeVisible();
});

test('a chosen day takes three taps from Home', async ({ page, team, openApp }) => {
  const date = getFirstDayOf('isoWeek', addDays(getUtcToday(), 14));
  await openApp(team.employee);
  await expect(page.getByText('You have no time off planned.')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Request time off').tap();
  await getDay(page, date).tap();
  await submitForm(page);

  expect(await listRequests(team)).toMatchObject([{ startDate: date, endDate: date, totalHours: 8 }]);
});

test("the browser's Back closes the open request", async ({ page, team, openApp }) => {
  await team.submitRequest(FUTURE_MONDAY);
  await openApp(team.employee, TAB_PATH);
  await getButton(page, /Pending/).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(TAB_PATH);
});

test('a day requested in Toronto is the same day in Auckland', async ({ team, openApp, createPage }) => {
  const toronto = await createPage({ timezoneId: 'America/Toronto' });
  const auckland = await createPage({ timezoneId: 'Pacific/Auckland' });
  await openApp(team.employee, FORM_PATH, toronto);
  await fillDates(toronto, FRIDAY);
  await getDay(toronto, FUTURE_MONDAY).tap();
  await submitForm(toronto);

  await openApp(team.manager, `/workers/${team.employee.id}?tab=time-off`, auckland);
  await getButton(auckland, 'Next year').tap();

  await expect(auckland.getByText(formatLongDate(FUTURE_MONDAY), { exact: true })).toBeVisible();
  await expect(auckland.getByText('Vacation · 8 h')).toBeVisible();
});

test('the calendar library is not part of the first load', async ({ request }) => {
  const html = await (await request.get('/')).text();
  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);

  expect(scriptPaths).not.toHaveLength(0);
  for (const path of scriptPaths) {
    const script = await (await request.get(path)).text();
    expect(script.includes('stylesheet.calendar.main'), path).toBe(false);
  }
});

test('the time off screens pass axe', async ({ page, team, openApp }) => {
  await team.admin.post('/holidays', { date: WEDNESDAY, name: 'Founders Day' });
  await team.admin.post('/holidays', { date: getFirstDayOf('isoWeek', getUtcToday()), name: 'Charter Day' });
  await team.grantAndSubmit(team.manager, FRIDAY);
  await openApp(team.manager, TAB_PATH);
  await expect(page.getByLabel(/^June: .*Founders Day.*Pending/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await getButton(page, 'Team calendar').tap();
  await expect(page.getByText(/Charter Day/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await getButton(page, 'Back').tap();
  await getButton(page, 'Request').tap();
  await fillDates(page, FUTURE_MONDAY, THURSDAY);
  await expect(getButton(page, 'Split and submit')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});
