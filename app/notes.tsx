import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function NotesScreen({ navigation }: StackScreenProps<'Notes'>): ReactElement {
  return <Screen title="My Notes" onBack={navigation.goBack} />;
}
