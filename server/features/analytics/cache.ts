import { LRUCache } from 'lru-cache';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { ParsedRouteInput, Route, RouteOutput } from '@/domain/api/route';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';

const MAX_CACHED_CHARACTERS = 8_000_000;

const results = new LRUCache<string, object>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: (result, key) => key.length + JSON.stringify(result).length,
});

/**
 * Reuses the result for `keyParts` until the tenant's data version or the date changes. The version
 * comes from the request's own snapshot, so no server returns a stale result. Time off and feedback
 * do not increment it: see `loadCachedByActivity`. Callers must not mutate the result.
 */
export async function loadCached<Result extends object>(
  { tenantId, tenantState, today, viewer }: ViewerContext,
  keyParts: unknown[],
  loadResult: () => Promise<Result>,
): Promise<Result> {
  const { dataVersion } = await tenantState;
  const scope = viewer.role === 'admin' ? [viewer.role] : [viewer.role, viewer.path];
  const key = JSON.stringify([tenantId, dataVersion, today, scope, keyParts]);
  const cachedResult = results.get(key);
  if (cachedResult) return cachedResult as Result;
  const result = await loadResult();
  results.set(key, result);
  return result;
}

/** `loadCached` for a result that also depends on time off requests or feedback. */
export async function loadCachedByActivity<Result extends object>(
  context: ViewerContext,
  keyParts: unknown[],
  loadResult: () => Promise<Result>,
): Promise<Result> {
  const activityVersion = await context.db.queryOptionalRow(
    sql`SELECT transaction_id FROM activity_versions WHERE tenant_id = ${context.tenantId}`,
  );
  // Admins share a scope, but none of them may read all feedback about themselves.
  return loadCached(context, [activityVersion, context.viewer.id, context.timeZone, keyParts], loadResult);
}

/** Implements a route whose whole response is cached by its query string. */
export function defineCachedEndpoint<
  R extends Route & { access: 'manager'; query: z.ZodObject; params?: never },
>(
  route: R,
  loadResponse: (
    context: ViewerContext,
    query: ParsedRouteInput<R>['query'],
  ) => Promise<RouteOutput<R> & object>,
): Endpoint {
  return defineEndpoint(route, (context, { query }) =>
    loadCached(context, [route.path, query], () => loadResponse(context, query)),
  );
}
