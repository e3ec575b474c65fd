import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';
import type { LocalNotification } from '../../push';
import { createNativePush } from '../push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);

const notice = {
  id: 'notice:1',
  kind: 'scoreChange',
  shootId: 'engagement',
  title: 'Engagement session: score down to 42',
  body: 'Rain rose from 10% to 85%.',
} satisfies LocalNotification;
const libraryNotice = { id: 'push:notice:1', data: notice };
const countdown = { id: 'countdown' };

function emitBackgroundPress() {
  const handleEvent = library.onBackgroundEvent.mock.lastCall?.[0];
  return handleEvent?.({ type: EventType.PRESS, detail: { notification: libraryNotice } });
}

function mockLaunchByTap() {
  library.getInitialNotification.mockResolvedValueOnce({
    notification: libraryNotice,
    pressAction: { id: 'default' },
  });
}

async function listenForTaps() {
  const listener = jest.fn();
  createNativePush().onReceive(listener);
  await new Promise<void>(resolve => setImmediate(resolve));
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps authorization status %d to %s', async (authorizationStatus, expected) => {
  const settings = await notifee.getNotificationSettings();
  library.requestPermission.mockResolvedValueOnce({ ...settings, authorizationStatus });

  expect(await createNativePush().requestPermission()).toBe(expected);
});

test('creates a trigger for a future time', async () => {
  const fireAt = Date.now() + 60_000;

  await createNativePush().schedule({ ...notice, fireAt });

  expect(library.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(libraryNotice),
    expect.objectContaining({ type: TriggerType.TIMESTAMP, timestamp: fireAt }),
  );
});

test.each([undefined, Date.now() - 1])(
  'displays at once when fireAt is absent or past',
  async fireAt => {
    await createNativePush().schedule({ ...notice, fireAt });

    expect(library.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining(libraryNotice),
    );
  },
);

test('escapes markup in a title on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await createNativePush().schedule({ ...notice, title: '<b>Kim & Lee' });
  platform.restore();

  expect(library.displayNotification.mock.lastCall?.[0].title).toBe('&lt;b>Kim &amp; Lee');
});

test('cancelAll leaves the countdown alone', async () => {
  const trigger = { type: TriggerType.TIMESTAMP, timestamp: 0 } as const;
  library.getDisplayedNotifications.mockResolvedValueOnce([{ notification: countdown, trigger }]);
  library.getTriggerNotifications.mockResolvedValueOnce([{ notification: libraryNotice, trigger }]);

  await createNativePush().cancelAll();

  expect(library.cancelNotification.mock.calls).toEqual([[libraryNotice.id]]);
});

test('reports a tap while the app is in the background', async () => {
  const listener = await listenForTaps();

  await emitBackgroundPress();

  expect(listener.mock.calls).toEqual([[notice]]);
});

test('reports the tap that launched the app', async () => {
  mockLaunchByTap();

  const listener = await listenForTaps();

  expect(listener.mock.calls).toEqual([[notice]]);
});

test('reports a launching tap once when it also arrives as an event', async () => {
  mockLaunchByTap();
  const listener = await listenForTaps();

  await emitBackgroundPress();

  expect(listener).toHaveBeenCalledTimes(1);
});
