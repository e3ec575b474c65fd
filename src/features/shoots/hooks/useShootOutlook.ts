import { useEffect, useMemo } from 'react';
import type { Shoot } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { isInForecastRange } from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getForecastQuery } from '../../../hooks/useForecast';
import { useNow } from '../../../hooks/useNow';
import { useScoredForecast } from '../../../hooks/useScoredForecast';
import { getShootOutlook, hasNewerForecast } from '../outlook';

export function useShootOutlook(shoot: Shoot) {
  const { id: userId } = useCurrentUser();
  const now = useNow();
  const location = isInForecastRange(shoot, now) ? shoot.location : undefined;
  const result = useScoredForecast(location, shoot.shootType);
  const hours = result.scored?.hours;
  const fetchedAt = result.forecast?.fetchedAt;
  const isForecastOutdated = fetchedAt !== undefined && hasNewerForecast(shoot, fetchedAt);

  useEffect(() => {
    if (isForecastOutdated) {
      void queryClient.prefetchQuery({ ...getForecastQuery(location), staleTime: 0 });
    }
  }, [isForecastOutdated, location]);

  const outlook = useMemo(
    () => getShootOutlook(shoot, userId, hours && fetchedAt ? { hours, fetchedAt } : undefined),
    [shoot, userId, hours, fetchedAt],
  );
  return { ...result, outlook };
}
