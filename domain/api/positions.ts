import { z } from 'zod';
import { POSITION_STATES } from '@/domain/rules/positions';
import { clientIdField, idField, idParams, jobLevelField, nameField, versionField } from './fields';
import { defineRoute } from './route';

export const positionFields = z.object({
  orgUnitId: idField,
  title: nameField,
  jobLevel: jobLevelField,
  /** Defaults to `filled` with a `workerId`, and to `open` without one. */
  state: z.enum(POSITION_STATES, 'Choose open, filled or closed').nullish(),
  workerId: idField.nullish(),
});
export type PositionFields = z.output<typeof positionFields>;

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

export const positionRoutes = {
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
