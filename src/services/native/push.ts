import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { z } from 'zod';
import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationSubject,
  type Push,
  type PushPermission,
} from '../push';

/** Separates these notifications from the countdown's, which uses the same library. */
const ID_PREFIX = 'push:';

const CHANNEL_NAMES: Record<NotificationSubject['kind'], string> = {
  reminder: 'Shoot reminders',
  scoreChange: 'Score changes',
  calendarSync: 'Calendar Sync',
};

const payloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  shootId: z.string().optional(),
});

/** Returns undefined for a notification that `schedule` did not create. */
function parsePayload(notification: Notification | undefined) {
  return payloadSchema.safeParse(notification?.data).data;
}

function toPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android the library parses titles and bodies as HTML. */
export function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleNotification({ fireAt, shootId, ...payload }: LocalNotification) {
  await notifee.createChannel({
    id: payload.kind,
    name: CHANNEL_NAMES[payload.kind],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(payload.body);
  const notification: Notification = {
    id: ID_PREFIX + payload.id,
    title: escapeText(payload.title),
    body,
    // The library rejects an undefined value in `data`.
    data: shootId ? { ...payload, shootId } : payload,
    android: {
      channelId: payload.kind,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default', threadId: shootId ?? payload.kind },
  };
  if (fireAt === undefined || fireAt <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt,
    // Without the exact-alarm permission the library calls setAndAllowWhileIdle instead.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

function cancelNotification(id: string): Promise<void> {
  return notifee.cancelNotification(ID_PREFIX + id);
}

function listPayloads(entries: { notification: Notification }[]) {
  return entries.flatMap(({ notification }) => parsePayload(notification) ?? []);
}

/** Registers the library's only background handler, so call it once while the bundle loads. */
export function createNativePush(): Push {
  const listeners = new Set<(subject: NotificationSubject) => void>();
  // The tap that launches the app arrives both as an event and as the initial notification.
  const reportedIds = new Set<string>();

  function reportTap(notification: Notification | undefined) {
    const payload = parsePayload(notification);
    if (payload && listeners.size > 0 && !reportedIds.has(payload.id)) {
      reportedIds.add(payload.id);
      listeners.forEach(listener => listener(payload));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    // Every notification is local, so the device is registered with neither APNs nor FCM.
    getToken: async () => null,
    schedule: scheduleNotification,
    listScheduled: async () => listPayloads(await notifee.getTriggerNotifications()),
    cancel: cancelNotification,
    async cancelAll() {
      const payloads = listPayloads([
        ...(await notifee.getTriggerNotifications()),
        ...(await notifee.getDisplayedNotifications()),
      ]);
      await Promise.all(payloads.map(({ id }) => cancelNotification(id)));
    },
    onReceive(listener) {
      listeners.add(listener);
      void notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
