import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { ClosableProps } from '@/components/admin/frame/DialogAction';
import { useConflictMessage } from '@/components/admin/frame/useConflictMessage';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormDateField } from '@/components/form/FormDateField';
import { FormToggle } from '@/components/form/FormToggle';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import type { RosterDetail } from '@/domain/api/roster';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { formatFullName } from '@/domain/rules/names';
import { formatCount } from '@/domain/rules/text';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/utils/toast';

export function DeactivationDialog({
  worker,
  onClose,
}: ClosableProps & { worker: RosterDetail }): ReactElement {
  const { id, version, exitPlan, position, reportCount, managerName } = worker;
  const today = useToday();
  const conflictMessage = useConflictMessage(worker);
  const deactivateWorker = useAdminWrite(workerAdminRoutes.deactivateWorker);
  const form = useSchemaForm(workerAdminRoutes.deactivateWorker.body, {
    exitDate: worker.exitDate ?? (worker.hireDate > today ? worker.hireDate : today),
    newManagerId: exitPlan?.newManagerId ?? null,
    reopenPosition: exitPlan?.reopenPosition ?? position !== null,
  });
  const { control } = form;
  const isScheduled = useWatch({ control, name: 'exitDate' }) > today;
  const submission = useFormSubmission(form, async (values) => {
    await deactivateWorker({ params: { id }, body: { ...values, version } });
    onClose();
    showToast(isScheduled ? 'Exit scheduled' : 'Worker deactivated');
  });

  return (
    <FormDialog
      title={`Deactivate ${formatFullName(worker)}`}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      conflictMessage={conflictMessage}
      submitButton={isScheduled ? { label: 'Schedule exit' } : { label: 'Deactivate now', variant: 'danger' }}
      onClose={onClose}
    >
      <FormDateField
        control={control}
        name="exitDate"
        label="Exit date"
        hint="The first day on which they are no longer employed and cannot sign in."
      />
      {reportCount > 0 && (
        <WorkerPicker
          control={control}
          name="newManagerId"
          label={`New manager for ${formatCount(reportCount, 'direct report')}`}
          placeholder={managerName ?? 'No manager'}
          hint={
            managerName
              ? `Unless you choose someone, they move to ${managerName}.`
              : 'Unless you choose someone, they will have no manager.'
          }
        />
      )}
      {position && (
        <FormToggle
          control={control}
          name="reopenPosition"
          label="Reopen the position"
          description={`${position.title} counts as open from the exit date.`}
        />
      )}
    </FormDialog>
  );
}
