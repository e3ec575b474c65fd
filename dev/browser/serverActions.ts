import { signInWithPassword } from '../../src/api/generated';
import { signOut, startSession } from '../../src/api/session';
import { defineAction } from '../controls';
import { testLogins } from '../testLogins';

/** Adds the panel entries that act on the dev server. */
export function defineServerActions(): void {
  for (const [planName, credentials] of Object.entries(testLogins)) {
    defineAction(`Sign in as ${planName}`, async () => {
      await signOut();
      startSession(await signInWithPassword(credentials));
    });
  }
}
