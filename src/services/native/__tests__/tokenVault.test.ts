import * as Keychain from 'react-native-keychain';
import { nativeTokenVault } from '../tokenVault';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an empty keychain reads as null', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  await expect(nativeTokenVault.readSecret()).resolves.toBeNull();
});

test('the secret stays on this phone and is readable while it is locked', async () => {
  await nativeTokenVault.writeSecret('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    service: 'app.sunslate.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});
