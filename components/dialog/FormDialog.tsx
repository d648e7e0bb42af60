import noop from 'lodash/noop';
import type { ReactElement, ReactNode } from 'react';
import type { ButtonProps } from '@/components/Button';
import { FormFields } from '@/components/form/FormFields';
import { FormFooter, getFooterMessages } from '@/components/form/FormFooter';
import { SubmitButton } from '@/components/WriteButton';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { Dialog } from './Dialog';

interface FormDialogProps {
  /** Without it, the dialog is open while mounted. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  hasUnsavedChanges: boolean;
  submission: FormSubmission;
  /** What was changed elsewhere while the dialog was open. */
  conflictMessage?: string | null;
  submitButton: Pick<ButtonProps, 'label' | 'variant' | 'disabled'>;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around one form. */
export function FormDialog({
  visible = true,
  submission,
  conflictMessage,
  submitButton,
  children,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const footer = (
    <FormFooter {...getFooterMessages(submission, conflictMessage)}>
      <SubmitButton {...submitButton} submission={submission} />
    </FormFooter>
  );
  return (
    <Dialog {...dialogProps} visible={visible} footer={footer}>
      <FormFields onSubmit={submitButton.disabled ? noop : submission.submit}>{children}</FormFields>
    </Dialog>
  );
}
