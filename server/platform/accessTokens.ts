import { webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize';
import { LRUCache } from 'lru-cache';
import type { Role } from '@/domain/rules/permissions';
import { MINUTE_MS, SECOND_MS } from './durations';
import { UnauthenticatedError } from './errors';

const ACCESS_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 5000;

export interface AccessTokenClaims {
  tenantId: string;
  workerId: string;
  sessionId: string;
  /** For display only. The server reads the role from the database on every request. */
  role: Role;
}

type VerifiedClaims = AccessTokenClaims & { exp: number };

const importSigningKey = memoize((secret: string) =>
  webcrypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signAccessToken(claims: AccessTokenClaims, secret: string, now: Date): Promise<string> {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await importSigningKey(secret));
}

// WebCrypto verifies on another thread, which takes as long as a query. Revocation is checked in the database.
const getVerifiedTokens = memoize(
  (_secret: string) => new LRUCache<string, VerifiedClaims>({ max: MAX_CACHED_TOKENS }),
);

export async function verifyAccessToken(
  token: string,
  secret: string,
  now: Date,
): Promise<AccessTokenClaims> {
  const verifiedTokens = getVerifiedTokens(secret);
  const cachedClaims = verifiedTokens.get(token);
  if (cachedClaims && now.getTime() < cachedClaims.exp * SECOND_MS) return cachedClaims;

  const key = await importSigningKey(secret);
  try {
    const { payload } = await jwtVerify<VerifiedClaims>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    verifiedTokens.set(token, payload);
    return payload;
  } catch {
    throw new UnauthenticatedError();
  }
}
