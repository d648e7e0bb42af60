import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function TeamCalendarScreen({ navigation }: StackScreenProps<'TeamCalendar'>): ReactElement {
  return <Screen title="Team calendar" onBack={navigation.goBack} />;
}
