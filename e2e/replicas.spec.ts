import { randomUUID } from 'node:crypto';
import {
  createShoot,
  listScoreNotices,
  updateShoot,
  type LiveEvent,
  type Shoot,
} from '../src/api/generated';
import { callDevRoute, createAccount, expect, test, type TestAccount } from './support';
import { startDevReplica, startDevServer, type DevServer } from './support/devServer';

const HOUR_MS = 60 * 60 * 1000;

let primary: DevServer;
let replica: DevServer;

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  primary = await startDevServer('replicas');
  replica = await startDevReplica('replicas');
});

test.afterAll(() => Promise.all([primary.stop(), replica.stop()]));

function postToBothServers(url: string, data?: unknown) {
  return Promise.all(
    [primary, replica].map(server =>
      callDevRoute({ baseURL: server.url, method: 'POST', url, data }),
    ),
  );
}

function createShootInThreeDays(account: TestAccount): Promise<Shoot> {
  const startMs = Date.now() + 72 * HOUR_MS;
  return createShoot(
    {
      id: randomUUID(),
      title: 'Engagement session',
      location: { name: 'Baker Beach', lat: 37.79, lon: -122.48, timezone: 'America/Los_Angeles' },
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + 2 * HOUR_MS).toISOString(),
    },
    account.requestOptions,
  );
}

test('two server processes that both run the refresh job send one notice', async () => {
  const account = await createAccount({ apiUrl: primary.url });
  await postToBothServers('/dev/weather', { scenario: 'fine' });
  const shoot = await createShootInThreeDays(account);
  await postToBothServers('/dev/jobs/refresh-shoot-scores');

  await postToBothServers('/dev/weather', { scenario: 'rain' });
  await postToBothServers('/dev/jobs/refresh-shoot-scores');
  await postToBothServers('/dev/jobs/refresh-shoot-scores');

  const { notices } = await listScoreNotices({ after: 0 }, account.requestOptions);
  expect(notices.map(notice => notice.shootId)).toEqual([shoot.id]);
});

test('an edit on one server process reaches a socket on the other', async ({ page }) => {
  const account = await createAccount({ apiUrl: primary.url });
  const shoot = await createShootInThreeDays(account);
  const events: LiveEvent[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', frame => events.push(JSON.parse(String(frame.payload)))),
  );
  await page.goto(`${replica.url}/healthz`);
  await page.evaluate(
    ({ url, accessToken }) => {
      const socket = new WebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    },
    { url: `${replica.url.replace('http', 'ws')}/live`, accessToken: account.session.accessToken },
  );
  await expect.poll(() => events).toContainEqual({ type: 'ready' });
  events.length = 0;

  const edit = { editId: randomUUID(), editedAt: new Date().toISOString(), title: 'Renamed' };
  await updateShoot(shoot.id, edit, account.requestOptions);

  await expect.poll(() => events).toContainEqual({ type: 'shootsChanged', shootId: shoot.id });
});
