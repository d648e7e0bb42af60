import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform, Text } from 'react-native';
import { HomeScreen } from '@/app/home';
import { QueryContent } from '@/components/query/QueryContent';
import { workerRoutes } from '@/domain/api/workers';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { ForbiddenError } from '@/server/platform/errors';
import { createSessionScopedStore } from '@/store/sessionScopedStore';
import { fakeApi, setConnected } from './support/network';
import { pressControl, renderApp, returnToForeground } from './support/renderApp';
import { secureItems } from './support/secureStoreMock';
import { dumpAsyncStorage, storeSession } from './support/session';

jest.mock('@/app/home');

const useDraftStore = createSessionScopedStore(() => ({ draft: '' }));

function WorkerName({ id, persist = false }) {
  const query = useRouteQuery(workerRoutes.getWorker, { params: { id } }, { persist });
  return <QueryContent query={query}>{(worker) => <Text>{worker.firstName}</Text>}</QueryContent>;
}

/** Home shows Emil from a persisted query and Ada from one in memory. */
beforeEach(() => {
  const { employee, admin } = fakeApi.data.team;
  jest.mocked(HomeScreen).mockImplementation(() => (
    <>
      <WorkerName id={employee.id} persist />
      <WorkerName id={admin.id} />
    </>
  ));
});

async function renderWithStoredCache() {
  await renderApp({ as: 'manager' });
  await screen.findByText('Ada');
  await waitFor(async () => expect(await dumpAsyncStorage()).toContain('Emil'));
}

test('an offline restart shows only the queries that opted in', async () => {
  await renderWithStoredCache();
  screen.unmount();
  await setConnected(false);
  await renderApp();
  expect(screen.getByText('Emil')).toBeVisible();
  expect(screen.getByText('Not available offline')).toBeVisible();
  expect(await dumpAsyncStorage()).not.toContain('Ada');
});

test('the banner is hidden and data loads when the connection returns', async () => {
  await setConnected(false);
  await renderApp({ as: 'manager' });
  expect(screen.getByText(/You are offline/)).toBeVisible();
  await setConnected(true);
  expect(await screen.findByText('Ada')).toBeVisible();
  expect(screen.queryByText(/You are offline/)).toBeNull();
});

test('a record that the server now refuses leaves the screen and storage', async () => {
  await renderWithStoredCache();
  fakeApi.setHandler(workerRoutes.getWorker, () => Promise.reject(new ForbiddenError()));
  await returnToForeground();
  await waitFor(async () => expect(await dumpAsyncStorage()).not.toContain('Emil'));
  expect(screen.queryByText('Emil')).toBeNull();
});

async function signOutOffline() {
  await setConnected(false);
  await pressControl('Sign out');
}

async function changeTenant() {
  await pressControl('Change tenant');
  await pressControl('Continue');
}

async function expireSession() {
  fakeApi.data.sessions = [];
  await returnToForeground();
}

test.each([
  ['an offline sign-out', signOutOffline],
  ['a change of tenant', changeTenant],
  ['expiry', expireSession],
])('%s wipes tokens, cache and drafts', async (_name, endSession) => {
  await renderWithStoredCache();
  useDraftStore.setState({ draft: 'A private note' });
  await pressControl('Settings', 'tab');
  await endSession();
  await waitFor(async () => expect(await dumpAsyncStorage()).not.toMatch(/orrery\.session|Emil|Mona/));
  expect(secureItems.size).toBe(0);
  expect(useDraftStore.getState().draft).toBe('');
});

test('expiry returns to Sign-in with the tenant and the reason', async () => {
  await renderApp({ as: 'manager' });
  await expireSession();
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeVisible();
  expect(screen.getByText('Example Ltd')).toBeVisible();
});

test('sign-out ends the session on the server', async () => {
  await renderApp({ as: 'manager', path: '/settings' });
  await pressControl('Sign out');
  await waitFor(() => expect(fakeApi.data.sessions).toEqual([]));
});

test('tokens that outlive an uninstall are cleared on first launch', async () => {
  await storeSession('manager');
  await AsyncStorage.clear();
  await renderApp();
  expect(secureItems.size).toBe(0);
});

test('the push channel gets the same installation id in every session', async () => {
  const pushChannel = { register: jest.fn(), onMessage: () => () => {}, permission: async () => 'granted' };
  await renderApp({ as: 'manager', path: '/settings', pushChannel });
  await pressControl('Sign out');
  screen.unmount();
  await renderApp({ as: 'admin', pushChannel });
  await waitFor(() => expect(pushChannel.register).toHaveBeenCalledTimes(2));
  const [[firstId], [secondId]] = pushChannel.register.mock.calls;
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

test('a session covers its content in the app switcher', async () => {
  await renderApp({ as: 'manager' });
  const enableCover =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;
  expect(enableCover).toHaveBeenCalled();
});
