import { z } from 'zod';
import { POSITION_STATES } from '@/domain/rules/positions';
import {
  clientIdField,
  idField,
  idParams,
  jobLevelField,
  lineField,
  nameField,
  versionField,
} from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

const stateField = z.enum(POSITION_STATES, 'Choose open, filled or closed');

export const positionFields = z.object({
  orgUnitId: idField,
  title: nameField,
  jobLevel: jobLevelField,
  /** Defaults to `filled` with a `workerId`, and to `open` without one. */
  state: stateField.nullish(),
  workerId: idField.nullish(),
});

const positionSchema = z.object({
  id: z.string(),
  tenantId: z.string(),
  orgUnitId: z.string(),
  orgUnitName: z.string(),
  title: z.string(),
  jobLevel: z.number(),
  state: z.enum(POSITION_STATES),
  workerId: z.string().nullable(),
  workerName: z.string().nullable(),
  /** Set when the worker has left or is about to, so that the position can be offered for reopening. */
  workerExitDate: z.string().nullable(),
  version: z.number(),
});
export type Position = z.output<typeof positionSchema>;

const positionListQuery = pageQuery.extend({
  /** Matches the title or the worker's name. */
  q: lineField.optional(),
  state: stateField.optional(),
  /** Includes the units below it. */
  orgUnitId: idField.optional(),
  workerId: idField.optional(),
});
export type PositionListQuery = z.output<typeof positionListQuery>;

export const positionRoutes = {
  listPositions: defineRoute({
    method: 'GET',
    path: '/positions',
    summary: 'List positions by title',
    access: 'admin',
    query: positionListQuery,
    response: createPageSchema(positionSchema),
  }),
  getPosition: defineRoute({
    method: 'GET',
    path: '/positions/:id',
    summary: 'Read a position',
    access: 'admin',
    params: idParams,
    response: positionSchema,
  }),
  createPosition: defineRoute({
    method: 'POST',
    path: '/positions',
    summary: 'Create a position',
    access: 'admin',
    status: 201,
    body: positionFields.extend({ id: clientIdField }),
    response: positionSchema,
  }),
  updatePosition: defineRoute({
    method: 'PATCH',
    path: '/positions/:id',
    summary: 'Edit, fill, reopen or close a position',
    access: 'admin',
    params: idParams,
    body: positionFields.partial().extend({ version: versionField }),
    response: positionSchema,
  }),
  deletePosition: defineRoute({
    method: 'DELETE',
    path: '/positions/:id',
    summary: 'Delete a position',
    access: 'admin',
    params: idParams,
  }),
};
