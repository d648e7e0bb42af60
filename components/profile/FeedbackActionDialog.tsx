import type { ReactElement } from 'react';
import { WriteConfirmation } from '@/components/dialog/WriteConfirmation';
import type { Feedback } from '@/domain/api/feedback';
import { formatFullName } from '@/domain/rules/names';
import { useDeleteFeedback } from '@/hooks/profile/feedback';
import { FeedbackEditor } from './FeedbackEditor';
import type { RecordSelection } from './useRecordSelection';

export function FeedbackActionDialog({
  action,
  record,
  onClose,
}: RecordSelection<Feedback> & { onClose: () => void }): ReactElement {
  const deletion = useDeleteFeedback();
  if (action === 'edit')
    return <FeedbackEditor visible worker={record.worker} record={record} onClose={onClose} />;
  return (
    <WriteConfirmation
      title="Delete this feedback?"
      message={`Your feedback for ${formatFullName(record.worker)} will be removed for everyone.`}
      confirmLabel="Delete"
      sendWrite={() => deletion.mutateAsync({ params: { id: record.id } })}
      successMessage="Feedback deleted"
      onClose={onClose}
    />
  );
}
