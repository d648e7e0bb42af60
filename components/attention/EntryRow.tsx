import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/PersonRow';
import { Pill } from '@/components/Pill';
import type { AttentionEntry } from '@/domain/api/attention';
import { formatFullName } from '@/domain/rules/names';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { formatMoney } from '@/utils/formatNumbers';

// With less room for the worker, the buttons wrap below.
const MIN_WORKER_WIDTH = 300;

export type EditorName = 'feedback' | 'note';

interface EntryRowProps {
  entry: AttentionEntry;
  onOpenEditor: (editorName: EditorName) => void;
}

function describePay({ baseSalary, currency, costToMidpoint }: AttentionEntry): string | undefined {
  if (!baseSalary || !currency) return undefined;
  const salary = formatMoney(baseSalary, currency);
  return costToMidpoint ? `${salary} · ${formatMoney(costToMidpoint, currency)} to the midpoint` : salary;
}

export function EntryRow({ entry, onOpenEditor }: EntryRowProps): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  const isOnline = useIsOnline();
  const isViewer = useSignedInWorker().id === entry.id;
  const flexBasis = useTextScaledLength(MIN_WORKER_WIDTH);
  const name = formatFullName(entry);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4">
      <View className="shrink grow" style={{ flexBasis }}>
        <PersonRow
          person={entry}
          subtitle={[entry.jobTitle, entry.reason, describePay(entry)].filter(Boolean).join('\n')}
          onPress={() => openWorkerProfile(entry.id)}
        />
      </View>
      {!isViewer && (
        <View className="mb-2 max-w-full flex-row flex-wrap gap-2">
          <Pill
            icon="chatbubble-outline"
            label="Feedback"
            aria-label={`Give Feedback: ${name}`}
            disabled={!isOnline}
            onPress={() => onOpenEditor('feedback')}
          />
          <Pill
            icon="create-outline"
            label="Note"
            aria-label={`Add Note: ${name}`}
            disabled={!isOnline}
            onPress={() => onOpenEditor('note')}
          />
        </View>
      )}
    </View>
  );
}
