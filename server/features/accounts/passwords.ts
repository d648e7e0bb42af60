import { hash, verify } from '@node-rs/argon2';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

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
