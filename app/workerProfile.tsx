import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { BUTTON_COLUMN_WIDTH, Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { ProfileLayout, ProfileSkeleton } from '@/components/profile/ProfileLayout';
import { ProfileTabs, type ProfileTab } from '@/components/profile/ProfileTabs';
import { useWorkerEditor } from '@/components/profile/useWorkerEditor';
import { QueryContent } from '@/components/query/QueryContent';
import { WriteButton } from '@/components/WriteButton';
import type { WorkerProfile } from '@/domain/api/workers';
import { canGiveFeedback } from '@/domain/rules/feedback';
import { canAddNote } from '@/domain/rules/notes';
import type { Relation } from '@/domain/rules/permissions';
import { useWorkerProfile } from '@/hooks/profile/useWorkerProfile';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { StackScreenProps } from '@/types/navigation';

export function WorkerProfileScreen({ navigation, route }: StackScreenProps<'WorkerProfile'>): ReactElement {
  const viewer = useSignedInWorker();
  const isPhone = useLayout() === 'phone';
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const profile = useWorkerProfile(route.params.workerId);

  function getRelation({ id, isInScope }: WorkerProfile): Relation {
    return { role: viewer.role, isSelf: id === viewer.id, isInScope };
  }

  function selectTab(tab: ProfileTab): void {
    navigation.setParams({ tab });
  }

  const { openEditor, editorDialog } = useWorkerEditor((name) => selectTab(name === 'note' ? 'notes' : name));

  function renderButtons(worker: WorkerProfile): ReactElement[] {
    const relation = getRelation(worker);
    return compact([
      canAddNote(relation) && (
        <WriteButton
          key="note"
          variant="outline"
          label="Add Note"
          onPress={() => openEditor('note', worker)}
        />
      ),
      canGiveFeedback(relation) && (
        <WriteButton key="feedback" label="Give Feedback" onPress={() => openEditor('feedback', worker)} />
      ),
    ]);
  }

  const buttons = profile.data ? renderButtons(profile.data) : [];
  const hasButtons = buttons.length > 0;

  return (
    <Screen
      title="Profile"
      onBack={navigation.goBack}
      onRefresh={refetchVisibleQueries}
      actions={hasButtons && !isPhone && buttons}
      footer={hasButtons && isPhone && <Columns minWidth={BUTTON_COLUMN_WIDTH}>{buttons}</Columns>}
    >
      {/* A link can change the worker of a mounted screen, which must not keep their pay revealed. */}
      <QueryContent key={route.params.workerId} query={profile} skeleton={<ProfileSkeleton />}>
        {(worker) => (
          <ProfileLayout worker={worker} relation={getRelation(worker)}>
            <ProfileTabs
              worker={worker}
              relation={getRelation(worker)}
              requestedTab={route.params.tab}
              onSelectTab={selectTab}
            />
          </ProfileLayout>
        )}
      </QueryContent>
      {editorDialog}
    </Screen>
  );
}
