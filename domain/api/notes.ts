import { z } from 'zod';
import { clientIdField, createTextField, idParams, lineField, versionField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const MAX_NOTE_LENGTH = 4000;

export const noteFields = z.object({ body: createTextField(MAX_NOTE_LENGTH).min(1, 'Write your note') });

const noteSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  worker: workerSummarySchema,
  authorId: z.string(),
  body: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
});
export type Note = z.output<typeof noteSchema>;

export const noteRoutes = {
  listNotes: defineRoute({
    method: 'GET',
    path: '/notes',
    summary: "List the viewer's notes on all workers, newest first; q matches the worker's name or the text",
    access: 'employee',
    query: pageQuery.extend({ q: lineField.optional() }),
    response: createPageSchema(noteSchema),
  }),
  listWorkerNotes: defineRoute({
    method: 'GET',
    path: '/workers/:id/notes',
    summary: "List the viewer's notes on a worker, newest first",
    access: 'employee',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(noteSchema),
  }),
  createNote: defineRoute({
    method: 'POST',
    path: '/workers/:id/notes',
    summary: 'Add a private note on another worker',
    access: 'manager',
    status: 201,
    params: idParams,
    body: noteFields.extend({ id: clientIdField }),
    response: noteSchema,
  }),
  updateNote: defineRoute({
    method: 'PATCH',
    path: '/notes/:id',
    summary: "Edit one of the viewer's notes",
    access: 'employee',
    params: idParams,
    body: noteFields.partial().extend({ version: versionField }),
    response: noteSchema,
  }),
  deleteNote: defineRoute({
    method: 'DELETE',
    path: '/notes/:id',
    summary: "Delete one of the viewer's notes",
    access: 'employee',
    params: idParams,
  }),
};
