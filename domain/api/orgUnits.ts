import { z } from 'zod';
import { clientIdField, idField, idParams, lineField, nameField, versionField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

const orgUnitSchema = z.object({
  id: z.string(),
  tenantId: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
  /** From the top-level unit down to the parent. They tell units of the same name apart. */
  ancestors: z.array(z.object({ id: z.string(), name: z.string() })),
  headWorkerId: z.string().nullable(),
  headWorkerName: z.string().nullable(),
  childCount: z.number(),
  /** Active workers of the unit itself, without those of the units below it. */
  workerCount: z.number(),
  version: z.number(),
});
export type OrgUnit = z.output<typeof orgUnitSchema>;

export const orgUnitFields = z.object({
  name: nameField,
  parentId: idField.nullish(),
  headWorkerId: idField.nullish(),
});

export const orgUnitRoutes = {
  searchOrgUnits: defineRoute({
    method: 'GET',
    path: '/org-units',
    summary: 'List or search org units of every level, by name',
    access: 'manager',
    query: pageQuery.extend({ q: lineField.default('') }),
    response: createPageSchema(orgUnitSchema),
  }),
  listChildOrgUnits: defineRoute({
    method: 'GET',
    path: '/org-unit-tree',
    summary: 'List the units directly below one unit, or the top-level units',
    access: 'manager',
    query: pageQuery.extend({ parentId: idField.optional() }),
    response: createPageSchema(orgUnitSchema),
  }),
  getOrgUnit: defineRoute({
    method: 'GET',
    path: '/org-units/:id',
    summary: 'Read an org unit',
    access: 'manager',
    params: idParams,
    response: orgUnitSchema,
  }),
  createOrgUnit: defineRoute({
    method: 'POST',
    path: '/org-units',
    summary: 'Create an org unit',
    access: 'admin',
    status: 201,
    body: orgUnitFields.extend({ id: clientIdField }),
    response: orgUnitSchema,
  }),
  updateOrgUnit: defineRoute({
    method: 'PATCH',
    path: '/org-units/:id',
    summary: 'Rename or move an org unit, or change its head',
    access: 'admin',
    params: idParams,
    body: orgUnitFields.partial().extend({ version: versionField }),
    response: orgUnitSchema,
  }),
  deleteOrgUnit: defineRoute({
    method: 'DELETE',
    path: '/org-units/:id',
    summary: 'Delete an org unit that has no active workers, open positions or child units',
    access: 'admin',
    params: idParams,
  }),
};
