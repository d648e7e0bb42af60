import { hasRoleAtLeast, overseesWorker, type Relation } from './permissions';

export const FEEDBACK_VISIBILITIES = ['workerAndManager', 'managerOnly'] as const;
export type FeedbackVisibility = (typeof FEEDBACK_VISIBILITIES)[number];

export const FEEDBACK_EDIT_HOURS = 24;
const MS_PER_HOUR = 3_600_000;

export function canGiveFeedback({ role, isSelf }: Relation): boolean {
  return !isSelf && hasRoleAtLeast(role, 'manager');
}

export function isVisibleToWorker(visibility: FeedbackVisibility): boolean {
  return visibility === 'workerAndManager';
}

/** Applies to feedback that someone else wrote. Authors always read their own. */
export function canReadFeedback(relation: Relation, visibility: FeedbackVisibility): boolean {
  return relation.isSelf ? isVisibleToWorker(visibility) : overseesWorker(relation);
}

/** The instant from which the author can no longer edit or delete. */
export function getFeedbackEditDeadline(createdAt: string): Date {
  return new Date(Date.parse(createdAt) + FEEDBACK_EDIT_HOURS * MS_PER_HOUR);
}

export function canEditFeedback(
  { authorId, createdAt }: { authorId: string; createdAt: string },
  viewerId: string,
  now: Date,
): boolean {
  return authorId === viewerId && now < getFeedbackEditDeadline(createdAt);
}
