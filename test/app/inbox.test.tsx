import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { inboxRoutes } from '@/domain/api/inbox';
import { addInboxItem } from '@/test/support/fakeApi/inboxRecords';
import { addRequest } from '@/test/support/fakeApi/timeOffRecords';
import { FUTURE_MONDAY } from '@/test/support/futureDates';
import { fakeApi, listRequests, setConnected } from './support/network';
import { pressControl, renderApp, returnToForeground } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

const LOW_BALANCE = { kind: 'lowBalance', title: 'Your time off balance is low' };

const addItem = (fields = {}) => addInboxItem(fakeApi.data, fakeApi.data.team.employee, fields);
const renderInbox = () => renderApp({ as: 'employee', path: '/inbox' });

test('the segments and the tab count unread items', async () => {
  [{}, {}, { read: true }, LOW_BALANCE].forEach((fields) => addItem(fields));
  await renderInbox();
  expect(await screen.findByRole('tab', { name: 'Notifications 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Alerts 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('3 waiting')).toBeOnTheScreen();
});

test('"Mark read" marks only its own item', async () => {
  const items = [addItem(), addItem({ title: 'Another' })];
  await renderInbox();
  await pressControl('Mark read: New feedback');
  await screen.findByRole('tab', { name: 'Notifications 1' });
  expect(items.map(({ read }) => read)).toEqual([true, false]);
});

test('"Mark all read" covers every segment', async () => {
  const items = [addItem(), addItem(LOW_BALANCE)];
  await renderInbox();
  await pressControl('Mark all read');
  await screen.findByText('All marked read');
  expect(items.map(({ read }) => read)).toEqual([true, true]);
});

test('Undo restores a dismissed item', async () => {
  addItem();
  await renderInbox();
  await pressControl('Dismiss: New feedback');
  await screen.findByText('No notifications');
  await pressControl('Undo');
  expect(await screen.findByText('From Dora Example')).toBeOnTheScreen();
});

test('a refused dismissal is shown inline', async () => {
  addItem();
  await renderInbox();
  await screen.findByText('From Dora Example');
  fakeApi.data.inboxItems = [];
  await pressControl('Dismiss: New feedback');
  expect(await screen.findByText('This item is no longer in your inbox.')).toBeOnTheScreen();
});

test('a decision opens its request and becomes read', async () => {
  const request = addRequest(fakeApi.data, fakeApi.data.team.employee, {
    startDate: FUTURE_MONDAY,
    status: 'denied',
    decisionReason: 'Release week',
  });
  const item = addItem({ kind: 'timeOffDenied', title: 'Your time off was denied', targetId: request.id });
  await renderInbox();
  await pressControl(item.title);
  expect(await screen.findByText('Release week')).toBeOnTheScreen();
  expect(item.read).toBe(true);
});

test.each([
  ['returning to the foreground', returnToForeground],
  ['pull-to-refresh', () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())],
  ['reopening the tab', () => pressControl('Settings', 'tab').then(() => pressControl('Inbox', 'tab'))],
])('%s refetches the inbox', async (_name, triggerRefetch) => {
  await renderInbox();
  await screen.findByText('No notifications');
  addItem();
  await triggerRefetch();
  expect(await screen.findByRole('button', { name: 'Dismiss: New feedback' })).toBeOnTheScreen();
});

test('after an offline restart the inbox is shown read-only', async () => {
  addItem({ read: true });
  await renderInbox();
  await waitFor(async () => expect(await dumpAsyncStorage()).toContain('From Dora Example'));
  screen.unmount();
  await setConnected(false);
  await renderApp({ path: '/inbox' });
  expect(await screen.findByRole('button', { name: 'Dismiss: New feedback' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
});

describe('a push message', () => {
  /** Returns a function that delivers a message. */
  async function renderWithPushChannel() {
    const pushChannel = {
      register: jest.fn(),
      onMessage: jest.fn(() => () => {}),
      permission: async () => 'denied',
    };
    await renderApp({ as: 'employee', path: '/time-off', pushChannel });
    await screen.findByText('No time off granted');
    await waitFor(() => expect(listRequests(inboxRoutes.listInboxItems)).not.toEqual([]));
    return () => act(async () => pushChannel.onMessage.mock.lastCall[0]());
  }

  test('shows a banner that opens the new item', async () => {
    const deliverMessage = await renderWithPushChannel();
    const item = addItem();
    await deliverMessage();
    await screen.findByText('From Dora Example');
    await pressControl('Open');
    await waitFor(() => expect(item.read).toBe(true));
  });

  test('shows no banner for an item that was there at sign-in', async () => {
    addItem({ title: 'Earlier' });
    const deliverMessage = await renderWithPushChannel();
    addItem();
    await deliverMessage();
    await screen.findByText('New feedback');
    expect(screen.queryByText(/Earlier|more in your Inbox/)).toBeNull();
  });

  test('shows no banner for a category that is switched off, but counts its item', async () => {
    fakeApi.data.preferencesByWorkerId.set(fakeApi.data.team.employee.id, [
      { category: 'notification', pushEnabled: true, emailEnabled: true },
      { category: 'alert', pushEnabled: false, emailEnabled: true },
    ]);
    const deliverMessage = await renderWithPushChannel();
    addItem();
    addItem(LOW_BALANCE);
    await deliverMessage();
    await screen.findByText('New feedback');
    expect(screen.queryByText(/balance is low|more in your Inbox/)).toBeNull();
    expect(await screen.findByLabelText('2 waiting')).toBeOnTheScreen();
  });
});
