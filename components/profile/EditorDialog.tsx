import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Person } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { FormDialog } from '@/components/dialog/FormDialog';
import { Fact } from '@/components/Fact';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { hasErrorStatus } from '@/lib/apiError';
import { showToast } from '@/utils/toast';

const CHANGED_MESSAGE = 'You changed this elsewhere. Saving replaces the other version, shown above.';
const DELETED_MESSAGE = 'You deleted this elsewhere. Saving adds it again.';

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
  const [initialVersion] = useState(record?.version);
  const [isDeleted, setIsDeleted] = useState(false);
  const storedRecord = isDeleted ? undefined : record;
  const changedRecord = storedRecord?.version === initialVersion ? undefined : storedRecord;

  function saveRecord(values: Output): Promise<unknown> {
    return storedRecord
      ? updateRecord({ params: { id: storedRecord.id }, body: { ...values, version: storedRecord.version } })
      : createRecord({ params: { id: worker.id }, body: { ...values, id: clientId } });
  }

  const submission = useFormSubmission(form, async (values) => {
    try {
      await saveRecord(values);
    } catch (error) {
      if (storedRecord && hasErrorStatus(error, 404)) return setIsDeleted(true);
      throw error;
    }
    dialogProps.onClose();
    onSaved?.();
    showToast(successMessage);
  });

  return (
    <FormDialog
      {...dialogProps}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      conflictMessage={isDeleted ? DELETED_MESSAGE : changedRecord && CHANGED_MESSAGE}
      submitButton={{ label: 'Save' }}
    >
      {children}
      {changedRecord && (
        <Card variant="inset">
          <Fact label="The other version" value={changedRecord.body} />
        </Card>
      )}
    </FormDialog>
  );
}
