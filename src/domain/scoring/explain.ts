import { LIGHT_PHASE_LABELS } from '../astronomy';
import {
  formatPercent,
  formatPrecipitation,
  formatTemperature,
  formatWind,
  type Units,
} from '../units';
import {
  FACTORS,
  type Factor,
  type Preferences,
  type ScoredHour,
  type ScoringProfile,
} from './types';
import { isThunderstorm } from './warnings';

export type FactorPoints = { factor: Factor; points: number; maxPoints: number };

/** `reason` reads like "38%, ideal". */
export type FactorExplanation = FactorPoints & { reason: string };

/** Rounds `shares` to integers that add up to `total`, by the largest remainder method. */
function apportionPoints(shares: number[], total: number): number[] {
  const unassignedPoints = total - shares.reduce((sum, share) => sum + Math.floor(share), 0);
  const roundedUpIndexes = shares
    .map((share, index) => ({ index, remainder: Math.round((share % 1) * 1e6) }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, unassignedPoints)
    .map(({ index }) => index);
  return shares.map(
    (share, index) => Math.floor(share) + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}

/** `points` add up to the score and `maxPoints` to 100. Empty for an hour without a score. */
export function getFactorPoints(
  { score, subscores }: ScoredHour,
  weights: Preferences['weights'],
): FactorPoints[] {
  if (score === null) {
    return [];
  }
  const totalWeight = FACTORS.reduce((sum, factor) => sum + weights[factor], 0);
  const getShare = (factor: Factor, fraction: number) =>
    (100 * weights[factor] * fraction) / totalWeight;
  // Rounding earned and lost points separately keeps a perfect factor at its maximum and a failed one at 0.
  const earned = apportionPoints(
    FACTORS.map(factor => getShare(factor, subscores[factor] ?? 0)),
    score,
  );
  const lost = apportionPoints(
    FACTORS.map(factor => getShare(factor, 1 - (subscores[factor] ?? 0))),
    100 - score,
  );
  return FACTORS.map((factor, index) => {
    const points = earned[index] ?? 0;
    return { factor, points, maxPoints: points + (lost[index] ?? 0) };
  });
}

type FactorDescriber = (hour: ScoredHour, preferences: Preferences, units: Units) => string;

const DESCRIBERS: Record<Factor, FactorDescriber> = {
  light: ({ phase, nightSky }) => {
    if (!nightSky) {
      return LIGHT_PHASE_LABELS[phase];
    }
    const moon = nightSky.isMoonUp ? `${formatPercent(nightSky.moonIllumination)} moon` : 'no moon';
    return `${nightSky.darkness < 1 ? 'Twilight' : 'Dark'}, ${moon}`;
  },
  cloud: ({ weather: { cloud } }, { idealCloudMin, idealCloudMax }) => {
    if ((cloud ?? 0) < idealCloudMin) {
      return `${formatPercent(cloud)}, clearer than ideal`;
    }
    return `${formatPercent(cloud)}, ${(cloud ?? 0) > idealCloudMax ? 'cloudier than ideal' : 'ideal'}`;
  },
  rain: ({ weather }, _preferences, units) => {
    const chance = `${formatPercent(weather.precipProb)} chance`;
    if (isThunderstorm(weather)) {
      return `${chance}, thunderstorm`;
    }
    return weather.precip ? `${chance}, ${formatPrecipitation(weather.precip, units)}` : chance;
  },
  wind: ({ weather: { wind, gust }, warnings }, { maxWind }, units) => {
    const speed = formatWind(wind, units);
    if ((wind ?? 0) > maxWind) {
      return `${speed}, over your limit`;
    }
    return warnings.includes('wind') ? `${speed}, gusts ${formatWind(gust, units)}` : speed;
  },
  temp: ({ weather: { temp }, subscores }, { tempMin, tempMax }, units) => {
    const value = formatTemperature(temp, units);
    const isMild = (subscores.temp ?? 0) >= 0.5;
    if ((temp ?? 0) < tempMin) {
      return `${value}, ${isMild ? 'a bit cool' : 'too cold'}`;
    }
    if ((temp ?? 0) > tempMax) {
      return `${value}, ${isMild ? 'a bit warm' : 'too hot'}`;
    }
    return `${value}, in your range`;
  },
};

/** Returns the points that each factor earned and why. Empty for an hour without a score. */
export function explainScore(
  hour: ScoredHour,
  { preferences }: ScoringProfile,
  units: Units,
): FactorExplanation[] {
  return getFactorPoints(hour, preferences.weights).map(entry => ({
    ...entry,
    reason:
      hour.subscores[entry.factor] === null
        ? 'No data'
        : DESCRIBERS[entry.factor](hour, preferences, units),
  }));
}
