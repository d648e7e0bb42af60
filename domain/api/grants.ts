import { z } from 'zod';
import {
  clientIdField,
  createDecimalField,
  createIntegerField,
  createQueryNumberField,
  idField,
  idParams,
  lineField,
  MAX_YEAR,
  MIN_YEAR,
  queryBooleanField,
  versionField,
  yearField,
} from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const MAX_GRANT_HOURS = 10_000;

export const grantHoursField = createDecimalField(0, MAX_GRANT_HOURS);

const grantSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  worker: workerSummarySchema,
  typeId: z.string(),
  typeName: z.string(),
  year: z.number(),
  hours: z.number(),
  /** The part of `hours` that was carried over from the previous year. */
  carryOverHours: z.number(),
  used: z.number(),
  pending: z.number(),
  available: z.number(),
  version: z.number(),
});
export type Grant = z.output<typeof grantSchema>;

export const newGrantSchema = z.object({
  id: clientIdField,
  workerId: idField,
  typeId: idField,
  year: yearField,
  hours: grantHoursField,
});
export type NewGrant = z.output<typeof newGrantSchema>;

const grantListQuery = pageQuery.extend({
  /** Matches the worker's name. */
  q: lineField.optional(),
  workerId: idField.optional(),
  typeId: idField.optional(),
  year: createQueryNumberField(yearField).optional(),
});
export type GrantListQuery = z.output<typeof grantListQuery>;

const bulkTargetFields = z.object({
  /** Includes the units below it. Without a unit, the action covers everyone. */
  orgUnitId: idField.nullish(),
  /** Also replaces the hours of existing grants, which otherwise stay as they are. */
  overwrite: queryBooleanField.nullish(),
});

const bulkGrantSchema = bulkTargetFields.extend({ typeId: idField, year: yearField, hours: grantHoursField });
export type BulkGrant = z.output<typeof bulkGrantSchema>;

const fromYearField = createIntegerField(MIN_YEAR, MAX_YEAR - 1);

const grantCopySchema = bulkTargetFields.extend({
  fromYear: fromYearField,
  /** Defaults to every active type. */
  typeId: idField.nullish(),
  maxCarryOverHours: grantHoursField,
});
export type GrantCopy = z.output<typeof grantCopySchema>;

const bulkGrantResultSchema = z.object({
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  /** The grants that stay above the requested hours, because more is already approved or pending. */
  limitedCount: z.number(),
  /** The sums over the created and updated grants. */
  totalHours: z.number(),
  carryOverHours: z.number(),
});
export type BulkGrantResult = z.output<typeof bulkGrantResultSchema>;

const bulkGrantPreviewSchema = bulkGrantResultSchema.extend({
  /** The first ten changes by worker name. */
  examples: z.array(
    grantSchema
      .pick({ worker: true, typeName: true, hours: true, carryOverHours: true })
      .extend({ previousHours: z.number().nullable() }),
  ),
});
export type BulkGrantPreview = z.output<typeof bulkGrantPreviewSchema>;

export const grantRoutes = {
  listGrants: defineRoute({
    method: 'GET',
    path: '/time-off/grants',
    summary: 'List grants by worker name, with their used and pending hours',
    access: 'admin',
    query: grantListQuery,
    response: createPageSchema(grantSchema),
  }),
  createGrant: defineRoute({
    method: 'POST',
    path: '/time-off/grants',
    summary: 'Grant a worker hours of one type for one year',
    access: 'admin',
    status: 201,
    body: newGrantSchema,
    response: grantSchema,
  }),
  getGrant: defineRoute({
    method: 'GET',
    path: '/time-off/grants/:id',
    summary: 'Read a grant',
    access: 'admin',
    params: idParams,
    response: grantSchema,
  }),
  updateGrant: defineRoute({
    method: 'PATCH',
    path: '/time-off/grants/:id',
    summary: 'Change a grant, never below its approved and pending hours',
    access: 'admin',
    params: idParams,
    body: newGrantSchema.omit({ id: true }).partial().extend({ version: versionField }),
    response: grantSchema,
  }),
  deleteGrant: defineRoute({
    method: 'DELETE',
    path: '/time-off/grants/:id',
    summary: 'Delete a grant that has no approved or pending hours',
    access: 'admin',
    params: idParams,
  }),
  previewBulkGrant: defineRoute({
    method: 'GET',
    path: '/time-off/bulk-grants/preview',
    summary: 'Show what granting hours to a unit or to everyone would change',
    access: 'admin',
    query: bulkGrantSchema.extend({
      year: createQueryNumberField(yearField),
      hours: createQueryNumberField(grantHoursField),
    }),
    response: bulkGrantPreviewSchema,
  }),
  applyBulkGrant: defineRoute({
    method: 'POST',
    path: '/time-off/bulk-grants',
    summary: 'Grant hours to a unit or to everyone',
    access: 'admin',
    body: bulkGrantSchema.extend({ id: clientIdField }),
    response: bulkGrantResultSchema,
  }),
  previewGrantCopy: defineRoute({
    method: 'GET',
    path: '/time-off/grant-copies/preview',
    summary: "Show what copying a year's grants to the next would change",
    access: 'admin',
    query: grantCopySchema.extend({
      fromYear: createQueryNumberField(fromYearField),
      maxCarryOverHours: createQueryNumberField(grantHoursField),
    }),
    response: bulkGrantPreviewSchema,
  }),
  applyGrantCopy: defineRoute({
    method: 'POST',
    path: '/time-off/grant-copies',
    summary: "Copy a year's grants to the next, adding the available hours up to a cap",
    access: 'admin',
    body: grantCopySchema.extend({ id: clientIdField }),
    response: bulkGrantResultSchema,
  }),
};
