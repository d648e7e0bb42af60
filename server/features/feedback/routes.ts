import { feedbackRoutes, type Feedback } from '@/domain/api/feedback';
import {
  canGiveFeedback,
  canReadFeedback,
  FEEDBACK_EDIT_HOURS,
  FEEDBACK_VISIBILITIES,
  isVisibleToWorker,
  type FeedbackVisibility,
} from '@/domain/rules/feedback';
import { canReadProfile } from '@/domain/rules/permissions';
import { sendNotification, withdrawNotifications } from '@/server/features/inbox/notifications';
import { loadRelation } from '@/server/features/workers/relation';
import { writeAuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, ForbiddenError, NotFoundError, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockWorkers } from '@/server/platform/locks';
import {
  deleteFeedback,
  FEEDBACK_NOT_FOUND_MESSAGE,
  insertFeedback,
  listAuthoredFeedback,
  listWorkerFeedback,
  loadFeedbackForUpdate,
  updateFeedback,
} from './queries';

interface FeedbackChange {
  action: 'created' | 'updated' | 'deleted';
  before?: FeedbackVisibility;
  after?: FeedbackVisibility;
}

/** Audits a change and sends or withdraws the worker's notification. Neither receives the text. */
async function applySideEffects(
  context: ViewerContext,
  { id, workerId }: Pick<Feedback, 'id' | 'workerId'>,
  { action, before, after }: FeedbackChange,
): Promise<void> {
  writeAuditEntry(context, {
    entityType: 'feedback',
    entityId: id,
    workerId,
    action,
    before: before && { visibility: before },
    after: after && { visibility: after },
  });
  if (before === after) return;
  if (before && isVisibleToWorker(before)) withdrawNotifications(context, 'feedbackReceived', id);
  if (after && isVisibleToWorker(after)) {
    await sendNotification(context, {
      kind: 'feedbackReceived',
      recipientIds: [workerId],
      title: `${context.viewer.fullName} gave you feedback`,
      body: 'Read it on your profile',
      targetId: id,
      mentionedWorkerId: context.viewer.id,
    });
  }
}

async function loadEditableFeedback(context: ViewerContext, id: string): Promise<Feedback> {
  const { viewer } = context;
  const feedback = await loadFeedbackForUpdate(context, id);
  // A 403 would tell the worker that manager-only feedback about them exists.
  if (feedback.workerId === viewer.id && !isVisibleToWorker(feedback.visibility)) {
    throw new NotFoundError(FEEDBACK_NOT_FOUND_MESSAGE);
  }
  if (feedback.authorId !== viewer.id) throw new ForbiddenError('Only its author can change this feedback.');
  if (!feedback.canEdit) {
    const message = `Feedback can be edited or deleted only in the first ${FEEDBACK_EDIT_HOURS} hours.`;
    throw new RuleError('edit_window_closed', message);
  }
  return feedback;
}

export const feedbackEndpoints: Endpoint[] = [
  defineEndpoint(feedbackRoutes.listWorkerFeedback, async (context, { params, query }) => {
    const relation = await loadRelation(context, params.id);
    const visibilities = FEEDBACK_VISIBILITIES.filter((visibility) => canReadFeedback(relation, visibility));
    const page = await listWorkerFeedback(context, params.id, visibilities, query);
    // A former manager still reads what they wrote.
    if (page.items.length === 0 && !canReadProfile(relation)) throw new ForbiddenError();
    return page;
  }),

  defineEndpoint(feedbackRoutes.listAuthoredFeedback, (context, { query }) =>
    listAuthoredFeedback(context, query),
  ),

  defineEndpoint(feedbackRoutes.createFeedback, async (context, { params: { id: workerId }, body }) => {
    lockWorkers(context, [workerId]);
    const relation = await loadRelation(context, workerId);
    if (relation.isSelf) throw new RuleError('self_feedback', 'You cannot give feedback to yourself.');
    if (!canGiveFeedback(relation)) throw new ForbiddenError();
    const { id, isRepeat } = await reserveRecordId(context, 'feedback', { ...body, workerId });
    if (!isRepeat) {
      insertFeedback(context, id, workerId, body);
      await applySideEffects(context, { id, workerId }, { action: 'created', after: body.visibility });
    }
    return loadFeedbackForUpdate(context, id);
  }),

  defineEndpoint(feedbackRoutes.updateFeedback, async (context, { params: { id }, body: changes }) => {
    const feedback = await loadEditableFeedback(context, id);
    assertCurrentVersion(feedback, changes.version);
    const { body = feedback.body, visibility = feedback.visibility } = changes;
    if (body === feedback.body && visibility === feedback.visibility) return feedback;

    updateFeedback(context, id, { body, visibility });
    await applySideEffects(context, feedback, {
      action: 'updated',
      before: feedback.visibility,
      after: visibility,
    });
    return loadFeedbackForUpdate(context, id);
  }),

  defineEndpoint(feedbackRoutes.deleteFeedback, async (context, { params: { id } }) => {
    const feedback = await loadEditableFeedback(context, id);
    deleteFeedback(context, id);
    await applySideEffects(context, feedback, { action: 'deleted', before: feedback.visibility });
  }),
];
