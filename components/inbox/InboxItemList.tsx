import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/query/QueryList';
import type { InboxItem } from '@/domain/api/inbox';
import { useInboxItems, useOpenInboxItem } from '@/hooks/inbox/items';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { InboxItemCard } from './InboxItemCard';
import type { InboxActions } from './useInboxActions';

const EMPTY_STATES = {
  notification: {
    icon: 'notifications-outline',
    title: 'No notifications',
    message: 'Decisions on your time off and new feedback arrive here.',
  },
  alert: {
    icon: 'alert-circle-outline',
    title: 'No alerts',
    message: 'You are told here when a balance runs low or something has waited too long.',
  },
} as const;

interface InboxItemListProps {
  category: keyof typeof EMPTY_STATES;
  openRequestId: string | undefined;
  actions: InboxActions;
  onOpenRequest: (requestId: string) => void;
}

export function InboxItemList({
  category,
  openRequestId,
  actions,
  onOpenRequest,
}: InboxItemListProps): ReactElement {
  const query = useInboxItems(category);
  const isOnline = useIsOnline();
  const navigateToSubject = useOpenInboxItem();
  const refetchVisibleQueries = useRefetchVisibleQueries();

  function openItem(item: InboxItem): void {
    const isAboutRequest = item.targetType === 'approval' || item.targetType === 'timeOffRequest';
    // Offline, only the subject's own screen has a stored copy of it.
    if (!isAboutRequest || !isOnline) return navigateToSubject(item);
    if (!item.read) void actions.markItemRead(item);
    onOpenRequest(item.targetId);
  }

  return (
    <QueryList
      query={query}
      separator="gap"
      getKey={({ id }) => id}
      empty={<EmptyState {...EMPTY_STATES[category]} />}
      onRefresh={refetchVisibleQueries}
      renderItem={(item) => (
        // The key keeps a recycled row from inheriting another item's swipe offset.
        <InboxItemCard
          key={item.id}
          item={item}
          isOpen={item.targetId === openRequestId}
          actions={actions}
          onOpen={() => openItem(item)}
        />
      )}
    />
  );
}
