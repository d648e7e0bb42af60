import { isVisibleToWorker, type FeedbackVisibility } from '@/domain/rules/feedback';

export const VISIBILITY_LABELS: Record<FeedbackVisibility, string> = {
  workerAndManager: 'Worker and manager',
  managerOnly: 'Manager only',
};

export function describeFeedbackReaders(visibility: FeedbackVisibility, firstName: string): string {
  const otherReaders = `the managers above ${firstName} and administrators`;
  return isVisibleToWorker(visibility)
    ? `${firstName} is notified and can read it. So can you, ${otherReaders}.`
    : `${firstName} cannot read it and is not told. You, ${otherReaders} can.`;
}
