import { formatTime, formatZoneLabel, getZonedInstant } from '..';

const NOON_UTC = Date.parse('2027-07-01T12:00:00Z');
const MISSING_ZONE_NAMES = ['Asia/Kolkata', 'Europe/Kyiv'];

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (MISSING_ZONE_NAMES.includes(options?.timeZone ?? '')) {
      throw new RangeError(`Invalid timeZone ${options?.timeZone}.`);
    }
    return new DateTimeFormat(locale, options);
  });
});

afterAll(() => jest.restoreAllMocks());

describe('a zone that the phone lists under an older name', () => {
  test.each([
    ['Asia/Kolkata', '17:30'],
    ['Europe/Kyiv', '15:00'],
  ])('shows noon UTC in %s as %s', (timezone, expectedTime) => {
    expect(formatTime(NOON_UTC, { timezone, is24Hour: true })).toBe(expectedTime);
  });

  test('converts its clock time to an instant', () => {
    expect(getZonedInstant('2027-07-01', 'Europe/Kyiv', 15)).toBe(NOON_UTC);
  });

  test('is labelled with its current name', () => {
    expect(formatZoneLabel('Europe/Kyiv', 'Europe/London', NOON_UTC)).toBe('Kyiv time (UTC+3)');
  });
});

describe('a zone that the phone does not list', () => {
  const timezone = 'America/Future_City';

  test('shows times in UTC', () => {
    expect(formatTime(NOON_UTC, { timezone, is24Hour: true })).toBe('12:00');
  });

  test('is labelled as UTC', () => {
    expect(formatZoneLabel(timezone, 'Europe/London', NOON_UTC)).toBe('UTC');
  });
});
