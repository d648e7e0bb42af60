import type { UseQueryResult } from '@tanstack/react-query';
import {
  analyticsRoutes,
  type CompensationPanel,
  type TalentPanel,
  type WorkforcePanel,
} from '@/domain/api/analytics';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { AnalyticsParams } from '@/types/analytics';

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
