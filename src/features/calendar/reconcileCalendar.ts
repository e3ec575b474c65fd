import { z } from 'zod';
import type { CalendarFeedFilter, Shoot } from '../../api/generated';
import { DAY_MS, toMillis } from '../../domain/time';
import type { DeviceCalendar } from '../../services/deviceCalendar';
import { deviceStorage } from '../../store/storage';
import {
  buildEventDraft,
  hasSameContent,
  isShootExported,
  parseShootEvent,
  type ShootEvent,
} from './shootEvents';

/** One account's export to one calendar. */
export interface CalendarTarget {
  deviceCalendar: DeviceCalendar;
  calendarId: string;
  userId: string;
}

/** A shoot that ended, and was last edited, longer ago than this keeps its event unchecked. */
const LOOKBACK_MS = 30 * DAY_MS;

/** An older shoot is skipped even after an edit, because iOS searches four years at most. */
const MAX_AGE_MS = 365 * DAY_MS;

const eventIdEntriesSchema = z.array(z.tuple([z.string(), z.string()]));

/** Unreadable ids are dropped: the marker in each event's notes identifies it again. */
function parseEventIds(storedText: string | null): Map<string, string> {
  try {
    return new Map(eventIdEntriesSchema.parse(JSON.parse(storedText ?? '[]')));
  } catch {
    return new Map();
  }
}

/** Runs `update` on this device's event ids, by shoot id, and stores them even when it fails. */
async function updateEventIds(
  { userId, calendarId }: CalendarTarget,
  update: (eventIds: Map<string, string>) => Promise<void>,
) {
  const storageKey = `calendarEventIds:${userId}:${calendarId}`;
  const eventIds = parseEventIds(await deviceStorage.getItem(storageKey));
  try {
    await update(eventIds);
  } finally {
    await deviceStorage.setItem(storageKey, JSON.stringify([...eventIds]));
  }
}

/** Returns undefined when the event is gone, or when `eventId` now names an unrelated event. */
async function findShootEvent(target: CalendarTarget, shootId: string, eventId?: string) {
  const event = eventId ? await target.deviceCalendar.findEvent(eventId) : null;
  const shootEvent = event ? parseShootEvent(event) : undefined;
  return shootEvent?.shootId === shootId ? shootEvent : undefined;
}

/** Each list is oldest first, so phones sharing a calendar agree on which duplicate to keep. */
async function listEventsByShootId(target: CalendarTarget, shoots: Shoot[], now: number) {
  const start = Math.min(now, ...shoots.map(shoot => toMillis(shoot.start))) - LOOKBACK_MS;
  const end = Math.max(now, ...shoots.map(shoot => toMillis(shoot.end))) + LOOKBACK_MS;
  const events = await target.deviceCalendar.listEvents(target.calendarId, { start, end });
  const shootEvents = events
    .flatMap(event => parseShootEvent(event) ?? [])
    .sort((a, b) => a.createdAt - b.createdAt);
  const eventsByShootId = new Map<string, ShootEvent[]>();
  for (const event of shootEvents) {
    eventsByShootId.set(event.shootId, [...(eventsByShootId.get(event.shootId) ?? []), event]);
  }
  return eventsByShootId;
}

async function removeStoredEvents(
  target: CalendarTarget,
  eventIds: Map<string, string>,
  keptShootIds: Set<string>,
) {
  for (const [shootId, eventId] of [...eventIds].filter(([id]) => !keptShootIds.has(id))) {
    if (await findShootEvent(target, shootId, eventId)) {
      await target.deviceCalendar.removeEvent(eventId);
    }
    eventIds.delete(shootId);
  }
}

/** Creates or updates the event of `shoot`, and resolves to its id. */
async function writeShootEvent(target: CalendarTarget, shoot: Shoot, event?: ShootEvent) {
  const draft = { ...buildEventDraft(shoot, event?.createdAt ?? Date.now()), id: event?.id };
  return event && hasSameContent(event, draft)
    ? event.id
    : target.deviceCalendar.saveEvent(target.calendarId, draft);
}

/**
 * Leaves the calendar with one event per exported shoot. `shoots` must be the user's complete list.
 * Events of shoots that this phone has never known, such as another account's, are left alone.
 */
export function reconcileCalendar(
  target: CalendarTarget,
  shoots: Shoot[],
  filter: CalendarFeedFilter,
): Promise<void> {
  const now = Date.now();
  const exportedIds = new Set(
    shoots.filter(shoot => isShootExported(shoot, filter)).map(({ id }) => id),
  );
  const recentShoots = shoots.filter(
    ({ end, updatedAt }) =>
      Math.max(toMillis(end), toMillis(updatedAt)) > now - LOOKBACK_MS &&
      toMillis(end) > now - MAX_AGE_MS,
  );

  return updateEventIds(target, async eventIds => {
    await removeStoredEvents(target, eventIds, exportedIds);
    const eventsByShootId = await listEventsByShootId(target, recentShoots, now);

    for (const shoot of recentShoots) {
      const events = eventsByShootId.get(shoot.id) ?? [];
      if (exportedIds.has(shoot.id)) {
        const event = events[0] ?? (await findShootEvent(target, shoot.id, eventIds.get(shoot.id)));
        eventIds.set(shoot.id, await writeShootEvent(target, shoot, event));
      }
      for (const extraEvent of events.filter(({ id }) => id !== eventIds.get(shoot.id))) {
        await target.deviceCalendar.removeEvent(extraEvent.id);
      }
    }
  });
}

export function removeShootEvents(target: CalendarTarget): Promise<void> {
  return updateEventIds(target, eventIds => removeStoredEvents(target, eventIds, new Set()));
}
