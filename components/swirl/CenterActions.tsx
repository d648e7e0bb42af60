import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { OpenEditor } from '@/components/profile/useWorkerEditor';
import { WriteButton } from '@/components/WriteButton';
import type { CenterWorker } from '@/domain/api/swirl';
import type { WorkerSummary } from '@/domain/api/workers';
import { canGiveFeedback } from '@/domain/rules/feedback';
import { canAddNote } from '@/domain/rules/notes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

interface CenterActionsProps {
  center: CenterWorker;
  managers: WorkerSummary[];
  onOpenEditor: OpenEditor;
}

export function CenterActions({ center, managers, onOpenEditor }: CenterActionsProps): ReactElement {
  const viewer = useSignedInWorker();
  const { openWorkerProfile } = useAppNavigation();
  const relation = {
    role: viewer.role,
    isSelf: center.id === viewer.id,
    isInScope: managers.some(({ id }) => id === viewer.id),
  };
  return (
    <View className="mt-auto flex-row flex-wrap items-start gap-2">
      {canGiveFeedback(relation) && (
        <WriteButton
          variant="outline"
          label="Give Feedback"
          className="max-w-full grow"
          onPress={() => onOpenEditor('feedback', center)}
        />
      )}
      {canAddNote(relation) && (
        <WriteButton
          variant="outline"
          label="Add Note"
          className="max-w-full grow"
          onPress={() => onOpenEditor('note', center)}
        />
      )}
      <Button label="Open profile" className="grow" onPress={() => openWorkerProfile(center.id)} />
    </View>
  );
}
