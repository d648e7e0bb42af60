import { screen } from '@testing-library/react-native';
import { accountRoutes } from '@/domain/api/accounts';
import { fakeApi, listRequests, setConnected } from './support/network';
import { fillField, findActiveTab, pressControl, renderApp } from './support/renderApp';
import { secureItems } from './support/secureStoreMock';
import { storeSession, storeTenant } from './support/session';
import { submitCredentials } from './support/signInForm';

const NEW_PASSWORD = 'a new and long password';

describe('Tenant entry', () => {
  test.each([
    ['unknown', 'Tenant not found'],
    ['a b', 'A tenant code has 3 to 40 letters, digits or hyphens'],
    [' EXAMPLE ', 'Example Ltd'],
  ])('the code "%s" shows "%s"', async (code, expectedText) => {
    await renderApp();
    await fillField('Tenant code', code);
    await pressControl('Continue');
    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('Sign-in', () => {
  beforeEach(storeTenant);

  test('correct credentials open Home', async () => {
    await renderApp();
    await submitCredentials();
    expect(await findActiveTab('Home')).toBeVisible();
  });

  test('a wrong password is refused inline', async () => {
    await renderApp();
    await submitCredentials('wrong');
    expect(await screen.findByText('The email address or password is wrong.')).toBeVisible();
  });

  test('a disabled user sees the authorization message and gets no tokens', async () => {
    fakeApi.data.team.employee.userEnabled = false;
    await renderApp();
    await submitCredentials();
    expect(await screen.findByText('You are not an authorized user of this tenant')).toBeVisible();
    expect(secureItems.size).toBe(0);
  });

  test('Change tenant returns to Tenant entry, also offline', async () => {
    await setConnected(false);
    await renderApp();
    await pressControl('Change tenant');
    expect(await screen.findByLabelText('Tenant code')).toBeVisible();
  });

  test('an address that was opened signed out opens after sign-in', async () => {
    await renderApp({ path: '/settings' });
    await submitCredentials();
    expect(await findActiveTab('Settings')).toBeVisible();
  });

  test('an address that was opened with an expired session opens after sign-in', async () => {
    await storeSession('employee');
    fakeApi.data.sessions = [];
    await renderApp({ path: '/settings' });
    await submitCredentials();
    expect(await findActiveTab('Settings')).toBeVisible();
  });

  test("the next user starts on Home, not at the last user's address", async () => {
    await renderApp({ as: 'manager', path: '/settings' });
    await pressControl('Sign out');
    await submitCredentials();
    expect(await findActiveTab('Home')).toBeVisible();
  });

  test('Forgot password requests a link for the stored tenant', async () => {
    await renderApp({ path: '/forgot-password' });
    await fillField('Work email', ' Emil@Example.com');
    await pressControl('Send link');
    expect(await screen.findByText('Check your email')).toBeVisible();
    expect(listRequests(accountRoutes.requestPasswordReset)).toMatchObject([
      { body: { tenantCode: 'example', email: 'emil@example.com' } },
    ]);
  });
});

describe('Set password', () => {
  beforeEach(() => {
    fakeApi.data.workerIdsByPasswordCode.set('valid-code', fakeApi.data.team.employee.id);
  });

  async function submitNewPassword() {
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save password');
  }

  test('a password from a mailed link signs in on a fresh install', async () => {
    await renderApp({ path: '/set-password?tenant=example&code=valid-code' });
    await submitNewPassword();
    await submitCredentials(NEW_PASSWORD);
    expect(await findActiveTab('Home')).toBeVisible();
  });

  test('a mailed link signs out the current user', async () => {
    await renderApp({ as: 'admin', path: '/set-password?tenant=example&code=valid-code' });
    await submitNewPassword();
    expect(await screen.findByText('Your password is saved. Sign in with it now.')).toBeVisible();
  });

  test("an expired link shows the server's message", async () => {
    await renderApp({ path: '/set-password?tenant=example&code=expired-code' });
    await submitNewPassword();
    expect(await screen.findByText('This code is wrong, used or expired.')).toBeVisible();
  });

  test('a typed setup code sets the password', async () => {
    await renderApp({ path: '/set-password' });
    await fillField('Tenant code', 'example');
    await fillField('Setup code', ' valid-code ');
    await submitNewPassword();
    expect(await screen.findByText('Your password is saved. Sign in with it now.')).toBeVisible();
  });
});

describe('a tenant that was connected to a directory after it was stored', () => {
  beforeEach(async () => {
    await storeTenant();
    fakeApi.data.tenant.usesDirectory = true;
  });

  test.each(['/sign-in', '/forgot-password', '/set-password'])(
    '%s refers to the work account',
    async (path) => {
      await renderApp({ path });
      expect(await screen.findByText(/your usual work account/)).toBeVisible();
      expect(screen.queryByRole('button', { name: /Forgot password|Send link|Save password/ })).toBeNull();
    },
  );

  test("an emergency admin's link still opens the password form", async () => {
    await storeTenant();
    await renderApp({ path: '/set-password?tenant=example&code=abc' });
    expect(await screen.findByLabelText('New password')).toBeVisible();
  });
});
