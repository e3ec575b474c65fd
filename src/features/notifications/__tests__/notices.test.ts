import { fakePush, pushPermissionControl } from '../../../../dev/fakes/push';
import { buildSession } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import type { ListScoreNoticesParams, ScoreNotice } from '../../../api/generated';
import { deviceStorage } from '../../../store/storage';
import { useSessionStore } from '../../../store/useSessionStore';
import { deliverNotices } from '../notices';

const schedule = jest.spyOn(fakePush, 'schedule');

function buildNotice(title: string, shootId = title): ScoreNotice {
  return { id: title, shootId, title, body: 'Rain rose.', createdAt: '2027-10-12T21:37:00Z' };
}

function serveNotices(notices: ScoreNotice[]) {
  mockServer(({ params }) => {
    const { after = notices.length } = params as ListScoreNoticesParams;
    return { body: { notices: notices.slice(after), cursor: notices.length } };
  });
}

function listShownTitles() {
  return schedule.mock.calls.map(([{ title }]) => title);
}

beforeEach(async () => {
  useSessionStore.setState({ session: buildSession() });
  pushPermissionControl.setValue('granted');
  await deviceStorage.clear();
  serveNotices([]);
  await deliverNotices(fakePush);
  schedule.mockClear();
});

test('shows a notice once when several triggers coincide', async () => {
  serveNotices([buildNotice('Down to 42')]);

  await Promise.all([deliverNotices(fakePush), deliverNotices(fakePush)]);

  expect(listShownTitles()).toEqual(['Down to 42']);
});

test('shows no notice from before the first sign-in on this phone', async () => {
  await deviceStorage.clear();
  serveNotices([buildNotice('Down to 42')]);

  await deliverNotices(fakePush);

  expect(listShownTitles()).toEqual([]);
});

test('recovers from a corrupt stored cursor', async () => {
  await deviceStorage.setItem(`noticeCursor:${buildSession().user.id}`, '{');
  const requests = mockServer(() => ({ body: { notices: [], cursor: 7 } }));

  await deliverNotices(fakePush);
  await deliverNotices(fakePush);

  expect(requests.map(({ params }) => params)).toEqual([{}, { after: 7 }]);
});

test('shows only the latest notice of each shoot', async () => {
  serveNotices([buildNotice('Down', 'a'), buildNotice('Wind', 'b'), buildNotice('Up', 'a')]);

  await deliverNotices(fakePush);

  expect(listShownTitles()).toEqual(['Up', 'Wind']);
});

test('retries a notice that the system failed to show', async () => {
  serveNotices([buildNotice('Down to 42')]);
  schedule.mockRejectedValueOnce(new Error('The notification service is unavailable.'));

  await deliverNotices(fakePush);
  await deliverNotices(fakePush);

  expect(schedule).toHaveBeenCalledTimes(2);
});

test('shows no backlog when permission is granted later', async () => {
  serveNotices([buildNotice('Down to 42')]);
  pushPermissionControl.setValue('denied');
  await deliverNotices(fakePush);

  pushPermissionControl.setValue('granted');
  await deliverNotices(fakePush);

  expect(listShownTitles()).toEqual([]);
});

test('shows nothing when the user signs out during the request', async () => {
  mockServer(() => {
    useSessionStore.setState({ session: null });
    return { body: { notices: [buildNotice('Down to 42')], cursor: 1 } };
  });

  await deliverNotices(fakePush);

  expect(listShownTitles()).toEqual([]);
});
