import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';

const SWIPE_THRESHOLD = 96;

interface SwipeableRowProps {
  actionLabel: string;
  actionIcon: IconName;
  /** The row stays open until the promise resolves. */
  onSwipe: () => Promise<unknown>;
  /** Controls must ignore presses while `isSwiping`, because a browser ends a mouse drag with a click. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A card that runs a write when it is swiped to either side. */
export function SwipeableRow({
  actionLabel,
  actionIcon,
  onSwipe,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const isOnline = useIsOnline();

  function renderAction(alignmentClass: string): ReactElement {
    return (
      <View aria-hidden className={`flex-1 flex-row items-center gap-2 bg-primary px-5 ${alignmentClass}`}>
        <Icon name={actionIcon} color="card" />
        <AppText variant="label" color="card">
          {actionLabel}
        </AppText>
      </View>
    );
  }

  async function runAction(): Promise<void> {
    await onSwipe();
    swipeableRef.current?.close();
  }

  return (
    <View className="overflow-hidden rounded-control">
      <Swipeable
        ref={swipeableRef}
        enabled={isOnline}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        renderLeftActions={() => renderAction('justify-start')}
        renderRightActions={() => renderAction('justify-end')}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableOpen={() => void runAction()}
        onSwipeableClose={() => setIsSwiping(false)}
      >
        {children(isSwiping)}
      </Swipeable>
    </View>
  );
}
