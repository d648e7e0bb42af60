import { z } from 'zod';
import { defineRoute } from './route';

/** In the order in which an admin would do them. */
export const SETUP_STEPS = [
  'orgUnit',
  'worker',
  'ownPlacement',
  'compensation',
  'timeOffType',
  'grant',
  'invitation',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What an admin may have to fix about a worker. Each is a filter of the admin's worker list. */
export const WORKER_PROBLEMS = [
  'noManager',
  'noGrant',
  'noCompensation',
  'neverInvited',
  'approvalWaiting',
] as const;
export type WorkerProblem = (typeof WORKER_PROBLEMS)[number];

const setupStatusSchema = z.object({
  /** True for each step that is done. */
  steps: z.record(z.enum(SETUP_STEPS), z.boolean()),
  /** The number of workers with each problem. */
  problemCounts: z.record(z.enum(WORKER_PROBLEMS), z.number()),
});
export type SetupStatus = z.output<typeof setupStatusSchema>;

export const setupRoutes = {
  getSetupStatus: defineRoute({
    method: 'GET',
    path: '/setup',
    summary: 'Read the set-up checklist and the counts of what needs fixing',
    access: 'admin',
    response: setupStatusSchema,
  }),
};
