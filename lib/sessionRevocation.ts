import { sessionRoutes, type Tokens } from '@/domain/api/sessions';
import { hasErrorStatus } from './apiError';
import { callRoute, httpClient } from './httpClient';
import { readStoredValue, removeStoredValue, STORAGE_KEYS, writeStoredValue } from './storage';
import { isCookieSession } from './tokens';

// Revocations run in sequence, and sign-in waits for them, because their responses rewrite the cookie.
let lastRevocation: Promise<void> = Promise.resolve();

/** Resolves to false when the session may still be valid on the server. */
async function sendSignOut(refreshToken?: string): Promise<boolean> {
  try {
    // The access token may have expired, or been lost in a page reload.
    const { accessToken } = await callRoute(sessionRoutes.refreshTokens, { body: { refreshToken } });
    const headers = { Authorization: `Bearer ${accessToken}` };
    await httpClient.post(sessionRoutes.signOut.path, undefined, { headers });
    return true;
  } catch (error) {
    return hasErrorStatus(error, 401);
  }
}

/** Revokes the cookie of an earlier sign-out that did not reach the server, if there is one. */
export function revokePendingSession(): Promise<void> {
  lastRevocation = lastRevocation.then(async () => {
    const isPending = await readStoredValue<boolean>(STORAGE_KEYS.pendingSignOut);
    if (isPending && (await sendSignOut())) await removeStoredValue(STORAGE_KEYS.pendingSignOut);
  });
  return lastRevocation;
}

/**
 * Ends the session on the server. A device that is offline only discards its tokens. A page cannot delete
 * an HttpOnly cookie, so it records the sign-out for `revokePendingSession`.
 */
export async function revokeSession(tokens: Tokens | null): Promise<void> {
  if (isCookieSession()) {
    await writeStoredValue(STORAGE_KEYS.pendingSignOut, true);
    await revokePendingSession();
  } else {
    await sendSignOut(tokens?.refreshToken);
  }
}
