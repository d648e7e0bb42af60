import { notifyManager, useQueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Becomes true once the first queries have loaded, for background loads that must not delay them. */
export function useIsFirstLoadComplete(): boolean {
  const queryClient = useQueryClient();
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => {
    if (isComplete) return;
    function handleCacheEvent(event: QueryCacheNotifyEvent): void {
      const hasLoaded = event.type === 'updated' && event.action.type === 'success';
      if (hasLoaded && queryClient.isFetching() === 0) setIsComplete(true);
    }
    return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(handleCacheEvent));
  }, [queryClient, isComplete]);
  return isComplete;
}
