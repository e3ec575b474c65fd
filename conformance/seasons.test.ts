import { findNewAndFullMoons, getMeanDaylight } from '../src/domain/seasons';
import { MINUTE_MS } from '../src/domain/time';
import { readReferenceTable } from './referenceData';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

it.each([2010, 2030])('finds every new and full moon of %d within 2 minutes of the USNO', year => {
  const expectedRows = readReferenceTable<'time_utc' | 'phase'>(
    'published/usno_moon_phases.csv',
  ).filter(row => row.time_utc.startsWith(String(year)) && row.phase.endsWith('_moon'));

  const events = MONTHS.flatMap(month => findNewAndFullMoons({ year, month }, 'UTC'));

  expect(events.map(({ phase }) => `${phase}_moon`)).toEqual(expectedRows.map(row => row.phase));
  const errors = events.map(({ time }, index) =>
    Math.abs(time - Date.parse(expectedRows[index]!.time_utc)),
  );
  expect(Math.max(...errors)).toBeLessThan(2 * MINUTE_MS);
});

it.each([
  { id: 'n29w081', lat: 29, lon: -81 },
  { id: 'n60e000', lat: 60, lon: 0 },
])(
  'gives the mean daylight of each month at $id within 1 minute of the USNO',
  ({ id, lat, lon }) => {
    const rows = readReferenceTable<'location_id' | 'direction' | 'time_utc'>(
      'published/usno_sun_rise_set.csv',
    )
      .filter(row => row.location_id === id)
      .map(row => ({ isRising: row.direction === 'rising', time: Date.parse(row.time_utc) }))
      .sort((a, b) => a.time - b.time);
    const days = rows.flatMap(({ isRising, time }, index) =>
      isRising ? { sunrise: new Date(time), daylightMs: rows[index + 1]!.time - time } : [],
    );
    const location = { lat, lon, timezone: `Etc/GMT+${Math.round(Math.abs(lon) / 15)}` };

    const errors = MONTHS.map(month => {
      const monthDays = days.filter(({ sunrise }) => sunrise.getUTCMonth() + 1 === month);
      const expected = monthDays.reduce((sum, day) => sum + day.daylightMs, 0) / monthDays.length;
      const year = monthDays[0]!.sunrise.getUTCFullYear();
      return Math.abs(getMeanDaylight(location, { year, month }) - expected);
    });

    expect(Math.max(...errors)).toBeLessThan(MINUTE_MS);
  },
);
