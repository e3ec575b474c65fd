import { useEffect } from 'react';
import { startLiveUpdates } from '../../../api/liveUpdates';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { prefetchForecasts } from '../sync/prefetchForecasts';
import { startLiveInvalidation } from '../sync/startLiveInvalidation';
import { startQueueSync } from '../sync/startQueueSync';
import { useShoots } from './useShoots';

/**
 * Sends queued edits, follows live updates and prefetches forecasts. Call it once while signed in,
 * from a component without children, since it re-renders each minute.
 */
export function useShootSync(): void {
  const { apiUrl } = useServices();
  const { id: userId } = useCurrentUser();
  const { shoots } = useShoots();
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => startQueueSync(userId), [userId]);
  useEffect(() => startLiveUpdates(apiUrl), [apiUrl, userId]);
  useEffect(startLiveInvalidation, []);
  useEffect(() => {
    if (isOnline) {
      void prefetchForecasts(shoots, now);
    }
  }, [shoots, isOnline, now]);
}
