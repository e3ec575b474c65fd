import { v4 as createUuid } from 'uuid';
import type {
  CalendarEvent,
  DeviceCalendar,
  WritableCalendar,
} from '../../src/services/deviceCalendar';
import { recordActivity } from '../controls';
import { definePromptedPermission } from './promptedPermission';

export const sampleCalendars: WritableCalendar[] = [
  { id: 'home', title: 'Home', accountName: 'iCloud', color: '#1BADF8' },
  { id: 'bookings', title: 'Bookings', accountName: 'maya@example.com', color: '#33B679' },
];

const { control, ...permissionMethods } = definePromptedPermission('Calendar permission');
export const calendarPermissionControl = control;

type StoredEvent = CalendarEvent & { calendarId: string };

const eventsById = new Map<string, StoredEvent>();

function requirePermission() {
  if (control.getValue() !== 'granted') {
    throw new Error(`Calendar permission is ${control.getValue()}.`);
  }
}

function recordChange(verb: string, { title, calendarId }: StoredEvent) {
  recordActivity({ kind: 'Calendar', text: `${verb} "${title}" (${calendarId})` });
}

export const fakeDeviceCalendar: DeviceCalendar = {
  ...permissionMethods,
  async listCalendars() {
    requirePermission();
    return sampleCalendars;
  },
  async listEvents(calendarId, { start, end }) {
    requirePermission();
    return [...eventsById.values()].filter(
      event => event.calendarId === calendarId && event.start < end && event.end >= start,
    );
  },
  async findEvent(eventId) {
    requirePermission();
    return eventsById.get(eventId) ?? null;
  },
  async saveEvent(calendarId, draft) {
    requirePermission();
    const event = { ...draft, calendarId, id: draft.id ?? createUuid() };
    eventsById.set(event.id, event);
    recordChange(draft.id ? 'Updated' : 'Created', event);
    return event.id;
  },
  async removeEvent(eventId) {
    requirePermission();
    const event = eventsById.get(eventId);
    if (event) {
      eventsById.delete(eventId);
      recordChange('Removed', event);
    }
  },
  openSubscription: async url => recordActivity({ kind: 'Calendar subscription', text: url }),
};
