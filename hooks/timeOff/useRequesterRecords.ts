import type { UseQueryResult } from '@tanstack/react-query';
import type { RequesterRecords } from '@/domain/rules/requestPreview';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import { useBalances, useOwnHolidays, useRequests, type BalancesQuery, type RequestsQuery } from './queries';

interface YearQueries {
  balances: BalancesQuery;
  requests: RequestsQuery;
  holidays: ReturnType<typeof useOwnHolidays>;
}

interface RequesterRecordsResult {
  /** What has loaded so far. */
  records: RequesterRecords;
  /** The first query that has no data yet. Undefined once `records` is complete. */
  pendingQuery: UseQueryResult<unknown> | undefined;
}

function useYearQueries(year: number): YearQueries {
  return { balances: useBalances(year), requests: useRequests(year), holidays: useOwnHolidays(year) };
}

/** The viewer's balances, requests and holidays of two years, which may be the same. */
export function useRequesterRecords(firstYear: number, secondYear: number): RequesterRecordsResult {
  const today = useToday();
  const { hireDate } = useSignedInWorker();
  const firstYearQueries = useYearQueries(firstYear);
  const secondYearQueries = useYearQueries(secondYear);
  const years = firstYear === secondYear ? [firstYearQueries] : [firstYearQueries, secondYearQueries];
  return {
    records: {
      today,
      hireDate,
      balances: years.flatMap(({ balances }) => balances.data?.items ?? []),
      requests: years.flatMap(({ requests }) => requests.data?.items ?? []),
      holidays: years.flatMap(({ holidays }) => holidays.data?.items ?? []),
    },
    pendingQuery: years
      .flatMap(({ balances, requests, holidays }) => [balances, requests, holidays])
      .find((query) => query.data === undefined),
  };
}
