import pull from 'lodash/pull';
import { noteRoutes } from '@/domain/api/notes';
import { formatFullName } from '@/domain/rules/names';
import { canAddNote } from '@/domain/rules/notes';
import { addAuthoredRecord, getAuthoredRecord, updateAuthoredRecord } from '../authoredRecords';
import { defineHandler, type FakeContext } from '../handler';
import { authorizeForWorker } from './workers';

function listOwnNotes({ data, viewer }: FakeContext, isIncluded) {
  return {
    items: data.notes.filter((note) => note.authorId === viewer.id && isIncluded(note)),
    nextCursor: null,
  };
}

export const noteHandlers = [
  defineHandler(noteRoutes.listNotes, (context, { query }) =>
    listOwnNotes(context, ({ worker, body }) =>
      `${formatFullName(worker)} ${body}`.toLowerCase().includes(query.q?.toLowerCase() ?? ''),
    ),
  ),
  defineHandler(noteRoutes.listWorkerNotes, (context, { params }) => {
    authorizeForWorker(context, params.id, canAddNote);
    return listOwnNotes(context, ({ workerId }) => workerId === params.id);
  }),
  defineHandler(noteRoutes.createNote, (context, { params, body }) => {
    const worker = authorizeForWorker(context, params.id, canAddNote);
    return addAuthoredRecord(context.data.notes, context.viewer, worker, body);
  }),
  defineHandler(noteRoutes.updateNote, ({ data, viewer }, { params, body }) =>
    updateAuthoredRecord(getAuthoredRecord(data.notes, viewer, params.id), body),
  ),
  defineHandler(noteRoutes.deleteNote, ({ data, viewer }, { params }) => {
    pull(data.notes, getAuthoredRecord(data.notes, viewer, params.id));
  }),
];
