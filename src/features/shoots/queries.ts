import { queryOptions } from '@tanstack/react-query';
import { listShoots, listShootScores, type Shoot } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { SHOOTS_QUERY_KEY } from '../../api/shootsQueryKey';
import { upsertById } from '../../utils/upsertById';

export const shootListQuery = queryOptions({
  queryKey: [...SHOOTS_QUERY_KEY, 'list'],
  queryFn: ({ signal }) => listShoots({ signal }),
});

export function getScoreHistoryQuery(shootId: string) {
  return queryOptions({
    queryKey: [...SHOOTS_QUERY_KEY, 'scores', shootId],
    queryFn: ({ signal }) => listShootScores(shootId, { signal }),
  });
}

/** Puts the server's copy of a shoot in the cached list. Null removes the shoot. */
export function storeServerShoot(shootId: string, shoot: Shoot | null): void {
  const { queryKey } = shootListQuery;
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(
    queryKey,
    shoots =>
      shoots && (shoot ? upsertById(shoots, shoot) : shoots.filter(({ id }) => id !== shootId)),
  );
  // A response in flight can predate the edit, and setQueryData marks an outdated list as fresh.
  if (state?.isInvalidated || state?.fetchStatus === 'fetching') {
    void queryClient.invalidateQueries({ queryKey });
  }
  void queryClient.invalidateQueries(getScoreHistoryQuery(shootId));
}
