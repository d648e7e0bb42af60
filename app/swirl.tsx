import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function SwirlScreen(): ReactElement {
  return <Screen title="Org Swirl" />;
}
