import type { TimelineHour, WeatherHour } from './types';
import { isRainLikely } from './warnings';

/** A rule-of-thumb estimate that does not affect the score. Screens label it as an estimate. */
type Hint = {
  kind: 'fog' | 'dew' | 'colour';
  /** "Sunset colour" */
  title: string;
  /** "Vivid" */
  value: string;
  /** "High cloud over a clear horizon" */
  detail: string;
  /** "Vivid sunset", or null when the hint is not worth a mention in a list of days. */
  headline: string | null;
};

const FOG_CODES = [45, 48];
const FOG_VISIBILITY_METRES = 1000;

/** Whether the air is within `maxDepression` °C of its dew point, with wind up to `maxWind` m/s. */
function isCalmAndHumid(
  { temp, dewPoint, wind }: WeatherHour,
  maxDepression: number,
  maxWind: number,
): boolean {
  return (
    temp !== null &&
    dewPoint !== null &&
    wind !== null &&
    temp - dewPoint <= maxDepression &&
    wind <= maxWind
  );
}

function estimateFog({ weather }: TimelineHour): Hint | null {
  const hint = { kind: 'fog', title: 'Fog' } as const;
  const isDry = !isRainLikely(weather);
  const hasLowVisibility = (weather.visibility ?? Infinity) < FOG_VISIBILITY_METRES;
  if (FOG_CODES.includes(weather.weatherCode ?? 0) || (isDry && hasLowVisibility)) {
    return {
      ...hint,
      value: 'Likely',
      detail: 'Poor visibility is forecast',
      headline: 'Fog likely',
    };
  }
  if (isDry && isCalmAndHumid(weather, 1, 2.5)) {
    return { ...hint, value: 'Possible', detail: 'Still, saturated air', headline: 'Fog possible' };
  }
  return null;
}

function estimateDew({ weather, phase }: TimelineHour): Hint | null {
  if (phase === 'day' || isRainLikely(weather) || !isCalmAndHumid(weather, 2.5, 4)) {
    return null;
  }
  const title = (weather.temp ?? 0) <= 0 ? 'Frost' : 'Dew';
  return { kind: 'dew', title, value: 'Likely', detail: 'Lenses may mist over', headline: null };
}

/** Mid and high cloud catch the colour; low cloud blocks the light that would reach them. */
function estimateSkyColor({ weather, phase, localHour }: TimelineHour): Hint | null {
  const { cloudLow, cloudMid, cloudHigh } = weather;
  if (
    phase === 'day' ||
    phase === 'night' ||
    cloudLow === null ||
    cloudMid === null ||
    cloudHigh === null
  ) {
    return null;
  }
  const event = localHour >= 1 && localHour < 12 ? 'Sunrise' : 'Sunset';
  const hint = { kind: 'colour', title: `${event} colour`, headline: null } as const;
  const upperCloud = Math.max(cloudMid, cloudHigh);
  if (cloudLow >= 60 || cloudMid >= 90 || isRainLikely(weather)) {
    return { ...hint, value: 'Muted', detail: 'Thick cloud blocks the light' };
  }
  if (upperCloud < 15) {
    return { ...hint, value: 'Soft', detail: 'Little high cloud to catch it' };
  }
  if (upperCloud >= 30 && upperCloud <= 80 && cloudLow <= 25) {
    const headline = `Vivid ${event.toLowerCase()}`;
    return { ...hint, value: 'Vivid', detail: 'High cloud, little low cloud', headline };
  }
  return { ...hint, value: 'Some', detail: 'Mixed cloud layers' };
}

export function getHints(hour: TimelineHour): Hint[] {
  return [estimateSkyColor(hour), estimateFog(hour), estimateDew(hour)].filter(
    hint => hint !== null,
  );
}
