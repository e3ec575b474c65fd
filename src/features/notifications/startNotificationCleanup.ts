import { onSessionEnd } from '../../api/session';
import type { Push } from '../../services/push';
import { removeNoticeCursor } from './notices';
import { removeAllNotifications } from './reminders';

/** Removes an account's notifications whenever its session ends. Returns the stop function. */
export function startNotificationCleanup(push: Push): () => void {
  return onSessionEnd(({ userId, reason }) => {
    void removeAllNotifications(push);
    if (reason === 'signedOut') {
      void removeNoticeCursor(userId);
    }
  });
}
