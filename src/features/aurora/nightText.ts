import { getMoonEvents, getMoonPhase, isMoonUp } from '../../domain/astronomy';
import {
  type AuroraChance,
  type AuroraLimit,
  type AuroraNight,
  type OvalView,
  CLEAR_SKY_MAX_CLOUD,
  formatKp,
  getGeomagneticLatitude,
  getRequiredKp,
} from '../../domain/aurora';
import type { Coordinates, GeoLocation } from '../../domain/geo';
import {
  addDays,
  type ClockFormat,
  formatDuration,
  formatHour,
  formatTime,
  formatTimeRange,
  getDayRange,
} from '../../domain/time';
import { formatPercent } from '../../domain/units';

interface Statistic {
  value: string;
  detail: string;
}

const CHANCE_LABELS: Record<AuroraChance, string> = {
  good: 'Good chance',
  fair: 'Fair chance',
  low: 'Low chance',
  none: 'Unlikely',
};

const LIMIT_LABELS: Record<AuroraLimit, string> = {
  activity: 'Activity is low for this latitude',
  polarCap: 'Most displays stay further from the pole',
  twilight: 'Limited by twilight all night',
  cloud: 'Limited by cloud',
  unknownCloud: 'Cloud cover is unknown',
  moon: 'Limited by moonlight',
};

export function getChanceLabel({ darkness, bestHour }: AuroraNight): string {
  if (!darkness) {
    return 'Too bright';
  }
  return bestHour ? CHANCE_LABELS[bestHour.chance] : 'Unavailable';
}

/** Names what keeps the night from a better rating. Null when nothing does. */
export function describeLimit({ darkness, bestHour }: AuroraNight): string | null {
  if (!darkness) {
    return 'The sky doesn’t get dark';
  }
  if (!bestHour) {
    return 'No Kp forecast for this night';
  }
  return bestHour.limit && LIMIT_LABELS[bestHour.limit];
}

export function describeView(coordinates: Coordinates, view: OvalView): string {
  const [poleward, equatorward] =
    getGeomagneticLatitude(coordinates) >= 0 ? ['north', 'south'] : ['south', 'north'];
  return {
    overhead: `overhead and ${poleward}`,
    horizon: `low in the ${poleward}`,
    camera: `on camera, facing ${poleward}`,
    polarCap: `to the ${equatorward}`,
    outOfRange: `too far ${poleward}`,
  }[view];
}

export function describeRequiredKp(coordinates: Coordinates): string {
  const nakedEyeKp = getRequiredKp(coordinates, 'horizon');
  if (nakedEyeKp !== null) {
    return `By eye from Kp\u00A0${formatKp(nakedEyeKp)}`;
  }
  const cameraKp = getRequiredKp(coordinates, 'camera');
  return cameraKp === null
    ? 'Out of range even at Kp\u00A09'
    : `On camera from Kp\u00A0${formatKp(cameraKp)}`;
}

export function describeCloud({ darkness, hours }: AuroraNight, clock: ClockFormat): Statistic {
  const covers = hours.flatMap(({ start, cloud }) =>
    cloud === null ? [] : { start, cloud, isClear: cloud <= CLEAR_SKY_MAX_CLOUD },
  );
  const [first] = covers;
  if (!first) {
    return { value: formatPercent(null), detail: darkness ? 'No cloud forecast' : 'No dark hours' };
  }
  const value = formatPercent(covers.reduce((sum, { cloud }) => sum + cloud, 0) / covers.length);
  const change = covers.find(({ isClear }) => isClear !== first.isClear);
  if (!change) {
    return { value, detail: first.isClear ? 'Clear all night' : 'No clear spell' };
  }
  const trend = first.isClear ? 'Clear until' : 'Clearing at';
  return { value, detail: `${trend} ${formatHour(change.start, clock)}` };
}

export function describeDarkness(
  { darkness, isTwilight }: AuroraNight,
  clock: ClockFormat,
): Statistic {
  if (!darkness) {
    return { value: 'None', detail: 'Bright all night' };
  }
  return {
    value: isTwilight ? 'Twilight only' : formatDuration(darkness.end - darkness.start),
    detail: formatTimeRange(darkness, clock),
  };
}

export function describeMoon(
  location: GeoLocation,
  { localDate, darkness }: AuroraNight,
  clock: ClockFormat,
): Statistic {
  const { illumination, name } = getMoonPhase(getDayRange(localDate, location.timezone).end);
  const value = `${formatPercent(illumination)} lit`;
  if (!darkness) {
    return { value, detail: name };
  }
  const events = [localDate, addDays(localDate, 1)]
    .flatMap(date => getMoonEvents(location, date))
    .filter(({ time }) => time.getTime() >= darkness.start && time.getTime() < darkness.end)
    .map(
      ({ direction, time }) =>
        `${direction === 'rising' ? 'Rises' : 'Sets'} ${formatTime(time, clock)}`,
    );
  if (events.length > 0) {
    return { value, detail: events.join(' · ') };
  }
  const isUp = isMoonUp(location, (darkness.start + darkness.end) / 2);
  return { value, detail: isUp ? 'Up all night' : 'Down all night' };
}
