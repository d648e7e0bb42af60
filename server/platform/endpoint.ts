import type { Request, Response } from 'express';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import type { Access, ParsedRouteInput, Route, RouteOutput } from '@/domain/api/route';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { verifyAccessToken, type AccessTokenClaims } from './accessTokens';
import type { ViewerContext } from './context';
import { runInTransaction } from './database';
import { ApiError, ForbiddenError, RateLimitError } from './errors';
import { parseRouteInput } from './input';
import type { Services } from './services';
import { loadViewerContext, readAsViewer } from './viewer';

// Just under the app's 15 s timeout, so that the user learns that nothing was saved.
const STATEMENT_TIMEOUT_MS = 14_000;

export interface HttpContext {
  services: Services;
  request: Request;
  response: Response;
}

export interface Endpoint {
  route: Route;
  /** Resolves to the response body after the transaction has committed. */
  handleRequest(http: HttpContext): Promise<unknown>;
}

async function limitRequestRate({ requestLimiter }: Services, key: string): Promise<void> {
  await requestLimiter.consume(key).catch((refusal: RateLimiterRes) => {
    throw new RateLimitError(Math.ceil(refusal.msBeforeNext / 1000));
  });
}

async function authenticateRequest({ services, request }: HttpContext): Promise<AccessTokenClaims> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  try {
    return await verifyAccessToken(token, services.settings.TOKEN_SECRET, services.clock());
  } catch (error) {
    await limitRequestRate(services, `address:${request.ip}`);
    throw error;
  }
}

/**
 * Implements a route for a signed-in worker. The handler runs in the tenant's transaction, which is
 * read-only for GET. Throwing rolls it back. Returning an ApiError commits and then refuses, for
 * writes that must persist despite the error, such as a count of failed attempts.
 * A GET handler may run twice (see `readAsViewer`), so it must have no side effects.
 */
export function defineEndpoint<R extends Route & { access: Exclude<Access, 'public'> }>(
  route: R,
  handler: (
    context: ViewerContext,
    input: ParsedRouteInput<R>,
    http: HttpContext,
  ) => Promise<RouteOutput<R> | ApiError>,
): Endpoint {
  async function handleRequest(http: HttpContext): Promise<unknown> {
    const { services, request, response } = http;
    const claims = await authenticateRequest(http);
    response.locals.tenantId = claims.tenantId;
    await limitRequestRate(services, `worker:${claims.tenantId}:${claims.workerId}`);
    const runHandler = async (context: ViewerContext): Promise<unknown> => {
      if (!hasRoleAtLeast(context.viewer.role, route.access)) throw new ForbiddenError();
      const result = await handler(context, parseRouteInput(route, request), http);
      return result instanceof ApiError ? result : route.response?.parse(result);
    };
    const readOnly = route.method === 'GET';
    const options = { tenantId: claims.tenantId, readOnly, statementTimeoutMs: STATEMENT_TIMEOUT_MS };
    const outcome = await runInTransaction(services.pool, options, (db) =>
      readOnly
        ? readAsViewer({ services, db, claims }, runHandler)
        : loadViewerContext({ services, db, claims }).then(runHandler),
    );
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }
  return { route, handleRequest };
}

/** Implements a route that needs no token. The handler opens its own transactions with `runInTenant`. */
export function definePublicEndpoint<R extends Route & { access: 'public' }>(
  route: R,
  handler: (http: HttpContext, input: ParsedRouteInput<R>) => Promise<RouteOutput<R>>,
  { isRateLimited }: { isRateLimited: boolean } = { isRateLimited: true },
): Endpoint {
  async function handleRequest(http: HttpContext): Promise<unknown> {
    if (isRateLimited) await limitRequestRate(http.services, `address:${http.request.ip}`);
    const result = await handler(http, parseRouteInput(route, http.request));
    return route.response?.parse(result);
  }
  return { route, handleRequest };
}
