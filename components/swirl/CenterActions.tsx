import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { OpenEditor } from '@/components/profile/useWorkerEditor';
import type { CenterWorker } from '@/domain/api/swirl';
import type { WorkerSummary } from '@/domain/api/workers';
import { canGiveFeedback } from '@/domain/rules/feedback';
import { canAddNote } from '@/domain/rules/notes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

interface CenterActionsProps {
  center: CenterWorker;
  managers: WorkerSummary[];
  onOpenEditor: OpenEditor;
}

export function CenterActions({ center, managers, onOpenEditor }: CenterActionsProps): ReactElement {
  const viewer = useSignedInWorker();
  const { openWorkerProfile } = useAppNavigation();
  const offlineReason = useOfflineReason();
  const relation = {
    role: viewer.role,
    isSelf: center.id === viewer.id,
    isInScope: managers.some(({ id }) => id === viewer.id),
  };
  const editorButtonProps = {
    variant: 'outline',
    className: 'grow',
    disabled: offlineReason !== null,
  } as const;
  return (
    <View className="mt-auto gap-2">
      {offlineReason && !relation.isSelf && (
        <AppText variant="caption" className="text-center">
          {offlineReason}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-2">
        {canGiveFeedback(relation) && (
          <Button
            {...editorButtonProps}
            label="Give Feedback"
            onPress={() => onOpenEditor('feedback', center)}
          />
        )}
        {canAddNote(relation) && (
          <Button {...editorButtonProps} label="Add Note" onPress={() => onOpenEditor('note', center)} />
        )}
        <Button label="Open profile" className="grow" onPress={() => openWorkerProfile(center.id)} />
      </View>
    </View>
  );
}
