import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

/** Android reads at most 2 MB from one storage row, and launch has to parse whatever is kept. */
const MAX_STORED_CHARACTERS = 900_000;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

function forDisk(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = query.meta?.persistPages ?? 1;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? { pages: data.pages.slice(0, kept), pageParams: data.pageParams.slice(0, kept) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // What comes back from the disk is shown at once and always checked against the server.
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently fetched queries that fit. */
export function serializeCache({ clientState, ...stamp }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(forDisk)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'nightlife.cache',
  serialize: serializeCache,
});

const options = {
  queryClient,
  persister,
  maxAge: CACHE_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
  dehydrateOptions: {
    // The default drops a query after one failed refetch, just when its copy is needed.
    shouldDehydrateQuery: (query: Query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
};

/** Loads the offline copy, then keeps it up to date. An unreadable copy is thrown away. */
export async function restoreCache(): Promise<void> {
  await persistQueryClientRestore(options).catch(() => undefined);
  persistQueryClientSubscribe(options);
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
