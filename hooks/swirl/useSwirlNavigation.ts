import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { SWIRL_TRANSITION_MS, TENANT_CENTER } from '@/constants/swirl';
import { idField } from '@/domain/api/fields';
import { swirlRoutes, type SwirlQuery, type SwirlView } from '@/domain/api/swirl';
import { countRingPages } from '@/domain/rules/swirl';
import { useRoutePrefetch, useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { hasErrorStatus } from '@/lib/apiError';
import { pushParam } from '@/lib/paramHistory';
import { buildQueryKey } from '@/lib/queryClient';
import type { TabScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

/** An undefined `centerId` stands for the tenant. */
export type CenterHandler = (centerId: string | undefined) => void;

interface SwirlNavigation {
  query: UseQueryResult<SwirlView>;
  /** The previous view stays until the next one has loaded. */
  view: SwirlView | undefined;
  /** The requested page, which may be ahead of the page of `view`. */
  page: number;
  homeId: string | undefined;
  isAtHome: boolean;
  setCenter: CenterHandler;
  setPage: (page: number) => void;
}

function getCachedView(queryClient: QueryClient, query: SwirlQuery): SwirlView | undefined {
  return queryClient.getQueryData(buildQueryKey(swirlRoutes.getSwirlView, { query }));
}

/** Going up from `view` opens the page that holds the branch from which the user came. */
function buildRingQuery(queryClient: QueryClient, centerId?: string, view?: SwirlView): SwirlQuery {
  const firstPageQuery = { centerId, page: 1 };
  const chainIds = view?.center ? [undefined, ...view.managers.map(({ id }) => id), view.center.id] : [];
  const reportId = chainIds.includes(centerId) ? chainIds[chainIds.indexOf(centerId) + 1] : undefined;
  const isOnFirstPage = getCachedView(queryClient, firstPageQuery)?.items.some(({ id }) => id === reportId);
  return isOnFirstPage ? firstPageQuery : { ...firstPageQuery, reportId };
}

function useNeighborPrefetch(view: SwirlView | undefined): void {
  const queryClient = useQueryClient();
  // Only visited rings are persisted: their neighbors would evict everything else from the offline cache.
  const prefetchView = useRoutePrefetch(swirlRoutes.getSwirlView);
  useEffect(() => {
    if (!view) return undefined;
    const timeout = setTimeout(() => {
      const adjacentPages = [view.page - 1, view.page + 1].filter(
        (page) => page >= 1 && page <= countRingPages(view.total),
      );
      const queries = [
        ...(view.center ? [buildRingQuery(queryClient, view.managers.at(-1)?.id, view)] : []),
        ...adjacentPages.map((page) => ({ centerId: view.center?.id, page })),
        ...view.items.map(({ id }) => ({ centerId: id, page: 1 })),
      ];
      for (const query of queries) if (!getCachedView(queryClient, query)) prefetchView({ query });
    }, SWIRL_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [view, queryClient, prefetchView]);
}

/** Keeps the center in the address, and loads its view on `date`, or today. */
export function useSwirlNavigation(
  { route, navigation }: TabScreenProps<'Swirl'>,
  date: string | undefined,
): SwirlNavigation {
  const viewer = useSignedInWorker();
  // The first admin is in no ring until they are placed in an org unit.
  const homeId = viewer.orgUnitId ? viewer.id : undefined;
  const centerParam = route.params?.center;
  const centerId =
    centerParam === TENANT_CENTER ? undefined : (idField.safeParse(centerParam).data ?? homeId);

  const queryClient = useQueryClient();
  const [ringQuery, setRingQuery] = useState<SwirlQuery>({ centerId, page: 1 });
  const query = useRouteQuery(
    swirlRoutes.getSwirlView,
    { query: { ...ringQuery, date } },
    { persist: !date, keepPrevious: true },
  );
  const view = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  if (ringQuery.centerId !== centerId) setRingQuery(buildRingQuery(queryClient, centerId, view));
  useNeighborPrefetch(date ? undefined : view);

  const isCenterMissing = centerId !== undefined && hasErrorStatus(query.error, 422);
  useEffect(() => {
    if (!isCenterMissing) return;
    showToast('That worker is not in the org chart', { tone: 'info' });
    navigation.setParams({ center: TENANT_CENTER });
  }, [isCenterMissing, navigation]);

  const setCenter = useCallback<CenterHandler>(
    (nextCenterId) => navigation.dispatch(pushParam('center', nextCenterId ?? TENANT_CENTER)),
    [navigation],
  );

  return {
    query,
    view,
    page: view && !query.isPlaceholderData ? view.page : ringQuery.page,
    homeId,
    isAtHome: centerId === homeId,
    setCenter,
    setPage: (page) => setRingQuery({ centerId, page }),
  };
}
