import { buildForecast, FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { buildShoot, wetShoot } from '../../../../dev/fixtures/shoots';
import { queryClient } from '../../../api/queryClient';
import { getForecastQuery } from '../../../hooks/useForecast';
import { preferencesQuery } from '../../../hooks/usePreferences';
import { addCachedScore } from '../addCachedScore';

beforeEach(() => {
  queryClient.setQueryData(getForecastQuery(wetShoot.location).queryKey, buildForecast());
  queryClient.setQueryData(preferencesQuery.queryKey, buildUserPreferences());
});

test('scores a shoot planned offline from the cached forecast', () => {
  const shoot = addCachedScore(buildShoot(), FORECAST_NOW);

  expect(shoot).toMatchObject({ lastScore: expect.any(Number), precipProb: wetShoot.precipProb });
});

test('keeps the server’s score', () => {
  expect(addCachedScore(wetShoot, FORECAST_NOW)).toBe(wetShoot);
});
