import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { PushChannelContext } from '@/context/PushChannelContext';
import { approvalRoutes } from '@/domain/api/approvals';
import { inboxRoutes, type InboxItem } from '@/domain/api/inbox';
import { timeOffRoutes } from '@/domain/api/timeOff';
import { INBOX_POLLING, INBOX_READ_ROUTES, useOpenInboxItem } from '@/hooks/inbox/items';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { invalidateRoutes } from '@/lib/queryClient';
import { showToast } from '@/utils/toast';

const NEWEST_ITEMS_INPUT = { query: { limit: 10 } };
/** A new item may report a change to what these routes return. */
const SUBJECT_READ_ROUTES = [
  timeOffRoutes.listBalances,
  timeOffRoutes.listRequests,
  timeOffRoutes.getRequest,
  timeOffRoutes.getTeamCalendar,
  approvalRoutes.getApproval,
];

/** Calls `onArrival` with the unread items that arrive after the session's first load, newest first. */
function useItemArrivals(onArrival: (items: InboxItem[]) => void): void {
  const items = useRouteQuery(inboxRoutes.listInboxItems, NEWEST_ITEMS_INPUT, INBOX_POLLING).data?.items;
  const history = useRef<{ baselineTime: string; seenIds: Set<string> }>(null);
  const reportArrival = useEffectEvent(onArrival);

  useEffect(() => {
    if (!items) return;
    history.current ??= {
      baselineTime: items[0]?.createdAt ?? '',
      seenIds: new Set(items.map(({ id }) => id)),
    };
    const { baselineTime, seenIds } = history.current;
    // Dismissing an item brings an older, unseen one into the page.
    const newItems = items.filter(
      ({ id, read, createdAt }) => !read && !seenIds.has(id) && createdAt >= baselineTime,
    );
    for (const { id } of items) seenIds.add(id);
    if (newItems.length > 0) reportArrival(newItems);
  }, [items]);
}

/** Refetches the inbox on a push message, and shows the in-app banner for new items. */
export function InboxSync(): null {
  const queryClient = useQueryClient();
  const pushChannel = useContext(PushChannelContext);
  const preferences = useRouteQuery(inboxRoutes.listPreferences, {}).data?.items;
  const openItem = useOpenInboxItem();

  useEffect(
    () => pushChannel?.onMessage(() => invalidateRoutes(queryClient, INBOX_READ_ROUTES)),
    [pushChannel, queryClient],
  );

  useItemArrivals((items) => {
    invalidateRoutes(queryClient, [...INBOX_READ_ROUTES, ...SUBJECT_READ_ROUTES]);
    const [newestItem, ...otherItems] = items.filter((item) =>
      preferences?.some(({ category, pushEnabled }) => category === item.category && pushEnabled),
    );
    if (!newestItem) return;
    showToast(newestItem.title, {
      tone: 'info',
      detail:
        otherItems.length > 0
          ? `${newestItem.body}\nand ${otherItems.length} more in your Inbox`
          : newestItem.body,
      action: { label: 'Open', onPress: () => openItem(newestItem) },
    });
  });

  return null;
}
