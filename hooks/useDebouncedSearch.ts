import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useState } from 'react';

const DEBOUNCE_MS = 200;

/**
 * Calls `onSearch` with the trimmed `text` once typing pauses, and at once when it is cleared.
 * Returns true while a call is pending.
 */
export function useDebouncedSearch(text: string, onSearch: (query: string) => void): boolean {
  const query = text.trim();
  const [reportedQuery, setReportedQuery] = useState(query);
  const reportQuery = useEffectEvent(() => {
    setReportedQuery(query);
    onSearch(query);
  });

  useEffect(() => {
    if (query === reportedQuery) return undefined;
    const reportQueryDebounced = debounce(() => reportQuery(), query ? DEBOUNCE_MS : 0);
    reportQueryDebounced();
    return reportQueryDebounced.cancel;
  }, [query, reportedQuery]);

  return query !== reportedQuery;
}
