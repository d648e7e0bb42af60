import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useClockValue } from '@/hooks/useToday';
import { formatRelativeTime } from '@/utils/formatTimes';

interface ItemAgeProps {
  createdAt: string;
  /** Adds a dot. */
  unread?: boolean;
}

export function ItemAge({ createdAt, unread }: ItemAgeProps): ReactElement {
  const age = useClockValue((now) => formatRelativeTime(createdAt, now));
  return (
    <View className="flex-row items-center gap-1.5">
      {unread && <View role="img" aria-label="Unread" className="h-2 w-2 rounded-full bg-primary" />}
      <AppText variant="caption">{age}</AppText>
    </View>
  );
}
