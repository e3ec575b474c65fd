import type { Shoot } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { isInForecastRange } from '../../../domain/shoots';
import { HOUR_MS, toMillis } from '../../../domain/time';
import { getForecastQuery } from '../../../hooks/useForecast';

/** Bounds the data and storage that a user with shoots at hundreds of locations spends. */
const MAX_LOCATION_COUNT = 20;

/** Caches the forecasts of the next shoots, soonest first, for use without a connection. */
export async function prefetchForecasts(shoots: Shoot[], now: number): Promise<void> {
  const upcomingShoots = shoots
    .filter(shoot => isInForecastRange(shoot, now))
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  const locationsByKey = new Map(
    upcomingShoots.map(({ location }) => [`${location.lat},${location.lon}`, location]),
  );
  for (const location of [...locationsByKey.values()].slice(0, MAX_LOCATION_COUNT)) {
    await queryClient.prefetchQuery({ ...getForecastQuery(location), staleTime: HOUR_MS });
  }
}
