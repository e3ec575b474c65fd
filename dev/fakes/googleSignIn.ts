import type { GoogleSignIn } from '../../src/services/googleSignIn';
import { defineControl } from '../controls';

const outcomeControl = defineControl('Google sign-in', [
  'succeeds',
  'cancelled',
  'fails',
  'not configured',
]);
const accountControl = defineControl('Google account', ['noor@example.com', 'ines@example.com']);

const DISPLAY_NAMES = { 'noor@example.com': 'Noor Haddad', 'ines@example.com': 'Inês Duarte' };

/** Issues tokens that only the dev server accepts. */
export const fakeGoogleSignIn: GoogleSignIn = {
  isConfigured: () => outcomeControl.getValue() !== 'not configured',

  async requestIdentity() {
    const outcome = outcomeControl.getValue();
    if (outcome === 'cancelled') {
      return null;
    }
    if (outcome !== 'succeeds') {
      throw new Error(`The "Google sign-in" control is set to "${outcome}".`);
    }
    const email = accountControl.getValue();
    return { idToken: `dev-google:${email}:${DISPLAY_NAMES[email]}`, email };
  },
};
