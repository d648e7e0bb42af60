import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { inboxRoutes } from '@/domain/api/inbox';
import { UnavailableError } from '@/server/platform/errors';
import { FAKE_PASSWORD } from '@/test/support/fakeApi/data';
import { createSession } from '@/test/support/fakeApi/handlers/sessions';
import { fakeApi, listRequests, setConnected } from './support/network';
import { fillField, pressControl, renderApp } from './support/renderApp';

const NEW_PASSWORD = 'a new and long password';

const openSettings = () => renderApp({ as: 'employee', path: '/settings' });

describe('notification preferences', () => {
  test('a switch saves only its own channel', async () => {
    await openSettings();
    await pressControl('Alerts: Email', 'switch');
    await screen.findByRole('switch', { name: 'Alerts: Email', checked: false });
    expect(listRequests(inboxRoutes.updatePreference).map(({ url, body }) => [url, body])).toEqual([
      ['/inbox/preferences/alert', { emailEnabled: false }],
    ]);
  });

  test('a failed save is shown and the switch reverts', async () => {
    fakeApi.setHandler(inboxRoutes.updatePreference, () => Promise.reject(new UnavailableError('Down')));
    await openSettings();
    await pressControl('Alerts: Email', 'switch');
    await screen.findByText('Your choice was not saved');
    expect(await screen.findByRole('switch', { name: 'Alerts: Email', checked: true })).toBeVisible();
  });

  test('offline, the switches are disabled', async () => {
    await openSettings();
    await screen.findByRole('switch', { name: 'Alerts: Email' });
    await setConnected(false);
    expect(screen.getByRole('switch', { name: 'Alerts: Email' })).toBeDisabled();
  });
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string) {
    await openSettings();
    await pressControl(/Change password/);
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save password');
  }

  test('the new password is saved', async () => {
    await submitPasswords(FAKE_PASSWORD);
    await screen.findByText('Password changed');
    expect(fakeApi.data.passwordsByWorkerId.get(fakeApi.data.team.employee.id)).toBe(NEW_PASSWORD);
  });

  test('a wrong current password is refused inline, and the new one is kept', async () => {
    await submitPasswords('not my password');
    expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('a directory account gets a line about the work account instead', async () => {
    fakeApi.data.tenant.usesDirectory = true;
    await openSettings();
    expect(await screen.findByText(/your usual work account/)).toBeVisible();
    expect(screen.queryByText('Change password')).toBeNull();
  });
});

test.each(['Sign out Tablet 1', 'Sign out all other devices'])(
  '"%s" ends only the other session',
  async (label) => {
    const { refreshToken } = createSession(fakeApi.data, fakeApi.data.team.employee);
    await openSettings();
    await pressControl(label);
    await act(async () => fireEvent.press(screen.getByLabelText('Sign out')));
    await waitFor(() => expect(fakeApi.data.sessions).toHaveLength(1));
    expect(fakeApi.data.sessions[0].refreshToken).not.toBe(refreshToken);
  },
);
