import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { WorkerTimeOff } from '@/components/timeOff/WorkerTimeOff';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { Worker } from '@/domain/api/workers';
import { canAddNote } from '@/domain/rules/notes';
import { canReadProfile, overseesWorker, type Relation } from '@/domain/rules/permissions';
import { WorkerFeedback } from './WorkerFeedback';
import { WorkerNotes } from './WorkerNotes';

const TABS = [
  { value: 'feedback', label: 'Feedback', isAllowed: canReadProfile },
  { value: 'notes', label: 'My Notes', isAllowed: canAddNote },
  { value: 'time-off', label: 'Time Off', isAllowed: overseesWorker },
] as const;

export type ProfileTab = (typeof TABS)[number]['value'];

interface ProfileTabsProps {
  worker: Worker;
  relation: Relation;
  /** From the address. A tab that is unknown or not allowed gives Feedback. */
  requestedTab: string | undefined;
  onSelectTab: (tab: ProfileTab) => void;
}

export function ProfileTabs({ worker, relation, requestedTab, onSelectTab }: ProfileTabsProps): ReactElement {
  const allowedTabs = TABS.filter(({ isAllowed }) => isAllowed(relation));
  const activeTab = allowedTabs.find(({ value }) => value === requestedTab)?.value ?? 'feedback';
  return (
    <Card padded={false} className="grow">
      <View className="px-5 pt-2">
        <UnderlineTabs
          label="Profile sections"
          options={allowedTabs}
          value={activeTab}
          onChange={onSelectTab}
        />
      </View>
      <View className="grow gap-3 p-5 pt-4">
        {activeTab === 'feedback' && <WorkerFeedback worker={worker} relation={relation} />}
        {activeTab === 'notes' && <WorkerNotes worker={worker} />}
        {activeTab === 'time-off' && <WorkerTimeOff workerId={worker.id} />}
      </View>
    </Card>
  );
}
