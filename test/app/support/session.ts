import AsyncStorage from '@react-native-async-storage/async-storage';
import { tenantRoutes } from '@/domain/api/tenants';
import { STORAGE_KEYS, writeStoredValue } from '@/lib/storage';
import { saveTokens } from '@/lib/tokens';
import { selectTenant, signIn } from '@/store/session';
import { FAKE_PASSWORD, type TeamMember } from '@/test/support/fakeApi/data';
import { createSession } from '@/test/support/fakeApi/handlers/sessions';
import { fakeApi } from './network';

export function storeTenant() {
  return selectTenant(tenantRoutes.findTenant.response.parse(fakeApi.data.tenant));
}

/** Leaves in storage what an earlier launch of the app would have left after a sign-in. */
export async function storeSession(member: TeamMember) {
  const tokens = createSession(fakeApi.data, fakeApi.data.team[member]);
  const authorization = `Bearer ${tokens.accessToken}`;
  const { body: worker } = await fakeApi.handleRequest({ method: 'GET', url: '/me', authorization });
  await Promise.all([storeTenant(), saveTokens(tokens), writeStoredValue(STORAGE_KEYS.worker, worker)]);
}

/** Signs in without the screens. */
export async function signInAs(member: TeamMember) {
  const { tenant, team } = fakeApi.data;
  await storeTenant();
  await signIn({ tenantCode: tenant.code, email: team[member].email, password: FAKE_PASSWORD });
}

export function expireAccessTokens() {
  for (const session of fakeApi.data.sessions) session.accessToken = null;
}

/** Every key and value in AsyncStorage, as one string. */
export async function dumpAsyncStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
