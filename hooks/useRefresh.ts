import { useState } from 'react';

export type RefreshHandler = () => Promise<unknown>;

interface Refresh {
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** Tracks only refreshes that the user started, so that a background refetch shows no spinner. */
export function useRefresh(onRefresh: RefreshHandler | undefined): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    if (!onRefresh) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
