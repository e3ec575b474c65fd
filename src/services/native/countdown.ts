import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type { Countdown, CountdownEvent, CountdownOutcome } from '../countdown';
import { escapeText } from './push';

const COUNTDOWN_ID = 'countdown';
const REMINDER_ID = 'countdown-reminder';

/** Implemented in ios/Sunslate/Countdown. */
interface CountdownActivityModule extends TurboModule {
  start(title: string, detail: string, time: number): Promise<CountdownOutcome>;
  stop(): Promise<void>;
}

function getActivityModule() {
  return TurboModuleRegistry.getEnforcing<CountdownActivityModule>('CountdownActivity');
}

/** Resolves to the Android options of both notifications, or to null without the permission. */
async function prepareNotification() {
  const { authorizationStatus } = await notifee.requestPermission();
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return null;
  }
  const channelId = await notifee.createChannel({
    id: 'countdown',
    name: 'SunScout countdown',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return { channelId, smallIcon: 'ic_notification', visibility: AndroidVisibility.PUBLIC };
}

async function showChronometer({ title, detail, time }: CountdownEvent): Promise<CountdownOutcome> {
  const android = await prepareNotification();
  if (!android) {
    return 'denied';
  }
  await notifee.displayNotification({
    id: COUNTDOWN_ID,
    title,
    body: escapeText(detail),
    android: {
      ...android,
      ongoing: true,
      autoCancel: false,
      timestamp: time,
      showChronometer: true,
      chronometerDirection: 'down',
      // A duration, which the library requires to be positive.
      timeoutAfter: Math.max(1, time - Date.now()),
    },
  });
  return 'started';
}

export const nativeCountdown: Countdown = {
  startCountdown: event =>
    Platform.OS === 'ios'
      ? getActivityModule().start(event.title, event.detail, event.time)
      : showChronometer(event),

  async scheduleReminder({ title, detail }, reminderTime) {
    const android = await prepareNotification();
    if (!android) {
      return 'denied';
    }
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title: `${title} is coming up`,
        body: escapeText(`${detail}. Open Sunslate to start the countdown.`),
        android,
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminderTime,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    return 'started';
  },

  async stopCountdown() {
    await notifee.cancelNotification(REMINDER_ID);
    await (Platform.OS === 'ios'
      ? getActivityModule().stop()
      : notifee.cancelNotification(COUNTDOWN_ID));
  },
};
