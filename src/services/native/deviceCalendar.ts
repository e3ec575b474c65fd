import { Linking } from 'react-native';
import RNCalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import type { CalendarEvent, CalendarPermission, DeviceCalendar } from '../deviceCalendar';

const PERMISSIONS: Record<AuthorizationStatus, CalendarPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  undetermined: 'undetermined',
};

/** The library parses only UTC instants with milliseconds. */
function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

// The notes of an event are `notes` on iOS and `description` on Android.
function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  return {
    id: event.id,
    title: event.title,
    start: Date.parse(event.startDate),
    end: Date.parse(event.endDate ?? event.startDate),
    location: event.location ?? '',
    notes: event.notes ?? event.description ?? '',
  };
}

export const nativeDeviceCalendar: DeviceCalendar = {
  getPermission: async () => PERMISSIONS[await RNCalendarEvents.checkPermissions()],
  requestPermission: async () => PERMISSIONS[await RNCalendarEvents.requestPermissions()],

  async listCalendars() {
    const calendars = await RNCalendarEvents.findCalendars();
    return calendars
      .filter(calendar => calendar.allowsModifications)
      .map(({ id, title, source, color }) => ({ id, title, accountName: source, color }));
  },

  async listEvents(calendarId, { start, end }) {
    const events = await RNCalendarEvents.fetchAllEvents(formatInstant(start), formatInstant(end), [
      calendarId,
    ]);
    return events.map(toCalendarEvent);
  },

  async findEvent(eventId) {
    const event = await RNCalendarEvents.findEventById(eventId);
    return event && toCalendarEvent(event);
  },

  // The `sync` option stays off: with it, Android does not upload the event to its account.
  saveEvent(calendarId, { id, title, start, end, timezone, location, notes }) {
    const details = {
      // Android treats the presence of the key as an update.
      ...(id && { id }),
      calendarId,
      startDate: formatInstant(start),
      endDate: formatInstant(end),
      timeZone: timezone,
      endTimeZone: timezone,
      location,
      notes,
      description: notes,
    };
    return RNCalendarEvents.saveEvent(title, details);
  },

  async removeEvent(eventId) {
    await RNCalendarEvents.removeEvent(eventId);
  },

  openSubscription: url => Linking.openURL(url),
};
