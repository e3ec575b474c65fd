import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { nativeGoogleSignIn } from '../googleSignIn';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function mockPickedAccount(idToken: string | null) {
  const names = { name: null, familyName: null, givenName: null };
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({
    type: 'success',
    data: {
      idToken,
      scopes: [],
      serverAuthCode: null,
      user: { id: '1', email: 'mara@example.com', photo: null, ...names },
    },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Config.GOOGLE_WEB_CLIENT_ID = 'web-id';
  Config.GOOGLE_IOS_CLIENT_ID = 'ios-id';
});

test.each([
  { platform: 'ios', webId: 'web-id', iosId: 'ios-id', expected: true },
  { platform: 'ios', webId: 'web-id', iosId: '', expected: false },
  { platform: 'android', webId: 'web-id', iosId: '', expected: true },
  { platform: 'android', webId: '', iosId: 'ios-id', expected: false },
] as const)(
  'isConfigured is $expected on $platform with web ID "$webId" and iOS ID "$iosId"',
  ({ platform, webId, iosId, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Config.GOOGLE_WEB_CLIENT_ID = webId;
    Config.GOOGLE_IOS_CLIENT_ID = iosId;

    expect(nativeGoogleSignIn.isConfigured()).toBe(expected);
  },
);

test('returns the ID token issued for the configured clients', async () => {
  mockPickedAccount('token');

  const identity = await nativeGoogleSignIn.requestIdentity();

  expect(identity).toEqual({ idToken: 'token', email: 'mara@example.com' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
  });
});

test('ends the Google session so that another account can be picked', async () => {
  mockPickedAccount('token');

  await nativeGoogleSignIn.requestIdentity();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('returns null when the picker is dismissed', async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

  await expect(nativeGoogleSignIn.requestIdentity()).resolves.toBeNull();
});

test('names the setting when Google returns no ID token', async () => {
  mockPickedAccount(null);

  await expect(nativeGoogleSignIn.requestIdentity()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
});
