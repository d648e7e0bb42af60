import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { Page } from '@/domain/api/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQueryResult } from '@/hooks/useRouteQuery';
import { QueryContent } from './QueryContent';

interface QueryPagesProps<Item> {
  query: PagedQueryResult<Page<Item>>;
  empty?: ReactElement;
  skeleton?: ReactElement;
  children: (items: Item[]) => ReactNode;
}

/** A paged query inside a parent that scrolls. A button loads the next page. */
export function QueryPages<Item>({ query, empty, skeleton, children }: QueryPagesProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ items }) => (
        <>
          {items.length > 0 ? children(items) : empty}
          {query.hasNextPage && isOnline && (
            <Button
              variant="link"
              label="Show more"
              className="self-center"
              loading={query.isFetchingNextPage}
              onPress={query.loadNextPage}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
