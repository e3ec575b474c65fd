import type { CalendarFeedFilter, Shoot } from '../../api/generated';
import { toTimeRange } from '../../domain/shoots';
import type {
  CalendarEvent,
  CalendarEventDraft,
  CalendarEventFields,
} from '../../services/deviceCalendar';

/**
 * The last line of an event's notes: its shoot's id and its creation time. Event ids differ
 * between devices, so this is how a second phone, or a reinstalled app, recognises the event.
 */
const MARKER_PATTERN = /Sunslate reference: ([\w-]+)\/(\d+)/g;

export interface ShootEvent extends CalendarEvent {
  shootId: string;
  createdAt: number;
}

/** Returns undefined for an event that the app did not create. */
export function parseShootEvent(event: CalendarEvent): ShootEvent | undefined {
  const [, shootId, createdAt] = [...event.notes.matchAll(MARKER_PATTERN)].at(-1) ?? [];
  return shootId ? { ...event, shootId, createdAt: Number(createdAt) } : undefined;
}

export function buildEventDraft(shoot: Shoot, createdAt: number): CalendarEventDraft {
  const { name, lat, lon, timezone } = shoot.location;
  const notes = [
    shoot.notes,
    '',
    `Position: ${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    `Sunslate reference: ${shoot.id}/${createdAt}`,
  ];
  return {
    ...toTimeRange(shoot),
    title: shoot.title,
    location: name,
    notes: notes.join('\n').trim(),
    timezone,
  };
}

// Calendar accounts rewrite line breaks and drop fractions of a second.
function getComparisonKey({ title, location, notes, start, end }: CalendarEventFields): string {
  const texts = [title, location, notes].map(text => text.replace(/\s+/g, ' ').trim());
  return JSON.stringify([texts, Math.floor(start / 1000), Math.floor(end / 1000)]);
}

export function hasSameContent(a: CalendarEventFields, b: CalendarEventFields): boolean {
  return getComparisonKey(a) === getComparisonKey(b);
}

export function isShootExported(
  { status, categoryId }: Shoot,
  filter: CalendarFeedFilter,
): boolean {
  const isCategoryIncluded =
    categoryId === null
      ? filter.includeUncategorised
      : !filter.excludedCategoryIds.includes(categoryId);
  return status !== 'cancelled' && isCategoryIncluded;
}
