import type { TimeRange } from '../domain/time';

export type CalendarPermission = 'granted' | 'denied' | 'undetermined';

export interface WritableCalendar {
  id: string;
  title: string;
  /** Such as "iCloud" or a Google address. */
  accountName: string;
  color: string;
}

export interface CalendarEventFields extends TimeRange {
  title: string;
  location: string;
  notes: string;
}

export interface CalendarEvent extends CalendarEventFields {
  /** Valid on this device only. Android can reuse the id of a deleted event. */
  id: string;
}

export interface CalendarEventDraft extends CalendarEventFields {
  /** The event to update. Without it a new event is created. */
  id?: string;
  timezone: string;
}

export interface DeviceCalendar {
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  listCalendars(): Promise<WritableCalendar[]>;
  /** On Android the result is empty for a calendar that the user has hidden. */
  listEvents(calendarId: string, range: TimeRange): Promise<CalendarEvent[]>;
  findEvent(eventId: string): Promise<CalendarEvent | null>;
  /** Resolves to the id of the event. */
  saveEvent(calendarId: string, draft: CalendarEventDraft): Promise<string>;
  removeEvent(eventId: string): Promise<void>;
  /** Hands a subscription link to the app that handles it. Rejects when the phone has none. */
  openSubscription(url: string): Promise<void>;
}
