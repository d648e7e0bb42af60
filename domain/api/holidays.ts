import { z } from 'zod';
import {
  clientIdField,
  dateField,
  idField,
  idParams,
  lineField,
  nameField,
  queryBooleanField,
  versionField,
} from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

export const holidaySchema = z.object({
  id: z.string(),
  date: z.string(),
  name: z.string(),
  /** Null when the holiday applies to the whole tenant. */
  location: z.string().nullable(),
  version: z.number(),
});
export type Holiday = z.output<typeof holidaySchema>;

export const holidayFields = z.object({ date: dateField, name: nameField, location: lineField.nullish() });

export const holidayRoutes = {
  listHolidays: defineRoute({
    method: 'GET',
    path: '/holidays',
    summary: 'List by date the public holidays that apply to a worker, or those of every location',
    access: 'employee',
    query: pageQuery.extend({
      /** Matches part of the name or location. */
      q: lineField.optional(),
      from: dateField.optional(),
      to: dateField.optional(),
      /** Defaults to the viewer. */
      workerId: idField.optional(),
      /** Admins only. */
      allLocations: queryBooleanField.optional(),
    }),
    response: createPageSchema(holidaySchema),
  }),
  getHoliday: defineRoute({
    method: 'GET',
    path: '/holidays/:id',
    summary: 'Read a public holiday',
    access: 'admin',
    params: idParams,
    response: holidaySchema,
  }),
  createHoliday: defineRoute({
    method: 'POST',
    path: '/holidays',
    summary: 'Add a public holiday for the tenant or for one location',
    access: 'admin',
    status: 201,
    body: holidayFields.extend({ id: clientIdField }),
    response: holidaySchema,
  }),
  updateHoliday: defineRoute({
    method: 'PATCH',
    path: '/holidays/:id',
    summary: 'Change a public holiday',
    access: 'admin',
    params: idParams,
    body: holidayFields.partial().extend({ version: versionField }),
    response: holidaySchema,
  }),
  deleteHoliday: defineRoute({
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Delete a public holiday',
    access: 'admin',
    params: idParams,
  }),
};
