import { useEffect } from 'react';
import { startLiveUpdates } from '../../../api/liveUpdates';
import { MINUTE_MS } from '../../../domain/time';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { prefetchForecasts } from '../sync/prefetchForecasts';
import { startLiveInvalidation } from '../sync/startLiveInvalidation';
import { startQueueSync } from '../sync/startQueueSync';
import { useShoots } from './useShoots';

const PREFETCH_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Sends queued edits, follows live updates and prefetches forecasts. Call it once while signed in,
 * from a component without children, since it re-renders each minute.
 */
export function useShootSync(): void {
  const { apiUrl } = useServices();
  const { id: userId } = useCurrentUser();
  const { shoots, isLoaded } = useShoots();
  const isOnline = useIsOnline();
  const prefetchTime = Math.floor(useNow() / PREFETCH_INTERVAL_MS) * PREFETCH_INTERVAL_MS;

  // An acknowledged edit moves from the queue to the cached list, so that list must exist first.
  useEffect(() => (isLoaded ? startQueueSync(userId) : undefined), [userId, isLoaded]);
  useEffect(() => startLiveUpdates(apiUrl), [apiUrl, userId]);
  useEffect(startLiveInvalidation, []);
  useEffect(() => {
    if (isOnline) {
      void prefetchForecasts(shoots, prefetchTime);
    }
  }, [shoots, isOnline, prefetchTime]);
}
