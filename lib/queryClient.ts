import { MutationCache, QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@/domain/api/pagination';
import type { Route } from '@/domain/api/route';
import { sessionRoutes } from '@/domain/api/sessions';
import { hasErrorStatus } from './apiError';

/** Without `input`, the key matches every query of the route. */
export function buildQueryKey(route: Route, input?: object): unknown[] {
  return input ? [route.path, input] : [route.path];
}

export function invalidateRoutes(queryClient: QueryClient, routes: readonly Route[]): void {
  for (const route of routes) void queryClient.invalidateQueries({ queryKey: buildQueryKey(route) });
}

/** Applies `updateItems` to each loaded page of the route's paged queries. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  route: Route,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: [...buildQueryKey(route, {}), 'pages'] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

export function createQueryClient(): QueryClient {
  function refetchRoleIfForbidden(error: Error): void {
    if (!hasErrorStatus(error, 403)) return;
    void queryClient.invalidateQueries({ queryKey: buildQueryKey(sessionRoutes.getSignedInWorker) });
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.queryKey[0] === sessionRoutes.getSignedInWorker.path) return;
        // What the viewer may no longer read must not stay on screen or in storage.
        if (hasErrorStatus(error, 403, 404)) query.setState({ data: undefined });
        refetchRoleIfForbidden(error);
      },
    }),
    mutationCache: new MutationCache({ onError: refetchRoleIfForbidden }),
    defaultOptions: {
      // `callRoute` has already retried a failed read.
      queries: { retry: false },
      // The default mode would queue an offline write and send it later.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
