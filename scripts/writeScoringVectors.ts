// Rewrites the vectors that the app's and the server's scoring are both tested against.
// Run it only after a deliberate change to the scoring rules: npx tsx scripts/writeScoringVectors.ts
import { writeFileSync } from 'node:fs';

import { PROFILES } from '../dev/fixtures/scoringProfiles';
import {
  VECTORS_PATH,
  WEATHER_COLUMNS,
  evaluateVector,
  type VectorInput,
} from '../dev/fixtures/scoringVectors';
import { buildWeatherHours, createRandomWeather } from '../dev/fixtures/weatherHours';
import type { GeoLocation } from '../src/domain/geo';
import type { Preferences, ScoringProfile } from '../src/domain/scoring';
import { HOUR_MS, MINUTE_MS } from '../src/domain/time';

type Scenario = {
  name: string;
  location: GeoLocation;
  date: string;
  profile: ScoringProfile;
  changes?: Partial<Preferences>;
  dayCount?: number;
  firstEnsembleIndex?: number;
  hasNulls?: boolean;
};

const MIAMI = { lat: 25.82, lon: -80.3, timezone: 'America/New_York' };
const TROMSO = { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };
const YOSEMITE = { lat: 37.75, lon: -119.59, timezone: 'America/Los_Angeles' };
const TYROL = { lat: 47.52, lon: 12.1, timezone: 'Europe/Vienna' };
const SANTIAGO = { lat: -33.45, lon: -70.67, timezone: 'America/Santiago' };
const KATHMANDU = { lat: 27.72, lon: 85.32, timezone: 'Asia/Kathmandu' };
const ADELAIDE = { lat: -34.93, lon: 138.6, timezone: 'Australia/Adelaide' };
const KIRITIMATI = { lat: 1.87, lon: -157.43, timezone: 'Pacific/Kiritimati' };

const { portrait, landscape, product, video, drone, astro } = PROFILES;

const SCENARIOS: Scenario[] = [
  { name: 'short golden hours', location: MIAMI, date: '2027-03-20', profile: portrait },
  { name: 'polar day', location: TROMSO, date: '2027-07-15', profile: landscape },
  { name: 'polar day, astro', location: TROMSO, date: '2027-06-20', profile: astro },
  { name: 'end of polar night', location: TROMSO, date: '2027-01-13', profile: landscape },
  { name: 'polar night, astro', location: TROMSO, date: '2027-12-20', profile: astro },
  { name: 'sunset past midnight', location: REYKJAVIK, date: '2027-06-20', profile: video },
  {
    name: 'moon and day 15, astro',
    location: YOSEMITE,
    date: '2027-08-03',
    profile: astro,
    dayCount: 17,
  },
  { name: 'day 15', location: KATHMANDU, date: '2027-11-01', profile: portrait, dayCount: 17 },
  { name: '25-hour day', location: TYROL, date: '2025-10-24', profile: drone },
  { name: 'skipped midnight', location: SANTIAGO, date: '2027-09-03', profile: product },
  {
    name: 'half-hour zone across DST, astro',
    location: ADELAIDE,
    date: '2027-10-01',
    profile: astro,
  },
  { name: 'date line', location: KIRITIMATI, date: '2027-02-10', profile: landscape },
  {
    name: 'missing values',
    location: TYROL,
    date: '2027-05-01',
    profile: portrait,
    hasNulls: true,
  },
  {
    name: 'missing values without weight',
    location: TYROL,
    date: '2027-05-01',
    profile: portrait,
    changes: { weights: { light: 0, cloud: 3, rain: 0, wind: 0, temp: 5 } },
    hasNulls: true,
  },
  {
    name: 'ensemble hours',
    location: MIAMI,
    date: '2027-09-01',
    profile: drone,
    firstEnsembleIndex: 40,
  },
  {
    name: 'time bands',
    location: YOSEMITE,
    date: '2027-04-10',
    profile: landscape,
    changes: { timeBands: ['earlyMorning', 'afternoon'] },
  },
  {
    name: 'night weight',
    location: TYROL,
    date: '2027-01-14',
    profile: landscape,
    changes: { nightWeight: 7, moonIlluminationMax: 40, timeBands: ['night'] },
  },
];

function buildInput(scenario: Scenario, seed: number): VectorInput {
  const { location, date, profile, changes, dayCount = 4, firstEnsembleIndex, hasNulls } = scenario;
  const firstHour = `${date}T00:00:00Z`;
  const formatOffset = (offset: number) =>
    new Date(Date.parse(firstHour) + offset).toISOString().replace('.000', '');
  const hours = buildWeatherHours(
    firstHour,
    dayCount * 24,
    createRandomWeather(seed, firstEnsembleIndex),
  );
  const columns = WEATHER_COLUMNS.filter(name => name !== 'spread' || firstEnsembleIndex).map(
    (name, columnIndex) => [
      name,
      hours.map((hour, index) =>
        hasNulls && index % 29 === columnIndex * 4 ? null : (hour[name] ?? null),
      ),
    ],
  );
  const rangeStarts = [14.25, 22, 35.5, 52.75, hours.length - 30, hours.length - 1];
  return {
    location,
    shootType: profile.shootType,
    preferences: { ...profile.preferences, ...changes },
    now: formatOffset(13 * HOUR_MS + 20 * MINUTE_MS),
    firstHour,
    weather: Object.fromEntries(columns),
    ranges: rangeStarts.map((startHour, index) => ({
      start: formatOffset(startHour * HOUR_MS),
      end: formatOffset(startHour * HOUR_MS + (30 + index * 90) * MINUTE_MS),
    })),
  };
}

const entries = SCENARIOS.map((scenario, index) => {
  const input = buildInput(scenario, 7919 * (index + 1));
  const fields = Object.entries({ name: scenario.name, input, expected: evaluateVector(input) });
  return `{${fields.map(([key, value]) => `"${key}":${JSON.stringify(value)}`).join(',\n')}}`;
});
writeFileSync(VECTORS_PATH, `[\n${entries.join(',\n')}\n]\n`);
