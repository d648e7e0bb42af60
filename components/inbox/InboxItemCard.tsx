import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { InboxItem } from '@/domain/api/inbox';
import { useIsOnline } from '@/hooks/useIsOnline';
import { InboxItemIcon } from './InboxItemIcon';
import { ItemAge } from './ItemAge';
import { SwipeableRow } from './SwipeableRow';
import type { InboxActions } from './useInboxActions';

interface InboxItemCardProps {
  item: InboxItem;
  isOpen: boolean;
  actions: InboxActions;
  onOpen: () => void;
}

export function InboxItemCard({ item, isOpen, actions, onOpen }: InboxItemCardProps): ReactElement {
  const isOnline = useIsOnline();
  const surfaceClasses = `${item.read ? 'bg-card' : 'bg-primary-tint'} ${isOpen ? 'border-primary' : 'border-border'}`;
  return (
    <SwipeableRow actionLabel="Dismiss" actionIcon="close" onSwipe={() => actions.dismissItem(item)}>
      {(isSwiping) => (
        <View className={`flex-row rounded-control border ${surfaceClasses}`}>
          <Touchable
            selected={isOpen}
            disabled={isSwiping}
            onPress={onOpen}
            className="min-h-[88px] flex-1 flex-row items-center gap-3 rounded-control py-3 pl-4 web:-outline-offset-2"
          >
            <InboxItemIcon kind={item.kind} />
            <View className="flex-1">
              <AppText variant="rowTitle">{item.title}</AppText>
              <AppText variant="caption">{item.body}</AppText>
              <ItemAge createdAt={item.createdAt} unread={!item.read} />
            </View>
          </Touchable>
          <View className="px-1">
            <IconButton
              icon="close"
              color="muted"
              label={`Dismiss: ${item.title}`}
              disabled={!isOnline || isSwiping}
              ignoresSecondTap
              onPress={() => actions.dismissItem(item)}
              className="web:-outline-offset-2"
            />
            {!item.read && (
              <IconButton
                icon="mail-open-outline"
                color="muted"
                label={`Mark read: ${item.title}`}
                disabled={!isOnline || isSwiping}
                onPress={() => actions.markItemRead(item)}
                className="web:-outline-offset-2"
              />
            )}
          </View>
        </View>
      )}
    </SwipeableRow>
  );
}
