import { focusManager, onlineManager } from '@tanstack/react-query';
import { buildSession } from '../../../dev/fixtures/user';
import { mockServer } from '../../../dev/testing/mockServer';
import { useSessionStore } from '../../store/useSessionStore';
import { startLiveUpdates, subscribeToLiveEvents } from '../liveUpdates';

const ABNORMAL_CLOSE = { code: 1006 };

let sockets: FakeSocket[];
let stopLiveUpdates: () => void;

class FakeSocket {
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(public url: string) {
    sockets.push(this);
  }
}

const getSocket = () => sockets.at(-1)!;

async function failConnection() {
  getSocket().onclose?.(ABNORMAL_CLOSE);
  const failureTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return { reconnectDelay: Date.now() - failureTime };
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  useSessionStore.setState({ session: buildSession() });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  stopLiveUpdates = startLiveUpdates('https://api.example.com');
});

afterEach(() => {
  stopLiveUpdates();
  jest.useRealTimers();
});

test('sends the token in the first message and keeps it out of the address', () => {
  getSocket().onopen?.();

  expect(getSocket().url).toBe('wss://api.example.com/live');
  expect(getSocket().send.mock.calls).toEqual([['{"accessToken":"access-token"}']]);
});

test('delivers known events and skips other messages', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToLiveEvents(listener);

  for (const data of ['<html>', '{"type":"futureEvent"}', '{"type":"noticesChanged"}']) {
    getSocket().onmessage?.({ data });
  }
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ type: 'noticesChanged' }]]);
});

test('reconnects with a fresh token after the token is refused', async () => {
  mockServer(() => ({ body: { ...buildSession(), accessToken: 'fresh-token' } }));

  getSocket().onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1000);
  getSocket().onopen?.();

  expect(sockets[1]?.send.mock.calls).toEqual([['{"accessToken":"fresh-token"}']]);
});

test('waits longer after each failure, until a connection becomes ready', async () => {
  await failConnection();
  await failConnection();
  expect((await failConnection()).reconnectDelay).toBeGreaterThanOrEqual(2000);

  getSocket().onmessage?.({ data: '{"type":"ready"}' });

  expect((await failConnection()).reconnectDelay).toBeLessThanOrEqual(1000);
  expect(sockets).toHaveLength(5);
});

test.each([
  ['offline', (value: boolean) => onlineManager.setOnline(value)],
  ['in the background', (value: boolean) => focusManager.setFocused(value)],
])('closes the socket while %s and reopens it at once afterwards', (_name, setAvailable) => {
  setAvailable(false);
  expect(getSocket().close).toHaveBeenCalled();

  setAvailable(true);
  expect(sockets).toHaveLength(2);
});

test('does not reconnect once stopped', async () => {
  getSocket().onclose?.({ code: 4401 });
  stopLiveUpdates();

  await jest.runAllTimersAsync();

  expect(sockets).toHaveLength(1);
});
