import { randomUUID } from 'node:crypto';
import type { Worker } from '@/domain/api/workers';
import { assertCurrentVersion, NotFoundError } from '@/server/platform/errors';

/** Adds feedback or a note to `records`. A repeated `id` returns the first record. */
export function addAuthoredRecord(records, author: Worker, worker: Worker, fields) {
  const existingRecord = records.find(({ id }) => id === fields.id);
  if (existingRecord) return existingRecord;
  const createdAt = fields.createdAt ?? new Date().toISOString();
  const workerFields = { author, authorId: author.id, worker, workerId: worker.id };
  records.unshift({
    ...fields,
    ...workerFields,
    id: fields.id ?? randomUUID(),
    createdAt,
    updatedAt: createdAt,
    version: 1,
  });
  return records[0];
}

export function getAuthoredRecord(records, author: Worker, recordId: string) {
  const record = records.find(({ id, authorId }) => id === recordId && authorId === author.id);
  if (!record) throw new NotFoundError();
  return record;
}

export function updateAuthoredRecord(record, changes) {
  assertCurrentVersion(record, changes.version);
  return Object.assign(record, changes, { version: record.version + 1, updatedAt: new Date().toISOString() });
}
