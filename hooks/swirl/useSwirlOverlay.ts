import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { lensRoutes, type BranchMatches, type LensView } from '@/domain/api/lenses';
import type { SwirlView } from '@/domain/api/swirl';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { buildRingEntries, type RingEntry } from '@/utils/ringEntries';
import type { SwirlMode } from './useSwirlMode';

const BRANCH_ROUTES = {
  workforce: lensRoutes.getWorkforceBranches,
  compensation: lensRoutes.getCompensationBranches,
  talent: lensRoutes.getTalentBranches,
};

export interface SwirlOverlay {
  isCenterHighlighted: boolean;
  entries: RingEntry[];
  lensQuery: UseQueryResult<LensView>;
  matchesQuery: UseQueryResult<BranchMatches>;
}

/** Loads what a lens or a highlight adds to the workers of `view`. These results stay in memory. */
export function useSwirlOverlay(view: SwirlView | undefined, { lens, highlight }: SwirlMode): SwirlOverlay {
  const ringPage = { centerId: view?.center?.id, page: view?.page };
  const lensQuery = useRouteQuery(
    lensRoutes.getLens,
    { params: { lens: lens ?? 'away' }, query: ringPage },
    { enabled: Boolean(view && lens) },
  );
  const matchesQuery = useRouteQuery(
    BRANCH_ROUTES[highlight?.panel ?? 'workforce'],
    { query: { ...highlight?.filters, ...ringPage } },
    { enabled: Boolean(view && highlight) },
  );
  const entries = useMemo(
    () =>
      buildRingEntries(view?.items ?? [], {
        lensNodes: lens ? (lensQuery.data?.nodes ?? []) : undefined,
        matchNodes: highlight ? (matchesQuery.data?.nodes ?? []) : undefined,
      }),
    [view, lens, lensQuery.data, highlight, matchesQuery.data],
  );
  return {
    isCenterHighlighted: Boolean(highlight && matchesQuery.data?.isCenterMatch),
    entries,
    lensQuery,
    matchesQuery,
  };
}
