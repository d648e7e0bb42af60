import type { ReactElement } from 'react';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { approvalRoutes, type Approval } from '@/domain/api/approvals';
import { MAX_COMMENT_LENGTH } from '@/domain/api/timeOff';
import { formatFullName } from '@/domain/rules/names';
import { formatRequestSummary } from '@/domain/rules/timeOff';
import type { Decisions } from '@/hooks/inbox/approvals';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useToday } from '@/hooks/useToday';

interface DenyDialogProps extends Pick<Decisions, 'sendDecision'> {
  approval: Approval;
  onClose: () => void;
}

export function DenyDialog({ approval, sendDecision, onClose }: DenyDialogProps): ReactElement {
  const today = useToday();
  const form = useSchemaForm(approvalRoutes.decideRequest.body, { decision: 'denied', reason: '' });
  const submission = useFormSubmission(form, (decision) => sendDecision(approval, decision).then(onClose));
  return (
    <FormDialog
      title="Deny this request?"
      subtitle={`${formatFullName(approval.requester)} · ${formatRequestSummary(approval, today)}`}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Deny request', variant: 'danger' }}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${approval.requester.firstName} will see this.`}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
