import { z } from 'zod';
import { createIntegerField, createQueryNumberField, idParams } from './fields';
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
export type RingPage = z.output<typeof ringPageSchema>;

export const swirlRoutes = {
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
