import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { AuthoredFeedback } from '@/components/profile/AuthoredFeedback';
import { AuthoredNotes } from '@/components/profile/AuthoredNotes';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { StackScreenProps } from '@/types/navigation';

const TAB_OPTIONS = [
  { value: 'notes', label: 'Private notes' },
  { value: 'feedback', label: 'Feedback I gave' },
];

export function NotesScreen({ navigation, route }: StackScreenProps<'Notes'>): ReactElement {
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const activeTab = route.params?.tab === 'feedback' ? 'feedback' : 'notes';
  const AuthoredList = activeTab === 'notes' ? AuthoredNotes : AuthoredFeedback;
  return (
    <Screen
      title="My Notes"
      titleAccessory={
        <SegmentedControl
          label="What I wrote"
          options={TAB_OPTIONS}
          value={activeTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
      scroll={false}
      onBack={navigation.goBack}
      onRefresh={refetchVisibleQueries}
    >
      <AuthoredList onRefresh={refetchVisibleQueries} />
    </Screen>
  );
}
