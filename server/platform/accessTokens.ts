import { webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize';
import type { Role } from '@/domain/rules/permissions';
import { UnauthenticatedError } from './errors';

const ACCESS_TOKEN_LIFETIME_MS = 10 * 60_000;
const ALGORITHM = 'HS256';

export interface AccessTokenClaims {
  tenantId: string;
  workerId: string;
  sessionId: string;
  /** For display only. The server reads the role from the database on every request. */
  role: Role;
}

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

export async function verifyAccessToken(
  token: string,
  secret: string,
  now: Date,
): Promise<AccessTokenClaims> {
  const key = await importSigningKey(secret);
  try {
    const { payload } = await jwtVerify<AccessTokenClaims>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload;
  } catch {
    throw new UnauthenticatedError();
  }
}
