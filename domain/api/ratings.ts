import { z } from 'zod';
import {
  clientIdField,
  createIntegerField,
  idField,
  idParams,
  lineField,
  MAX_YEAR,
  MIN_YEAR,
  versionField,
} from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const ratingPeriodField = z
  .string('Enter a year such as 2027')
  .trim()
  .regex(/^\d{4}$/)
  .refine(
    (period) => Number(period) >= MIN_YEAR && Number(period) <= MAX_YEAR,
    `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`,
  );

const scoreField = createIntegerField(1, 3);

export const ratingFields = z.object({
  period: ratingPeriodField,
  performance: scoreField,
  potential: scoreField,
});
export type RatingFields = z.output<typeof ratingFields>;

const ratingSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  worker: workerSummarySchema,
  period: z.string(),
  performance: z.number(),
  potential: z.number(),
  /** The admin who last saved the rating. */
  ratedBy: z.string().nullable(),
  ratedByName: z.string().nullable(),
  version: z.number(),
});
export type Rating = z.output<typeof ratingSchema>;

const ratingListQuery = pageQuery.extend({
  /** Matches the worker's name. */
  q: lineField.optional(),
  workerId: idField.optional(),
  period: ratingPeriodField.optional(),
});
export type RatingListQuery = z.output<typeof ratingListQuery>;

export const ratingRoutes = {
  listRatings: defineRoute({
    method: 'GET',
    path: '/ratings',
    summary: "List the tenant's talent ratings by worker name, then newest first",
    access: 'admin',
    query: ratingListQuery,
    response: createPageSchema(ratingSchema),
  }),
  getRating: defineRoute({
    method: 'GET',
    path: '/ratings/:id',
    summary: 'Read a talent rating',
    access: 'admin',
    params: idParams,
    response: ratingSchema,
  }),
  listWorkerRatings: defineRoute({
    method: 'GET',
    path: '/workers/:id/ratings',
    summary: "List a worker's talent ratings, newest first",
    access: 'manager',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(ratingSchema),
  }),
  createRating: defineRoute({
    method: 'POST',
    path: '/workers/:id/ratings',
    summary: 'Rate a worker for a year',
    access: 'admin',
    status: 201,
    params: idParams,
    body: ratingFields.extend({ id: clientIdField }),
    response: ratingSchema,
  }),
  updateRating: defineRoute({
    method: 'PATCH',
    path: '/ratings/:id',
    summary: 'Edit a talent rating',
    access: 'admin',
    params: idParams,
    body: ratingFields.partial().extend({ version: versionField }),
    response: ratingSchema,
  }),
  deleteRating: defineRoute({
    method: 'DELETE',
    path: '/ratings/:id',
    summary: 'Delete a talent rating',
    access: 'admin',
    params: idParams,
  }),
};
