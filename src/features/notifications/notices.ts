import { listScoreNotices } from '../../api/generated';
import type { Push } from '../../services/push';
import { deviceStorage } from '../../store/storage';
import { useSessionStore } from '../../store/useSessionStore';
import { createTaskQueue } from '../../utils/createTaskQueue';

// The socket, a resume and a background fetch can coincide. In sequence, each sees the last cursor.
const enqueueTask = createTaskQueue();

function getCursorKey(userId: string): string {
  return `noticeCursor:${userId}`;
}

/** Resolves to undefined when the stored cursor is missing or unreadable. */
async function readCursor(userId: string): Promise<number | undefined> {
  const storedText = (await deviceStorage.getItem(getCursorKey(userId))) ?? '';
  return /^\d+$/.test(storedText) ? Number(storedText) : undefined;
}

function getSignedInUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}

async function showNewNotices(push: Push) {
  const userId = getSignedInUserId();
  if (!userId) {
    return;
  }
  const { notices, cursor } = await listScoreNotices({ after: await readCursor(userId) });
  if ((await push.getPermission()) === 'granted' && getSignedInUserId() === userId) {
    // After a long absence a shoot can have several notices, of which only the last is still true.
    const latestByShootId = new Map(notices.map(notice => [notice.shootId, notice]));
    for (const { id, shootId, title, body } of latestByShootId.values()) {
      await push.schedule({ id: `notice:${id}`, kind: 'scoreChange', shootId, title, body });
    }
  }
  await deviceStorage.setItem(getCursorKey(userId), String(cursor));
}

/** Shows the notices that this phone has not shown. After a failure, the next call shows them. */
export async function deliverNotices(push: Push): Promise<void> {
  await Promise.allSettled([enqueueTask(() => showNewNotices(push))]);
}

export function removeNoticeCursor(userId: string): Promise<void> {
  return enqueueTask(() => deviceStorage.removeItem(getCursorKey(userId)));
}
