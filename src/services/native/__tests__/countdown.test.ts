import { NativeModules, Platform } from 'react-native';
import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';
import { HOUR_MS } from '../../../domain/time';
import { nativeCountdown } from '../countdown';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW = Date.parse('2027-10-17T22:00:00Z');
const sunset = { title: 'Sunset', detail: 'Rock & Bay · 6:30 PM', time: NOW + 3 * HOUR_MS };
const activityModule = { start: jest.fn(async () => 'unsupported'), stop: jest.fn() };
NativeModules.CountdownActivity = activityModule;

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({ authorizationStatus } as NotificationSettings);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', 'android');
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

test('Android shows an ongoing chronometer that removes itself at zero', async () => {
  await nativeCountdown.startCountdown(sunset);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    body: 'Rock &amp; Bay · 6:30 PM',
    android: {
      ongoing: true,
      timestamp: sunset.time,
      chronometerDirection: 'down',
      timeoutAfter: 3 * HOUR_MS,
    },
  });
});

test('iOS returns the outcome of the Live Activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await nativeCountdown.startCountdown(sunset)).toBe('unsupported');
  expect(activityModule.start).toHaveBeenCalledWith(sunset.title, sunset.detail, sunset.time);
});

test('a reminder fires at reminderTime', async () => {
  await nativeCountdown.scheduleReminder(sunset, NOW + HOUR_MS);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sunset is coming up' }),
    expect.objectContaining({ timestamp: NOW + HOUR_MS }),
  );
});

test('denied notifications deny the countdown and the reminder', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  expect(await nativeCountdown.startCountdown(sunset)).toBe('denied');
  expect(await nativeCountdown.scheduleReminder(sunset, NOW + HOUR_MS)).toBe('denied');
});

test('stopping cancels only the reminder and the chronometer', async () => {
  await nativeCountdown.stopCountdown();

  expect(jest.mocked(notifee.cancelNotification).mock.calls).toEqual([
    ['countdown-reminder'],
    ['countdown'],
  ]);
});

test('stopping ends the Live Activity on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await nativeCountdown.stopCountdown();

  expect(activityModule.stop).toHaveBeenCalledTimes(1);
});
