import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { z } from 'zod';
import { createPageSchema, pageQuery } from '@/domain/api/pagination';
import { defineRoute } from '@/domain/api/route';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useStalePageRefetch } from '@/hooks/useStalePageRefetch';
import { callRoute } from '@/lib/httpClient';
import { createQueryClient } from '@/lib/queryClient';

jest.mock('@/lib/httpClient');

const PAGE_SIZE = 50;
const PAGE_COUNT = 10;

const listRoute = defineRoute({
  method: 'GET',
  path: '/rows',
  summary: 'A route for these tests',
  access: 'employee',
  query: pageQuery,
  response: createPageSchema(z.object({ id: z.number(), name: z.string() })),
});

let rows: { id: number; name: string }[];

async function listRows(_route, { query }) {
  const laterRows = rows.filter(({ id }) => id > Number(query.cursor ?? -1));
  const items = laterRows.slice(0, PAGE_SIZE);
  return { items, nextCursor: laterRows.length > PAGE_SIZE ? String(items.at(-1).id) : null };
}

function useVirtualizedList() {
  const query = usePagedRouteQuery(listRoute, { query: {} });
  return { query, scrollToRow: useStalePageRefetch(query) };
}

function usePlainList() {
  return { query: usePagedRouteQuery(listRoute, { query: {} }) };
}

async function renderFullList(useList = useVirtualizedList) {
  const queryClient = createQueryClient();
  const { result } = renderHook(useList, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.query.data).toBeDefined());
  for (let pageIndex = 1; pageIndex < PAGE_COUNT; pageIndex++)
    await act(() => result.current.query.fetchNextPage());
  await waitFor(() => expect(result.current.query.data.items).toEqual(rows));
  jest.mocked(callRoute).mockClear();
  return {
    getQuery: () => result.current.query,
    getItems: () => result.current.query.data.items,
    scrollToRow: (rowIndex: number) => act(async () => result.current.scrollToRow(rowIndex)),
    invalidateQuery: () => act(() => queryClient.invalidateQueries()),
  };
}

function renameRow(rowIndex: number) {
  rows[rowIndex] = { ...rows[rowIndex], name: 'Renamed' };
}

beforeEach(() => {
  rows = range(PAGE_COUNT * PAGE_SIZE).map((id) => ({ id, name: 'Original' }));
  jest.mocked(callRoute).mockImplementation(listRows);
});

test('a refetch requests only the first page and those near the viewport', async () => {
  const list = await renderFullList();
  await list.scrollToRow(300);
  renameRow(305);
  await list.invalidateQuery();
  await waitFor(() => expect(list.getItems()).toEqual(rows));
  const cursors = jest.mocked(callRoute).mock.calls.map(([, { query }]) => query.cursor);
  expect(cursors).toEqual([undefined, '249', '299']);
});

test('a stale page is refetched before it scrolls into view', async () => {
  const list = await renderFullList();
  renameRow(200);
  await list.invalidateQuery();
  await list.scrollToRow(160);
  await waitFor(() => expect(list.getItems()).toEqual(rows));
});

test('a row that moves into the first page is not listed twice', async () => {
  const list = await renderFullList();
  rows.shift();
  await list.invalidateQuery();
  await waitFor(() => expect(list.getItems()).toEqual(rows));
});

test.each([
  ['an insertion', () => rows.splice(3, 0, { id: 2.5, name: 'Inserted' })],
  ['a removal of two pages', () => rows.splice(20, 2 * PAGE_SIZE)],
])('after %s, scrolling shows every row once', async (_name, changeRows) => {
  const list = await renderFullList();
  changeRows();
  await list.invalidateQuery();
  for (const rowIndex of range(0, 400, 40)) {
    await list.scrollToRow(rowIndex);
    await waitFor(() =>
      expect(list.getItems().slice(0, rowIndex + 40)).toEqual(rows.slice(0, rowIndex + 40)),
    );
  }
});

test("a failed refetch of a stale page becomes the query's error", async () => {
  const list = await renderFullList();
  await list.invalidateQuery();
  jest.mocked(callRoute).mockRejectedValue(new Error('Network failure'));
  await list.scrollToRow(300);
  await waitFor(() => expect(list.getQuery().error?.message).toBe('Network failure'));
});

test('a list that is not virtualized refetches every loaded page', async () => {
  const list = await renderFullList(usePlainList);
  renameRow(499);
  await list.invalidateQuery();
  await waitFor(() => expect(list.getItems()).toEqual(rows));
});
