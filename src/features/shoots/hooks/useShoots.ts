import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Shoot, ShootAuthor } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { categoriesQuery, useCategories } from '../../categories';
import { shootListQuery } from '../queries';
import { applyEdits } from '../sync/applyEdits';
import type { QueuedEdit } from '../sync/editQueue';
import { selectQueue, useEditQueueStore } from '../sync/useEditQueueStore';

export function useEditQueue(): QueuedEdit[] {
  const { id: userId } = useCurrentUser();
  return useEditQueueStore(state => selectQueue(state, userId));
}

/** Counts the edits that signing out would discard. */
export function useUnsyncedEditCount(): number {
  return useEditQueue().length;
}

/**
 * Returns the shoots as the user sees them, with unsynced edits applied, in no particular order.
 * Use getShootStatus for their status, which follows the clock.
 */
export function useShoots() {
  const { id, displayName } = useCurrentUser();
  const { data: serverShoots, error, refetch } = useQuery(shootListQuery);
  const queue = useEditQueue();
  const categories = useCategories();
  const shoots = useMemo(
    () => applyEdits(serverShoots ?? [], queue, { author: { id, displayName }, categories }),
    [serverShoots, queue, id, displayName, categories],
  );

  return {
    shoots,
    /** False until the server's list is fetched or restored. Until then `shoots` is incomplete. */
    isLoaded: serverShoots !== undefined,
    error,
    refetch,
  };
}

/** Returns the shoots of useShoots, for code that runs without a component. */
export function applyQueuedEdits(serverShoots: Shoot[], author: ShootAuthor): Shoot[] {
  const queue = selectQueue(useEditQueueStore.getState(), author.id);
  const categories = queryClient.getQueryData(categoriesQuery.queryKey) ?? [];
  return applyEdits(serverShoots, queue, { author, categories });
}
