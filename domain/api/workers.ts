import { z } from 'zod';
import { ROLES } from '@/domain/rules/permissions';
import { idParams, lineField } from './fields';
import { createPageSchema, pageQuery, pageSizeField } from './pagination';
import { defineRoute } from './route';

/** The fields that identify a worker in a list row or beside another record. */
export const workerSummarySchema = z.object({
  id: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  jobTitle: z.string(),
});
export type WorkerSummary = z.output<typeof workerSummarySchema>;

export const workerSchema = workerSummarySchema.extend({
  tenantId: z.string(),
  email: z.string(),
  jobLevel: z.number(),
  orgUnitId: z.string().nullable(),
  orgUnitName: z.string().nullable(),
  managerId: z.string().nullable(),
  managerName: z.string().nullable(),
  location: z.string(),
  hireDate: z.string(),
  exitDate: z.string().nullable(),
  status: z.enum(['active', 'inactive']),
  userEnabled: z.boolean(),
  role: z.enum(ROLES),
  version: z.number(),
});
export type Worker = z.output<typeof workerSchema>;

const workerProfileSchema = workerSchema.extend({
  /** The worker reports to the viewer, directly or transitively. */
  isInScope: z.boolean(),
});
export type WorkerProfile = z.output<typeof workerProfileSchema>;

// A search runs on each keystroke, and users refine the query more often than they scroll.
const SEARCH_PAGE_SIZE = 20;

export const workerRoutes = {
  searchWorkers: defineRoute({
    method: 'GET',
    path: '/workers',
    summary: 'Find active workers with a name word that starts with each word of q',
    access: 'manager',
    query: pageQuery.extend({ q: lineField.default(''), limit: pageSizeField.default(SEARCH_PAGE_SIZE) }),
    response: createPageSchema(workerSchema),
  }),
  getWorker: defineRoute({
    method: 'GET',
    path: '/workers/:id',
    summary: "Read a worker's profile facts",
    access: 'employee',
    params: idParams,
    response: workerProfileSchema,
  }),
};
