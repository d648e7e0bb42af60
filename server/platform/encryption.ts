// Secrets that the server must read back are stored as: key id, IV, authentication tag, ciphertext.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import memoize from 'lodash/memoize';
import { RuleError, UnavailableError } from './errors';
import type { Settings } from './settings';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const KEY_ID_LENGTH = 8;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const TAG_OFFSET = KEY_ID_LENGTH + IV_LENGTH;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_LENGTH;

const deriveKey = memoize((keyMaterial: string) => ({
  id: Buffer.from(hkdfSync('sha256', keyMaterial, '', 'orrery key id', KEY_ID_LENGTH)),
  bytes: Buffer.from(hkdfSync('sha256', keyMaterial, '', 'orrery stored secrets', KEY_LENGTH)),
}));

export function isEncryptionAvailable(settings: Settings): boolean {
  return settings.ENCRYPTION_KEYS.length > 0;
}

/** `ownerId` is authenticated with the secret, so that a value copied to another row does not decrypt. */
export function encryptSecret(settings: Settings, secret: string, ownerId: string): Buffer {
  const [key] = settings.ENCRYPTION_KEYS.map(deriveKey);
  if (!key) {
    throw new RuleError(
      'encryption_unavailable',
      "This is not available until the server's operator sets ENCRYPTION_KEYS.",
    );
  }
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key.bytes, iv).setAAD(Buffer.from(ownerId));
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([key.id, iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptSecret(settings: Settings, encrypted: Buffer, ownerId: string): string {
  const keyId = encrypted.subarray(0, KEY_ID_LENGTH);
  const key = settings.ENCRYPTION_KEYS.map(deriveKey).find(({ id }) => id.equals(keyId));
  if (!key) {
    throw new UnavailableError(
      "A stored secret cannot be read until the server's operator restores its key to ENCRYPTION_KEYS.",
    );
  }
  const iv = encrypted.subarray(KEY_ID_LENGTH, TAG_OFFSET);
  const decipher = createDecipheriv(ALGORITHM, key.bytes, iv, { authTagLength: TAG_LENGTH })
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(encrypted.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
  return Buffer.concat([decipher.update(encrypted.subarray(CIPHERTEXT_OFFSET)), decipher.final()]).toString();
}
