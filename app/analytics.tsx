import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function AnalyticsScreen(): ReactElement {
  return <Screen title="Analytics" />;
}
