import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { SignedInWorker } from '@/domain/api/sessions';
import { SESSION_KEY_PREFIX } from './storage';

/** Equal to the lifetime of an unused refresh token. */
const MAX_AGE_MS = 7 * 24 * 60 * 60_000;
// Android cannot read an AsyncStorage value larger than about 2 MB.
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 4;

export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: MAX_AGE_MS };

function truncatePages(data: Partial<InfiniteData<unknown>>): object {
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams?.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeNewestQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Restores the worker's stored queries into `queryClient`, then stores those that opt in.
 * Resolves to a function that stops storing and removes the stored value.
 */
export async function openReadCache(queryClient: QueryClient, worker: SignedInWorker): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${SESSION_KEY_PREFIX}queries.${worker.tenantId}.${worker.id}`,
    serialize: serializeNewestQueries,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      serializeData: truncatePages,
      // The default would drop a query whose last refetch failed, which is when it is needed.
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    },
  });
  // The library discards an unreadable cache before it rejects.
  await restoration.catch(() => undefined);
  return () => {
    unsubscribe();
    void persister.removeClient();
  };
}
