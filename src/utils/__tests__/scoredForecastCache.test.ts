import {
  ASTRO_PROFILE,
  buildForecast,
  FORECAST_NOW,
  FORECAST_PLACE,
  LANDSCAPE_PROFILE,
} from '../../../dev/fixtures/forecast';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { getScoredForecast } from '../scoredForecastCache';

const forecast = buildForecast();

function scoreForecastAt(now: number, profile = LANDSCAPE_PROFILE) {
  return getScoredForecast({ ...FORECAST_PLACE }, forecast, { ...profile }, now);
}

it('reuses the result within an hour', () => {
  expect(scoreForecastAt(FORECAST_NOW + MINUTE_MS)).toBe(scoreForecastAt(FORECAST_NOW));
});

it('keeps the result while another shoot type is scored', () => {
  const landscape = scoreForecastAt(FORECAST_NOW);

  scoreForecastAt(FORECAST_NOW, ASTRO_PROFILE);

  expect(scoreForecastAt(FORECAST_NOW)).toBe(landscape);
});

it('rescores when the hour changes', () => {
  const { currentHour } = scoreForecastAt(FORECAST_NOW);

  expect(scoreForecastAt(FORECAST_NOW + HOUR_MS).currentHour?.start).toBe(currentHour?.end);
});

it('rescores at half past when the rows start at half past', () => {
  const hours = forecast.hours.map(hour => ({
    ...hour,
    time: new Date(Date.parse(hour.time) + 30 * MINUTE_MS).toISOString(),
  }));
  const rowStart = Math.floor(FORECAST_NOW / HOUR_MS) * HOUR_MS + 30 * MINUTE_MS;
  const getCurrentHour = (now: number) =>
    getScoredForecast(FORECAST_PLACE, { ...forecast, hours }, LANDSCAPE_PROFILE, now).currentHour;
  getCurrentHour(rowStart - MINUTE_MS);

  expect(getCurrentHour(rowStart)?.start).toBe(rowStart);
});

it('rescores when a weight changes', () => {
  scoreForecastAt(FORECAST_NOW);
  const weights = { light: 10, cloud: 0, rain: 0, wind: 0, temp: 0 };
  const preferences = { ...LANDSCAPE_PROFILE.preferences, weights };

  expect(
    scoreForecastAt(FORECAST_NOW, { ...LANDSCAPE_PROFILE, preferences }).currentHour?.score,
  ).toBe(50);
});
