import uuid from 'react-native-uuid';
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from './storage';

/** Identifies this installation across sessions. It is not a secret. */
export async function getInstallationId(): Promise<string> {
  const storedId = await readStoredValue<string>(STORAGE_KEYS.installationId);
  if (storedId) return storedId;
  const installationId = uuid.v4();
  await writeStoredValue(STORAGE_KEYS.installationId, installationId);
  return installationId;
}
