import type { UseQueryResult } from '@tanstack/react-query';
import {
  analyticsRoutes,
  type CompensationPanel,
  type TalentPanel,
  type WorkforcePanel,
} from '@/domain/api/analytics';
import type {
  CompensationListFilters,
  ListSort,
  PanelFilters,
  TalentListFilters,
  WorkforceListFilters,
} from '@/domain/api/analyticsFilters';
import type { RouteOutput } from '@/domain/api/route';
import type { AnalyticsParams } from '@/types/analytics';
import { useIsOnline } from './useIsOnline';
import { usePagedRouteQuery, useRouteQuery, type PagedQueryResult } from './useRouteQuery';

type AnalyticsRoutes = typeof analyticsRoutes;
type ListQuery<Name extends keyof AnalyticsRoutes> = PagedQueryResult<RouteOutput<AnalyticsRoutes[Name]>>;

export interface PanelQueries {
  workforce: UseQueryResult<WorkforcePanel>;
  compensation: UseQueryResult<CompensationPanel>;
  talent: UseQueryResult<TalentPanel>;
}

/** Only the query of `panel` is enabled. */
export function usePanelQueries({ panel, currency, ...filters }: AnalyticsParams): PanelQueries {
  // Offline, the previous figures would stay under the new filters indefinitely.
  const keepPrevious = useIsOnline();
  return {
    workforce: useRouteQuery(
      analyticsRoutes.getWorkforcePanel,
      { query: filters },
      { keepPrevious, enabled: panel === 'workforce' },
    ),
    compensation: useRouteQuery(
      analyticsRoutes.getCompensationPanel,
      { query: { ...filters, currency } },
      { keepPrevious, enabled: panel === 'compensation' },
    ),
    talent: useRouteQuery(
      analyticsRoutes.getTalentPanel,
      { query: filters },
      { keepPrevious, enabled: panel === 'talent' },
    ),
  };
}

export function useTalentPanel(filters: PanelFilters): UseQueryResult<TalentPanel> {
  return useRouteQuery(analyticsRoutes.getTalentPanel, { query: filters });
}

export function useWorkforceWorkers(filters: WorkforceListFilters): ListQuery<'listWorkforceWorkers'> {
  return usePagedRouteQuery(analyticsRoutes.listWorkforceWorkers, { query: filters });
}

export function useOpenPositions(filters: PanelFilters): ListQuery<'listOpenPositions'> {
  return usePagedRouteQuery(analyticsRoutes.listOpenPositions, { query: filters });
}

export function useCompensationWorkers(
  filters: CompensationListFilters,
  sort: ListSort,
): ListQuery<'listCompensationWorkers'> {
  return usePagedRouteQuery(analyticsRoutes.listCompensationWorkers, { query: { ...filters, ...sort } });
}

export function useTalentWorkers(filters: TalentListFilters): ListQuery<'listTalentWorkers'> {
  return usePagedRouteQuery(analyticsRoutes.listTalentWorkers, { query: filters });
}

export function useOrgUnitOptions(searchText: string): ListQuery<'listOrgUnitOptions'> {
  return usePagedRouteQuery(
    analyticsRoutes.listOrgUnitOptions,
    { query: { q: searchText || undefined } },
    { keepPrevious: true },
  );
}
