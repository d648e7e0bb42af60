import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { SkeletonRows } from '@/components/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, hasErrorStatus } from '@/lib/apiError';
import { ErrorState } from './ErrorState';

interface QueryPlaceholderProps<Data> {
  query: UseQueryResult<Data>;
  /** Defaults to skeleton rows. */
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder<Data>({
  query,
  skeleton = <SkeletonRows />,
}: QueryPlaceholderProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  if (hasErrorStatus(query.error, 403, 404, 422)) {
    return <ErrorState title="Not available" message={getErrorMessage(query.error)} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not available offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (query.isError) return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  return skeleton;
}

/** Offline, `keepPrevious` would show the previous result under a new search or filter indefinitely. */
export function isPlaceholderPaused(query: UseQueryResult): boolean {
  return query.isPlaceholderData && query.isPaused;
}

interface QueryContentProps<Data> extends QueryPlaceholderProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data. Cached data stays on screen when a refetch fails. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  if (query.data === undefined || isPlaceholderPaused(query))
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      {query.isError && isOnline && (
        <InlineMessage
          tone="warning"
          message={`This may be out of date. ${getErrorMessage(query.error)}`}
          action={{ label: 'Retry', onPress: query.refetch }}
          className="mb-3"
        />
      )}
      {children(query.data)}
    </>
  );
}
