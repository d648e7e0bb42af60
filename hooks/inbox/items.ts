import { useLinkTo } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { approvalRoutes } from '@/domain/api/approvals';
import {
  inboxRoutes,
  type InboxItem,
  type InboxSummary,
  type NotificationCategory,
} from '@/domain/api/inbox';
import type { Page } from '@/domain/api/pagination';
import { buildTargetPath } from '@/domain/rules/inbox';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';
import {
  usePagedRouteQuery,
  useRouteQuery,
  type PagedQueryResult,
  type ReadOptions,
} from '@/hooks/useRouteQuery';
import { buildQueryKey, invalidateRoutes, updateCachedItems } from '@/lib/queryClient';

const { getInboxSummary, listInboxItems, markInboxRead, updateInboxItem } = inboxRoutes;

export const INBOX_POLLING = { refetchInterval: 60_000 };
export const INBOX_READ_ROUTES = [getInboxSummary, listInboxItems, approvalRoutes.listApprovals];

export function useInboxSummary(): UseQueryResult<InboxSummary> {
  return useRouteQuery(getInboxSummary, {}, { ...INBOX_POLLING, persist: true });
}

/** Notifications and alerts count while they are unread, and approvals until they are decided. */
export function useInboxCounts(): Record<NotificationCategory, number> {
  const { data } = useInboxSummary();
  return { notification: 0, alert: 0, ...data?.unreadCounts, approval: data?.pendingApprovals.count ?? 0 };
}

export function useInboxItems(
  category: NotificationCategory,
  options: ReadOptions = INBOX_POLLING,
): PagedQueryResult<Page<InboxItem>> {
  return usePagedRouteQuery(listInboxItems, { query: { category } }, { ...options, persist: true });
}

export function useUpdateInboxItem(): RouteMutation<typeof updateInboxItem> {
  const queryClient = useQueryClient();
  const invalidateLists = (): void => invalidateRoutes(queryClient, [listInboxItems]);
  return useRouteMutation(updateInboxItem, {
    invalidates: [getInboxSummary],
    onError: invalidateLists,
    // The row is updated in the cache, which saves a refetch.
    onSuccess(savedItem, { body }) {
      updateCachedItems<InboxItem>(queryClient, listInboxItems, (items) =>
        items.map((item) => (item.id === savedItem.id ? savedItem : item)).filter((item) => !item.dismissed),
      );
      // A restored row is no longer in the cache, and a fetch in flight may predate the write.
      const isListFetching = queryClient.isFetching({ queryKey: buildQueryKey(listInboxItems) }) > 0;
      if (body.dismissed === false || isListFetching) invalidateLists();
    },
  });
}

export function useMarkInboxRead(): RouteMutation<typeof markInboxRead> {
  return useRouteMutation(markInboxRead, { invalidates: INBOX_READ_ROUTES });
}

/** Returns a function that marks an item read, when online, and navigates to its subject. */
export function useOpenInboxItem(): (item: InboxItem) => void {
  const linkTo = useLinkTo();
  const isOnline = useIsOnline();
  const updateItem = useUpdateInboxItem();
  return (item) => {
    if (!item.read && isOnline) updateItem.mutate({ params: { id: item.id }, body: { read: true } });
    linkTo(buildTargetPath(item));
  };
}
