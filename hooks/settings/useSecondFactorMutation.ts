import type { Route } from '@/domain/api/route';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { sessionRoutes } from '@/domain/api/sessions';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';

export function useSecondFactorMutation<R extends Route>(route: R): RouteMutation<R> {
  return useRouteMutation(route, {
    invalidates: [
      secondFactorRoutes.getSecondFactorStatus,
      sessionRoutes.getSignedInWorker,
      sessionRoutes.listOwnSessions,
    ],
  });
}
