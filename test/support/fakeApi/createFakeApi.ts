import { getSuccessStatus, type Route } from '@/domain/api/route';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { ApiError, ForbiddenError, NotFoundError } from '@/server/platform/errors';
import { parseRouteInput } from '@/server/platform/input';
import { createFakeData } from './data';
import { defineHandler } from './handler';
import { authenticateToken } from './handlers/sessions';
import { featureHandlers } from './registry';

export interface FakeRequest {
  method: string;
  /** Relative to `/api`, with the query string. */
  url: string;
  authorization?: string;
  body?: unknown;
}

/** Returns the path parameters, or undefined when the request is for another route. */
export function matchRoute(route: Route, { method, url }: FakeRequest) {
  const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/?]+)')}(\\?|$)`);
  const match = route.method === method ? pattern.exec(url) : null;
  if (!match) return undefined;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}

/** An in-memory API that takes parsing, access levels and status codes from the route declarations. */
export function createFakeApi(clock = () => new Date()) {
  const data = createFakeData();
  const handlers = [...featureHandlers];

  function authorizeRequest(route: Route, request: FakeRequest) {
    if (route.access === 'public') return {};
    const identity = authenticateToken(data, 'accessToken', request.authorization?.replace('Bearer ', ''));
    if (!hasRoleAtLeast(identity.viewer.role, route.access)) throw new ForbiddenError();
    return identity;
  }

  async function runHandler(request: FakeRequest) {
    const handler = handlers.find(({ route }) => matchRoute(route, request));
    if (!handler) throw new NotFoundError(`The fake API has no handler for ${request.method} ${request.url}`);
    const { route, handle } = handler;
    const today = getDateInTimeZone(clock(), data.tenant.timeZone);
    const context = { data, today, ...authorizeRequest(route, request) };
    const query = Object.fromEntries(new URLSearchParams(request.url.split('?')[1]));
    const input = parseRouteInput(route, { params: matchRoute(route, request), query, body: request.body });
    const result = await handle(context, input);
    return { status: getSuccessStatus(route), body: route.response?.parse(result) };
  }

  async function handleRequest(request: FakeRequest) {
    try {
      return await runHandler(request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return {
        status: error.status,
        body: { code: error.code, message: error.message, fields: error.fields },
      };
    }
  }

  /** Replaces or adds the handler of one route. */
  const setHandler: (...parameters: Parameters<typeof defineHandler>) => void = (route, handle) => {
    handlers.unshift(defineHandler(route, handle));
  };

  return { data, handleRequest, setHandler };
}
