import { buildSession } from '../../../dev/fixtures/user';
import { mockServer } from '../../../dev/testing/mockServer';
import type { TokenVault } from '../../services/tokenVault';
import { useSessionStore } from '../../store/useSessionStore';
import { queryClient } from '../queryClient';
import { restoreSession, signOut, startSession } from '../session';

function buildTokenVault(secret: string): TokenVault {
  return { readSecret: async () => secret, writeSecret: jest.fn(), deleteSecret: jest.fn() };
}

describe('restoreSession', () => {
  beforeEach(() => useSessionStore.setState({ session: null }));

  test('restores a stored session', async () => {
    await restoreSession(buildTokenVault(JSON.stringify(buildSession())));

    expect(useSessionStore.getState().session).toEqual(buildSession());
  });

  test('ignores a stored value of another shape', async () => {
    await restoreSession(buildTokenVault('{"accessToken":7}'));

    expect(useSessionStore.getState().session).toBeNull();
  });
});

describe('startSession', () => {
  beforeEach(() => {
    queryClient.setQueryData(['locations'], ['Baker Beach']);
  });

  test('clears data that was cached while signed out', () => {
    useSessionStore.setState({ session: null });

    startSession(buildSession());

    expect(queryClient.getQueryData(['locations'])).toBeUndefined();
  });

  test('keeps the data of a user who is already signed in', () => {
    useSessionStore.setState({ session: buildSession() });

    startSession(buildSession());

    expect(queryClient.getQueryData(['locations'])).toEqual(['Baker Beach']);
  });
});

describe('signOut', () => {
  beforeEach(() => useSessionStore.setState({ session: buildSession() }));

  test('revokes the refresh token', async () => {
    const requests = mockServer(() => ({ status: 204 }));

    await signOut();

    expect(requests).toMatchObject([
      { route: 'POST /auth/logout', body: { refreshToken: 'refresh-token' } },
    ]);
  });

  test('works offline', async () => {
    mockServer(() => 'networkError');

    await signOut();

    expect(useSessionStore.getState().session).toBeNull();
  });

  test('clears cached data', async () => {
    queryClient.setQueryData(['locations'], ['Baker Beach']);

    await signOut();

    expect(queryClient.getQueryData(['locations'])).toBeUndefined();
  });
});
