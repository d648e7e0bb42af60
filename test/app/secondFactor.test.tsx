import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '@/test/support/fakeApi/data';
import {
  FAKE_AUTHENTICATOR_CODE,
  FAKE_RECOVERY_CODES,
  issueRecoveryCodes,
} from '@/test/support/fakeApi/handlers/secondFactor';
import { fakeApi } from './support/network';
import { fillField, findActiveTab, pressControl, renderApp } from './support/renderApp';
import { secureItems } from './support/secureStoreMock';
import { dumpAsyncStorage, storeTenant } from './support/session';
import { submitCredentials } from './support/signInForm';

const [RECOVERY_CODE] = FAKE_RECOVERY_CODES;

const enableSecondFactor = () => issueRecoveryCodes(fakeApi.data, fakeApi.data.team.employee);

async function confirmEnrollment() {
  await screen.findByLabelText('QR code for your authenticator app');
  await fillField('6-digit code', FAKE_AUTHENTICATOR_CODE);
  await pressControl('Turn on');
  await screen.findByText(RECOVERY_CODE);
}

describe('at sign-in', () => {
  async function submitPassword() {
    await storeTenant();
    await renderApp();
    await submitCredentials();
  }

  test('a wrong code can be corrected without the password', async () => {
    enableSecondFactor();
    await submitPassword();
    await fillField('6-digit code', '000000');
    await pressControl('Verify');
    await screen.findByText('This code is wrong.');
    await fillField('6-digit code', '123 456');
    await pressControl('Verify');
    expect(await findActiveTab('Home')).toBeVisible();
  });

  test('going back discards the password', async () => {
    enableSecondFactor();
    await submitPassword();
    await pressControl('Back to sign-in');
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  });

  test('a required enrollment shows the recovery codes before Home, and does not store them', async () => {
    fakeApi.data.secondFactorRequirement = 'everyone';
    await submitPassword();
    await confirmEnrollment();
    await pressControl('I saved them');
    await findActiveTab('Home');
    expect(JSON.stringify([...secureItems]) + (await dumpAsyncStorage())).not.toContain(RECOVERY_CODE);
  });
});

describe('in Settings', () => {
  async function submitBothFactors(rowName: RegExp, submitLabel: string) {
    await renderApp({ as: 'employee', path: '/settings' });
    await pressControl(rowName);
    await fillField('Current password', FAKE_PASSWORD);
    await fillField('Code', FAKE_AUTHENTICATOR_CODE);
    await pressControl(submitLabel);
  }

  test('closing the recovery codes asks whether they are saved', async () => {
    await renderApp({ as: 'employee', path: '/settings' });
    await pressControl(/Two-step verification/);
    await fillField('Current password', FAKE_PASSWORD);
    await pressControl('Continue');
    await confirmEnrollment();
    await pressControl('Close');
    expect(screen.getByText('Have you saved the codes?')).toBeOnTheScreen();
  });

  test('both factors give new recovery codes', async () => {
    enableSecondFactor();
    await submitBothFactors(/Recovery codes/, 'Get new codes');
    expect(await screen.findByText(RECOVERY_CODE)).toBeOnTheScreen();
  });

  test('an optional second factor can be turned off', async () => {
    enableSecondFactor();
    await submitBothFactors(/Two-step verification/, 'Turn off');
    expect(await screen.findByText('Off')).toBeVisible();
  });

  test('moving a required second factor leads to sign-in', async () => {
    enableSecondFactor();
    fakeApi.data.secondFactorRequirement = 'everyone';
    await submitBothFactors(/Two-step verification/, 'Continue');
    expect(await screen.findByText('Sign in again to set up your new authenticator.')).toBeVisible();
  });
});
