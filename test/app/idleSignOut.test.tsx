import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { sessionRoutes } from '@/domain/api/sessions';
import { useSessionStore } from '@/store/session';
import { setSharedDevice } from '@/store/sharedDevice';
import { fakeApi, listRequests } from './support/network';
import { pressControl, renderApp, returnToForeground } from './support/renderApp';
import { signInAs, storeSession } from './support/session';

const IDLE_NOTICE = 'This shared device signed out after 5 minutes without use.';

const getSystemTime = Date.now;
let clockOffsetMs: number;
let clockSpy: jest.SpyInstance;

beforeEach(() => {
  clockOffsetMs = 0;
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + clockOffsetMs);
});
afterEach(() => clockSpy.mockRestore());

function advanceClock(minutes: number) {
  clockOffsetMs += minutes * 60_000;
}

const isSignedIn = () => useSessionStore.getState().worker !== null;

async function openSharedDevice() {
  await renderApp({ as: 'employee', path: '/settings' });
  await pressControl('Shared device', 'switch');
  await screen.findByRole('switch', { name: 'Shared device', checked: true });
}

test('five idle minutes end the session, also on the server', async () => {
  await openSharedDevice();
  advanceClock(5);
  expect(await screen.findByText(IDLE_NOTICE)).toBeVisible();
  await waitFor(() => expect(fakeApi.data.sessions).toEqual([]));
});

test.each([
  [4, true],
  [5, false],
  [-60, false],
])('after %i minutes in the background, signed in is %s', async (minutes, expected) => {
  await openSharedDevice();
  advanceClock(minutes);
  await returnToForeground();
  expect(isSignedIn()).toBe(expected);
});

test('a launch after the timeout never resumes the session', async () => {
  await storeSession('employee');
  await setSharedDevice(true);
  advanceClock(5);
  await renderApp();
  expect(await screen.findByText(IDLE_NOTICE)).toBeVisible();
  expect(listRequests(sessionRoutes.getSignedInWorker)).toEqual([]);
});

async function fireBubblingEvent(element, eventName: string) {
  // fireEvent drops an event below a view that declines to be the responder, as a screen does without a keyboard.
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await act(async () => fireEvent(element, eventName));
  isKeyboardVisible.mockRestore();
}

test.each(['touchStart', 'change'])('a %s event inside a dialog restarts the timeout', async (eventName) => {
  await openSharedDevice();
  await pressControl(/Change password/);
  const field = await screen.findByLabelText('Current password');
  advanceClock(4);
  await fireBubblingEvent(field, eventName);
  advanceClock(4);
  await returnToForeground();
  expect(isSignedIn()).toBe(true);
});

test('a touch after the timeout does not extend the session', async () => {
  await openSharedDevice();
  advanceClock(5);
  await fireBubblingEvent(screen.getByText('Appearance'), 'touchStart');
  expect(isSignedIn()).toBe(false);
});

test('the setting applies to the next user', async () => {
  await openSharedDevice();
  await pressControl(/Sign out/);
  advanceClock(10);
  await act(() => signInAs('manager'));
  await returnToForeground();
  expect(isSignedIn()).toBe(true);
  advanceClock(5);
  await returnToForeground();
  expect(isSignedIn()).toBe(false);
});

test('a device that is not shared stays signed in', async () => {
  await renderApp({ as: 'employee' });
  advanceClock(60);
  await returnToForeground();
  expect(isSignedIn()).toBe(true);
});
