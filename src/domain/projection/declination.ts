import { magvar } from 'magvar';

import type { Coordinates } from '../geo';
import type { Instant } from '../time';

/** Returns how far east of true north a compass points, in degrees, by the World Magnetic Model. */
export function getDeclination({ lat, lon }: Coordinates, instant: Instant, heightKm = 0): number {
  return magvar(lat, lon, heightKm, new Date(instant));
}
