import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function WorkerProfileScreen({ navigation }: StackScreenProps<'WorkerProfile'>): ReactElement {
  return <Screen title="Profile" onBack={navigation.goBack} />;
}
