import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

const cacheStorage = createAsyncStorage('sunslate-cache');

// One row per query: the forecasts of a dozen locations exceed Android's 2 MB row limit together.
const persister = experimental_createQueryPersister({
  maxAge: CACHE_MAX_AGE_MS,
  storage: {
    getItem: key => cacheStorage.getItem(key),
    setItem: (key, value) => cacheStorage.setItem(key, value),
    removeItem: key => cacheStorage.removeItem(key),
    async entries() {
      const rows = await cacheStorage.getMany(await cacheStorage.getAllKeys());
      return Object.entries(rows).map(([key, value]): [string, string] => [key, value ?? '']);
    },
  },
});

export function restoreQueryCache(): Promise<void> {
  return persister.restoreQueries(queryClient);
}

/** Stores every later result, fetched or set with setQueryData. */
export function startQueryPersistence(): void {
  queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.meta?.persist !== false) {
      void persister.persistQuery(event.query);
    }
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await cacheStorage.clear();
}
