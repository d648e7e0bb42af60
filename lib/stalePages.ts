// A refetch of an infinite query requests every loaded page. For a virtualized list it requests only the first,
// and marks the others stale. The list refetches a stale page when it nears the viewport.
import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@/domain/api/pagination';

interface CachedPage extends Page<unknown> {
  isStale?: boolean;
}

type PagedQuery = Query<InfiniteData<CachedPage>>;

const virtualizedQueries = new WeakSet<PagedQuery>();

export function findPagedQuery(queryClient: QueryClient, queryKey: QueryKey): PagedQuery | undefined {
  return queryClient.getQueryCache().get(hashKey(queryKey));
}

export function markQueryVirtualized(query: PagedQuery): void {
  virtualizedQueries.add(query);
}

/** The cached page that a refetch keeps at `pageIndex`, or undefined if the page must be requested. */
export function findReusablePage(
  queryClient: QueryClient,
  queryKey: QueryKey,
  pageIndex: number,
): CachedPage | undefined {
  const query = findPagedQuery(queryClient, queryKey);
  const page = query && virtualizedQueries.has(query) ? query.state.data?.pages[pageIndex] : undefined;
  return page && { ...page, isStale: true };
}

function getRowKey(item: unknown): unknown {
  const { rowId, id } = item as { rowId?: number; id?: string };
  return rowId ?? id ?? item;
}

/** Pages that were fetched at different times can overlap. The first page that is not stale keeps the row. */
export function removeDuplicateRows(pages: CachedPage[]): CachedPage[] {
  const pagesByPriority = [...pages.filter((page) => !page.isStale), ...pages.filter((page) => page.isStale)];
  const pageByRowKey = new Map(
    pagesByPriority.reverse().flatMap((page) => page.items.map((item) => [getRowKey(item), page])),
  );
  return pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => pageByRowKey.get(getRowKey(item)) === page),
  }));
}

/** The index of the first stale page between the two row indexes of the whole list. */
export function findStalePageIndex(
  pages: CachedPage[],
  startRow: number,
  endRow: number,
): number | undefined {
  let pageStartRow = 0;
  for (const [pageIndex, { items, isStale }] of removeDuplicateRows(pages).entries()) {
    if (isStale && pageStartRow <= endRow && pageStartRow + items.length >= startRow) return pageIndex;
    pageStartRow += items.length;
  }
  return undefined;
}

/** If `page` ends elsewhere than the page that it replaces, the next page becomes stale. */
export function replacePage(
  { pages, pageParams }: InfiniteData<CachedPage>,
  pageIndex: number,
  page: CachedPage,
): InfiniteData<CachedPage> {
  const hasEndMoved = page.nextCursor !== pages[pageIndex]?.nextCursor;
  const pageCount = page.nextCursor === null ? pageIndex + 1 : pages.length;
  return {
    pages: pages.slice(0, pageCount).map((cachedPage, index) => {
      if (index === pageIndex) return page;
      return index === pageIndex + 1 && hasEndMoved ? { ...cachedPage, isStale: true } : cachedPage;
    }),
    pageParams: pageParams.slice(0, pageCount),
  };
}
