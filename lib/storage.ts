import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key with this prefix is removed when a session ends. */
export const SESSION_KEY_PREFIX = 'orrery.session.';

export const STORAGE_KEYS = {
  installationId: 'orrery.installationId',
  tenant: 'orrery.tenant',
  pendingSignOut: 'orrery.pendingSignOut',
  isSharedDevice: 'orrery.isSharedDevice',
  lastActivityTime: `${SESSION_KEY_PREFIX}lastActivityTime`,
  worker: `${SESSION_KEY_PREFIX}worker`,
} as const;

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeSessionValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(SESSION_KEY_PREFIX)).map(removeStoredValue));
}
