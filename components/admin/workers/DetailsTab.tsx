import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { OrgUnitPrerequisite } from '@/components/admin/fields/Prerequisites';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { EmptyState } from '@/components/EmptyState';
import { FormToggle } from '@/components/form/FormToggle';
import type { RosterDetail } from '@/domain/api/roster';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { EMPTY_WORKER, WorkerAccessFields, WorkerProfileFields } from './WorkerFields';
import { WorkerProblems } from './WorkerProblems';

function WorkerEditor({ worker }: { worker: RosterDetail }): ReactElement {
  const updateWorker = useAdminWrite(workerAdminRoutes.updateWorker);
  const editor = useRecordEditor({
    record: worker,
    schema: workerAdminRoutes.updateWorker.body,
    defaultValues: { ...EMPTY_WORKER, correction: false },
    saveRecord: (body) => updateWorker({ params: { id: worker.id }, body }),
  });
  const { control, setFocus } = editor.form;
  const correctionDescription =
    worker.status === 'active'
      ? 'Rewrites the current job. Otherwise a new unit, manager, title or level counts from today.'
      : 'Rewrites their last job. Otherwise a new unit, manager, title or level counts only from a rehire.';

  return (
    <FormProvider {...editor.form}>
      <RecordForm editor={editor}>
        <OrgUnitPrerequisite />
        <WorkerProblems worker={worker} onChooseManager={() => setFocus('managerId')} />
        <WorkerProfileFields showsExitDate={worker.status === 'inactive'} />
        <FormToggle
          control={control}
          name="correction"
          label="This corrects a mistake"
          description={correctionDescription}
        />
        <FieldGroup title="Access">
          <WorkerAccessFields />
        </FieldGroup>
      </RecordForm>
    </FormProvider>
  );
}

export function DetailsTab({ worker }: { worker: RosterDetail }): ReactElement {
  if (!worker.anonymized) return <WorkerEditor worker={worker} />;
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title="This worker was anonymized"
      message="Their personal data is erased. They still count in past figures."
    />
  );
}
