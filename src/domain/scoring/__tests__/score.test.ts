import fc from 'fast-check';

import { PROFILES } from '../../../../dev/fixtures/scoringProfiles';
import { explainScore, getFactorPoints, type Factor, type WeatherHour } from '..';
import { changeProfile, scoreOneHour } from './support';

const RAIN_ONLY = changeProfile({ weights: { light: 0, cloud: 0, rain: 10, wind: 0, temp: 0 } });
const LIGHT_ONLY = changeProfile({ weights: { light: 10, cloud: 0, rain: 0, wind: 0, temp: 0 } });
const SUNSET = '2027-03-20T18:00:00Z';
const NEW_MOON_MIDNIGHT = '2027-03-08T00:00:00Z';

describe('subscores', () => {
  test.each<[Factor, Partial<WeatherHour>, number]>([
    ['light', { time: SUNSET }, 1],
    ['light', {}, 0.5],
    ['light', { time: NEW_MOON_MIDNIGHT }, 0],
    ['cloud', { cloud: 60 }, 1],
    ['cloud', { cloud: 70 }, 0.75],
    ['cloud', { cloud: 0 }, 0.5],
    ['cloud', { cloud: 100 }, 0],
    ['rain', { precipProb: 25 }, 0.75],
    ['wind', { wind: 8 }, 1],
    ['wind', { wind: 12 }, 0.5],
    ['wind', { wind: 30 }, 0],
    ['temp', { temp: 40 }, 0.5],
    ['temp', { temp: -30 }, 0],
  ])('%s for %j is %d', (factor, weather, expected) => {
    expect(scoreOneHour(weather).subscores[factor]).toBe(expected);
  });

  test('an ensemble hour averages the subscores of its quantiles', () => {
    const spread = { cloud: [0, 0, 40, 100, 100], wind: [2, 2, 2, 2, 2], temp: [9, 9, 9, 9, 9] };
    expect(scoreOneHour({ cloud: 40, spread }).subscores.cloud).toBe(0.4);
  });
});

describe('night light', () => {
  const getLight = (time: string, profile = PROFILES.astro) =>
    scoreOneHour({ time }, profile).subscores.light;

  test('is 1 in full darkness without a moon', () => {
    expect(getLight(NEW_MOON_MIDNIGHT)).toBe(1);
  });

  test('is near 0 under a full moon', () => {
    expect(getLight('2027-03-22T23:00:00Z')).toBeLessThan(0.02);
  });

  test('ignores a bright moon that has not risen', () => {
    expect(getLight('2027-03-26T20:00:00Z')).toBe(1);
  });

  test('is half with the sun at −12°', () => {
    expect(getLight('2027-03-08T18:29:00Z')).toBeCloseTo(0.5, 1);
  });

  test('scales with nightWeight', () => {
    expect(getLight(NEW_MOON_MIDNIGHT, changeProfile({ nightWeight: 4 }))).toBe(0.4);
  });

  test('accepts any moon when moonIlluminationMax is 100', () => {
    const profile = changeProfile({ moonIlluminationMax: 100 }, PROFILES.astro);
    expect(getLight('2027-03-22T23:00:00Z', profile)).toBe(1);
  });

  test('is the only light that counts for astro', () => {
    expect([getLight(SUNSET), getLight('2027-03-20T12:00:00Z')]).toEqual([0, 0]);
  });
});

describe('score', () => {
  test('is the weighted mean, rounded once', () => {
    // (10 × 0.5 + 6 × 0.75 + 9 × 0.8 + 3 × 0.5 + 1) / 29 = 0.662
    expect(scoreOneHour({ cloud: 70, precipProb: 20, wind: 12 }).score).toBe(66);
  });

  test('equals 100 − precipProb when only rain has weight', () => {
    const probabilities = Array.from({ length: 101 }, (_, index) => index);
    const scores = probabilities.map(precipProb => scoreOneHour({ precipProb }, RAIN_ONLY).score);
    expect(scores).toEqual(probabilities.map(precipProb => 100 - precipProb));
  });

  test.each(['cloud', 'precipProb', 'wind', 'temp'])('is null without %s', field => {
    expect(scoreOneHour({ [field]: null }).score).toBeNull();
  });

  test('ignores a missing input whose weight is 0', () => {
    expect(scoreOneHour({ cloud: null }, RAIN_ONLY).score).toBe(100);
  });

  test('is null when every weight is 0', () => {
    const profile = changeProfile({ weights: { light: 0, cloud: 0, rain: 0, wind: 0, temp: 0 } });
    expect(scoreOneHour({}, profile).score).toBeNull();
  });
});

describe('warnings', () => {
  test.each<[Partial<WeatherHour>, Factor[]]>([
    [{ precipProb: 49, precip: 0.4, wind: 8, gust: 12, temp: 44, cloud: 100 }, []],
    [{ precipProb: 50 }, ['rain']],
    [{ precip: 0.5 }, ['rain']],
    [{ weatherCode: 95 }, ['rain']],
    [{ wind: 8.1 }, ['wind']],
    [{ gust: 12.1 }, ['wind']],
    [{ temp: 45 }, ['temp']],
    [{ temp: null }, []],
    [{ time: NEW_MOON_MIDNIGHT }, ['light']],
  ])('%j raises %j', (weather, expected) => {
    expect(scoreOneHour(weather).warnings).toEqual(expected);
  });

  test('overcast raises a warning for astro', () => {
    expect(scoreOneHour({ time: NEW_MOON_MIDNIGHT, cloud: 55 }, PROFILES.astro).warnings).toEqual([
      'cloud',
    ]);
  });

  test('a factor without weight raises none', () => {
    expect(scoreOneHour({ precipProb: 90, wind: 20, temp: 50 }, LIGHT_ONLY).warnings).toEqual([]);
  });

  test('a thunderstorm warns even when rain has no weight', () => {
    expect(scoreOneHour({ weatherCode: 96 }, LIGHT_ONLY).warnings).toEqual(['rain']);
  });
});

describe('explanation', () => {
  test('gives the points and the reason of each factor', () => {
    const hour = scoreOneHour({ time: SUNSET, cloud: 70, wind: 5, gust: 15, temp: 37 });
    expect(explainScore(hour, PROFILES.landscape, 'metric')).toEqual([
      { factor: 'light', points: 34, maxPoints: 34, reason: 'Golden hour' },
      { factor: 'cloud', points: 16, maxPoints: 21, reason: '70%, cloudier than ideal' },
      { factor: 'rain', points: 31, maxPoints: 31, reason: '0% chance' },
      { factor: 'wind', points: 10, maxPoints: 10, reason: '18 km/h, gusts 54 km/h' },
      { factor: 'temp', points: 3, maxPoints: 4, reason: '37°, a bit warm' },
    ]);
  });

  test('points add up to the score, and maximum points to 100', () => {
    const weight = fc.nat(10);
    const anyWeights = fc.record({
      light: fc.integer({ min: 1, max: 10 }),
      cloud: weight,
      rain: weight,
      wind: weight,
      temp: weight,
    });
    const anyWeather = fc.record({
      cloud: fc.nat(100),
      precipProb: fc.nat(100),
      wind: fc.nat(20),
      temp: fc.nat(50),
    });
    const property = fc.property(anyWeights, anyWeather, (weights, weather) => {
      const hour = scoreOneHour(weather, changeProfile({ weights }));
      const factors = getFactorPoints(hour, weights);
      expect(factors.reduce((sum, factor) => sum + factor.points, 0)).toBe(hour.score);
      expect(factors.reduce((sum, factor) => sum + factor.maxPoints, 0)).toBe(100);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
