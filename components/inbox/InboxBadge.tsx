import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, SIZE_LIMITED_CAPTION_PROPS } from '@/components/AppText';
import { useInboxCounts } from '@/hooks/inbox/items';

const MAX_SHOWN_COUNT = 99;

export function InboxBadge(): ReactElement | null {
  const { notification, alert, approval } = useInboxCounts();
  const count = notification + alert + approval;
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${count} waiting`}
      className="min-w-[18px] items-center rounded-full bg-danger-fill px-1"
    >
      <AppText {...SIZE_LIMITED_CAPTION_PROPS} aria-hidden variant="captionStrong" color="onFill">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
