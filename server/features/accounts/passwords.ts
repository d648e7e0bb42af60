import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import range from 'lodash/range';
import { RuleError } from '@/server/platform/errors';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

/** Few listed passwords reach the minimum length, so two in a row ("password123456789") are refused too. */
export function assertUncommonPassword(password: string, field: string): void {
  const text = password.toLowerCase();
  const isCommonPair = range(1, text.length).some(
    (index) => COMMON_PASSWORDS.has(text.slice(0, index)) && COMMON_PASSWORDS.has(text.slice(index)),
  );
  if (COMMON_PASSWORDS.has(text) || isCommonPair) {
    throw new RuleError(
      'common_password',
      'This password is too easy to guess. Try four unrelated words.',
      field,
    );
  }
}

/** Passwords are normalized to NFC, because keyboards differ in how they encode an accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal who has an account. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}
