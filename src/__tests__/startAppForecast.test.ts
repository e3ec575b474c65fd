import { setImmediate as waitForPendingWrites } from 'node:timers/promises';
import { fakeServices } from '../../dev/fakes';
import { buildForecast } from '../../dev/fixtures/forecast';
import { buildLocation } from '../../dev/fixtures/locations';
import { buildSession } from '../../dev/fixtures/user';
import { queryClient } from '../api/queryClient';
import { startQueryPersistence } from '../api/queryPersistence';
import { getForecastQuery } from '../hooks/useForecast';
import { savedLocationsQuery } from '../hooks/useSavedLocations';
import { startApp } from '../startApp';

test('without a selection, restores only the forecast of the first saved location', async () => {
  const locations = [buildLocation(0, { lat: 37 }), buildLocation(1, { lat: 38 })];
  const forecastKeys = locations.map(location => getForecastQuery(location).queryKey);
  startQueryPersistence();
  queryClient.setQueryData(savedLocationsQuery.queryKey, locations);
  forecastKeys.forEach(key => queryClient.setQueryData(key, buildForecast()));
  await waitForPendingWrites();
  queryClient.clear();
  jest
    .spyOn(fakeServices.tokenVault, 'readSecret')
    .mockResolvedValue(JSON.stringify(buildSession()));

  await startApp(fakeServices);

  expect(forecastKeys.map(key => queryClient.getQueryData(key) !== undefined)).toEqual([
    true,
    false,
  ]);
});
