import type { NotificationSettings, Shoot } from '../../api/generated';
import { isShootActive } from '../../domain/shoots';
import { HOUR_MS, toMillis } from '../../domain/time';
import type { Services } from '../../services';
import type { Push } from '../../services/push';
import { useSessionStore } from '../../store/useSessionStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { addCachedScore } from './addCachedScore';
import { formatReminderBody } from './reminderText';

type ReminderServices = Pick<Services, 'push' | 'regionalSettings'>;

const LEAD_HOURS = [24, 2];

/** iOS keeps 64 pending notifications and Android 50. The countdown needs the remainder. */
const MAX_PENDING_COUNT = 48;

const enqueueTask = createTaskQueue();

export function isShootUpcoming(shoot: Shoot, now: number): boolean {
  return toMillis(shoot.start) > now && isShootActive(shoot, now);
}

/** Lists the reminders of shoots that have not started, earliest first, past ones included. */
function listReminders(shoots: Shoot[], now: number) {
  return shoots
    .filter(shoot => shoot.notifyPreShoot && isShootUpcoming(shoot, now))
    .flatMap(shoot =>
      LEAD_HOURS.map(leadHours => {
        const fireAt = toMillis(shoot.start) - leadHours * HOUR_MS;
        return { id: `reminder:${shoot.id}:${fireAt}`, shoot, fireAt };
      }),
    )
    .sort((a, b) => a.fireAt - b.fireAt);
}

async function replaceReminders({ push, regionalSettings }: ReminderServices, shoots: Shoot[]) {
  const pendingById = new Map((await push.listScheduled()).map(pending => [pending.id, pending]));
  const now = Date.now();
  // A past reminder that is still pending was delayed by the system, and is about to be shown.
  const reminders = listReminders(shoots, now)
    .filter(({ id, fireAt }) => fireAt > now || pendingById.has(id))
    .slice(0, MAX_PENDING_COUNT);

  for (const pendingId of pendingById.keys()) {
    if (!reminders.some(({ id }) => id === pendingId)) {
      await push.cancel(pendingId);
    }
  }
  for (const { id, shoot, fireAt } of reminders.filter(reminder => reminder.fireAt > now)) {
    const { title } = shoot;
    const body = formatReminderBody(addCachedScore(shoot, now), fireAt, regionalSettings);
    const pending = pendingById.get(id);
    if (pending?.title !== title || pending.body !== body) {
      await push.schedule({ id, kind: 'reminder', shootId: shoot.id, title, body, fireAt });
    }
  }
}

/** Makes the pending reminders match `shoots`, which must be the user's complete list. */
export function syncReminders(
  services: ReminderServices,
  shoots: Shoot[],
  settings: NotificationSettings,
): Promise<void> {
  return enqueueTask(async () => {
    const isGranted = (await services.push.getPermission()) === 'granted';
    const isSignedIn = useSessionStore.getState().session !== null;
    await replaceReminders(services, isGranted && isSignedIn && settings.preShoot ? shoots : []);
  });
}

/** Waits for a running sync, which would otherwise schedule reminders after their removal. */
export function removeAllNotifications(push: Push): Promise<void> {
  return enqueueTask(() => push.cancelAll());
}
