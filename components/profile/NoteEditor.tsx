import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { MAX_NOTE_LENGTH, noteFields, type Note } from '@/domain/api/notes';
import { formatFullName } from '@/domain/rules/names';
import { useCreateNote, useUpdateNote } from '@/hooks/profile/notes';
import { EditorDialog, type WorkerEditorProps } from './EditorDialog';

export function NoteEditor(editorProps: WorkerEditorProps<Note>): ReactElement {
  const { worker, record } = editorProps;
  const createNote = useCreateNote();
  const updateNote = useUpdateNote();
  const form = useSchemaForm(noteFields, { body: record?.body ?? '' });
  return (
    <EditorDialog
      {...editorProps}
      title={record ? 'Edit Note' : 'Add Note'}
      subtitle={`About ${formatFullName(worker)}`}
      successMessage="Note saved"
      form={form}
      createRecord={createNote.mutateAsync}
      updateRecord={updateNote.mutateAsync}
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
      <InlineMessage
        tone="info"
        icon="lock-closed-outline"
        message={`Only you can read this note. ${worker.firstName}, other managers and administrators cannot.`}
      />
    </EditorDialog>
  );
}
