import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { Pill } from '@/components/Pill';
import type { OpenEditor } from '@/components/profile/useWorkerEditor';
import type { AttentionEntry } from '@/domain/api/attention';
import { formatFullName } from '@/domain/rules/names';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { formatMoney } from '@/utils/formatNumbers';

// With less room for the worker, the buttons wrap below.
const MIN_WORKER_WIDTH = 300;

interface EntryRowProps {
  entry: AttentionEntry;
  onOpenEditor: OpenEditor;
}

function describePay({ baseSalary, currency, costToMidpoint }: AttentionEntry): string | undefined {
  if (!baseSalary || !currency) return undefined;
  const salary = formatMoney(baseSalary, currency);
  return costToMidpoint ? `${salary} · ${formatMoney(costToMidpoint, currency)} to the midpoint` : salary;
}

export function EntryRow({ entry, onOpenEditor }: EntryRowProps): ReactElement {
  const isOnline = useIsOnline();
  const isViewer = useSignedInWorker().id === entry.id;
  const flexBasis = useTextScaledLength(MIN_WORKER_WIDTH);
  const name = formatFullName(entry);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4">
      <View className="shrink grow" style={{ flexBasis }}>
        <WorkerLinkRow worker={entry} lines={[entry.jobTitle, entry.reason, describePay(entry)]} />
      </View>
      {!isViewer && (
        <View className="mb-2 max-w-full flex-row flex-wrap gap-2">
          <Pill
            icon="chatbubble-outline"
            label="Feedback"
            aria-label={`Give Feedback: ${name}`}
            disabled={!isOnline}
            onPress={() => onOpenEditor('feedback', entry)}
          />
          <Pill
            icon="create-outline"
            label="Note"
            aria-label={`Add Note: ${name}`}
            disabled={!isOnline}
            onPress={() => onOpenEditor('note', entry)}
          />
        </View>
      )}
    </View>
  );
}
