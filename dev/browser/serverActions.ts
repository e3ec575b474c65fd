import { signInWithPassword } from '../../src/api/generated';
import { sendRequest } from '../../src/api/httpClient';
import { queryClient } from '../../src/api/queryClient';
import { signOut, startSession } from '../../src/api/session';
import { defineAction } from '../controls';
import { testLogins } from '../testLogins';
import { weatherScenarios } from '../weatherScenarios';

const kpScenarios = {
  generated: {},
  quiet: { kp: 0 },
  storm: { kp: 7.33 },
  unreadable: { unreadable: true },
};

function defineProviderAction(label: string, url: string, data: object): void {
  defineAction(label, async () => {
    await sendRequest({ method: 'POST', url, data });
    await queryClient.invalidateQueries();
  });
}

/** Adds the panel entries that act on the dev server. */
export function defineServerActions(): void {
  for (const [planName, credentials] of Object.entries(testLogins)) {
    defineAction(`Sign in as ${planName}`, async () => {
      await signOut();
      startSession(await signInWithPassword(credentials));
    });
  }
  for (const scenario of weatherScenarios) {
    defineProviderAction(`Weather: ${scenario}`, '/dev/weather', { scenario });
  }
  for (const [name, body] of Object.entries(kpScenarios)) {
    defineProviderAction(`Kp: ${name}`, '/dev/kp', body);
  }
}
