import { screen, waitFor } from '@testing-library/react-native';
import { compensationRoutes } from '@/domain/api/compensation';
import { ratingRoutes } from '@/domain/api/ratings';
import { addAuthoredRecord } from '@/test/support/fakeApi/authoredRecords';
import { buildPay, buildRating } from '@/test/support/records';
import { fakeApi, listRequests, setConnected } from './support/network';
import { findEmail, pressControl, renderApp, returnToForeground } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

async function openProfile(viewer, member, search = '') {
  const worker = fakeApi.data.team[member];
  await renderApp({ as: viewer, path: `/workers/${worker.id}${search}` });
  await findEmail(worker.email);
}

function setPayRecords(records) {
  const worker = fakeApi.data.team.employee;
  const commonFields = { id: 'record', worker, workerId: worker.id, version: 1 };
  fakeApi.setHandler(compensationRoutes.listWorkerCompensation, () => ({
    items: records.map((record) => ({ ...commonFields, compaRatio: 1.01, ...record })),
    nextCursor: null,
  }));
  fakeApi.setHandler(ratingRoutes.listWorkerRatings, () => ({
    items: [{ ...commonFields, ...buildRating(), ratedBy: null, ratedByName: null }],
    nextCursor: null,
  }));
}

beforeEach(() => setPayRecords([buildPay(50_250, { status: 'current' })]));

test.each([
  ['employee', 'employee', ['Feedback']],
  ['manager', 'manager', ['Feedback']],
  ['manager', 'director', ['Feedback', 'My Notes']],
  ['director', 'employee', ['Feedback', 'My Notes', 'Time Off']],
  ['admin', 'admin', ['Feedback', 'Time Off']],
])("the %s sees on the %s's profile the tabs %j", async (viewer, member, expectedTabs) => {
  await openProfile(viewer, member);
  expect(screen.getByLabelText('Profile sections')).toHaveTextContent(expectedTabs.join(''));
});

test('an address with a tab that is not allowed opens Feedback', async () => {
  await openProfile('manager', 'director', '?tab=time-off');
  expect(screen.getByRole('tab', { name: 'Feedback' })).toBeSelected();
});

test("the manager's name opens their profile", async () => {
  await openProfile('director', 'employee');
  await pressControl(/Mona Example/, 'link');
  expect(await findEmail(fakeApi.data.team.manager.email)).toBeVisible();
});

test('a double tap opens a profile once', async () => {
  await renderApp({ as: 'employee' });
  await pressControl('My profile');
  await pressControl('My profile');
  await pressControl('Back');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test("an employee gets no link to their manager's profile", async () => {
  await openProfile('employee', 'employee');
  expect(screen.getByText('Mona Example')).toBeVisible();
  expect(screen.queryByRole('link', { name: /Mona Example/ })).toBeNull();
});

describe('pay and rating', () => {
  test('they are not requested before the tap', async () => {
    await openProfile('manager', 'employee');
    await screen.findByText('No feedback yet');
    expect(listRequests(compensationRoutes.listWorkerCompensation)).toEqual([]);
    expect(listRequests(ratingRoutes.listWorkerRatings)).toEqual([]);
  });

  test('a future record shows as scheduled beside the current one', async () => {
    setPayRecords([
      buildPay(60_000, { status: 'scheduled', effectiveDate: '2099-01-01' }),
      buildPay(50_250, { status: 'current' }),
    ]);
    await openProfile('manager', 'employee');
    await pressControl('Show pay and rating');
    expect(await screen.findByText('$50,250')).toBeVisible();
    expect(screen.getByText('Scheduled: $60,000 from 1 January 2099')).toBeVisible();
  });

  test("a leaver's last record shows although it is past", async () => {
    setPayRecords([buildPay(50_250, { status: 'past' }), buildPay(48_000, { status: 'past' })]);
    await openProfile('manager', 'employee');
    await pressControl('Show pay and rating');
    expect(await screen.findByText('$50,250')).toBeVisible();
  });

  test('they are hidden again after the app was in the background', async () => {
    await openProfile('manager', 'employee');
    await pressControl('Show pay and rating');
    await screen.findByText('$50,250');
    await returnToForeground();
    expect(screen.queryByText('$50,250')).toBeNull();
  });
});

describe('offline', () => {
  const waitForStoredProfile = () =>
    waitFor(async () => expect(await dumpAsyncStorage()).toContain(fakeApi.data.team.employee.email));

  test('a restart shows the stored facts read-only', async () => {
    await openProfile('manager', 'employee');
    await waitForStoredProfile();
    screen.unmount();
    await setConnected(false);
    await openProfile(undefined, 'employee');
    expect(screen.getByRole('button', { name: 'Give Feedback' })).toBeDisabled();
  });

  test('pay and feedback are not stored', async () => {
    const { feedback, team } = fakeApi.data;
    addAuthoredRecord(feedback, team.manager, team.employee, {
      body: 'Confidential',
      visibility: 'managerOnly',
    });
    await openProfile('director', 'employee');
    await pressControl('Show pay and rating');
    await screen.findByText('$50,250');
    await screen.findByText('Confidential');
    // A second profile causes a write to storage after both have loaded.
    await pressControl(/^Manager/, 'link');
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain(team.manager.email));
    expect(await dumpAsyncStorage()).not.toMatch(/baseSalary|potential|Confidential/);
  });
});
