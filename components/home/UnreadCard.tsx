import { Fragment, type ReactElement } from 'react';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { InboxItemIcon } from '@/components/inbox/InboxItemIcon';
import { ItemAge } from '@/components/inbox/ItemAge';
import { ListRow } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { useInboxSummary, useOpenInboxItem } from '@/hooks/inbox/items';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function UnreadCard(): ReactElement {
  const query = useInboxSummary();
  const openItem = useOpenInboxItem();
  const { openTab } = useAppNavigation();
  const segment = query.data?.latestUnread[0]?.category ?? 'notification';
  return (
    <SectionCard title="Unread" onViewAll={() => openTab('Inbox', { segment })} className="grow">
      <QueryContent query={query}>
        {({ latestUnread }) =>
          latestUnread.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="You are all caught up"
              message="New decisions, feedback and alerts appear here."
            />
          ) : (
            latestUnread.map((item) => (
              <Fragment key={item.id}>
                <Divider />
                <ListRow
                  title={item.title}
                  subtitle={item.body}
                  leading={<InboxItemIcon kind={item.kind} />}
                  trailing={<ItemAge createdAt={item.createdAt} />}
                  onPress={() => openItem(item)}
                />
              </Fragment>
            ))
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
