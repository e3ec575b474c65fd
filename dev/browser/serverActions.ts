import { signInWithPassword } from '../../src/api/generated';
import { sendRequest } from '../../src/api/httpClient';
import { queryClient } from '../../src/api/queryClient';
import { signOut, startSession } from '../../src/api/session';
import { defineAction } from '../controls';
import { testLogins } from '../testLogins';
import { weatherScenarios } from '../weatherScenarios';

/** Adds the panel entries that act on the dev server. */
export function defineServerActions(): void {
  for (const [planName, credentials] of Object.entries(testLogins)) {
    defineAction(`Sign in as ${planName}`, async () => {
      await signOut();
      startSession(await signInWithPassword(credentials));
    });
  }
  for (const scenario of weatherScenarios) {
    defineAction(`Weather: ${scenario}`, async () => {
      await sendRequest({ method: 'POST', url: '/dev/weather', data: { scenario } });
      await queryClient.invalidateQueries();
    });
  }
}
