import type { ReactElement } from 'react';
import { Dialog } from '@/components/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { SubmitButton } from '@/components/WriteButton';
import { approvalRoutes, type Approval } from '@/domain/api/approvals';
import { MAX_COMMENT_LENGTH } from '@/domain/api/timeOff';
import { formatFullName } from '@/domain/rules/names';
import { formatRequestSummary } from '@/domain/rules/timeOff';
import type { Decisions } from '@/hooks/approvals';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOpenCount } from '@/hooks/useOpenCount';
import { useToday } from '@/hooks/useToday';

interface DenyDialogProps extends Pick<Decisions, 'sendDecision'> {
  visible: boolean;
  approval: Approval;
  onClose: () => void;
}

function DenyForm({ visible, approval, sendDecision, onClose }: DenyDialogProps): ReactElement {
  const today = useToday();
  const form = useSchemaForm(approvalRoutes.decideRequest.body, { decision: 'denied', reason: '' });
  const submission = useFormSubmission(form, (decision) => sendDecision(approval, decision).then(onClose));
  return (
    <Dialog
      visible={visible}
      title="Deny this request?"
      subtitle={`${formatFullName(approval.requester)} · ${formatRequestSummary(approval, today)}`}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <FormFooter error={submission.errorMessage}>
          <SubmitButton variant="danger" label="Deny request" submission={submission} />
        </FormFooter>
      }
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
    </Dialog>
  );
}

export function DenyDialog(props: DenyDialogProps): ReactElement {
  return <DenyForm key={useOpenCount(props.visible)} {...props} />;
}
