import { z } from 'zod';
import { idField, idParams, lineField, queryBooleanField, roleField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { WORKER_PROBLEMS } from './setup';
import { workerSchema } from './workers';

const rosterEntrySchema = workerSchema.extend({
  anonymized: z.boolean(),
  problems: z.array(z.enum(WORKER_PROBLEMS)),
});
export type RosterEntry = z.output<typeof rosterEntrySchema>;

const exitPlanSchema = z.object({
  /** Null moves the reports to the leaver's own manager. */
  newManagerId: z.string().nullable(),
  newManagerName: z.string().nullable(),
  reopenPosition: z.boolean(),
});
export type ExitPlan = z.output<typeof exitPlanSchema>;

const rosterDetailSchema = rosterEntrySchema.extend({
  /** Active direct reports. */
  reportCount: z.number(),
  /** Null unless an exit is scheduled. */
  exitPlan: exitPlanSchema.nullable(),
  /** The position that the worker fills. */
  position: z.object({ id: z.string(), title: z.string() }).nullable(),
});
export type RosterDetail = z.output<typeof rosterDetailSchema>;

const rosterQuery = pageQuery.extend({
  /** Matches names as the worker search does or, when no name matches, the start of an email address. */
  q: lineField.default(''),
  status: z.enum(['active', 'inactive'], 'Choose active or inactive').optional(),
  role: roleField.optional(),
  /** Includes the units below it, unless `direct` is true. */
  orgUnitId: idField.optional(),
  direct: queryBooleanField.optional(),
  /** The direct manager. */
  managerId: idField.optional(),
  problem: z.enum(WORKER_PROBLEMS, 'Choose one from the list').optional(),
});
export type RosterQuery = z.output<typeof rosterQuery>;

const jobPeriodSchema = z.object({
  startDate: z.string(),
  /** The first day after the period, or null when it has no end. */
  endDate: z.string().nullable(),
  startsWithHire: z.boolean(),
  endsWithExit: z.boolean(),
  jobTitle: z.string(),
  jobLevel: z.number(),
  orgUnitId: z.string(),
  orgUnitName: z.string(),
  managerId: z.string().nullable(),
  managerName: z.string().nullable(),
});
export type JobPeriod = z.output<typeof jobPeriodSchema>;

export const rosterRoutes = {
  listRosterEntries: defineRoute({
    method: 'GET',
    path: '/admin/workers',
    summary: 'List every worker by name, leavers included',
    access: 'admin',
    query: rosterQuery,
    response: createPageSchema(rosterEntrySchema),
  }),
  getRosterEntry: defineRoute({
    method: 'GET',
    path: '/admin/workers/:id',
    summary: 'Read a worker with what an admin needs to edit or deactivate them',
    access: 'admin',
    params: idParams,
    response: rosterDetailSchema,
  }),
  listJobHistory: defineRoute({
    method: 'GET',
    path: '/workers/:id/job-history',
    summary: "List a worker's job periods, newest first",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(jobPeriodSchema),
  }),
};
