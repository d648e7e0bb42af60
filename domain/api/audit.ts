import { z } from 'zod';
import { dateField, idField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

export const AUDIT_ENTITY_TYPES = [
  'tenant',
  'account',
  'orgUnit',
  'worker',
  'position',
  'compensation',
  'rating',
  'feedback',
  'timeOffType',
  'grant',
  'timeOffRequest',
  'holiday',
] as const;
export type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

/** Field values under their API names and in their API units. */
export type AuditValues = Record<string, string | number | boolean | null | undefined>;

const auditValuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const auditLogEntrySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** Null for the operator and for scheduled jobs. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  /** The worker whom the changed record is about. */
  workerId: z.string().nullable(),
  workerName: z.string().nullable(),
  entityType: z.enum(AUDIT_ENTITY_TYPES),
  entityId: z.string().nullable(),
  /** The record's current name: for a pay record its effective date, and for a rating its year. */
  entityName: z.string().nullable(),
  action: z.string(),
  /** Only the fields that changed. An id such as `managerId` comes with its `managerName`. */
  before: auditValuesSchema.nullable(),
  after: auditValuesSchema.nullable(),
});
export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;

const auditLogQuery = pageQuery
  .extend({
    workerId: idField.optional(),
    actorId: idField.optional(),
    entityType: z.enum(AUDIT_ENTITY_TYPES, 'Choose one from the list').optional(),
    /** Both dates are inclusive, in the tenant's time zone. */
    from: dateField.optional(),
    to: dateField.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Choose an end date on or after the start date',
  });
export type AuditLogQuery = z.output<typeof auditLogQuery>;

export const auditRoutes = {
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/audit',
    summary: 'List who changed what, newest first',
    access: 'admin',
    query: auditLogQuery,
    response: createPageSchema(auditLogEntrySchema),
  }),
};
