import type { Request, Response } from 'express';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import type { Access, ParsedRouteInput, Route, RouteOutput } from '@/domain/api/route';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { verifyAccessToken, type AccessTokenClaims } from './accessTokens';
import type { ViewerContext } from './context';
import { ApiError, ForbiddenError, RateLimitError } from './errors';
import { parseRouteInput } from './input';
import type { Services } from './services';
import { runAsViewer } from './viewer';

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
 * The viewer is confirmed when the first query resolves, so do nothing outside the database before that.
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
    const outcome = await runAsViewer(
      { services, claims, readOnly: route.method === 'GET' },
      async (context) => {
        if (!hasRoleAtLeast(context.viewer.role, route.access)) throw new ForbiddenError();
        const result = await handler(context, parseRouteInput(route, request), http);
        return result instanceof ApiError ? result : route.response?.parse(result);
      },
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
