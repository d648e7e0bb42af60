import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Decorative: put the count in the label of the control that holds the badge. */
export function CountBadge({ count, className = '' }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`min-w-[1.125rem] items-center rounded-full bg-danger-fill px-1 ${className}`}
    >
      <AppText variant="captionStrong" color="onFill" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
