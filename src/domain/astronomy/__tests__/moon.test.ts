import { MINUTE_MS } from '../../time';
import { createMoonUpLookup, isMoonUp } from '../moon';

const START = Date.parse('2027-01-01T00:00:00Z');
const TIMES = Array.from({ length: 10_000 }, (_, index) => START + index * 53 * MINUTE_MS);

test.each([-90, -45, 0, 28, 52, 69.65, 85, 90])(
  'the moon-up lookup agrees with isMoonUp for a year at latitude %d',
  lat => {
    const coordinates = { lat, lon: 18.96 };
    const isMoonUpAt = createMoonUpLookup(coordinates);

    expect(TIMES.filter(time => isMoonUpAt(time) !== isMoonUp(coordinates, time))).toEqual([]);
  },
);
