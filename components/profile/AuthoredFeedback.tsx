import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/query/QueryList';
import { feedbackRoutes } from '@/domain/api/feedback';
import { useLayout } from '@/hooks/useLayout';
import type { RefreshHandler } from '@/hooks/useRefresh';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { FeedbackActionDialog } from './FeedbackActionDialog';
import { FeedbackCard } from './FeedbackCard';
import { useRecordSelection } from './useRecordSelection';

export function AuthoredFeedback({ onRefresh }: { onRefresh: RefreshHandler }): ReactElement {
  const columnCount = useLayout() === 'tabletLandscape' ? 2 : 1;
  const query = usePagedRouteQuery(feedbackRoutes.listAuthoredFeedback, { query: {} });
  const [selection, setSelection] = useRecordSelection(query.data?.items);
  return (
    <>
      <QueryList
        query={query}
        renderItem={(feedback) => (
          <FeedbackCard feedback={feedback} heading="worker" onSelect={setSelection} />
        )}
        getKey={(feedback) => feedback.id}
        separator="gap"
        columnCount={columnCount}
        empty={
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No feedback given yet"
            message="Feedback that you give on a profile is collected here."
          />
        }
        onRefresh={onRefresh}
      />
      {selection && <FeedbackActionDialog {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
