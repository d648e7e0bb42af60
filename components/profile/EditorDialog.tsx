import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Person } from '@/components/Avatar';
import { FormDialog } from '@/components/dialog/FormDialog';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { showToast } from '@/utils/toast';
import { ConcurrentEditWarning } from './ConcurrentEditWarning';

export interface WorkerEditorProps<Item> {
  visible: boolean;
  worker: Person;
  /** The record to edit. Without it, the editor creates one. */
  record?: Item;
  /** Also called after saving. */
  onClose: () => void;
  onSaved?: () => void;
}

interface EditorDialogProps<Input extends FieldValues, Output>
  extends WorkerEditorProps<{ id: string; version: number; body: string }>, PropsWithChildren {
  title: string;
  subtitle: string;
  successMessage: string;
  form: UseFormReturn<Input, unknown, Output>;
  createRecord: (input: {
    params: { id: string };
    body: NoInfer<Output> & { id: string };
  }) => Promise<unknown>;
  updateRecord: (input: {
    params: { id: string };
    body: NoInfer<Output> & { version: number };
  }) => Promise<unknown>;
}

/** The dialog that saves feedback or a note about `worker`. `children` are the fields of `form`. */
export function EditorDialog<Input extends FieldValues, Output>({
  worker,
  record,
  successMessage,
  form,
  createRecord,
  updateRecord,
  onSaved,
  children,
  ...dialogProps
}: EditorDialogProps<Input, Output>): ReactElement {
  const { clientId } = useClientId();
  const submission = useFormSubmission(form, async (values) => {
    if (record)
      await updateRecord({ params: { id: record.id }, body: { ...values, version: record.version } });
    else await createRecord({ params: { id: worker.id }, body: { ...values, id: clientId } });
    dialogProps.onClose();
    onSaved?.();
    showToast(successMessage);
  });

  return (
    <FormDialog
      {...dialogProps}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Save' }}
    >
      {dialogProps.visible && record && <ConcurrentEditWarning record={record} />}
      {children}
    </FormDialog>
  );
}
