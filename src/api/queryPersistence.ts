import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  PERSISTER_KEY_PREFIX,
} from '@tanstack/react-query-persist-client';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

const FORECAST_ROW_PREFIX = `${PERSISTER_KEY_PREFIX}-["forecast",`;

const cacheStorage = createAsyncStorage('sunslate-cache');

// One row per query: the forecasts of a dozen locations exceed Android's 2 MB row limit together.
function createPersister(rowKeysToRestore: string[]) {
  return experimental_createQueryPersister({
    maxAge: CACHE_MAX_AGE_MS,
    storage: {
      getItem: key => cacheStorage.getItem(key),
      setItem: (key, value) => cacheStorage.setItem(key, value),
      removeItem: key => cacheStorage.removeItem(key),
      async entries() {
        const rows = await cacheStorage.getMany(rowKeysToRestore);
        return Object.entries(rows).map(([key, value]): [string, string] => [key, value ?? '']);
      },
    },
  });
}

/** Deletes expired and corrupt rows, and never replaces newer data in memory. */
function restoreRows(rowKeys: string[]): Promise<void> {
  return createPersister(rowKeys).restoreQueries(queryClient);
}

function isForecastRow(rowKey: string): boolean {
  return rowKey.startsWith(FORECAST_ROW_PREFIX);
}

/** Leaves out the forecasts, which are most of the cache's size and would delay the launch. */
export async function restoreQueriesExceptForecasts(): Promise<void> {
  const rowKeys = await cacheStorage.getAllKeys();
  await restoreRows(rowKeys.filter(rowKey => !isForecastRow(rowKey)));
}

export function restoreQuery(queryKey: QueryKey): Promise<void> {
  return restoreRows([`${PERSISTER_KEY_PREFIX}-${hashKey(queryKey)}`]);
}

/** Reads one row at a time, so that the UI can respond in between. Skips an unreadable row. */
export async function restoreForecasts(): Promise<void> {
  const rowKeys = await cacheStorage.getAllKeys();
  for (const rowKey of rowKeys.filter(isForecastRow)) {
    await Promise.allSettled([restoreRows([rowKey])]);
  }
}

/** Stores every later result, fetched or set with setQueryData. */
export function startQueryPersistence(): void {
  const persister = createPersister([]);
  queryClient.getQueryCache().subscribe(event => {
    // Only a restored result brings its own dataUpdatedAt, and that result is stored already.
    const hasNewData =
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.action.dataUpdatedAt === undefined;
    if (hasNewData && event.query.meta?.persist !== false) {
      void persister.persistQuery(event.query);
    }
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await cacheStorage.clear();
}
