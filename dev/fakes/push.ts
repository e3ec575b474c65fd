import type { LocalNotification, NotificationSubject, Push } from '../../src/services/push';
import { defineAction, recordActivity } from '../controls';
import { definePromptedPermission } from './promptedPermission';

const { control, ...permissionMethods } = definePromptedPermission('Notification permission');
export const pushPermissionControl = control;

const pendingById = new Map<string, LocalNotification & { fireAt: number }>();
const listeners = new Set<(subject: NotificationSubject) => void>();

function showNotification(notification: LocalNotification) {
  if (control.getValue() === 'granted') {
    recordActivity({
      kind: 'Notification',
      text: `${notification.title}\n${notification.body}`,
      onPress: () => listeners.forEach(listener => listener(notification)),
    });
  }
}

async function cancelNotification(id: string) {
  const notification = pendingById.get(id);
  if (notification) {
    pendingById.delete(id);
    recordActivity({ kind: 'Notification cancelled', text: notification.title });
  }
}

defineAction('Show the next reminder', () => {
  const [next] = [...pendingById.values()].sort((a, b) => a.fireAt - b.fireAt);
  if (!next) {
    throw new Error('No reminder is scheduled.');
  }
  pendingById.delete(next.id);
  showNotification(next);
});

export const fakePush: Push = {
  ...permissionMethods,
  getToken: async () => null,
  async schedule(notification) {
    const { id, title, fireAt = 0 } = notification;
    if (fireAt <= Date.now()) {
      showNotification(notification);
      return;
    }
    pendingById.set(id, { ...notification, fireAt });
    const text = `${new Date(fireAt).toISOString()} ${title}`;
    recordActivity({ kind: 'Notification scheduled', text });
  },
  listScheduled: async () => [...pendingById.values()],
  cancel: cancelNotification,
  async cancelAll() {
    await Promise.all([...pendingById.keys()].map(cancelNotification));
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
