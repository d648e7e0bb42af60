import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Route, RouteInput, RouteOutput } from '@/domain/api/route';
import { callRoute } from '@/lib/httpClient';
import { invalidateRoutes } from '@/lib/queryClient';

export type RouteMutation<R extends Route> = UseMutationResult<RouteOutput<R>, Error, RouteInput<R>>;

interface WriteOptions<R extends Route> extends Pick<
  UseMutationOptions<RouteOutput<R>, Error, RouteInput<R>>,
  'onMutate' | 'onSuccess' | 'onError'
> {
  /** The read routes whose results the write may change. */
  invalidates: readonly Route[] | 'all';
}

/** A write that is sent at once, and is never queued or retried. */
export function useRouteMutation<R extends Route>(
  route: R,
  { invalidates, ...callbacks }: WriteOptions<R>,
): RouteMutation<R> {
  const queryClient = useQueryClient();

  function invalidateReads(): void {
    if (invalidates === 'all') void queryClient.invalidateQueries();
    else invalidateRoutes(queryClient, invalidates);
  }

  return useMutation({
    ...callbacks,
    mutationFn: (input: RouteInput<R>) => callRoute(route, input),
    // Also after a failure: a refusal suggests stale data, and a write that timed out may have committed.
    onSettled: invalidateReads,
  });
}
