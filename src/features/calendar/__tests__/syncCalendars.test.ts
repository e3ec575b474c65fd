import { fakeServices } from '../../../../dev/fakes';
import { calendarPermissionControl } from '../../../../dev/fakes/deviceCalendar';
import { pushPermissionControl } from '../../../../dev/fakes/push';
import { buildShoot, clearShoot, couplesCategory, wetShoot } from '../../../../dev/fixtures/shoots';
import { buildSession, buildUser } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import type { CalendarFeedFilter, Shoot } from '../../../api/generated';
import { DAY_MS } from '../../../domain/time';
import { deviceStorage } from '../../../store/storage';
import { setSessionUser, useSessionStore } from '../../../store/useSessionStore';
import { buildEventDraft } from '../shootEvents';
import { connectCalendar, disconnectCalendar, syncCalendars } from '../syncCalendars';
import { getSyncState, updateSyncState } from '../syncState';

const NOW = Date.parse('2027-10-12T22:00:00Z');
const EXPORT_ALL: CalendarFeedFilter = { excludedCategoryIds: [], includeUncategorised: true };

const { deviceCalendar, push } = fakeServices;
const proUser = buildUser({ plan: 'pro' });
const target = { deviceCalendar, calendarId: 'home', userId: proUser.id };

function syncShoots(shoots: Shoot[], filter = EXPORT_ALL) {
  return syncCalendars(fakeServices, shoots, filter);
}

function listEvents() {
  return deviceCalendar.listEvents('home', { start: 0, end: Infinity });
}

function expirePro() {
  const freeUser = buildUser();
  setSessionUser(freeUser);
  mockServer(() => ({ body: freeUser }));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  useSessionStore.setState({ session: buildSession(proUser) });
  calendarPermissionControl.setValue('granted');
  pushPermissionControl.setValue('granted');
  await Promise.all((await listEvents()).map(({ id }) => deviceCalendar.removeEvent(id)));
  await deviceStorage.clear();
  updateSyncState(proUser.id, { calendarIds: ['home'], problem: undefined });
});

describe('events', () => {
  test('creates an event with the time, place and notes of its shoot', async () => {
    await syncShoots([wetShoot]);

    expect(await listEvents()).toMatchObject([
      {
        title: 'Engagement session',
        location: 'Baker Beach',
        start: Date.parse(wetShoot.start),
        end: Date.parse(wetShoot.end),
        timezone: 'America/Los_Angeles',
        notes: expect.stringContaining(wetShoot.notes),
      },
    ]);
  });

  test('updates the same event when the shoot moves by months', async () => {
    await syncShoots([{ ...wetShoot, start: '2028-05-20T12:00:00Z', end: '2028-05-20T15:00:00Z' }]);
    const [event] = await listEvents();

    await syncShoots([wetShoot]);

    expect(await listEvents()).toMatchObject([
      { id: event?.id, start: Date.parse(wetShoot.start) },
    ]);
  });

  test.each<[string, Shoot[], Partial<CalendarFeedFilter>]>([
    ['deleted', [], {}],
    ['cancelled', [{ ...wetShoot, status: 'cancelled' }], {}],
    ['in an excluded category', [wetShoot], { excludedCategoryIds: [couplesCategory.id] }],
    ['uncategorised and excluded', [buildShoot()], { includeUncategorised: false }],
  ])('removes the event of a shoot that is %s', async (_condition, shoots, filter) => {
    await syncShoots([wetShoot]);

    await syncShoots(shoots, { ...EXPORT_ALL, ...filter });

    expect(await listEvents()).toEqual([]);
  });

  test('keeps the event of a shoot that is long past', async () => {
    await syncShoots([wetShoot]);
    jest.spyOn(Date, 'now').mockReturnValue(NOW + 400 * DAY_MS);

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });

  test('turning a calendar off removes its events', async () => {
    await syncShoots([wetShoot, clearShoot]);

    await disconnectCalendar(target);

    expect(await listEvents()).toEqual([]);
  });

  test('leaves another account’s event in a shared calendar', async () => {
    await deviceCalendar.saveEvent('home', buildEventDraft(clearShoot, NOW));

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(2);
  });

  test('leaves an unrelated event that has taken over a stored id', async () => {
    await syncShoots([wetShoot]);
    const [event] = await listEvents();
    const dentistEvent = { ...buildEventDraft(wetShoot, NOW), title: 'Dentist', notes: '' };
    await deviceCalendar.saveEvent('home', { ...dentistEvent, id: event?.id });

    await syncShoots([]);

    expect(await listEvents()).toMatchObject([{ title: 'Dentist' }]);
  });
});

describe('duplicates', () => {
  test('overlapping runs write an event once', async () => {
    const saveEvent = jest.spyOn(deviceCalendar, 'saveEvent');

    await Promise.all([syncShoots([wetShoot]), syncShoots([wetShoot])]);

    expect(saveEvent).toHaveBeenCalledTimes(1);
  });

  test('a reinstalled app adopts its earlier events', async () => {
    await syncShoots([wetShoot]);
    await deviceStorage.clear();

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });

  test('a reinstalled app adopts the event of an old shoot that was just edited', async () => {
    const editTime = NOW + 90 * DAY_MS;
    await syncShoots([wetShoot]);
    await deviceStorage.clear();
    jest.spyOn(Date, 'now').mockReturnValue(editTime);

    await syncShoots([{ ...wetShoot, updatedAt: new Date(editTime).toISOString() }]);

    expect(await listEvents()).toHaveLength(1);
  });

  test('the older event survives when two phones each created one', async () => {
    await syncShoots([wetShoot]);
    const olderId = await deviceCalendar.saveEvent('home', buildEventDraft(wetShoot, NOW - 1));

    await syncShoots([wetShoot]);

    expect(await listEvents()).toMatchObject([{ id: olderId }]);
  });

  test('a hidden calendar, which lists no events, gets each event once', async () => {
    jest.spyOn(deviceCalendar, 'listEvents').mockResolvedValueOnce([]).mockResolvedValueOnce([]);

    await syncShoots([wetShoot]);
    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });
});

describe('problems', () => {
  test('revoked access turns sync off and notifies the user', async () => {
    const schedule = jest.spyOn(push, 'schedule');
    calendarPermissionControl.setValue('denied');

    await syncShoots([wetShoot]);

    expect(getSyncState(proUser.id)).toEqual({ calendarIds: [], problem: 'accessRevoked' });
    expect(schedule.mock.calls).toMatchObject([[{ title: 'Calendar Sync is off' }]]);
  });

  test('corrupt stored event ids do not stop the export', async () => {
    await deviceStorage.setItem(`calendarEventIds:${proUser.id}:home`, '[["trunc');

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });

  test('a calendar that refuses a write does not stop the next one', async () => {
    updateSyncState(proUser.id, { calendarIds: ['bookings', 'home'] });
    jest.spyOn(deviceCalendar, 'saveEvent').mockRejectedValueOnce(new Error('Write refused.'));

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });

  test('a removed calendar is dropped and the others keep syncing', async () => {
    connectCalendar({ ...target, calendarId: 'removed' });

    await syncShoots([wetShoot]);

    expect(getSyncState(proUser.id)).toEqual({ calendarIds: ['home'], problem: 'calendarMissing' });
    expect(await listEvents()).toHaveLength(1);
  });

  test('a failed write is reported until a run succeeds', async () => {
    jest
      .spyOn(deviceCalendar, 'saveEvent')
      .mockRejectedValueOnce(new Error('Unable to save event'));

    await syncShoots([wetShoot]);
    expect(getSyncState(proUser.id).problem).toBe('writeFailed');

    await syncShoots([wetShoot]);
    expect(getSyncState(proUser.id).problem).toBeUndefined();
  });

  test('the end of Pro freezes the events and notifies the user once', async () => {
    const schedule = jest.spyOn(push, 'schedule');
    await syncShoots([wetShoot]);
    expirePro();

    await syncShoots([clearShoot]);
    await syncShoots([clearShoot]);

    expect(await listEvents()).toMatchObject([{ title: wetShoot.title }]);
    expect(schedule.mock.calls).toMatchObject([[{ title: 'Calendar Sync is paused' }]]);
  });

  test('a renewal that the phone has not seen yet does not pause sync', async () => {
    setSessionUser({ ...proUser, proExpiresAt: new Date(NOW - DAY_MS).toISOString() });
    mockServer(() => ({ body: proUser }));

    await syncShoots([wetShoot]);

    expect(await listEvents()).toHaveLength(1);
  });
});
