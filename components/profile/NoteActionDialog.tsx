import type { ReactElement } from 'react';
import { WriteConfirmation } from '@/components/dialog/WriteConfirmation';
import type { Note } from '@/domain/api/notes';
import { formatFullName } from '@/domain/rules/names';
import { useDeleteNote } from '@/hooks/profile/notes';
import { NoteEditor } from './NoteEditor';
import type { RecordSelection } from './useRecordSelection';

export function NoteActionDialog({
  action,
  record,
  onClose,
}: RecordSelection<Note> & { onClose: () => void }): ReactElement {
  const deletion = useDeleteNote();
  if (action === 'edit')
    return <NoteEditor visible worker={record.worker} record={record} onClose={onClose} />;
  return (
    <WriteConfirmation
      title="Delete this note?"
      message={`Your note about ${formatFullName(record.worker)} cannot be brought back.`}
      confirmLabel="Delete"
      sendWrite={() => deletion.mutateAsync({ params: { id: record.id } })}
      successMessage="Note deleted"
      onClose={onClose}
    />
  );
}
