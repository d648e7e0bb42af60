import { feedbackRoutes } from '@/domain/api/feedback';
import { noteRoutes } from '@/domain/api/notes';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

const FIRST_ITEM = { query: { limit: 1 } };

/** True when the viewer may write notes and feedback, or wrote some in an earlier role. */
export function useIsAuthor(): boolean {
  const canWrite = hasRoleAtLeast(useSignedInWorker().role, 'manager');
  const notes = useRouteQuery(noteRoutes.listNotes, FIRST_ITEM, { enabled: !canWrite });
  const feedback = useRouteQuery(feedbackRoutes.listAuthoredFeedback, FIRST_ITEM, { enabled: !canWrite });
  return canWrite || Boolean(notes.data?.items.length || feedback.data?.items.length);
}
