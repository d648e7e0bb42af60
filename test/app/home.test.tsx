import { screen, waitFor } from '@testing-library/react-native';
import { SETUP_STEPS, setupRoutes, WORKER_PROBLEMS } from '@/domain/api/setup';
import { addDays, getFirstDayOf } from '@/domain/rules/dates';
import { addInboxItem } from '@/test/support/fakeApi/inboxRecords';
import { addGrant, addRequest } from '@/test/support/fakeApi/timeOffRecords';
import { FUTURE_MONDAY, getUtcToday } from '@/test/support/futureDates';
import { fakeApi, setConnected } from './support/network';
import { findActiveTab, pressControl, renderApp } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

const DAY_MS = 24 * 60 * 60_000;

const addEmployeeRequest = (fields) => addRequest(fakeApi.data, fakeApi.data.team.employee, fields);
const addEmployeeItem = (fields) => addInboxItem(fakeApi.data, fakeApi.data.team.employee, fields);

test('Home lists the five latest unread items', async () => {
  for (const number of [1, 2, 3, 4, 5, 6, 7])
    addEmployeeItem({ title: `Item ${number}`, read: number === 6 });
  await renderApp({ as: 'employee' });
  const titles = (await screen.findAllByText(/^Item/)).map(({ props }) => props.children);
  expect(titles).toEqual(['Item 7', 'Item 5', 'Item 4', 'Item 3', 'Item 2']);
});

test('an unread item opens its subject', async () => {
  const { id } = addEmployeeRequest({ startDate: FUTURE_MONDAY, status: 'cancelled' });
  const title = 'Emil Example cancelled time off';
  addInboxItem(fakeApi.data, fakeApi.data.team.manager, { kind: 'timeOffCancelled', title, targetId: id });
  await renderApp({ as: 'manager' });
  await pressControl(title);
  expect(await screen.findByText('This request was cancelled.')).toBeOnTheScreen();
});

test("an employee's Home counts down to the next approved time off", async () => {
  for (const [offset, status] of [
    [-3, 'approved'],
    [2, 'pending'],
    [3, 'denied'],
    [12, 'approved'],
  ]) {
    addEmployeeRequest({ startDate: addDays(getUtcToday(), offset), status });
  }
  await renderApp({ as: 'employee' });
  expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
});

test("a manager's Home counts pending approvals, with the longest wait", async () => {
  addEmployeeRequest({
    startDate: FUTURE_MONDAY,
    createdAt: new Date(Date.now() - 3.5 * DAY_MS).toISOString(),
  });
  addEmployeeRequest({ startDate: addDays(FUTURE_MONDAY, 1) });
  await renderApp({ as: 'manager' });
  expect(await screen.findByRole('button', { name: 'Pending approvals' })).toHaveTextContent(
    /2The oldest has waited 3 days/,
  );
});

test("a manager's Home shows who is away this week", async () => {
  addEmployeeRequest({ startDate: getFirstDayOf('isoWeek', getUtcToday()), status: 'approved' });
  await renderApp({ as: 'manager' });
  expect(await screen.findByLabelText(/^Emil Example: Away/)).toBeOnTheScreen();
});

test('the Home of an empty tenant leads its admin to the set-up', async () => {
  fakeApi.setHandler(setupRoutes.getSetupStatus, () => ({
    steps: Object.fromEntries(SETUP_STEPS.map((step) => [step, false])),
    problemCounts: Object.fromEntries(WORKER_PROBLEMS.map((problem) => [problem, 0])),
  }));
  await renderApp({ as: 'admin' });
  await pressControl('Start set-up');
  expect(await findActiveTab('Admin')).toBeOnTheScreen();
});

test('after an offline restart Home is shown read-only', async () => {
  addGrant(fakeApi.data, fakeApi.data.team.employee);
  addEmployeeItem();
  await renderApp({ as: 'employee' });
  for (const text of ['Vacation', 'From Dora Example']) {
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain(text));
  }
  screen.unmount();
  await setConnected(false);
  await renderApp();
  expect(await screen.findByText('40 granted · 0 used · 0 pending')).toBeOnTheScreen();
  expect(screen.getByText('From Dora Example')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request time off' })).toBeDisabled();
});
