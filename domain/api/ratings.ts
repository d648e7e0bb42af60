import { z } from 'zod';
import { clientIdField, createIntegerField, idParams, MAX_YEAR, MIN_YEAR, versionField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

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
  period: z.string(),
  performance: z.number(),
  potential: z.number(),
  /** The admin who last saved the rating. */
  ratedBy: z.string().nullable(),
  ratedByName: z.string().nullable(),
  version: z.number(),
});
export type Rating = z.output<typeof ratingSchema>;

export const ratingRoutes = {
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
