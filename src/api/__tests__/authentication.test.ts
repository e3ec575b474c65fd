import { buildSession, buildUser } from '../../../dev/fixtures/user';
import { mockServer, type MockResponse } from '../../../dev/testing/mockServer';
import { useSessionStore } from '../../store/useSessionStore';
import { installAuthInterceptors } from '../authentication';
import { getMe } from '../generated';
import { endSession } from '../session';

const refusal = { status: 401, body: { code: 'unauthenticated', message: 'Sign in again.' } };
const renewedSession = { ...buildSession(), accessToken: 'renewed', refreshToken: 'rotated' };

function mockExpiredAccessToken(respondToRefresh: () => MockResponse | Promise<MockResponse>) {
  return mockServer(({ route, authorization }) => {
    if (route === 'POST /auth/refresh') {
      return respondToRefresh();
    }
    return authorization === 'Bearer renewed' ? { body: buildUser() } : refusal;
  });
}

beforeAll(installAuthInterceptors);
beforeEach(() => useSessionStore.setState({ session: buildSession() }));

test('a request with an expired access token succeeds after a refresh', async () => {
  mockExpiredAccessToken(() => ({ body: renewedSession }));

  await expect(getMe()).resolves.toEqual(buildUser());
});

test('concurrent requests share one refresh', async () => {
  const requests = mockExpiredAccessToken(() => ({ body: renewedSession }));

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(requests.filter(request => request.route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  mockExpiredAccessToken(() => refusal);

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().session).toBeNull();
});

test.each<[string, MockResponse]>([
  ['a lost response', 'networkError'],
  ['a server error', { status: 503 }],
  ['a rate limit', { status: 429, body: { code: 'rate_limited', message: 'Wait a minute.' } }],
  ["a captive portal's 401", { status: 401, body: '<html>Hotel Wi-Fi</html>' }],
  ["a captive portal's 200", { body: '<html>Hotel Wi-Fi</html>' }],
])('%s during a refresh keeps the session', async (_name, response) => {
  mockExpiredAccessToken(() => response);

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().session).toEqual(buildSession());
});

test('a refresh that completes after sign-out does not sign in again', async () => {
  mockExpiredAccessToken(async () => {
    await endSession('signedOut');
    return { body: renewedSession };
  });

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().session).toBeNull();
});

test('a refused request is not retried for an account that signed in meanwhile', async () => {
  const otherSession = { ...renewedSession, user: buildUser({ id: 'other-user' }) };
  const requests = mockServer(() => {
    useSessionStore.setState({ session: otherSession });
    return refusal;
  });

  await expect(getMe()).rejects.toThrow();

  expect(requests).toHaveLength(1);
});
