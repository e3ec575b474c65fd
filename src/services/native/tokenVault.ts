import * as Keychain from 'react-native-keychain';
import type { TokenVault } from '../tokenVault';

const service = 'app.sunslate.session';

export const nativeTokenVault: TokenVault = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await Keychain.setGenericPassword('session', secret, {
      service,
      // Background fetch reads the session while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret() {
    await Keychain.resetGenericPassword({ service });
  },
};
