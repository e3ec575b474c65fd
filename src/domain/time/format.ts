import { DAY_MS, HOUR_MS, MINUTE_MS, toMillis, type Instant } from './instant';
import { countDaysBetween, getLocalDate, getLocalTime, getUtcOffset } from './zone';
import { resolveZoneName } from './zoneName';

/** The location's IANA zone and the phone's 12/24-hour setting. */
export type ClockFormat = { timezone: string; is24Hour: boolean };

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getClockParts(instant: Instant, { timezone, is24Hour }: ClockFormat) {
  const { hour, minute } = getLocalTime(instant, timezone);
  if (is24Hour) {
    const digits = `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
    return { digits, shortDigits: digits, suffix: '', minute };
  }
  const hourDigits = String(hour % 12 || 12);
  const digits = `${hourDigits}:${padTwoDigits(minute)}`;
  const suffix = hour < 12 ? ' AM' : ' PM';
  return { digits, shortDigits: minute === 0 ? hourDigits : digits, suffix, minute };
}

export function roundToMinute(instant: Instant): number {
  return Math.round(toMillis(instant) / MINUTE_MS) * MINUTE_MS;
}

/** "6:37 PM" or "18:37", to the nearest minute. */
export function formatTime(instant: Instant, clock: ClockFormat): string {
  const { digits, suffix } = getClockParts(roundToMinute(instant), clock);
  return digits + suffix;
}

/** "6:37" or "18:37", for labels whose context tells morning from evening. */
export function formatCompactTime(instant: Instant, clock: ClockFormat): string {
  return getClockParts(roundToMinute(instant), clock).digits;
}

/** "4 PM", "4:30 PM" or "16:00". */
export function formatHour(instant: Instant, clock: ClockFormat): string {
  const { shortDigits, suffix } = getClockParts(roundToMinute(instant), clock);
  return shortDigits + suffix;
}

/** "4 – 7 PM", "11 AM – 1 PM", "6:02 – 7:00 PM" or "16:00 – 19:00". */
export function formatTimeRange(
  range: { start: Instant; end: Instant },
  clock: ClockFormat,
): string {
  const startTime = roundToMinute(range.start);
  const endTime = roundToMinute(range.end);
  const start = getClockParts(startTime, clock);
  const end = getClockParts(endTime, clock);
  const field = start.minute === 0 && end.minute === 0 ? 'shortDigits' : 'digits';
  const sharesSuffix = start.suffix === end.suffix && endTime - startTime < 12 * HOUR_MS;
  return `${start[field]}${sharesSuffix ? '' : start.suffix} – ${end[field]}${end.suffix}`;
}

/** The time of an event listed under `localDate`: "18:37" or "00:04 (+1 day)". */
export function formatEventTime(instant: Instant, localDate: string, clock: ClockFormat): string {
  const time = formatTime(instant, clock);
  const dayCount = countDaysBetween(
    localDate,
    getLocalDate(roundToMinute(instant), clock.timezone),
  );
  if (dayCount === 0) {
    return time;
  }
  const distance = Math.abs(dayCount);
  return `${time} (${dayCount > 0 ? '+' : '−'}${distance} ${distance === 1 ? 'day' : 'days'})`;
}

/** `month` runs from 1 to 12. */
export function getMonthName(month: number): string {
  return MONTHS[month - 1] ?? '';
}

export type DateStyle = 'weekday' | 'weekdayDay' | 'monthDay' | 'medium' | 'long' | 'withYear';

/** In DateStyle order: "Sun", "Sun 17", "Oct 17", "Sun, Oct 17", "Sunday, Oct 17", "Oct 17, 2027". */
export function formatDate(localDate: string, style: DateStyle = 'medium'): string {
  const date = new Date(localDate);
  const longWeekday = WEEKDAYS[date.getUTCDay()] ?? '';
  const weekday = longWeekday.slice(0, 3);
  const monthDay = `${getMonthName(date.getUTCMonth() + 1).slice(0, 3)} ${date.getUTCDate()}`;
  return {
    weekday,
    weekdayDay: `${weekday} ${date.getUTCDate()}`,
    monthDay,
    medium: `${weekday}, ${monthDay}`,
    long: `${longWeekday}, ${monthDay}`,
    withYear: `${monthDay}, ${date.getUTCFullYear()}`,
  }[style];
}

/** "Yesterday", "Today", "Tomorrow", or else the date in `style`. */
export function formatDayLabel(localDate: string, today: string, style?: DateStyle): string {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, localDate)] ?? formatDate(localDate, style);
}

/** "45 min", "3 h" or "1 h 30 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "4 min ago", "8 h ago" or "3 days ago". */
export function formatAge(instant: Instant, now: Instant): string {
  const age = toMillis(now) - toMillis(instant);
  if (age < MINUTE_MS) {
    return 'just now';
  }
  if (age < HOUR_MS) {
    return `${Math.floor(age / MINUTE_MS)} min ago`;
  }
  return age < 2 * DAY_MS
    ? `${Math.floor(age / HOUR_MS)} h ago`
    : `${Math.floor(age / DAY_MS)} days ago`;
}

/** "Updated 8 h ago". */
export function formatUpdatedAgo(fetchedAt: Instant, now: Instant): string {
  return `Updated ${formatAge(fetchedAt, now)}`;
}

/** "Kathmandu time (UTC+5:45)", or null when the phone's clock reads the same at `instant`. */
export function formatZoneLabel(
  timezone: string,
  deviceTimezone: string,
  instant: Instant,
): string | null {
  const offset = getUtcOffset(instant, timezone);
  if (offset === getUtcOffset(instant, deviceTimezone)) {
    return null;
  }
  if (resolveZoneName(timezone) === 'UTC') {
    return 'UTC';
  }
  const totalMinutes = Math.abs(offset) / MINUTE_MS;
  const minutes = totalMinutes % 60 === 0 ? '' : `:${padTwoDigits(totalMinutes % 60)}`;
  const sign = offset < 0 ? '−' : '+';
  const offsetLabel = offset === 0 ? 'UTC' : `UTC${sign}${Math.floor(totalMinutes / 60)}${minutes}`;
  // Zones such as Etc/GMT+8 and UTC name no city.
  const city = /^(?!Etc\/).+\/(.+)$/.exec(timezone)?.[1]?.replace(/_/g, ' ');
  return `${city ?? 'Local'} time (${offsetLabel})`;
}
