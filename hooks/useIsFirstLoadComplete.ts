import { notifyManager, useQueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

/** Becomes true once the first queries have settled, for background loads that must not delay them. */
export function useIsFirstLoadComplete(): boolean {
  const queryClient = useQueryClient();
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => {
    if (isComplete) return;
    function handleCacheEvent(event: QueryCacheNotifyEvent): void {
      const hasSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      // As a transition, this update commits after the screen has rendered the queries' results.
      if (hasSettled && queryClient.isFetching() === 0) startTransition(() => setIsComplete(true));
    }
    return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(handleCacheEvent));
  }, [queryClient, isComplete]);
  return isComplete;
}
