export { calendarFeedQuery } from './feed';
export { useCalendarSync } from './hooks/useCalendarSync';
export { CalendarSyncScreen } from './screens/CalendarSyncScreen';
export { syncCalendars } from './syncCalendars';
export { useCalendarSyncStore } from './syncState';
