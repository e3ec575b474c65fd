import { onlineManager } from '@tanstack/react-query';
import { buildShoot } from '../../../../../dev/fixtures/shoots';
import { buildSession, buildUser } from '../../../../../dev/fixtures/user';
import { mockServer, type MockResponse } from '../../../../../dev/testing/mockServer';
import { queryClient } from '../../../../api/queryClient';
import { endSession } from '../../../../api/session';
import { deviceStorage } from '../../../../store/storage';
import { useSessionStore } from '../../../../store/useSessionStore';
import { shootListQuery } from '../../queries';
import { appendEdit } from '../editQueue';
import { startQueueSync } from '../startQueueSync';
import { selectQueue, updateQueue, useEditQueueStore } from '../useEditQueueStore';

const STORAGE_KEY = useEditQueueStore.persist.getOptions().name!;
const user = buildUser();
const shoot = buildShoot();
let stopSync: (() => void) | undefined;

const getQueue = () => selectQueue(useEditQueueStore.getState(), user.id);
const getCachedShoots = () => queryClient.getQueryData(shootListQuery.queryKey);
const buildFailure = (status: number) => ({ status, body: { code: 'failed', message: 'Failed.' } });

function enqueueRename(title: string, shootId = shoot.id) {
  const edit = { editId: title, shootId, shootTitle: title, fields: { title } };
  updateQueue(user.id, queue => appendEdit(queue, { ...edit, kind: 'update' }, Date.now()));
}

async function startSync() {
  stopSync = startQueueSync(user.id);
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp(alterStoredText = (text: string) => text) {
  const storedText = await deviceStorage.getItem(STORAGE_KEY);
  useEditQueueStore.setState({ queuesByUserId: {} });
  await deviceStorage.setItem(STORAGE_KEY, alterStoredText(storedText!));
  await useEditQueueStore.persist.rehydrate();
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: buildSession(user) });
  useEditQueueStore.setState({ queuesByUserId: {} });
  queryClient.setQueryData(shootListQuery.queryKey, [shoot]);
  enqueueRename('First');
});

afterEach(() => {
  stopSync?.();
  jest.useRealTimers();
});

test('sends the edits in order once the connection returns', async () => {
  const requests = mockServer(() => ({ body: shoot }));
  onlineManager.setOnline(false);
  await startSync();
  enqueueRename('Second');
  expect(requests).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toMatchObject([{ body: { title: 'First' } }, { body: { title: 'Second' } }]);
  expect(getQueue()).toEqual([]);
});

test('caches the merged shoot that acknowledges an edit', async () => {
  mockServer(() => ({ body: buildShoot({ title: 'Merged' }) }));

  await startSync();

  expect(getCachedShoots()).toMatchObject([{ title: 'Merged' }]);
});

test.each<[string, MockResponse]>([
  ['a network error', 'networkError'],
  ['a 401', buildFailure(401)],
  ['a 429', buildFailure(429)],
  ['a 500', buildFailure(500)],
  ['a 503', buildFailure(503)],
  ['a proxy’s 403 page', { status: 403, body: '<html>' }],
  ['a captive portal’s 200 page', { body: '<html>' }],
])('repeats the same request after %s', async (_name, firstResponse) => {
  const responses = [firstResponse];
  const requests = mockServer(() => responses.pop() ?? { body: shoot });
  await startSync();
  expect(getQueue()).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1000);

  expect(requests[1]).toEqual(requests[0]);
  expect(getQueue()).toEqual([]);
});

test('an edit that always gets a 500 blocks only the later edits of its own shoot', async () => {
  mockServer(({ route }) => (route.endsWith(shoot.id) ? buildFailure(500) : { body: shoot }));
  enqueueRename('Second');
  enqueueRename('Other', 'other-shoot');

  await startSync();

  expect(getQueue()).toMatchObject([{ editId: 'First' }, { editId: 'Second' }]);
});

test.each([400, 403, 404])('keeps an edit refused with %i and does not resend it', async status => {
  const requests = mockServer(() => buildFailure(status));

  await startSync();
  await jest.runAllTimersAsync();

  expect(requests).toHaveLength(1);
  expect(getQueue()).toMatchObject([{ refusal: { message: 'Failed.' } }]);
});

test('drops the edits and the shoot when it was deleted elsewhere', async () => {
  mockServer(() => buildFailure(410));
  enqueueRename('Second');

  await startSync();

  expect(getQueue()).toEqual([]);
  expect(getCachedShoots()).toEqual([]);
});

test('stops sending when another account signs in during a request', async () => {
  enqueueRename('Second');
  const requests = mockServer(() => {
    useSessionStore.setState({ session: buildSession(buildUser({ id: 'other-user' })) });
    return { body: buildShoot({ title: 'First' }) };
  });

  await startSync();

  expect(requests).toHaveLength(1);
  expect(getCachedShoots()).toEqual([shoot]);
});

test.each([
  ['expired', 1],
  ['signedOut', 0],
] as const)(
  'after a session that ended as %s the queue has %i edits',
  async (reason, editCount) => {
    await endSession(reason);

    expect(getQueue()).toHaveLength(editCount);
  },
);

test('restores the queue after a restart', async () => {
  const queueBeforeRestart = getQueue();

  await restartApp();

  expect(getQueue()).toEqual(queueBeforeRestart);
});

test('drops only the corrupt edit of a stored queue', async () => {
  enqueueRename('Second');

  await restartApp(text => text.replace('{"title":"First"}', 'null'));

  expect(getQueue()).toMatchObject([{ editId: 'Second' }]);
});
