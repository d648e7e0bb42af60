import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FeedbackEditor } from '@/components/profile/FeedbackEditor';
import { NoteEditor } from '@/components/profile/NoteEditor';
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
}

export function CenterActions({ center, managers }: CenterActionsProps): ReactElement {
  const viewer = useSignedInWorker();
  const { openWorkerProfile } = useAppNavigation();
  const [openEditor, setOpenEditor] = useState<'feedback' | 'note'>();
  const closeEditor = (): void => setOpenEditor(undefined);
  const relation = {
    role: viewer.role,
    isSelf: center.id === viewer.id,
    isInScope: managers.some(({ id }) => id === viewer.id),
  };
  return (
    <>
      <View className="flex-row flex-wrap items-start gap-2">
        {canGiveFeedback(relation) && (
          <WriteButton
            variant="outline"
            label="Give Feedback"
            className="max-w-full grow"
            onPress={() => setOpenEditor('feedback')}
          />
        )}
        {canAddNote(relation) && (
          <WriteButton
            variant="outline"
            label="Add Note"
            className="max-w-full grow"
            onPress={() => setOpenEditor('note')}
          />
        )}
        <Button label="Open profile" className="grow" onPress={() => openWorkerProfile(center.id)} />
      </View>
      <FeedbackEditor visible={openEditor === 'feedback'} worker={center} onClose={closeEditor} />
      <NoteEditor visible={openEditor === 'note'} worker={center} onClose={closeEditor} />
    </>
  );
}
