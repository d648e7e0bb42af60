import { z } from 'zod';
import { FEEDBACK_VISIBILITIES } from '@/domain/rules/feedback';
import { clientIdField, createTextField, idParams, versionField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackFields = z.object({
  body: createTextField(MAX_FEEDBACK_LENGTH).min(1, 'Write your feedback'),
  visibility: z.enum(FEEDBACK_VISIBILITIES, 'Choose who can read it'),
});
export type FeedbackFields = z.output<typeof feedbackFields>;

const feedbackSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  worker: workerSummarySchema,
  authorId: z.string(),
  author: workerSummarySchema,
  body: z.string(),
  visibility: z.enum(FEEDBACK_VISIBILITIES),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** The viewer may edit or delete it, by the server's clock at the time of the response. */
  canEdit: z.boolean(),
  version: z.number(),
});
export type Feedback = z.output<typeof feedbackSchema>;

export const feedbackRoutes = {
  listWorkerFeedback: defineRoute({
    method: 'GET',
    path: '/workers/:id/feedback',
    summary: 'List the feedback on a worker that the viewer may read, newest first',
    access: 'employee',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(feedbackSchema),
  }),
  listAuthoredFeedback: defineRoute({
    method: 'GET',
    path: '/feedback',
    summary: 'List the feedback that the viewer has given, newest first',
    access: 'employee',
    query: pageQuery,
    response: createPageSchema(feedbackSchema),
  }),
  createFeedback: defineRoute({
    method: 'POST',
    path: '/workers/:id/feedback',
    summary: 'Give feedback to another worker, as a manager or admin',
    access: 'employee',
    status: 201,
    params: idParams,
    body: feedbackFields.extend({ id: clientIdField }),
    response: feedbackSchema,
  }),
  updateFeedback: defineRoute({
    method: 'PATCH',
    path: '/feedback/:id',
    summary: 'Edit own feedback within 24 hours of giving it',
    access: 'employee',
    params: idParams,
    body: feedbackFields.partial().extend({ version: versionField }),
    response: feedbackSchema,
  }),
  deleteFeedback: defineRoute({
    method: 'DELETE',
    path: '/feedback/:id',
    summary: 'Delete own feedback within 24 hours of giving it',
    access: 'employee',
    params: idParams,
  }),
};
