import RNCalendarEvents from 'react-native-calendar-events';
import { nativeDeviceCalendar } from '../deviceCalendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  findCalendars: jest.fn(async () => [
    { id: '1', title: 'Holidays', source: 'Other', color: 'green', allowsModifications: false },
    { id: '2', title: 'Home', source: 'iCloud', color: 'blue', allowsModifications: true },
  ]),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
}));

const library = jest.mocked(RNCalendarEvents);

test('treats restricted access as denied', async () => {
  library.checkPermissions.mockResolvedValue('restricted');

  expect(await nativeDeviceCalendar.getPermission()).toBe('denied');
});

test('lists only writable calendars', async () => {
  expect(await nativeDeviceCalendar.listCalendars()).toEqual([
    { id: '2', title: 'Home', accountName: 'iCloud', color: 'blue' },
  ]);
});

test.each(['notes', 'description'])('reads the notes from the field %s', async fieldName => {
  const event = { id: '7', title: 'Lookbook', startDate: '2027-10-15T00:00:00.000Z' };
  library.findEventById.mockResolvedValue({ ...event, [fieldName]: 'North lot' });

  expect(await nativeDeviceCalendar.findEvent('7')).toMatchObject({ notes: 'North lot' });
});

test('creates an event with millisecond instants, no id key and no sync option', async () => {
  await nativeDeviceCalendar.saveEvent('2', {
    id: undefined,
    title: 'Lookbook',
    start: Date.parse('2027-10-15T00:00:00Z'),
    end: Date.parse('2027-10-15T02:00:00Z'),
    timezone: 'America/Los_Angeles',
    location: 'Baker Beach',
    notes: 'North lot',
  });

  expect(library.saveEvent.mock.lastCall).toHaveLength(2);
  expect(library.saveEvent.mock.lastCall?.[1]).toStrictEqual({
    calendarId: '2',
    startDate: '2027-10-15T00:00:00.000Z',
    endDate: '2027-10-15T02:00:00.000Z',
    timeZone: 'America/Los_Angeles',
    endTimeZone: 'America/Los_Angeles',
    location: 'Baker Beach',
    notes: 'North lot',
    description: 'North lot',
  });
});
