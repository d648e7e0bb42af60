import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TimeOffScreen(): ReactElement {
  return <Screen title="Time Off" />;
}
