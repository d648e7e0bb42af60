import type { Route } from '@/domain/api/route';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';

/** Returns the function that sends the write. An admin's write can change what any screen shows. */
export function useAdminWrite<R extends Route>(route: R): RouteMutation<R>['mutateAsync'] {
  return useRouteMutation(route, { invalidates: 'all' }).mutateAsync;
}
