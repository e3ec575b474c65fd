import type { ScoringProfile, Subscores, Warning, WeatherHour } from './types';

/** Most disruptive first. */
const WARNING_ORDER: readonly Warning[] = ['rain', 'wind', 'temp', 'cloud', 'light'];

const RAIN_PROBABILITY_PERCENT = 50;
const RAIN_AMOUNT_MM = 0.5;
const GUST_FACTOR = 1.5;
const FIRST_THUNDERSTORM_CODE = 95;

export function isThunderstorm(weather: WeatherHour): boolean {
  return (weather.weatherCode ?? 0) >= FIRST_THUNDERSTORM_CODE;
}

export function isRainLikely(weather: WeatherHour): boolean {
  return (
    (weather.precipProb ?? 0) >= RAIN_PROBABILITY_PERCENT ||
    (weather.precip ?? 0) >= RAIN_AMOUNT_MM ||
    isThunderstorm(weather)
  );
}

/** Returns warnings in WARNING_ORDER. A factor whose weight is 0 raises none, thunderstorms aside. */
export function findWarnings(
  weather: WeatherHour,
  subscores: Subscores,
  profile: ScoringProfile,
): Warning[] {
  const { weights, maxWind } = profile.preferences;
  const warnings: Warning[] = [];
  if (weights.rain > 0 ? isRainLikely(weather) : isThunderstorm(weather)) {
    warnings.push('rain');
  }
  if (
    ((weather.wind ?? 0) > maxWind || (weather.gust ?? 0) > GUST_FACTOR * maxWind) &&
    weights.wind > 0
  ) {
    warnings.push('wind');
  }
  if (subscores.temp === 0 && weights.temp > 0) {
    warnings.push('temp');
  }
  if (subscores.cloud === 0 && weights.cloud > 0 && profile.shootType === 'astro') {
    warnings.push('cloud');
  }
  if (subscores.light === 0 && weights.light > 0) {
    warnings.push('light');
  }
  return warnings;
}

/** Returns every warning that any of `hours` carries, in WARNING_ORDER. */
export function collectWarnings(hours: readonly { warnings: Warning[] }[]): Warning[] {
  return WARNING_ORDER.filter(warning => hours.some(hour => hour.warnings.includes(warning)));
}
