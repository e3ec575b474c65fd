import { Linking } from 'react-native';
import { createNativeIncomingLinks } from '../incomingLinks';

const INVITE_URL = 'sunslate://join/K7M2Q9XD';

function emitUrl(url: string) {
  const handleEvent = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  handleEvent?.({ url });
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('the link that launched the app is reported', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(INVITE_URL);

  const url = await new Promise(resolve => createNativeIncomingLinks().subscribe(resolve));

  expect(url).toBe(INVITE_URL);
});

test('a link that arrives while the app runs is reported', () => {
  const listener = jest.fn();
  createNativeIncomingLinks().subscribe(listener);

  emitUrl(INVITE_URL);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a link that arrives before the first subscription is reported', () => {
  const listener = jest.fn();
  const incomingLinks = createNativeIncomingLinks();
  emitUrl(INVITE_URL);

  incomingLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a pending link is not repeated for a later subscription', () => {
  const laterListener = jest.fn();
  const incomingLinks = createNativeIncomingLinks();
  emitUrl(INVITE_URL);
  incomingLinks.subscribe(jest.fn());

  incomingLinks.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no link', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeIncomingLinks().subscribe(listener);
  unsubscribe();

  emitUrl(INVITE_URL);

  expect(listener).not.toHaveBeenCalled();
});
