import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { checkConnectivity } from '@/lib/connectivity';

/** Returns an `onRefresh` handler. Unlike a query's own `refetch`, it resolves at once when offline. */
export function useRefetchVisibleQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => {
    checkConnectivity();
    return queryClient.refetchQueries({ type: 'active' });
  }, [queryClient]);
}
