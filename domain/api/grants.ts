import { z } from 'zod';
import { clientIdField, createDecimalField, idField, idParams, versionField, yearField } from './fields';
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

export const grantRoutes = {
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
};
