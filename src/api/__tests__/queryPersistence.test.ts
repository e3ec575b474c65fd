import { setImmediate as waitForPendingWrites } from 'node:timers/promises';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { queryClient } from '../queryClient';
import { clearQueryCache, restoreQueryCache, startQueryPersistence } from '../queryPersistence';

async function restartApp() {
  await waitForPendingWrites();
  queryClient.clear();
  await restoreQueryCache();
}

beforeAll(startQueryPersistence);
beforeEach(clearQueryCache);

test('a fetched result survives a restart', async () => {
  await queryClient.fetchQuery({ queryKey: ['forecast'], queryFn: () => 'clear' });

  await restartApp();

  expect(queryClient.getQueryData(['forecast'])).toBe('clear');
});

test('a result with persist: false is not stored', async () => {
  await queryClient.fetchQuery({
    queryKey: ['search'],
    queryFn: () => 1,
    meta: { persist: false },
  });

  await restartApp();

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

test('a corrupt row does not affect the other rows', async () => {
  await createAsyncStorage('sunslate-cache').setItem('tanstack-query-["broken"]', '{"state');
  queryClient.setQueryData(['locations'], ['Baker Beach']);

  await restartApp();

  expect(queryClient.getQueryData(['locations'])).toEqual(['Baker Beach']);
});
