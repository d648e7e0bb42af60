import { screen, waitFor } from '@testing-library/react-native';
import { addInboxItem } from '@/test/support/fakeApi/inboxRecords';
import { addRequest } from '@/test/support/fakeApi/timeOffRecords';
import { FUTURE_MONDAY, getUtcToday } from '@/test/support/futureDates';
import { fakeApi, setConnected } from './support/network';
import { findEmail, pressControl, renderApp } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

test('screens that were never opened are readable after an offline restart', async () => {
  const { data } = fakeApi;
  const { manager, employee } = data.team;
  addRequest(data, manager, { startDate: getUtcToday(), status: 'denied', decisionReason: 'Release week' });
  addRequest(data, employee, { startDate: FUTURE_MONDAY, comment: 'Dentist' });
  addInboxItem(data, manager, { title: 'Old notification', read: true });
  addInboxItem(data, manager, { kind: 'lowBalance', title: 'Old alert', read: true });
  await renderApp({ as: 'manager', path: '/settings' });
  for (const storedText of ['Release week', 'Dentist', 'Old notification', 'Old alert', '/workers/:id'])
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain(storedText));
  screen.unmount();
  await setConnected(false);

  await renderApp({ path: '/time-off' });

  expect(await screen.findByText(/Release week/)).toBeOnTheScreen();
  expect(screen.getByText('No time off granted')).toBeOnTheScreen();
  await pressControl('Inbox', 'tab');
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  await pressControl('Notifications', 'tab');
  expect(await screen.findByText('Old notification')).toBeOnTheScreen();
  await pressControl('Alerts', 'tab');
  expect(await screen.findByText('Old alert')).toBeOnTheScreen();
  await pressControl('My profile');
  expect(await findEmail(manager.email)).toBeOnTheScreen();
});
