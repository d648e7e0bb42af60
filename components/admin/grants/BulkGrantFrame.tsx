import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ClosableProps } from '@/components/admin/frame/DialogAction';
import { PreviewContent } from '@/components/admin/frame/PreviewContent';
import { FormDialog } from '@/components/dialog/FormDialog';
import type { BulkGrantPreview, BulkGrantResult } from '@/domain/api/grants';
import { formatCount } from '@/domain/rules/text';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { showToast } from '@/utils/toast';
import { BulkGrantSummary, countChangedGrants } from './BulkGrantSummary';

interface BulkGrantFrameProps<Input extends FieldValues, Output> extends ClosableProps, PropsWithChildren {
  title: string;
  subtitle: string;
  submitLabel: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** From `useFormPreview`. */
  preview: UseQueryResult<BulkGrantPreview> | null;
  applyGrants: (input: { body: Output & { id: string } }) => Promise<BulkGrantResult>;
}

/** The dialog of an action that writes many grants. It submits only after the preview shows a change. */
export function BulkGrantFrame<Input extends FieldValues, Output>({
  submitLabel,
  form,
  preview,
  applyGrants,
  children,
  ...dialogProps
}: BulkGrantFrameProps<Input, Output>): ReactElement {
  const { clientId } = useClientId();
  const submission = useFormSubmission(form, async (values) => {
    const result = await applyGrants({ body: { ...values, id: clientId } });
    dialogProps.onClose();
    showToast(`${formatCount(countChangedGrants(result), 'grant')} saved`);
  });
  return (
    <FormDialog
      {...dialogProps}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{
        label: submitLabel,
        disabled: preview !== null && countChangedGrants(preview.data) === 0,
      }}
    >
      {children}
      <PreviewContent query={preview} prompt="Complete the fields above to see a preview.">
        {(data) => <BulkGrantSummary preview={data} />}
      </PreviewContent>
    </FormDialog>
  );
}
