import { useQueryClient } from '@tanstack/react-query';
import { inboxRoutes, type NotificationPreference } from '@/domain/api/inbox';
import type { Page } from '@/domain/api/pagination';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';
import { getErrorMessage } from '@/lib/apiError';
import { buildQueryKey } from '@/lib/queryClient';
import { showToast } from '@/utils/toast';

/** Saves a preference and puts the result in the cache, so that its switch holds until the refetch. */
export function useUpdatePreference(): RouteMutation<typeof inboxRoutes.updatePreference> {
  const queryClient = useQueryClient();
  return useRouteMutation(inboxRoutes.updatePreference, {
    invalidates: [inboxRoutes.listPreferences],
    onSuccess: (saved) =>
      queryClient.setQueriesData<Page<NotificationPreference>>(
        { queryKey: buildQueryKey(inboxRoutes.listPreferences) },
        (page) =>
          page && {
            ...page,
            items: page.items.map((item) => (item.category === saved.category ? saved : item)),
          },
      ),
    onError: (error) =>
      showToast('Your choice was not saved', { tone: 'error', detail: getErrorMessage(error) }),
  });
}
