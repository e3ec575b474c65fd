import { fakePush, pushPermissionControl } from '../../../../dev/fakes/push';
import { fakeRegionalSettings } from '../../../../dev/fakes/regionalSettings';
import { buildShoot, wetShoot } from '../../../../dev/fixtures/shoots';
import { buildSession } from '../../../../dev/fixtures/user';
import type { Shoot } from '../../../api/generated';
import { endSession } from '../../../api/session';
import { DAY_MS, formatTime, HOUR_MS } from '../../../domain/time';
import { useSessionStore } from '../../../store/useSessionStore';
import { syncReminders } from '../reminders';
import { formatReminderBody } from '../reminderText';
import { startNotificationCleanup } from '../startNotificationCleanup';

const ALL_ON = { preShoot: true, scoreChange: true };
const SHOOT_START = Date.parse(wetShoot.start);

const getNow = jest.spyOn(Date, 'now');
const schedule = jest.spyOn(fakePush, 'schedule');

function buildRegion(timezone = 'America/Los_Angeles') {
  return { ...fakeRegionalSettings, getTimeZone: () => timezone };
}

function syncShoots(shoots: Shoot[], settings = ALL_ON, regionalSettings = buildRegion()) {
  return syncReminders({ push: fakePush, regionalSettings }, shoots, settings);
}

function listScheduledTimes() {
  return schedule.mock.calls.map(([{ fireAt = 0 }]) => fireAt);
}

function postponeShoot(shoot: Shoot, dayCount: number): Shoot {
  const addDays = (time: string) => new Date(Date.parse(time) + dayCount * DAY_MS).toISOString();
  return { ...shoot, start: addDays(shoot.start), end: addDays(shoot.end) };
}

beforeEach(async () => {
  getNow.mockReturnValue(SHOOT_START - 2 * DAY_MS);
  useSessionStore.setState({ session: buildSession() });
  pushPermissionControl.setValue('granted');
  await fakePush.cancelAll();
  schedule.mockClear();
});

describe('syncReminders', () => {
  test('schedules reminders 24 h and 2 h before the start', async () => {
    await syncShoots([wetShoot]);

    expect(listScheduledTimes()).toEqual([SHOOT_START - DAY_MS, SHOOT_START - 2 * HOUR_MS]);
  });

  test('fires the 2 h reminder of a 13:24 UTC shoot at 04:24 on a phone in Phoenix', async () => {
    getNow.mockReturnValue(Date.parse('2016-09-29T01:00:00Z'));
    const shoot = buildShoot({
      location: { ...wetShoot.location, timezone: 'UTC' },
      start: '2016-09-29T13:24:00Z',
      end: '2016-09-29T15:00:00Z',
    });

    await syncShoots([shoot], ALL_ON, buildRegion('America/Phoenix'));

    const phoneClock = { timezone: 'America/Phoenix', is24Hour: true };
    expect(listScheduledTimes().map(time => formatTime(time, phoneClock))).toEqual(['04:24']);
  });

  test('schedules nothing again while nothing has changed', async () => {
    await Promise.all([syncShoots([wetShoot]), syncShoots([wetShoot])]);

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  test('rewrites the text when the score changes', async () => {
    await syncShoots([wetShoot]);

    await syncShoots([{ ...wetShoot, lastScore: 80 }]);

    const body = expect.stringContaining('Score 80');
    expect(await fakePush.listScheduled()).toMatchObject([{ body }, { body }]);
  });

  test('moves the reminders with their shoot', async () => {
    await syncShoots([wetShoot]);

    await syncShoots([postponeShoot(wetShoot, 1)]);

    expect(await fakePush.listScheduled()).toMatchObject([
      { fireAt: SHOOT_START },
      { fireAt: SHOOT_START + 22 * HOUR_MS },
    ]);
  });

  test.each<[string, Shoot[], typeof ALL_ON]>([
    ['the shoot is deleted', [], ALL_ON],
    ['the shoot is cancelled', [{ ...wetShoot, status: 'cancelled' }], ALL_ON],
    ['its toggle is off', [{ ...wetShoot, notifyPreShoot: false }], ALL_ON],
    ['the setting is off', [wetShoot], { ...ALL_ON, preShoot: false }],
  ])('removes the reminders when %s', async (_condition, shoots, settings) => {
    await syncShoots([wetShoot]);

    await syncShoots(shoots, settings);

    expect(await fakePush.listScheduled()).toEqual([]);
  });

  test('keeps a reminder that the system is delivering late', async () => {
    await syncShoots([wetShoot]);
    getNow.mockReturnValue(SHOOT_START - 23.5 * HOUR_MS);

    await syncShoots([wetShoot]);

    expect(await fakePush.listScheduled()).toHaveLength(2);
  });

  test('schedules only the earliest 48 reminders of 500 shoots', async () => {
    const shoots = Array.from({ length: 500 }, (_, index) => ({
      ...postponeShoot(wetShoot, 499 - index),
      id: String(index),
    }));

    await syncShoots(shoots);

    expect(listScheduledTimes()).toHaveLength(48);
    expect(Math.max(...listScheduledTimes())).toBe(SHOOT_START + 23 * DAY_MS - 2 * HOUR_MS);
  });
});

test('signing out removes the reminders', async () => {
  const stopCleanup = startNotificationCleanup(fakePush);
  await syncShoots([wetShoot]);

  await endSession('signedOut');
  stopCleanup();

  expect(await fakePush.listScheduled()).toEqual([]);
});

describe('formatReminderBody', () => {
  const fireAt = SHOOT_START - DAY_MS;

  test('states the start, the score and the rain', () => {
    const shoot = { ...wetShoot, forecastFetchedAt: new Date(fireAt - HOUR_MS).toISOString() };

    expect(formatReminderBody(shoot, fireAt, buildRegion())).toBe(
      'Tomorrow at 5 PM, Baker Beach. Score 42, rain 94%. Rain likely.',
    );
  });

  test('states the age that an old forecast will have', () => {
    expect(formatReminderBody(wetShoot, fireAt, buildRegion())).toContain(
      'Forecast from 26 h ago.',
    );
  });

  test('labels a time zone that differs from the phone’s', () => {
    expect(formatReminderBody(wetShoot, fireAt, buildRegion('America/Denver'))).toContain(
      '5 PM Los Angeles time (UTC−7)',
    );
  });

  test('invents no score for a shoot without one', () => {
    expect(formatReminderBody(buildShoot(), fireAt, buildRegion())).toBe(
      'Tomorrow at 5 PM, Baker Beach. Open Sunslate for the forecast.',
    );
  });
});
