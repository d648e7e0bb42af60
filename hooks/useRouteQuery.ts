import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';
import type { Page } from '@/domain/api/pagination';
import type { Route, RouteInput, RouteOutput } from '@/domain/api/route';
import { callRoute } from '@/lib/httpClient';
import { buildQueryKey } from '@/lib/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/readCache';
import { findReusablePage, removeDuplicateRows } from '@/lib/stalePages';

const PREFETCH_STALE_TIME_MS = 30_000;

type ReadRoute = Route & { method: 'GET' };
type PagedRoute = ReadRoute & { query: z.ZodObject; response: z.ZodType<Page<unknown>> };

export interface ReadOptions {
  /** Keeps the result in AsyncStorage for offline use. Never for pay, ratings, feedback, notes or analytics. */
  persist?: boolean;
  enabled?: boolean;
  /** Shows the result for the previous input while the next one loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  /** Applies while the app is in the foreground. A hidden screen stops after its next refetch. */
  refetchInterval?: number;
}

interface SharedQueryOptions extends Partial<typeof PERSISTED_QUERY_OPTIONS> {
  enabled: () => boolean;
  placeholderData?: typeof keepPreviousData;
}

/**
 * Screens stay mounted, so a hidden screen's queries are disabled, and refetch when it is shown again.
 * `enabled` is a function so that neither change renders the screen.
 */
function useSharedQueryOptions(
  queryKey: QueryKey,
  { persist, enabled = true, keepPrevious, ...timing }: ReadOptions,
): SharedQueryOptions {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() => {
    if (!enabled) return;
    const queryHash = hashKey(queryKey);
    void queryClient.refetchQueries(
      { predicate: (query) => query.queryHash === queryHash && query.isStaleByTime(timing.staleTime) },
      { cancelRefetch: false },
    );
  });
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);
  return {
    ...timing,
    ...(persist && PERSISTED_QUERY_OPTIONS),
    enabled: () => enabled && (navigation?.isFocused() ?? true),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useRouteQuery<R extends ReadRoute>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): UseQueryResult<RouteOutput<R>> {
  const queryKey = buildQueryKey(route, input);
  return useQuery<RouteOutput<R>>({
    ...useSharedQueryOptions(queryKey, options),
    queryKey,
    queryFn: () => callRoute(route, input),
  });
}

/** `data` is the first page's response, with the `items` of every loaded page. */
export type PagedQueryResult<Data> = UseInfiniteQueryResult<Data> & {
  /** For a list's `onEndReached`. It does nothing on the last page. */
  loadNextPage: () => void;
  queryKey: QueryKey;
  /** Requests one page, without caching it. */
  fetchPage: (cursor?: string | null) => Promise<Page<unknown>>;
};

interface PagedReadOptions<Data> extends ReadOptions {
  /** Combines the fields, other than `items`, that differ between pages. It must be a stable function. */
  mergeFields?: (pages: Data[]) => Partial<Data>;
}

function mergePages({ pages }: InfiniteData<Page<unknown>>): Page<unknown> {
  return {
    ...pages[0],
    items: removeDuplicateRows(pages).flatMap((page) => page.items),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  };
}

export function usePagedRouteQuery<R extends PagedRoute>(
  route: R,
  input: RouteInput<R> & { query: object },
  { mergeFields, ...options }: PagedReadOptions<RouteOutput<R>> = {},
): PagedQueryResult<RouteOutput<R>> {
  const select = useCallback(
    (data: InfiniteData<Page<unknown>>) => ({
      ...mergePages(data),
      ...mergeFields?.(data.pages as RouteOutput<R>[]),
    }),
    [mergeFields],
  );

  function fetchPage(cursor?: string | null): Promise<Page<unknown>> {
    return callRoute(route, { ...input, query: { ...input.query, cursor } }) as Promise<Page<unknown>>;
  }

  const queryKey = [...buildQueryKey(route, input), 'pages'];
  const result = useInfiniteQuery({
    ...useSharedQueryOptions(queryKey, options),
    queryKey,
    queryFn: ({ client, pageParam }) =>
      (pageParam && findReusablePage(client, queryKey, pageParam.pageIndex)) ?? fetchPage(pageParam?.cursor),
    initialPageParam: null as { cursor: string; pageIndex: number } | null,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor === null ? null : { cursor: nextCursor, pageIndex: pages.length },
    select,
  });

  async function loadNextPage(): Promise<void> {
    if (!result.hasNextPage) return;
    // Fetching a page would cancel a refetch in flight and leave the earlier pages stale.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    await result.fetchNextPage({ cancelRefetch: false });
  }

  return { ...(result as UseInfiniteQueryResult<RouteOutput<R>>), loadNextPage, queryKey, fetchPage };
}

/** Returns a function that loads what `useRouteQuery` will show for the same route and input. */
export function useRoutePrefetch<R extends ReadRoute>(
  route: R,
  { persist }: Pick<ReadOptions, 'persist'> = {},
): (input: RouteInput<R>) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (input) =>
      void queryClient.prefetchQuery({
        ...(persist && PERSISTED_QUERY_OPTIONS),
        queryKey: buildQueryKey(route, input),
        queryFn: () => callRoute(route, input),
        staleTime: PREFETCH_STALE_TIME_MS,
      }),
    [queryClient, route, persist],
  );
}
