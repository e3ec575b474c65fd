import { useQueries } from '@tanstack/react-query';
import type { Location, Shoot } from '../../../api/generated';
import type { ScoredForecast } from '../../../domain/scoring';
import {
  findBetterOptions,
  findNearbyLocations,
  needsBetterOption,
  toTimeRange,
  type BetterOption,
} from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getForecastQuery } from '../../../hooks/useForecast';
import { useNow } from '../../../hooks/useNow';
import { getScoredForecast } from '../../../utils/scoredForecastCache';
import { listBusyShoots } from '../busyShoots';
import type { ShootOutlook } from '../outlook';

interface BetterOptionsInput {
  shoot: Shoot;
  outlook: ShootOutlook;
  scored: ScoredForecast | undefined;
  allShoots: Shoot[];
  /** The forecast of each nearby one is fetched. */
  savedLocations: Location[];
}

/** Returns undefined for a shoot that needs no alternative or has already started. */
export function useBetterOptions({
  shoot,
  outlook,
  scored,
  allShoots,
  savedLocations,
}: BetterOptionsInput): BetterOption<Location>[] | undefined {
  const { id: userId } = useCurrentUser();
  const now = useNow();
  const range = toTimeRange(shoot);
  const isNeeded = scored !== undefined && range.start > now && needsBetterOption(outlook);
  const nearbyLocations = isNeeded ? findNearbyLocations(shoot.location, savedLocations) : [];
  const forecastResults = useQueries({ queries: nearbyLocations.map(getForecastQuery) });
  if (!isNeeded) {
    return undefined;
  }

  const nearbyForecasts = nearbyLocations.flatMap((location, index) => {
    const forecast = forecastResults[index]?.data;
    return forecast
      ? [{ location, forecast: getScoredForecast(location, forecast, scored.profile, now) }]
      : [];
  });
  const busyRanges = listBusyShoots(allShoots, shoot, userId).map(toTimeRange);
  return findBetterOptions({ range, forecast: scored, nearbyForecasts, busyRanges, now });
}
