// Every statement is restricted to the viewer's own notes.
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Note } from '@/domain/api/notes';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { matchesName } from '@/server/features/workers/search';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { ViewerContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

function isOwnNote({ tenantId, viewer }: ViewerContext): Sql {
  return sql`note.tenant_id = ${tenantId} AND note.author_id = ${viewer.id}`;
}

function selectOwnNotes(context: ViewerContext): Sql {
  return sql`
    SELECT note.id, note.worker_id, note.author_id, note.body, note.created_at, note.updated_at, note.version,
           ${buildWorkerSummary('worker')} AS worker
    FROM private_notes note
    JOIN workers worker ON worker.tenant_id = note.tenant_id AND worker.id = note.worker_id
    WHERE ${isOwnNote(context)}`;
}

function matchesNote(query: string): Sql {
  return sql`(${matchesName('worker', query)} OR strpos(fold_text(note.body), fold_text(${query})) > 0)`;
}

export async function loadNoteForUpdate(context: ViewerContext, id: string): Promise<Note> {
  const note = await context.db.queryOptionalRow<Note>(
    sql`${selectOwnNotes(context)} AND note.id = ${id} FOR UPDATE OF note`,
  );
  if (!note) throw new NotFoundError('This note does not exist, or was deleted.');
  return note;
}

export async function listNotes(
  context: ViewerContext,
  { workerId, q, cursor, limit }: PageQuery & { workerId?: string; q?: string },
): Promise<Page<Note>> {
  const after = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await context.db.queryRows<Note>(sql`
    ${selectOwnNotes(context)}
      ${workerId ? sql`AND note.worker_id = ${workerId}` : empty}
      ${q ? sql`AND ${matchesNote(q)}` : empty}
      ${after ? sql`AND (note.created_at, note.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY note.created_at DESC, note.id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function insertNote(
  { db, tenantId, viewer, now }: ViewerContext,
  { id, workerId, body }: Pick<Note, 'id' | 'workerId' | 'body'>,
): void {
  db.enqueue(sql`
    INSERT INTO private_notes (tenant_id, id, worker_id, author_id, body, created_at, updated_at)
    VALUES (${tenantId}, ${id}, ${workerId}, ${viewer.id}, ${body}, ${now}, ${now})`);
}

export function updateNote(context: ViewerContext, id: string, body: string): void {
  context.db.enqueue(sql`
    UPDATE private_notes note SET body = ${body}, updated_at = ${context.now}, version = version + 1
    WHERE ${isOwnNote(context)} AND note.id = ${id}`);
}

export function deleteNote(context: ViewerContext, id: string): void {
  context.db.enqueue(sql`DELETE FROM private_notes note WHERE ${isOwnNote(context)} AND note.id = ${id}`);
}
