import pull from 'lodash/pull';
import { feedbackRoutes } from '@/domain/api/feedback';
import { canEditFeedback, canGiveFeedback, canReadFeedback } from '@/domain/rules/feedback';
import { canReadProfile } from '@/domain/rules/permissions';
import { RuleError } from '@/server/platform/errors';
import { addAuthoredRecord, getAuthoredRecord, updateAuthoredRecord } from '../authoredRecords';
import { defineHandler, type FakeContext } from '../handler';
import { authorizeForWorker, getRelation } from './workers';

function addEditPermission({ viewer }: FakeContext, feedback) {
  return { ...feedback, canEdit: canEditFeedback(feedback, viewer.id, new Date()) };
}

function listFeedback(context: FakeContext, isIncluded) {
  const items = context.data.feedback.filter(isIncluded).map((item) => addEditPermission(context, item));
  return { items, nextCursor: null };
}

function getEditableFeedback({ data, viewer }: FakeContext, feedbackId: string) {
  const feedback = getAuthoredRecord(data.feedback, viewer, feedbackId);
  if (!canEditFeedback(feedback, viewer.id, new Date())) {
    throw new RuleError('edit_window_closed', 'Feedback can be changed for 24 hours.');
  }
  return feedback;
}

export const feedbackHandlers = [
  defineHandler(feedbackRoutes.listWorkerFeedback, (context, { params }) => {
    const relation = getRelation(context, authorizeForWorker(context, params.id, canReadProfile));
    return listFeedback(
      context,
      ({ workerId, authorId, visibility }) =>
        workerId === params.id && (authorId === context.viewer.id || canReadFeedback(relation, visibility)),
    );
  }),
  defineHandler(feedbackRoutes.listAuthoredFeedback, (context) =>
    listFeedback(context, ({ authorId }) => authorId === context.viewer.id),
  ),
  defineHandler(feedbackRoutes.createFeedback, (context, { params, body }) => {
    const worker = authorizeForWorker(context, params.id, canGiveFeedback);
    return addEditPermission(context, addAuthoredRecord(context.data.feedback, context.viewer, worker, body));
  }),
  defineHandler(feedbackRoutes.updateFeedback, (context, { params, body }) =>
    addEditPermission(context, updateAuthoredRecord(getEditableFeedback(context, params.id), body)),
  ),
  defineHandler(feedbackRoutes.deleteFeedback, (context, { params }) => {
    pull(context.data.feedback, getEditableFeedback(context, params.id));
  }),
];
