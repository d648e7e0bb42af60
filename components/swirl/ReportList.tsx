import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/list/PagedList';
import { PersonRow } from '@/components/list/PersonRow';
import { formatFullName } from '@/domain/rules/names';
import { describeOverlay, describeRingWorker, type RingEntry } from '@/utils/ringEntries';
import type { NodeActions } from './nodePress';

/** The ring as rows, with full names at the user's text size and a button for each gesture. */
export function ReportList({
  entries,
  actions,
}: {
  entries: RingEntry[];
  actions: NodeActions;
}): ReactElement {
  return (
    <View className="flex-1 px-4 pb-2 md:px-6">
      <PagedList
        items={entries}
        getKey={({ worker }) => worker.id}
        empty={<EmptyState icon="people-outline" title="No direct reports" />}
        renderItem={(entry) => (
          <PersonRow
            person={entry.worker}
            subtitle={[describeRingWorker(entry.worker).join(' · '), ...describeOverlay(entry)].join('\n')}
            highlighted={Boolean(entry.matches?.count)}
            onPress={() => actions.onCenter(entry.worker.id)}
            actions={
              <IconButton
                icon="person-circle-outline"
                label={`Profile of ${formatFullName(entry.worker)}`}
                color="muted"
                onPress={() => actions.onOpenProfile(entry.worker.id)}
              />
            }
          />
        )}
      />
    </View>
  );
}
