import type { UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useEffect } from 'react';
import { holidayRoutes } from '@/domain/api/holidays';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { RouteOutput } from '@/domain/api/route';
import { timeOffRoutes, type TimeOffRequest } from '@/domain/api/timeOff';
import type { DateRange } from '@/domain/rules/timeOff';
import {
  usePagedRouteQuery,
  useRouteQuery,
  type PagedQueryResult,
  type ReadOptions,
} from '@/hooks/useRouteQuery';

const { listBalances, listRequests, getRequest, getTeamCalendar } = timeOffRoutes;

export type BalancesQuery = UseQueryResult<RouteOutput<typeof listBalances>>;
export type RequestsQuery = PagedQueryResult<RouteOutput<typeof listRequests>>;
export type TeamScope = 'direct' | 'all';
type TeamAbsences = RouteOutput<typeof getTeamCalendar>;

/** Without `workerId`, the viewer's own balances, which are the only ones kept for offline use. */
export function useBalances(year: number, workerId?: string, options?: ReadOptions): BalancesQuery {
  return useRouteQuery(
    listBalances,
    { query: { year, workerId, limit: MAX_PAGE_SIZE } },
    { ...options, persist: !workerId },
  );
}

/** Loads every page, since a calendar needs the whole year. `workerId` is as for `useBalances`. */
export function useRequests(year: number, workerId?: string, options?: ReadOptions): RequestsQuery {
  const query = usePagedRouteQuery(
    listRequests,
    { query: { year, workerId, limit: MAX_PAGE_SIZE } },
    { ...options, persist: !workerId },
  );
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);
  return query;
}

export function useOwnHolidays(year: number): UseQueryResult<RouteOutput<typeof holidayRoutes.listHolidays>> {
  return useRouteQuery(holidayRoutes.listHolidays, {
    query: { from: `${year}-01-01`, to: `${year}-12-31`, limit: MAX_PAGE_SIZE },
  });
}

export function useRequest(requestId: string | undefined): UseQueryResult<TimeOffRequest> {
  return useRouteQuery(getRequest, { params: { id: requestId ?? '' } }, { enabled: requestId !== undefined });
}

function mergeHolidays(pages: TeamAbsences[]): Pick<TeamAbsences, 'holidays'> {
  return {
    holidays: sortBy(
      uniqBy(
        pages.flatMap((page) => page.holidays),
        'id',
      ),
      'date',
    ),
  };
}

/** For managers and admins only. */
export function useTeamAbsences(
  { startDate, endDate }: DateRange,
  scope: TeamScope,
  limit?: number,
): PagedQueryResult<TeamAbsences> {
  return usePagedRouteQuery(
    getTeamCalendar,
    { query: { from: startDate, to: endDate, scope, limit } },
    { mergeFields: mergeHolidays },
  );
}
