import type { ReactElement } from 'react';
import { PagedList, type PagedListProps } from '@/components/list/PagedList';
import type { Page } from '@/domain/api/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQueryResult } from '@/hooks/useRouteQuery';
import { useStalePageRefetch } from '@/hooks/useStalePageRefetch';
import { getErrorMessage } from '@/lib/apiError';
import { isPlaceholderPaused, QueryPlaceholder } from './QueryContent';

type QueryStateProp =
  'items' | 'error' | 'onRetry' | 'hasMore' | 'loadingMore' | 'onLoadMore' | 'onFirstVisibleRowChange';

interface QueryListProps<Item> extends Omit<PagedListProps<Item>, QueryStateProp> {
  query: PagedQueryResult<Page<Item>>;
}

/** A PagedList that takes its rows, its paging and its states from `usePagedRouteQuery`. */
export function QueryList<Item>({ query, empty, ...listProps }: QueryListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const setFirstVisibleRow = useStalePageRefetch(query);
  const items = isPlaceholderPaused(query) ? undefined : query.data?.items;
  return (
    <PagedList
      {...listProps}
      items={items ?? []}
      empty={items ? empty : <QueryPlaceholder query={query} />}
      error={items && query.isError && isOnline ? getErrorMessage(query.error) : null}
      onRetry={query.isFetchNextPageError ? query.loadNextPage : query.refetch}
      hasMore={query.hasNextPage}
      loadingMore={query.isFetchingNextPage}
      onLoadMore={query.loadNextPage}
      onFirstVisibleRowChange={setFirstVisibleRow}
    />
  );
}
