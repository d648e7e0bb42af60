import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import type { Page } from '@/domain/api/pagination';
import { findPagedQuery, findStalePageIndex, markQueryVirtualized, replacePage } from '@/lib/stalePages';
import { useIsOnline } from './useIsOnline';
import type { PagedQueryResult } from './useRouteQuery';

// The first visible row is rounded down to a multiple of this, so that scrolling seldom renders the list.
const ROW_INDEX_STEP = 10;
// The rows around it that are kept fresh: a tall viewport, and a margin on both sides.
const FRESH_ROW_COUNTS = { before: 15, after: 45 };

/** Refetches the stale pages near a list's viewport. Returns the setter for the first visible row's index. */
export function useStalePageRefetch(query: PagedQueryResult<Page<unknown>>): (rowIndex: number) => void {
  const queryClient = useQueryClient();
  const cachedQuery = findPagedQuery(queryClient, query.queryKey);
  const isOnline = useIsOnline();
  const [firstRow, setFirstRow] = useState(0);
  useEffect(() => {
    if (cachedQuery) markQueryVirtualized(cachedQuery);
  }, [cachedQuery]);

  // `query` does not change when a stale page is replaced by the same rows.
  const subscribe = useCallback(
    (listener: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  const state = useSyncExternalStore(subscribe, () => cachedQuery?.state);
  const canRefetch = isOnline && state?.status === 'success' && state.fetchStatus === 'idle';
  const stalePageIndex = findStalePageIndex(
    state?.data?.pages ?? [],
    firstRow - FRESH_ROW_COUNTS.before,
    firstRow + FRESH_ROW_COUNTS.after,
  );

  const refetchPage = useEffectEvent(async (pageIndex: number) => {
    if (!cachedQuery || !state?.data) return;
    try {
      const page = await query.fetchPage(state.data.pages[pageIndex - 1]?.nextCursor);
      // After a write or another fetch the response may be outdated, and the effect runs again.
      if (cachedQuery.state === state)
        cachedQuery.setState({ data: replacePage(state.data, pageIndex, page) });
    } catch (error) {
      if (cachedQuery.state === state) cachedQuery.setState({ status: 'error', error: error as Error });
    }
  });
  useEffect(() => {
    if (canRefetch && stalePageIndex !== undefined) void refetchPage(stalePageIndex);
  }, [canRefetch, stalePageIndex, state]);

  return (rowIndex) => setFirstRow(rowIndex - (rowIndex % ROW_INDEX_STEP));
}
