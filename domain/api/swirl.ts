import { z } from 'zod';
import { createIntegerField, createQueryNumberField, dateField, idField, idParams } from './fields';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

const MAX_RING_PAGE = 1_000_000;

const ringPageField = createQueryNumberField(createIntegerField(1, MAX_RING_PAGE));

const ringWorkerSchema = workerSummarySchema.extend({
  orgUnitId: z.string(),
  orgUnitName: z.string(),
  /** On the date of the view. Only the center of a past view can be `exited`. */
  employment: z.enum(['employed', 'notStarted', 'exited']),
  /** Direct reports. */
  reportCount: z.number(),
  /** Direct and indirect reports. */
  teamSize: z.number(),
});
export type RingWorker = z.output<typeof ringWorkerSchema>;

const ringPageSchema = z.object({
  /** One page of the ring, in name order. */
  items: z.array(ringWorkerSchema),
  /** The workers on all pages of the ring. */
  total: z.number(),
});

const centerWorkerSchema = ringWorkerSchema.omit({ reportCount: true, teamSize: true }).extend({
  email: z.string(),
  location: z.string(),
  hireDate: z.string(),
});
export type CenterWorker = z.output<typeof centerWorkerSchema>;

const swirlViewSchema = ringPageSchema.extend({
  /** Null when the tenant is in the center, with its top-level workers on the ring. */
  center: centerWorkerSchema.nullable(),
  /** From the top-level worker down to the center's own manager. */
  managers: z.array(workerSummarySchema),
  /** The page that `items` holds. */
  page: z.number(),
  /** Everyone below the center. */
  teamSize: z.number(),
});
export type SwirlView = z.output<typeof swirlViewSchema>;

const swirlQuery = z.object({
  /** Defaults to the tenant. */
  centerId: idField.optional(),
  /** A page past the last gives the last. */
  page: ringPageField.default(1),
  /** Overrides `page` with the page that holds this worker, when they are on the ring. */
  reportId: idField.optional(),
  /** A past date gives the view as it was then. Defaults to today. */
  date: dateField.optional(),
});
export type SwirlQuery = z.output<typeof swirlQuery>;

export const swirlRoutes = {
  getSwirlView: defineRoute({
    method: 'GET',
    path: '/swirl',
    summary: 'Read one view of the org chart, today or on a past date',
    access: 'manager',
    query: swirlQuery,
    response: swirlViewSchema,
  }),
  listReports: defineRoute({
    method: 'GET',
    path: '/workers/:id/reports',
    summary: "List a worker's active direct reports with their team sizes, in pages of 24",
    access: 'manager',
    params: idParams,
    query: z.object({ page: ringPageField.default(1) }),
    response: ringPageSchema,
  }),
};
