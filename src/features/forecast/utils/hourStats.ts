import {
  getMoonPhase,
  getMoonPosition,
  getSunPosition,
  isMoonUp,
  type SkyPosition,
} from '../../../domain/astronomy';
import { type Coordinates, formatBearing, getCompassPoint } from '../../../domain/geo';
import { getHints, type TimelineHour } from '../../../domain/scoring';
import {
  formatDistance,
  formatPercent,
  formatTemperature,
  formatWind,
  type Units,
} from '../../../domain/units';

interface Stat {
  label: string;
  value: string;
  detail?: string;
}

/** The WHO's exposure categories. */
const UV_CATEGORIES = [
  { min: 11, label: 'Extreme' },
  { min: 8, label: 'Very high' },
  { min: 6, label: 'High' },
  { min: 3, label: 'Moderate' },
  { min: 0, label: 'Low' },
];

/** `min` is in metres. */
const VISIBILITY_CATEGORIES = [
  { min: 20_000, label: 'Very clear' },
  { min: 10_000, label: 'Clear' },
  { min: 4000, label: 'Hazy' },
  { min: 0, label: 'Poor' },
];

function describeAltitude({ altitude }: SkyPosition): string {
  const degrees = Math.round(altitude);
  if (degrees === 0) {
    return 'On the horizon';
  }
  return `${Math.abs(degrees)}° ${degrees > 0 ? 'above' : 'below'} the horizon`;
}

/** The sun at the midpoint of `hour`, or at night the moon. */
function getSkyStat(coordinates: Coordinates, hour: TimelineHour): Stat {
  const midpoint = (hour.start + hour.end) / 2;
  if (hour.phase !== 'night') {
    const sun = getSunPosition(coordinates, midpoint);
    return { label: 'Sun', value: formatBearing(sun.azimuth), detail: describeAltitude(sun) };
  }
  const label = `Moon, ${formatPercent(getMoonPhase(midpoint).illumination)} lit`;
  const moon = getMoonPosition(coordinates, midpoint);
  const value = isMoonUp(coordinates, midpoint) ? formatBearing(moon.azimuth) : 'Down';
  return { label, value, detail: describeAltitude(moon) };
}

/** Returns the tiles of the hour sheet. A value that the provider lacks gets no tile. */
export function getHourStats(coordinates: Coordinates, hour: TimelineHour, units: Units): Stat[] {
  const { gust, windDirection, visibility, uv, humidity, dewPoint } = hour.weather;
  const stats: (Stat | false)[] = [
    ...getHints(hour).map(({ title, value, detail }) => ({
      label: `${title} (estimate)`,
      value,
      detail,
    })),
    getSkyStat(coordinates, hour),
    gust !== null && {
      label: 'Gusts',
      value: formatWind(gust, units),
      detail:
        windDirection === null ? undefined : `Wind from the\u00a0${getCompassPoint(windDirection)}`,
    },
    visibility !== null && {
      label: 'Visibility',
      value: formatDistance(visibility, units),
      detail: VISIBILITY_CATEGORIES.find(({ min }) => visibility >= min)?.label,
    },
    uv !== null &&
      hour.phase !== 'night' && {
        label: 'UV index',
        value: String(Math.round(uv)),
        detail: UV_CATEGORIES.find(({ min }) => Math.round(uv) >= min)?.label,
      },
    humidity !== null && {
      label: 'Humidity',
      value: formatPercent(humidity),
      detail: dewPoint === null ? undefined : `Dew point ${formatTemperature(dewPoint, units)}`,
    },
  ];
  return stats.filter(stat => stat !== false);
}
