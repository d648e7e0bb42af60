import type { ReactElement } from 'react';
import { JobLevelField } from '@/components/admin/fields/JobLevelField';
import { OrgUnitPicker, WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { ClosableProps } from '@/components/admin/frame/DialogAction';
import { useConflictMessage } from '@/components/admin/frame/useConflictMessage';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormDateField } from '@/components/form/FormDateField';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Columns } from '@/components/layout/Columns';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/utils/toast';

export function RehireDialog({ worker, onClose }: ClosableProps & { worker: Worker }): ReactElement {
  const { id, version, jobTitle, jobLevel, orgUnitId, managerId } = worker;
  const today = useToday();
  const conflictMessage = useConflictMessage(worker);
  const rehireWorker = useAdminWrite(workerAdminRoutes.rehireWorker);
  const form = useSchemaForm(workerAdminRoutes.rehireWorker.body, {
    hireDate: today,
    jobTitle,
    jobLevel,
    orgUnitId,
    managerId,
  });
  const { control } = form;
  const submission = useFormSubmission(form, async (values) => {
    await rehireWorker({ params: { id }, body: { ...values, version } });
    onClose();
    showToast('Worker rehired');
  });

  return (
    <FormDialog
      title={`Rehire ${formatFullName(worker)}`}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      conflictMessage={conflictMessage}
      submitButton={{ label: 'Rehire' }}
      onClose={onClose}
    >
      <FormDateField
        control={control}
        name="hireDate"
        label="New hire date"
        minDate={worker.exitDate ?? undefined}
      />
      <Columns>
        <FormTextField control={control} name="jobTitle" label="Job title" />
        <JobLevelField control={control} name="jobLevel" />
      </Columns>
      <OrgUnitPicker control={control} name="orgUnitId" label="Org unit" />
      <WorkerPicker control={control} name="managerId" label="Manager" placeholder="No manager" />
    </FormDialog>
  );
}
