import { FAKE_PASSWORD } from '@/test/support/fakeApi/data';
import { fakeApi } from './network';
import { fillField, pressControl } from './renderApp';

/** Submits the Sign-in form as the employee. */
export async function submitCredentials(password = FAKE_PASSWORD) {
  await fillField('Work email', fakeApi.data.team.employee.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}
