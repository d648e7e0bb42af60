import { z } from 'zod';
import { compensationFields } from './compensation';
import {
  booleanField,
  clientIdField,
  dateField,
  emailField,
  idField,
  idParams,
  jobLevelField,
  lineField,
  nameField,
  roleField,
  versionField,
} from './fields';
import { newGrantSchema } from './grants';
import { defineRoute } from './route';
import { workerSchema, workerSummarySchema } from './workers';

const MAX_FIRST_GRANTS = 50;

export const workerFields = z.object({
  firstName: nameField,
  lastName: nameField,
  email: emailField,
  jobTitle: nameField,
  jobLevel: jobLevelField,
  orgUnitId: idField,
  managerId: idField.nullish(),
  location: lineField,
  hireDate: dateField,
  exitDate: dateField.nullish(),
  userEnabled: booleanField.nullish(),
  role: roleField.nullish(),
});

const newWorkerSchema = workerFields.extend({
  id: clientIdField,
  compensation: compensationFields.nullish(),
  grants: z
    .array(newGrantSchema.omit({ id: true, workerId: true }), 'Use a list of grants')
    .max(MAX_FIRST_GRANTS, `Add at most ${MAX_FIRST_GRANTS} grants`)
    .nullish(),
  invite: booleanField.nullish(),
});
export type NewWorker = z.output<typeof newWorkerSchema>;

const teamMoveFields = z.object({
  /** May be one of the direct reports, who then keeps their manager and takes over the others. */
  newManagerId: idField,
});

const teamMoveSummarySchema = z.object({
  /** The direct reports who get the new manager. */
  reportCount: z.number(),
  /** The first few of them, by name. */
  sampleReports: z.array(workerSummarySchema),
  /** Those reports and every active worker below them. */
  teamSize: z.number(),
  /** The pending time off requests that follow the reports. */
  pendingRequestCount: z.number(),
  /** The new manager's role changes from employee to manager. */
  promotesNewManager: z.boolean(),
});
export type TeamMoveSummary = z.output<typeof teamMoveSummarySchema>;

export const workerAdminRoutes = {
  createWorker: defineRoute({
    method: 'POST',
    path: '/workers',
    summary: 'Create a worker, optionally with first pay, grants and an invitation',
    access: 'admin',
    status: 201,
    body: newWorkerSchema,
    response: workerSchema,
  }),
  updateWorker: defineRoute({
    method: 'PATCH',
    path: '/workers/:id',
    summary: 'Edit a worker. Job changes are dated from today, unless correction is true',
    access: 'admin',
    params: idParams,
    body: workerFields.partial().extend({
      /** Null is accepted only for the first admin, while they have no unit. */
      orgUnitId: idField.nullish(),
      correction: booleanField.nullish(),
      version: versionField,
    }),
    response: workerSchema,
  }),
  deactivateWorker: defineRoute({
    method: 'POST',
    path: '/workers/:id/deactivation',
    summary: "Record, schedule or change a worker's exit",
    access: 'admin',
    params: idParams,
    body: z.object({
      exitDate: dateField,
      /** Defaults to the leaver's own manager. A member of the leaver's team replaces the leaver. */
      newManagerId: idField.nullish(),
      reopenPosition: booleanField.nullish(),
      version: versionField,
    }),
    response: workerSchema,
  }),
  withdrawDeactivation: defineRoute({
    method: 'DELETE',
    path: '/workers/:id/deactivation',
    summary: 'Withdraw a scheduled exit, or undo one that was recorded by mistake',
    access: 'admin',
    params: idParams,
  }),
  rehireWorker: defineRoute({
    method: 'POST',
    path: '/workers/:id/rehire',
    summary: 'Start a new employment for a leaver',
    access: 'admin',
    params: idParams,
    body: z.object({
      hireDate: dateField,
      orgUnitId: idField.nullish(),
      /** Null means no manager. Defaults to the nearest active manager in the leaver's reporting line. */
      managerId: idField.nullish(),
      jobTitle: nameField.nullish(),
      jobLevel: jobLevelField.nullish(),
      version: versionField,
    }),
    response: workerSchema,
  }),
  previewTeamMove: defineRoute({
    method: 'GET',
    path: '/workers/:id/team-move',
    summary: "Preview moving a manager's direct reports to another manager",
    access: 'admin',
    params: idParams,
    query: teamMoveFields,
    response: teamMoveSummarySchema,
  }),
  moveTeam: defineRoute({
    method: 'POST',
    path: '/workers/:id/team-move',
    summary: "Move a manager's direct reports to another manager",
    access: 'admin',
    params: idParams,
    body: teamMoveFields,
    response: teamMoveSummarySchema,
  }),
  anonymizeWorker: defineRoute({
    method: 'POST',
    path: '/workers/:id/anonymization',
    summary: "Erase a leaver's personal data for good. Past figures stay the same",
    access: 'admin',
    params: idParams,
    response: workerSchema,
  }),
  deleteWorker: defineRoute({
    method: 'DELETE',
    path: '/workers/:id',
    summary: 'Delete a worker who was entered by mistake, with their pay, ratings and grants',
    access: 'admin',
    params: idParams,
  }),
};
