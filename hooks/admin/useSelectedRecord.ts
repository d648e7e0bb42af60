import type { UseQueryResult } from '@tanstack/react-query';
import type { idParams } from '@/domain/api/fields';
import type { Route, RouteInput, RouteOutput } from '@/domain/api/route';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { NEW_RECORD_ID, useAdminLocation } from './useAdminLocation';

/** Reads the record whose id is in the address. */
export function useSelectedRecord<R extends Route & { method: 'GET'; params: typeof idParams }>(
  route: R,
): UseQueryResult<RouteOutput<R>> {
  const { selectedId = NEW_RECORD_ID } = useAdminLocation();
  const input = { params: { id: selectedId } } as RouteInput<R>;
  return useRouteQuery(route, input, { enabled: selectedId !== NEW_RECORD_ID });
}
