import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function AttentionScreen({ navigation }: StackScreenProps<'Attention'>): ReactElement {
  return <Screen title="Needs attention" onBack={navigation.goBack} />;
}
