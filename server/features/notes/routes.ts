// Notes are private to their authors, so no handler writes an audit entry or a notification.
import { noteRoutes } from '@/domain/api/notes';
import { canAddNote } from '@/domain/rules/notes';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockWorkers } from '@/server/platform/locks';
import { deleteNote, insertNote, listNotes, loadNoteForUpdate, updateNote } from './queries';

export const noteEndpoints: Endpoint[] = [
  defineEndpoint(noteRoutes.listNotes, (context, { query }) => listNotes(context, query)),

  defineEndpoint(noteRoutes.listWorkerNotes, async (context, { params: { id: workerId }, query }) => {
    const page = await listNotes(context, { ...query, workerId });
    // A former manager still reads what they wrote, so only an empty page needs authorization.
    if (page.items.length === 0) await authorizeForWorker(context, workerId, canAddNote);
    return page;
  }),

  defineEndpoint(noteRoutes.createNote, async (context, { params: { id: workerId }, body }) => {
    lockWorkers(context, [workerId]);
    await authorizeForWorker(context, workerId, canAddNote);
    const { id, isRepeat } = await reserveRecordId(context, 'note', { ...body, workerId });
    if (!isRepeat) insertNote(context, { ...body, id, workerId });
    return loadNoteForUpdate(context, id);
  }),

  defineEndpoint(noteRoutes.updateNote, async (context, { params: { id }, body: { body, version } }) => {
    const note = await loadNoteForUpdate(context, id);
    if (body === undefined || body === note.body) return note;
    assertCurrentVersion(note, version);
    updateNote(context, id, body);
    return loadNoteForUpdate(context, id);
  }),

  defineEndpoint(noteRoutes.deleteNote, async (context, { params }) => {
    const note = await loadNoteForUpdate(context, params.id);
    deleteNote(context, note.id);
  }),
];
