import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { DeferredLibrariesContext } from '@/context/DeferredLibrariesContext';
import { useIsFirstLoadComplete } from '@/hooks/useIsFirstLoadComplete';
import { useIsOnline } from '@/hooks/useIsOnline';

const preloadFunctions: ((queryClient: QueryClient) => Promise<void>)[] = [];

interface LazyScreenOptions {
  /** Loads the code in the background after sign-in, for a screen that must open offline. */
  preload?: boolean;
  /** Shown while the code downloads. */
  title?: string;
}

/**
 * Loads a screen's code when it first opens. React.lazy caches a failed download until the page reloads,
 * whereas a query offers Retry and resumes when the connection returns.
 */
export function createLazyScreen<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  { preload = false, title }: LazyScreenOptions = {},
): ComponentType<Props> {
  const options = {
    queryKey: ['screen', uniqueId()],
    queryFn: () => Promise.all([loadComponent(), import('@/lib/deferredLibraries')]),
    staleTime: Infinity,
    gcTime: Infinity,
    // A device has the code in its bundle, and needs no connection.
    networkMode: 'offlineFirst',
  } as const;
  if (preload) preloadFunctions.push((queryClient) => queryClient.prefetchQuery(options));

  return function LazyScreen(props: Props): ReactElement {
    const query = useQuery(options);
    if (query.data) {
      const [Component, libraries] = query.data;
      return (
        <DeferredLibrariesContext value={libraries}>
          <Component {...props} />
        </DeferredLibrariesContext>
      );
    }
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  };
}

export function useScreenPreloading(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFirstLoadComplete = useIsFirstLoadComplete();
  useEffect(() => {
    if (!isOnline || !isFirstLoadComplete) return;
    for (const preloadScreen of preloadFunctions) void preloadScreen(queryClient);
  }, [queryClient, isOnline, isFirstLoadComplete]);
}
