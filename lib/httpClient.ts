import { create as createAxios } from 'axios';
import { buildPath, type Route, type RouteInput, type RouteOutput } from '@/domain/api/route';
import { sessionRoutes } from '@/domain/api/sessions';
import { convertAxiosError, createSignedOutError, hasErrorStatus, isTransientError } from './apiError';
import { API_URL } from './apiUrl';
import { checkConnectivity } from './connectivity';
import { getTokens, isCookieSession, saveTokens } from './tokens';

const REQUEST_TIMEOUT_MS = 15_000;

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

httpClient.interceptors.request.use(
  (config) => {
    const tokens = getTokens();
    if (tokens) config.headers.setAuthorization(`Bearer ${tokens.accessToken}`, false);
    return config;
  },
  null,
  { synchronous: true },
);

httpClient.interceptors.response.use(null, (axiosError: unknown) => {
  const error = convertAxiosError(axiosError);
  if (isTransientError(error)) checkConnectivity();
  throw error;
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
  const config = { method: route.method, url, params: query, data: body, signal };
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

async function sendWithRefresh<R extends Route>(route: R, parts: RequestParts): Promise<RouteOutput<R>> {
  if (route.access === 'public') return sendRequest(route, parts);
  const session = requireSession();
  // A reloaded page has only the cookie.
  if (!getTokens()) await refreshTokens(session);
  const sentTokens = getTokens();
  try {
    return await sendRequest(route, parts, session);
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
    if (getTokens() === sentTokens) await refreshTokens(session);
    // The server answers 401 before it runs a handler, so a write is safe to send again.
    return sendRequest(route, parts, session);
  }
}

/** Calls a declared route, and rejects with an ApiError. A read is retried once, a write never. */
export async function callRoute<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
  try {
    return await sendWithRefresh(route, input);
  } catch (error) {
    if (route.method !== 'GET' || !isTransientError(error)) throw error;
    return sendWithRefresh(route, input);
  }
}
