import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { timeOffRoutes } from '@/domain/api/timeOff';
import { addDays, getFirstDayOf, parseDate } from '@/domain/rules/dates';
import { RuleError } from '@/server/platform/errors';
import { addGrant, addHoliday, addRequest } from '@/test/support/fakeApi/timeOffRecords';
import { FUTURE_MONDAY, FUTURE_YEAR, getUtcToday } from '@/test/support/futureDates';
import { pickDate } from './support/datePicker';
import { dropNextResponse, fakeApi, setConnected } from './support/network';
import { fillField, pressControl, renderApp, returnToForeground } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

const FUTURE_FRIDAY = addDays(FUTURE_MONDAY, 4);

function addOwnRequest(fields = {}) {
  return addRequest(fakeApi.data, fakeApi.data.team.employee, { startDate: FUTURE_MONDAY, ...fields });
}

function grantHours() {
  addGrant(fakeApi.data, fakeApi.data.team.employee, { hours: 80 });
  addGrant(fakeApi.data, fakeApi.data.team.employee, { year: FUTURE_YEAR });
}

describe('the Time Off tab', () => {
  const openTab = (query = '') => renderApp({ as: 'employee', path: `/time-off${query}` });

  test('says when no time off is granted', async () => {
    await openTab();

    expect(await screen.findByText('No time off granted')).toBeOnTheScreen();
  });

  test('opens a linked request in its year, with the reason for its denial', async () => {
    const { id } = addOwnRequest({ status: 'denied', decisionReason: 'Release week' });

    await openTab(`?requestId=${id}`);

    expect(await screen.findByText(`Balances for ${FUTURE_YEAR}`)).toBeOnTheScreen();
    expect(screen.getAllByText('Denied by Mona Example: Release week')[0]).toBeOnTheScreen();
  });

  test('offers no cancellation of approved time off that has started', async () => {
    const { id } = addOwnRequest({ status: 'approved', startDate: getUtcToday() });

    await openTab(`?requestId=${id}`);

    expect(await screen.findByText(/can only be cancelled before its start date/)).toBeOnTheScreen();
    expect(screen.queryByText('Cancel request')).toBeNull();
  });

  test('cancelling approved time off restores the balance', async () => {
    grantHours();
    await openTab(`?requestId=${addOwnRequest({ status: 'approved' }).id}`);

    await pressControl('Cancel request');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('40 granted · 0 used · 0 pending')).toBeOnTheScreen();
  });

  test('loads every page of requests', async () => {
    const [first, second] = [addOwnRequest({ status: 'cancelled' }), addOwnRequest()];
    fakeApi.setHandler(timeOffRoutes.listRequests, (_context, { query }) =>
      query.cursor ? { items: [second], nextCursor: null } : { items: [first], nextCursor: 'second' },
    );

    await openTab(`?year=${FUTURE_YEAR}`);

    expect(await screen.findByText(/Waiting for Mona Example/)).toBeOnTheScreen();
  });

  test('shows balances and requests after an offline restart', async () => {
    grantHours();
    addOwnRequest();
    await openTab(`?year=${FUTURE_YEAR}`);
    await waitFor(async () => expect(await dumpAsyncStorage()).toMatch(/(?=.*granted)(?=.*assigneeName)/sy));
    screen.unmount();
    await setConnected(false);

    await renderApp({ path: `/time-off?year=${FUTURE_YEAR}` });

    expect(await screen.findByText('40 granted · 0 used · 8 pending')).toBeOnTheScreen();
    expect(screen.getByText(/Waiting for Mona Example/)).toBeOnTheScreen();
  });
});

test("a report's time off is not stored on the device", async () => {
  const { employee } = fakeApi.data.team;
  grantHours();
  addOwnRequest({ startDate: getUtcToday(), status: 'approved' });
  await renderApp({ as: 'manager', path: `/workers/${employee.id}?tab=time-off` });
  await screen.findByText(/Approved by Mona Example/);

  // A later change to a stored query shows when the cache has been written again.
  employee.jobTitle = 'Astronomer';
  await returnToForeground();
  await waitFor(async () => expect(await dumpAsyncStorage()).toContain('Astronomer'));

  expect(await dumpAsyncStorage()).not.toContain('Vacation');
});

describe('the request form', () => {
  async function openFormOnFutureMonday() {
    grantHours();
    await renderApp({ as: 'employee', path: '/time-off/new', device: 'phone' });
    await pickDate('Start date', FUTURE_MONDAY);
  }

  test('submits the dates of the native picker', async () => {
    await openFormOnFutureMonday();
    await pickDate('End date', FUTURE_FRIDAY);

    await pressControl('Submit');

    expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
    expect(fakeApi.data.timeOffRequests).toMatchObject([
      { startDate: FUTURE_MONDAY, endDate: FUTURE_FRIDAY },
    ]);
  });

  test('extends the range at a second tap on the calendar', async () => {
    await openFormOnFutureMonday();

    for (const date of [addDays(FUTURE_MONDAY, 2), FUTURE_FRIDAY])
      fireEvent.press(await screen.findByLabelText(parseDate(date).format('dddd D MMMM YYYY')));

    expect(await screen.findByLabelText('Total: 24 h')).toBeOnTheScreen();
  });

  test('totals 7,5 hours on two weekdays as 15 h', async () => {
    await openFormOnFutureMonday();
    await pickDate('End date', addDays(FUTURE_MONDAY, 1));

    await fillField('Hours per day', '7,5');

    expect(await screen.findByLabelText('Total: 15 h')).toBeOnTheScreen();
  });

  test('splits a range at year end in one tap', async () => {
    await openFormOnFutureMonday();
    await pickDate('Start date', `${FUTURE_YEAR - 1}-12-25`);
    await pickDate('End date', `${FUTURE_YEAR}-01-07`);
    await screen.findByText(/^Split at year end/);

    await pressControl('Split and submit');

    await screen.findByText('2 requests submitted');
    expect(fakeApi.data.timeOffRequests).toMatchObject([{ totalHours: 40 }, { totalHours: 40 }]);
  });

  test('names an overlap before submitting', async () => {
    addOwnRequest();

    await openFormOnFutureMonday();

    expect(await screen.findByText(/overlap your pending request/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
  });

  test('names hours per day that are out of range before submitting', async () => {
    await openFormOnFutureMonday();

    await fillField('Hours per day', '13');

    expect(await screen.findByText('Enter a number from 0.5 to 12')).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    fakeApi.setHandler(timeOffRoutes.submitRequest, () => {
      throw new RuleError('insufficient_balance', 'These hours were carried over');
    });
    await openFormOnFutureMonday();

    await pressControl('Submit');

    expect(await screen.findByText('These hours were carried over')).toBeOnTheScreen();
  });

  test('repeats a split whose reply was lost as the same split', async () => {
    addHoliday(fakeApi.data, addDays(FUTURE_MONDAY, 2));
    await openFormOnFutureMonday();
    await pickDate('End date', FUTURE_FRIDAY);
    dropNextResponse(timeOffRoutes.submitSplitRequest);
    await pressControl('Split and submit');

    await pressControl('Retry');

    expect(await screen.findByText('2 requests submitted')).toBeOnTheScreen();
    expect(fakeApi.data.timeOffRequests).toMatchObject([
      { startDate: FUTURE_MONDAY, totalHours: 16 },
      { endDate: FUTURE_FRIDAY, totalHours: 16 },
    ]);
  });

  test('disables Submit offline', async () => {
    await openFormOnFutureMonday();

    await setConnected(false);

    expect(screen.getByLabelText('Submit')).toBeDisabled();
    expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
  });
});

describe('the team calendar', () => {
  const getMonday = () => getFirstDayOf('isoWeek', getUtcToday());

  test('widens from direct reports to the whole scope', async () => {
    addOwnRequest({ startDate: getMonday(), status: 'approved' });
    await renderApp({ as: 'director', path: '/team-calendar' });
    await screen.findByText('Nobody is away');

    await pressControl('Everyone', 'tab');

    expect(await screen.findByLabelText(/^Emil Example: Away/)).toBeOnTheScreen();
  });

  test("shows the next week's requests and holidays", async () => {
    addOwnRequest({ startDate: addDays(getMonday(), 7) });
    addHoliday(fakeApi.data, addDays(getMonday(), 8));
    await renderApp({ as: 'manager', path: '/team-calendar' });

    await pressControl('Next week');

    expect(await screen.findByLabelText(/^Emil Example: Pending/)).toBeOnTheScreen();
    expect(screen.getByText(/Founders Day/)).toBeOnTheScreen();
  });

  test('shows the holidays of a later page', async () => {
    const items = [{ ...fakeApi.data.team.employee, absences: [addOwnRequest({ startDate: getMonday() })] }];
    const holidays = [addHoliday(fakeApi.data, getMonday())];
    fakeApi.setHandler(timeOffRoutes.getTeamCalendar, (_context, { query }) =>
      query.cursor
        ? { items: [], holidays, nextCursor: null }
        : { items, holidays: [], nextCursor: 'second' },
    );
    await renderApp({ as: 'manager', path: '/team-calendar' });

    fireEvent(await screen.findByText('Emil Example'), 'endReached');

    expect(await screen.findByText(/Founders Day/)).toBeOnTheScreen();
  });
});
