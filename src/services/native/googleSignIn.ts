import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { GoogleSignIn } from '../googleSignIn';

export const nativeGoogleSignIn: GoogleSignIn = {
  isConfigured() {
    const hasPlatformClientId = Platform.OS !== 'ios' || Boolean(Config.GOOGLE_IOS_CLIENT_ID);
    return Boolean(Config.GOOGLE_WEB_CLIENT_ID) && hasPlatformClientId;
  },

  async requestIdentity() {
    GoogleSignin.configure({
      webClientId: Config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
    });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }

    // The app keeps its own session. Ending Google's makes the next sign-in show the picker again.
    await GoogleSignin.signOut();

    const { idToken, user } = response.data;
    if (idToken === null) {
      throw new Error('Google returned no idToken; GOOGLE_WEB_CLIENT_ID must be a web client ID.');
    }
    return { idToken, email: user.email };
  },
};
