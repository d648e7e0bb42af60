import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function InboxScreen(): ReactElement {
  return <Screen title="Inbox" />;
}
