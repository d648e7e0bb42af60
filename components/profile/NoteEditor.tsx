import type { ReactElement } from 'react';
import type { Person } from '@/components/Avatar';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { MAX_NOTE_LENGTH, noteFields, type Note } from '@/domain/api/notes';
import { formatFullName } from '@/domain/rules/names';
import { useCreateNote, useUpdateNote } from '@/hooks/profile/notes';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { showToast } from '@/utils/toast';
import { ConcurrentEditWarning } from './ConcurrentEditWarning';

interface NoteEditorProps {
  visible: boolean;
  worker: Person;
  /** The note to edit. Without it, the editor creates one. */
  note?: Note;
  /** Also called after saving. */
  onClose: () => void;
  onSaved?: () => void;
}

export function NoteEditor({ visible, worker, note, onClose, onSaved }: NoteEditorProps): ReactElement {
  const { clientId } = useClientId();
  const createNote = useCreateNote();
  const updateNote = useUpdateNote();
  const form = useSchemaForm(noteFields, { body: note?.body ?? '' });
  const submission = useFormSubmission(form, async (values) => {
    if (note) {
      await updateNote.mutateAsync({ params: { id: note.id }, body: { ...values, version: note.version } });
    } else {
      await createNote.mutateAsync({ params: { id: worker.id }, body: { ...values, id: clientId } });
    }
    onClose();
    onSaved?.();
    showToast('Note saved');
  });

  return (
    <FormDialog
      visible={visible}
      title={note ? 'Edit Note' : 'Add Note'}
      subtitle={`About ${formatFullName(worker)}`}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Save' }}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="Something to remember or to bring up"
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
      />
      {visible && note && <ConcurrentEditWarning record={note} />}
      <InlineMessage
        tone="info"
        icon="lock-closed-outline"
        message={`Only you can read this note. ${worker.firstName}, other managers and administrators cannot.`}
      />
    </FormDialog>
  );
}
