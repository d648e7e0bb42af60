import * as SecureStore from 'expo-secure-store';
import { jwtDecode } from 'jwt-decode';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Tokens } from '@/domain/api/sessions';
import type { Role } from '@/domain/rules/permissions';

const TOKENS_KEY = 'orrery.tokens';

export const tokenStore = createStore<{ tokens: Tokens | null }>(() => ({ tokens: null }));

/** A browser has no secure store: its access token stays in memory, its refresh token in an HttpOnly cookie. */
export function isCookieSession(): boolean {
  return Platform.OS === 'web';
}

export function getTokens(): Tokens | null {
  return tokenStore.getState().tokens;
}

export async function restoreTokens(): Promise<void> {
  if (isCookieSession()) return;
  const json = await SecureStore.getItemAsync(TOKENS_KEY);
  tokenStore.setState({ tokens: json === null ? null : (JSON.parse(json) as Tokens) });
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  tokenStore.setState({ tokens });
  if (isCookieSession()) return;
  await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
    // A refresh may complete just after the device locks, and a backup must not carry the tokens.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearTokens(): Promise<void> {
  tokenStore.setState({ tokens: null });
  if (!isCookieSession()) await SecureStore.deleteItemAsync(TOKENS_KEY);
}

/** Does not verify the signature, so the result is for display only. */
export function decodeAccessToken(accessToken: string): { role: Role; expiresAt: Date } {
  const { role, exp } = jwtDecode<{ role: Role; exp: number }>(accessToken);
  return { role, expiresAt: new Date(exp * 1000) };
}
