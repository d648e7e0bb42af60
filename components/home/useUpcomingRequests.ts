import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/api/pagination';
import { timeOffRoutes, type TimeOffRequest } from '@/domain/api/timeOff';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';

const NEWEST_REQUESTS_INPUT = { query: { limit: 100 } };

interface UpcomingRequests {
  query: UseQueryResult<Page<TimeOffRequest>>;
  /** The viewer's pending requests and the approved ones that have not ended, earliest first. */
  requests: TimeOffRequest[];
}

export function useUpcomingRequests(): UpcomingRequests {
  const today = useToday();
  const query = useRouteQuery(timeOffRoutes.listRequests, NEWEST_REQUESTS_INPUT, { persist: true });
  const requests = (query.data?.items ?? [])
    .filter(({ status, endDate }) => status === 'pending' || (status === 'approved' && endDate >= today))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  return { query, requests };
}
