import { buildForecast, FORECAST_NOW } from '../../../../../dev/fixtures/forecast';
import {
  clearShoot,
  distantShoot,
  viewedShoot,
  wetShoot,
} from '../../../../../dev/fixtures/shoots';
import { mockServer } from '../../../../../dev/testing/mockServer';
import { prefetchForecasts } from '../prefetchForecasts';

test('fetches each location once, soonest shoot first', async () => {
  const requests = mockServer(() => ({ body: buildForecast() }));

  await prefetchForecasts(
    [clearShoot, wetShoot, { ...viewedShoot, location: wetShoot.location }],
    FORECAST_NOW,
  );

  expect(requests).toMatchObject([
    { params: { lat: wetShoot.location.lat } },
    { params: { lat: clearShoot.location.lat } },
  ]);
});

test('fetches nothing for shoots that are cancelled or beyond the forecast', async () => {
  const requests = mockServer(() => ({ body: buildForecast() }));

  await prefetchForecasts([distantShoot, { ...wetShoot, status: 'cancelled' }], FORECAST_NOW);

  expect(requests).toEqual([]);
});
