import type { QueryKey } from '@tanstack/react-query';
import type { LiveEventType } from '../../../api/generated';
import { subscribeToLiveEvents } from '../../../api/liveUpdates';
import { queryClient } from '../../../api/queryClient';
import { SHOOTS_QUERY_KEY } from '../../../api/shootsQueryKey';
import { boardsQuery } from '../../boards';
import { categoriesQuery } from '../../categories';

/** A forecast refresh sends one event per shoot. Events this close together share one refetch. */
const BATCH_INTERVAL_MS = 200;

const QUERY_KEYS_BY_EVENT: Record<LiveEventType, QueryKey[]> = {
  ready: [SHOOTS_QUERY_KEY, categoriesQuery.queryKey, boardsQuery.queryKey],
  shootsChanged: [SHOOTS_QUERY_KEY],
  categoriesChanged: [SHOOTS_QUERY_KEY, categoriesQuery.queryKey],
  boardsChanged: [SHOOTS_QUERY_KEY, boardsQuery.queryKey],
  noticesChanged: [],
};

/** Refetches the collections that live events report as changed. Returns the stop function. */
export function startLiveInvalidation(): () => void {
  const pendingKeys = new Set<QueryKey>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidatePendingKeys() {
    batchTimer = undefined;
    pendingKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    pendingKeys.clear();
  }

  const unsubscribe = subscribeToLiveEvents(({ type }) => {
    QUERY_KEYS_BY_EVENT[type].forEach(queryKey => pendingKeys.add(queryKey));
    batchTimer ??= setTimeout(invalidatePendingKeys, BATCH_INTERVAL_MS);
  });

  return () => {
    clearTimeout(batchTimer);
    unsubscribe();
  };
}
