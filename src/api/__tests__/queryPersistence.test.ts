import { setImmediate as waitForPendingWrites } from 'node:timers/promises';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { buildForecast, FORECAST_PLACE } from '../../../dev/fixtures/forecast';
import { getForecastQuery } from '../../hooks/useForecast';
import { queryClient } from '../queryClient';
import {
  clearQueryCache,
  restoreForecasts,
  restoreQueriesExceptForecasts,
  restoreQuery,
  startQueryPersistence,
} from '../queryPersistence';

const cacheStorage = createAsyncStorage('sunslate-cache');
const forecast = buildForecast();
const forecastKey = getForecastQuery(FORECAST_PLACE).queryKey;

async function restartApp() {
  await waitForPendingWrites();
  queryClient.clear();
  await restoreQueriesExceptForecasts();
}

beforeAll(startQueryPersistence);
beforeEach(clearQueryCache);

test('a fetched result survives a restart', async () => {
  await queryClient.fetchQuery({ queryKey: ['aurora'], queryFn: () => 'quiet' });

  await restartApp();

  expect(queryClient.getQueryData(['aurora'])).toBe('quiet');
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
  await cacheStorage.setItem('tanstack-query-["broken"]', '{"state');
  queryClient.setQueryData(['locations'], ['Baker Beach']);

  await restartApp();

  expect(queryClient.getQueryData(['locations'])).toEqual(['Baker Beach']);
});

describe('a stored forecast', () => {
  beforeEach(async () => {
    queryClient.setQueryData(forecastKey, forecast);
    await restartApp();
  });

  test('is not read with the other queries', () => {
    expect(queryClient.getQueryData(forecastKey)).toBeUndefined();
  });

  test('is restored by its key', async () => {
    await restoreQuery(forecastKey);

    expect(queryClient.getQueryData(forecastKey)).toEqual(forecast);
  });

  test('is restored with all forecasts', async () => {
    await restoreForecasts();

    expect(queryClient.getQueryData(forecastKey)).toEqual(forecast);
  });

  test('is not written again when it is restored', async () => {
    const setItem = jest.spyOn(cacheStorage, 'setItem');

    await restoreForecasts();
    await waitForPendingWrites();

    expect(setItem).not.toHaveBeenCalled();
  });
});
