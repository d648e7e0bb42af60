import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function TimeOffRequestScreen({ navigation }: StackScreenProps<'TimeOffRequest'>): ReactElement {
  return <Screen title="Request time off" onBack={navigation.goBack} />;
}
