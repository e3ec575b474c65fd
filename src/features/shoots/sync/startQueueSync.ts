import { focusManager, onlineManager } from '@tanstack/react-query';
import { getBackoffDelay } from '../../../api/backoff';
import { useSessionStore } from '../../../store/useSessionStore';
import { storeServerShoot } from '../queries';
import { drainQueue, type Replica } from './drainQueue';
import { getNextEdit } from './editQueue';
import { selectQueue, updateQueue, useEditQueueStore } from './useEditQueueStore';

/** Sends the edits of `userId` whenever there is a connection. Returns the stop function. */
export function startQueueSync(userId: string): () => void {
  let isStopped = false;
  let isDraining = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Requests carry the current session's token, and the query cache is the current session's.
  const isActive = () => !isStopped && useSessionStore.getState().session?.user.id === userId;

  const replica: Replica = {
    getQueue: () => (isActive() ? selectQueue(useEditQueueStore.getState(), userId) : []),
    updateQueue: update => updateQueue(userId, update),
    storeShoot(shootId, shoot) {
      if (isActive()) {
        storeServerShoot(shootId, shoot);
      }
    },
  };

  async function syncQueue() {
    if (isDraining || !onlineManager.isOnline() || !getNextEdit(replica.getQueue())) {
      return;
    }
    clearTimeout(retryTimer);
    isDraining = true;
    const result = await drainQueue(replica);
    isDraining = false;
    if (result === 'drained') {
      retryCount = 0;
    } else if (isActive()) {
      retryTimer = setTimeout(syncQueue, getBackoffDelay(retryCount));
      retryCount += 1;
    }
  }

  const unsubscribeFunctions = [
    useEditQueueStore.subscribe(syncQueue),
    onlineManager.subscribe(syncQueue),
    focusManager.subscribe(syncQueue),
  ];
  void syncQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
