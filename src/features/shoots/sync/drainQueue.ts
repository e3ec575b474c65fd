import { getErrorBody, getErrorStatus, isTransientError } from '../../../api/errors';
import { createShoot, deleteShoot, updateShoot, type Shoot } from '../../../api/generated';
import {
  discardShootEdits,
  getNextEdit,
  markRefused,
  removeEdit,
  type QueuedEdit,
} from './editQueue';

/** One account's data on one phone. */
export interface Replica {
  getQueue(): QueuedEdit[];
  updateQueue(update: (queue: QueuedEdit[]) => QueuedEdit[]): void;
  /** Stores the server's copy of a shoot. Null means that it is deleted. */
  storeShoot(shootId: string, shoot: Shoot | null): void;
}

async function sendEdit(edit: QueuedEdit): Promise<Shoot | null> {
  const { shootId, editId, editedAt } = edit;
  switch (edit.kind) {
    case 'create': {
      const shootType = edit.fields.shootType ?? undefined;
      return createShoot({ ...edit.fields, shootType, id: shootId, editedAt });
    }
    case 'update':
      return updateShoot(shootId, { ...edit.fields, editId, editedAt });
    case 'delete':
      await deleteShoot(shootId);
      return null;
  }
}

/** Returns false when the failure is not the server's verdict on `edit`, which must be resent. */
function recordFailure(replica: Replica, edit: QueuedEdit, error: unknown): boolean {
  const status = getErrorStatus(error);
  const refusal = getErrorBody(error);
  if (!refusal || status === 401 || isTransientError(error)) {
    return false;
  }
  if (status === 410 || (status === 404 && edit.kind === 'delete')) {
    replica.storeShoot(edit.shootId, null);
    replica.updateQueue(queue => discardShootEdits(queue, edit.shootId));
  } else {
    replica.updateQueue(queue => markRefused(queue, edit.editId, refusal));
  }
  return true;
}

/**
 * Sends the queued edits in order, one at a time. After 'interrupted' the caller retries.
 * A 500 may be caused by the edit itself, so it postpones only the edits of its own shoot.
 */
export async function drainQueue(replica: Replica): Promise<'drained' | 'interrupted'> {
  const postponedShootIds = new Set<string>();
  const getSendableEdit = () =>
    getNextEdit(replica.getQueue().filter(edit => !postponedShootIds.has(edit.shootId)));

  for (let edit = getSendableEdit(); edit; edit = getSendableEdit()) {
    const { shootId, editId } = edit;
    try {
      replica.storeShoot(shootId, await sendEdit(edit));
      replica.updateQueue(queue => removeEdit(queue, editId));
    } catch (error) {
      if (getErrorStatus(error) === 500) {
        postponedShootIds.add(shootId);
      } else if (!recordFailure(replica, edit, error)) {
        return 'interrupted';
      }
    }
  }
  return postponedShootIds.size > 0 ? 'interrupted' : 'drained';
}
