import { buildScoredForecast } from '../../../../dev/fixtures/forecast';
import { wetShoot } from '../../../../dev/fixtures/shoots';
import { scoreRange } from '../../../domain/scoring';
import { getShootOutlook } from '../outlook';

const forecast = { hours: buildScoredForecast().hours, fetchedAt: '2027-10-12T22:00:00Z' };
const localScore = scoreRange(forecast.hours, wetShoot).score!;
const firstScore = wetShoot.lastScore! - wetShoot.trend!.delta;

test('scores the user’s own shoot from the phone’s forecast and extends the trend to it', () => {
  expect(localScore).not.toBe(wetShoot.lastScore);
  expect(getShootOutlook(wetShoot, wetShoot.ownerId, forecast)).toMatchObject({
    score: localScore,
    trend: { delta: localScore - firstScore, cause: wetShoot.trend!.cause },
  });
});

test('omits a cause that explains a move in the opposite direction', () => {
  const improvedShoot = { ...wetShoot, lastScore: 90, trend: { ...wetShoot.trend, delta: 5 } };

  expect(getShootOutlook(improvedShoot, wetShoot.ownerId, forecast).trend).toEqual({
    delta: localScore - 85,
  });
});

test.each([
  ['another member owns the shoot', 'other-user', forecast],
  ['the phone has no forecast', wetShoot.ownerId, undefined],
  [
    'the phone’s forecast is older',
    wetShoot.ownerId,
    { ...forecast, fetchedAt: '2027-10-12T09:00Z' },
  ],
])('uses the server’s score when %s', (_name, userId, localForecast) => {
  expect(getShootOutlook(wetShoot, userId, localForecast)).toMatchObject({
    score: wetShoot.lastScore,
    warnings: wetShoot.warnings,
    fetchedAt: wetShoot.forecastFetchedAt,
  });
});
