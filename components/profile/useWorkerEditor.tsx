import uniqueId from 'lodash/uniqueId';
import { useState, type ReactNode } from 'react';
import type { Person } from '@/components/Avatar';
import { FeedbackEditor } from './FeedbackEditor';
import { NoteEditor } from './NoteEditor';

const EDITORS = { feedback: FeedbackEditor, note: NoteEditor };

type EditorName = keyof typeof EDITORS;
export type OpenEditor = (name: EditorName, worker: Person) => void;

interface WorkerEditor {
  openEditor: OpenEditor;
  /** Render it at the screen's root, so that typed text survives the unmounting of a pane. */
  editorDialog: ReactNode;
}

/** The editors that give feedback to a worker or add a note. Each opening starts with an empty form. */
export function useWorkerEditor(onSaved?: (name: EditorName) => void): WorkerEditor {
  const [editor, setEditor] = useState<{ key: string; name: EditorName; worker: Person; visible: boolean }>();
  const openEditor: OpenEditor = (name, worker) =>
    setEditor({ key: uniqueId(), name, worker, visible: true });
  if (!editor) return { openEditor, editorDialog: null };

  const Editor = EDITORS[editor.name];
  const editorDialog = (
    <Editor
      key={editor.key}
      visible={editor.visible}
      worker={editor.worker}
      onClose={() => setEditor({ ...editor, visible: false })}
      onSaved={() => onSaved?.(editor.name)}
    />
  );
  return { openEditor, editorDialog };
}
