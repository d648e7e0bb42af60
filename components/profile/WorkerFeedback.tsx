import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { QueryPages } from '@/components/query/QueryPages';
import { feedbackRoutes } from '@/domain/api/feedback';
import type { Worker } from '@/domain/api/workers';
import { canReadFeedback } from '@/domain/rules/feedback';
import type { Relation } from '@/domain/rules/permissions';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { FeedbackActionDialog } from './FeedbackActionDialog';
import { FeedbackCard } from './FeedbackCard';
import { useRecordSelection } from './useRecordSelection';

const PAGE_SIZE = 10;

export function WorkerFeedback({ worker, relation }: { worker: Worker; relation: Relation }): ReactElement {
  const query = usePagedRouteQuery(feedbackRoutes.listWorkerFeedback, {
    params: { id: worker.id },
    query: { limit: PAGE_SIZE },
  });
  const [selection, setSelection] = useRecordSelection(query.data?.items);
  const emptyMessage = relation.isSelf
    ? 'Feedback that is shared with you will appear here.'
    : `Use Give Feedback to tell ${worker.firstName} what went well, or what to try next.`;

  return (
    <>
      {!canReadFeedback(relation, 'workerAndManager') && (
        <AppText variant="caption">{`${worker.firstName} is outside your team, so you see only the feedback that you gave.`}</AppText>
      )}
      <QueryPages
        query={query}
        empty={
          <EmptyState icon="chatbubble-ellipses-outline" title="No feedback yet" message={emptyMessage} />
        }
      >
        {(items) =>
          items.map((feedback) => (
            <FeedbackCard key={feedback.id} feedback={feedback} heading="author" onSelect={setSelection} />
          ))
        }
      </QueryPages>
      {selection && <FeedbackActionDialog {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
