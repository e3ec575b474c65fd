import { IANAZone } from 'luxon';

import { memoize } from '../memoize';

/** For each renamed or recently added zone, an older name with the same current rules. */
const OLDER_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/**
 * Returns the name of `timezone` in this phone's time zone database, or 'UTC' when it has none.
 * Hermes uses the system's zone database, which can be years older than the server's.
 */
export const resolveZoneName = memoize(
  (timezone: string) =>
    [timezone, OLDER_ZONE_NAMES[timezone]].find(name => name && IANAZone.create(name).isValid) ??
    'UTC',
);
