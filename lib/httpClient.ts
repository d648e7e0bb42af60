import { create as createAxios, isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { buildPath, type Route, type RouteInput, type RouteOutput } from '@/domain/api/route';
import { sessionRoutes } from '@/domain/api/sessions';
import { convertAxiosError, createSignedOutError, hasErrorStatus, isTransientError } from './apiError';
import { API_URL } from './apiUrl';
import { checkConnectivity } from './connectivity';
import { getTokens, isCookieSession, saveTokens } from './tokens';

const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A 401 refreshes the tokens and repeats the request once. */
    refreshOnUnauthorized?: boolean;
  }
}

interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export const httpClient = createAxios({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  withCredentials: isCookieSession(),
  transitional: { clarifyTimeoutError: true },
});

interface HttpSession {
  abortController: AbortController;
  pendingRefresh: Promise<void> | null;
  onExpiry: () => void;
}

let currentSession: HttpSession | null = null;

/** Allows calls that need a token. `onExpiry` runs when the server refuses the refresh token. */
export function openHttpSession(onExpiry: () => void): void {
  currentSession = { abortController: new AbortController(), pendingRefresh: null, onExpiry };
}

/** Rejects the session's calls in flight, so that no response outlives it. */
export function closeHttpSession(): void {
  currentSession?.abortController.abort();
  currentSession = null;
}

function requireSession(): HttpSession {
  if (!currentSession) throw createSignedOutError();
  return currentSession;
}

async function sendRequest<R extends Route>(
  route: R,
  { params, query, body }: RequestParts,
  session?: HttpSession,
): Promise<RouteOutput<R>> {
  const url = buildPath(route, params);
  const signal = session?.abortController.signal;
  const refreshOnUnauthorized = route.access !== 'public';
  const config = { method: route.method, url, params: query, data: body, signal, refreshOnUnauthorized };
  return (await httpClient.request<RouteOutput<R>>(config)).data;
}

async function rotateTokens(session: HttpSession): Promise<void> {
  try {
    const body = { refreshToken: getTokens()?.refreshToken };
    await saveTokens(await sendRequest(sessionRoutes.refreshTokens, { body }, session));
  } catch (error) {
    if (session === currentSession && hasErrorStatus(error, 401)) session.onExpiry();
    throw error;
  } finally {
    session.pendingRefresh = null;
  }
}

/** Concurrent callers share one request. */
export async function refreshTokens(session: HttpSession = requireSession()): Promise<void> {
  session.pendingRefresh ??= rotateTokens(session);
  await session.pendingRefresh;
}

function getAuthorizationHeader(): string | undefined {
  const tokens = getTokens();
  return tokens ? `Bearer ${tokens.accessToken}` : undefined;
}

function addBearerToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const header = getAuthorizationHeader();
  if (header) config.headers.setAuthorization(header, false);
  return config;
}

async function repeatWithFreshToken(config: InternalAxiosRequestConfig): Promise<unknown> {
  const isTokenCurrent = config.headers.Authorization === getAuthorizationHeader();
  if (isTokenCurrent) await refreshTokens();
  config.headers.delete('Authorization');
  // The server answers 401 before it runs a handler, so a write is safe to send again.
  return httpClient.request({ ...config, refreshOnUnauthorized: false });
}

function handleRequestError(axiosError: unknown): Promise<unknown> {
  const error = convertAxiosError(axiosError);
  const config = isAxiosError(axiosError) ? axiosError.config : undefined;
  if (config?.refreshOnUnauthorized && hasErrorStatus(error, 401)) return repeatWithFreshToken(config);
  if (isTransientError(error)) checkConnectivity();
  throw error;
}

httpClient.interceptors.request.use(addBearerToken, null, { synchronous: true });
httpClient.interceptors.response.use(null, handleRequestError);

async function sendInSession<R extends Route>(route: R, parts: RequestParts): Promise<RouteOutput<R>> {
  if (route.access === 'public') return sendRequest(route, parts);
  const session = requireSession();
  // A reloaded page has only the cookie.
  if (!getTokens()) await refreshTokens(session);
  return sendRequest(route, parts, session);
}

/** Calls a declared route, and rejects with an ApiError. A read is retried once, a write never. */
export async function callRoute<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
  try {
    return await sendInSession(route, input);
  } catch (error) {
    if (route.method !== 'GET' || !isTransientError(error)) throw error;
    return sendInSession(route, input);
  }
}
