import type { NightSky, Preferences, ScoringProfile, Subscores, TimelineHour } from './types';

/** The distance outside the ideal range at which a subscore reaches 0. */
const CLOUD_FALLOFF_PERCENT = 40;
const TEMPERATURE_FALLOFF_CELSIUS = 10;

/** Makes an exact half round up whatever the floating-point error, here and on the server. */
const ROUNDING_EPSILON = 1e-9;

/** 1 within [min, max], falling linearly to 0 at `falloff` outside it. */
function scoreValue(value: number, min: number, max: number, falloff: number): number {
  const distance = value < min ? min - value : value - max;
  if (distance <= 0) {
    return 1;
  }
  return distance >= falloff ? 0 : 1 - distance / falloff;
}

/** Ensemble members are scored before they are averaged, because their mean cloud always looks ideal. */
function scoreForecastValue(
  value: number | null,
  quantiles: number[] | undefined,
  min: number,
  max: number,
  falloff: number,
): number | null {
  if (!quantiles?.length) {
    return value === null ? null : scoreValue(value, min, max, falloff);
  }
  let sum = 0;
  for (let index = 0; index < quantiles.length; index++) {
    sum += scoreValue(quantiles[index] ?? NaN, min, max, falloff);
  }
  return sum / quantiles.length;
}

function scoreNightSky(sky: NightSky, { nightWeight, moonIlluminationMax }: Preferences): number {
  const moon = sky.isMoonUp
    ? scoreValue(sky.moonIllumination, 0, moonIlluminationMax, 100 - moonIlluminationMax)
    : 1;
  return (nightWeight / 10) * sky.darkness * moon;
}

function scoreLight(
  { phase }: TimelineHour,
  nightSky: NightSky | null,
  profile: ScoringProfile,
): number {
  if (phase === 'night') {
    return nightSky ? scoreNightSky(nightSky, profile.preferences) : 0;
  }
  if (profile.shootType === 'astro') {
    return 0;
  }
  return phase === 'day' ? 0.5 : 1;
}

export function computeSubscores(
  hour: TimelineHour,
  nightSky: NightSky | null,
  profile: ScoringProfile,
): Subscores {
  const { cloud, precipProb, wind, temp, spread } = hour.weather;
  const { idealCloudMin, idealCloudMax, maxWind, tempMin, tempMax } = profile.preferences;
  return {
    light: scoreLight(hour, nightSky, profile),
    cloud: scoreForecastValue(
      cloud,
      spread?.cloud,
      idealCloudMin,
      idealCloudMax,
      CLOUD_FALLOFF_PERCENT,
    ),
    rain: precipProb === null ? null : scoreValue(precipProb, 0, 0, 100),
    wind: scoreForecastValue(wind, spread?.wind, 0, maxWind, maxWind),
    temp: scoreForecastValue(temp, spread?.temp, tempMin, tempMax, TEMPERATURE_FALLOFF_CELSIUS),
  };
}

export function roundScore(score: number): number {
  return Math.round(score + ROUNDING_EPSILON);
}

/** Returns the weighted mean on a scale of 0–100, or null when a weighted subscore is missing. */
export function computeScore(subscores: Subscores, weights: Preferences['weights']): number | null {
  const { light, cloud, rain, wind, temp } = weights;
  // A missing subscore makes the sum NaN, unless its weight is 0.
  const weightedSum =
    (light && light * (subscores.light ?? NaN)) +
    (cloud && cloud * (subscores.cloud ?? NaN)) +
    (rain && rain * (subscores.rain ?? NaN)) +
    (wind && wind * (subscores.wind ?? NaN)) +
    (temp && temp * (subscores.temp ?? NaN));
  const score = (100 * weightedSum) / (light + cloud + rain + wind + temp);
  return Number.isNaN(score) ? null : roundScore(score);
}
