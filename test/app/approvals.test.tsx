import { screen, waitFor } from '@testing-library/react-native';
import { approvalRoutes } from '@/domain/api/approvals';
import { addDays } from '@/domain/rules/dates';
import { buildWorker } from '@/test/support/fakeApi/data';
import { addInboxItem } from '@/test/support/fakeApi/inboxRecords';
import { addGrant, addRequest } from '@/test/support/fakeApi/timeOffRecords';
import { FUTURE_MONDAY, FUTURE_YEAR } from '@/test/support/futureDates';
import { dropNextResponse, fakeApi, listRequests, setConnected } from './support/network';
import {
  fillField,
  findActiveTab,
  pressControl,
  renderApp,
  returnToForeground,
  tapControl,
} from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

const PATH = '/inbox?segment=approval';

const renderApprovals = (device = 'tablet') => renderApp({ as: 'manager', path: PATH, device });

function addApproval(fields = {}) {
  const { data } = fakeApi;
  const request = addRequest(data, data.team.employee, { startDate: FUTURE_MONDAY, ...fields });
  const item = addInboxItem(data, data.team.manager, { kind: 'approvalRequested', targetId: request.id });
  return { request, item };
}

beforeEach(() => void addGrant(fakeApi.data, fakeApi.data.team.employee, { year: FUTURE_YEAR }));

test('an approval shows its hours and the balance that it leaves', async () => {
  addApproval({ endDate: addDays(FUTURE_MONDAY, 1) });
  await renderApprovals('phone');
  expect(await screen.findByText(/ · 16 h · leaves 24 h$/)).toBeOnTheScreen();
});

test('the open approval shows who else in the team is away', async () => {
  const { data } = fakeApi;
  const teammate = buildWorker(data.tenant, 'Tess', { managerId: data.team.manager.id });
  data.workers.push(teammate);
  addRequest(data, teammate, { startDate: FUTURE_MONDAY, status: 'approved' });
  addApproval();
  await renderApprovals();
  expect(await screen.findByText('1 of 1 also away')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tess Example: Away/)).toBeOnTheScreen();
});

test('a request with past dates is flagged in the list', async () => {
  addApproval({ startDate: '2020-06-08' });
  await renderApprovals('phone');
  expect(await screen.findByText('Starts in the past')).toBeOnTheScreen();
});

test('opening an approval marks it read', async () => {
  const { item } = addApproval();
  await renderApprovals('phone');
  await pressControl('Emil Example');
  await waitFor(() => expect(item.read).toBe(true));
});

test('a reason of only spaces sends no denial', async () => {
  addApproval();
  await renderApprovals('phone');
  await pressControl(/^Deny: Emil/);
  await fillField('Reason', '   ');
  await pressControl('Deny request');
  expect(await screen.findByText('Say why you are denying this request')).toBeOnTheScreen();
  expect(listRequests(approvalRoutes.decideRequest)).toEqual([]);
});

test('a denial that times out keeps its reason for Retry', async () => {
  addApproval();
  await renderApprovals('phone');
  await pressControl(/^Deny: Emil/);
  await fillField('Reason', 'Release week');
  dropNextResponse(approvalRoutes.decideRequest);
  await pressControl('Deny request');
  await pressControl('Retry');
  await screen.findByText('Request denied');
  expect(listRequests(approvalRoutes.decideRequest).map(({ body }) => body.reason)).toEqual([
    'Release week',
    'Release week',
  ]);
});

test('after a decision a tablet opens the next request', async () => {
  addApproval();
  addApproval({ startDate: addDays(FUTURE_MONDAY, 1), comment: 'Dentist' });
  await renderApprovals();
  await pressControl(new RegExp(`^Approve: Emil Example, ${Number(FUTURE_MONDAY.slice(8))} `));
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test.each([
  ['does not approve', 200, 1],
  ['approves', 900, 2],
])('a second tap %s the next request after %d ms', async (_outcome, intervalMs, expectedCount) => {
  for (const offset of [0, 1]) addApproval({ startDate: addDays(FUTURE_MONDAY, offset) });
  await renderApprovals('phone');
  await tapControl(/^Approve: /, 0);
  await screen.findByRole('tab', { name: 'Approvals 1' });
  await tapControl(/^Approve: /, intervalMs);
  expect(listRequests(approvalRoutes.decideRequest)).toHaveLength(expectedCount);
});

test("a double tap on Home's card approves nothing", async () => {
  addApproval();
  await renderApp({ as: 'manager', device: 'phone' });
  await tapControl('Pending approvals', 0);
  await tapControl(/^Approve: /, 200);
  expect(listRequests(approvalRoutes.decideRequest)).toEqual([]);
});

test('the Inbox tab opens on Approvals while a request waits', async () => {
  addApproval();
  await renderApp({ as: 'manager', device: 'phone' });
  await screen.findByLabelText('1 waiting');
  await pressControl('Inbox', 'tab');
  expect(await findActiveTab('Approvals 1')).toBeOnTheScreen();
});

test('a linked request that someone else has decided says so', async () => {
  const { request } = addApproval({
    status: 'approved',
    approverId: fakeApi.data.team.admin.id,
    approverName: 'Ada Example',
  });
  await renderApp({ as: 'manager', path: `${PATH}&requestId=${request.id}` });
  expect(await screen.findByText('This request was approved by Ada Example.')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).toBeNull();
});

test('an open request that is cancelled elsewhere says so, and is not replaced by the next', async () => {
  const { request, item } = addApproval();
  addApproval({ startDate: addDays(FUTURE_MONDAY, 1), comment: 'Dentist' });
  await renderApprovals();
  await waitFor(() => expect(item.read).toBe(true));
  request.status = 'cancelled';
  await returnToForeground();
  expect(await screen.findByText('This request was cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('approving several names the one that was refused', async () => {
  const [first, second] = [0, 1].map(
    (offset) => addApproval({ startDate: addDays(FUTURE_MONDAY, offset) }).request,
  );
  await renderApprovals('phone');
  await pressControl('Select several');
  await pressControl('Select all', 'checkbox');
  second.status = 'cancelled';
  await pressControl('Approve 2');
  expect(await screen.findByText('Emil Example: This request was cancelled.')).toBeOnTheScreen();
  expect(first.status).toBe('approved');
});

test('while selecting several, the open request has no buttons of its own', async () => {
  for (const offset of [0, 1]) addApproval({ startDate: addDays(FUTURE_MONDAY, offset) });
  await renderApprovals();
  await screen.findByText('Nobody else away');
  await pressControl('Select several');
  expect(screen.queryByText('Deny')).toBeNull();
  expect(screen.getByLabelText('Approve')).toBeDisabled();
});

test('after an offline restart an approval is readable but cannot be decided', async () => {
  addApproval({ comment: 'Dentist' });
  await renderApprovals();
  await waitFor(async () => expect(await dumpAsyncStorage()).toContain('Dentist'));
  screen.unmount();
  await setConnected(false);
  await renderApp({ path: PATH });
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Approve|Deny)$/, disabled: true })).toHaveLength(4);
});
