import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/list/PagedList';
import { PersonRow } from '@/components/list/PersonRow';
import type { SwirlView } from '@/domain/api/swirl';
import { formatFullName } from '@/domain/rules/names';
import { useFocusAfterReplacement } from '@/hooks/useBrowserFocus';
import { describeOverlay, describeRingWorker, type RingEntry } from '@/utils/ringEntries';
import type { NodeActions } from './nodePress';
import { getRingKey } from './transitions';

interface ReportListProps {
  view: SwirlView;
  entries: RingEntry[];
  actions: NodeActions;
}

/** The ring as rows, with full names at the user's text size and a button for each gesture. */
export function ReportList({ view, entries, actions }: ReportListProps): ReactElement {
  const ringKey = getRingKey(view);
  const ref = useFocusAfterReplacement(ringKey);
  return (
    <View
      ref={ref}
      role="group"
      aria-label="Direct reports"
      tabIndex={-1}
      className="flex-1 rounded-card px-4 pb-2 web:-outline-offset-2 md:px-6"
    >
      <PagedList
        key={ringKey}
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
