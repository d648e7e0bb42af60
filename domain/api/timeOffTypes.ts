import { z } from 'zod';
import { booleanField, clientIdField, idParams, lineField, nameField, versionField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

const timeOffTypeSchema = z.object({
  id: z.string(),
  tenantId: z.string(),
  name: z.string(),
  active: z.boolean(),
  version: z.number(),
});
export type TimeOffType = z.output<typeof timeOffTypeSchema>;

const activeField = booleanField.nullish();

export const timeOffTypeRoutes = {
  listTimeOffTypes: defineRoute({
    method: 'GET',
    path: '/time-off/types',
    summary: 'List the time off types by name',
    access: 'employee',
    query: pageQuery.extend({
      /** Matches part of the name. */
      q: lineField.optional(),
    }),
    response: createPageSchema(timeOffTypeSchema),
  }),
  getTimeOffType: defineRoute({
    method: 'GET',
    path: '/time-off/types/:id',
    summary: 'Read a time off type',
    access: 'admin',
    params: idParams,
    response: timeOffTypeSchema,
  }),
  createTimeOffType: defineRoute({
    method: 'POST',
    path: '/time-off/types',
    summary: 'Create a time off type',
    access: 'admin',
    status: 201,
    body: z.object({ id: clientIdField, name: nameField, active: activeField }),
    response: timeOffTypeSchema,
  }),
  updateTimeOffType: defineRoute({
    method: 'PATCH',
    path: '/time-off/types/:id',
    summary: 'Rename, deactivate or reactivate a time off type',
    access: 'admin',
    params: idParams,
    body: z.object({ name: nameField.optional(), active: activeField, version: versionField }),
    response: timeOffTypeSchema,
  }),
  deleteTimeOffType: defineRoute({
    method: 'DELETE',
    path: '/time-off/types/:id',
    summary: 'Delete a time off type that has no grants or requests',
    access: 'admin',
    params: idParams,
  }),
};
