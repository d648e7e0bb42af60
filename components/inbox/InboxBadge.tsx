import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { useInboxCounts } from '@/hooks/inbox';

export function InboxBadge(): ReactElement | null {
  const { notification, alert, approval } = useInboxCounts();
  const count = notification + alert + approval;
  if (count === 0) return null;
  return (
    <View role="img" aria-label={`${count} waiting`}>
      <CountBadge count={count} />
    </View>
  );
}
