import type { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { create } from 'zustand';
import type { RouteInput, RouteOutput } from '@/domain/api/route';
import { sessionRoutes, type SignedInWorker, type Tokens } from '@/domain/api/sessions';
import type { PublicTenant } from '@/domain/api/tenants';
import { callRoute, closeHttpSession, openHttpSession } from '@/lib/httpClient';
import { createQueryClient } from '@/lib/queryClient';
import { openReadCache } from '@/lib/readCache';
import { revokePendingSession, revokeSession } from '@/lib/sessionRevocation';
import {
  readStoredValue,
  removeSessionValues,
  removeStoredValue,
  STORAGE_KEYS,
  writeStoredValue,
} from '@/lib/storage';
import { clearTokens, getTokens, isCookieSession, restoreTokens, saveTokens } from '@/lib/tokens';
import { resetSessionScopedStores } from './sessionScopedStore';
import { getRemainingIdleMs, restoreSharedDeviceSetting, saveActivityTime } from './sharedDevice';

/** Sign-in explains each reason other than 'requested'. */
export type SignOutReason = 'requested' | 'expired' | 'idle' | 'passwordSet' | 'secondFactorRemoved';

interface SessionState {
  tenant: PublicTenant | null;
  worker: SignedInWorker | null;
  /** False for a session restored from storage, until the server has accepted it. */
  isVerified: boolean;
  signOutReason: SignOutReason | null;
  /** Replaced when a session ends, so that a late callback cannot write into the next user's cache. */
  queryClient: QueryClient;
}

type Credentials = Omit<RouteInput<typeof sessionRoutes.signIn>['body'], 'deviceName' | 'useCookie'>;

export const useSessionStore = create<SessionState>(() => ({
  tenant: null,
  worker: null,
  isVerified: false,
  signOutReason: null,
  queryClient: createQueryClient(),
}));

let closeReadCache: (() => void) | null = null;

/** Removes everything of the user from memory and storage. It needs no connection. */
async function wipeSession(signOutReason: SignOutReason | null): Promise<void> {
  const { queryClient } = useSessionStore.getState();
  closeHttpSession();
  closeReadCache?.();
  closeReadCache = null;
  useSessionStore.setState({
    worker: null,
    isVerified: false,
    signOutReason,
    queryClient: createQueryClient(),
  });
  queryClient.clear();
  resetSessionScopedStores();
  await Promise.all([clearTokens(), removeSessionValues()]);
}

function expireSession(): void {
  void wipeSession('expired');
}

async function activateSession(worker: SignedInWorker, isVerified: boolean): Promise<void> {
  const queryClient = createQueryClient();
  closeReadCache = await openReadCache(queryClient, worker);
  useSessionStore.setState({ worker, isVerified, signOutReason: null, queryClient });
}

/** Resumes the stored session without a request, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  try {
    const tenant = await readStoredValue<PublicTenant>(STORAGE_KEYS.tenant);
    useSessionStore.setState({ tenant });
    await restoreSharedDeviceSetting();
    const worker = await readStoredValue<SignedInWorker>(STORAGE_KEYS.worker);
    // The iOS keychain outlives an uninstall, so a first launch may find tokens to clear.
    if (!worker) return await wipeSession(null);
    await restoreTokens();
    if ((await getRemainingIdleMs()) === 0) {
      void revokeSession(getTokens());
      return await wipeSession('idle');
    }
    openHttpSession(expireSession);
    await activateSession(worker, false);
  } catch {
    // Unreadable storage must not keep the app from starting.
    await wipeSession('expired');
  }
}

export async function startSession({ accessToken, refreshToken }: Tokens): Promise<void> {
  // A sign-in response may also hold recovery codes, which must not be stored.
  const tokens = { accessToken, refreshToken };
  try {
    // The new cookie has replaced any that was waiting to be revoked.
    await Promise.all([saveTokens(tokens), removeStoredValue(STORAGE_KEYS.pendingSignOut)]);
    openHttpSession(expireSession);
    const worker = await callRoute(sessionRoutes.getSignedInWorker, {});
    await Promise.all([saveActivityTime(), writeStoredValue(STORAGE_KEYS.worker, worker)]);
    await activateSession(worker, true);
  } catch (error) {
    void revokeSession(tokens);
    await wipeSession(null);
    throw error;
  }
}

/** Verifies `credentials`. The app stays signed out until the response is passed to `startSession`. */
export async function requestTokens(
  credentials: Credentials,
): Promise<RouteOutput<typeof sessionRoutes.signIn>> {
  useSessionStore.setState({ signOutReason: null });
  await revokePendingSession();
  // The server names a browser by its User-Agent header.
  const deviceName = isCookieSession() ? undefined : Constants.deviceName;
  const body = { ...credentials, deviceName, useCookie: isCookieSession() };
  const response = await callRoute(sessionRoutes.signIn, { body });
  // The cookie is revoked at the next launch if the page closes while it shows the recovery codes.
  if (response.recoveryCodes && isCookieSession()) await writeStoredValue(STORAGE_KEYS.pendingSignOut, true);
  return response;
}

export async function signIn(credentials: Credentials): Promise<void> {
  await startSession(await requestTokens(credentials));
}

/** Wipes the device at once, and tells the server in the background. */
export async function signOut(reason: SignOutReason = 'requested'): Promise<void> {
  const tokens = getTokens();
  if (tokens || useSessionStore.getState().worker) void revokeSession(tokens);
  await wipeSession(reason);
}

/** Stores the server's current record of the signed-in worker and their tenant. */
export async function updateSignedInWorker(worker: SignedInWorker): Promise<void> {
  if (useSessionStore.getState().worker?.id !== worker.id) return;
  useSessionStore.setState({ worker, isVerified: true });
  await Promise.all([writeStoredValue(STORAGE_KEYS.worker, worker), selectTenant(worker.tenant)]);
}

export async function selectTenant(tenant: PublicTenant): Promise<void> {
  useSessionStore.setState({ tenant });
  await writeStoredValue(STORAGE_KEYS.tenant, tenant);
}

/** Signs out and returns to Tenant entry. */
export async function clearTenant(): Promise<void> {
  useSessionStore.setState({ tenant: null });
  await Promise.all([signOut(), removeStoredValue(STORAGE_KEYS.tenant)]);
}
