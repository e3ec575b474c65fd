import { listShoots, signInWithPassword } from '../../src/api/generated';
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

/** Runs the score job at once, so that score-change notices do not wait for its schedule. */
async function overrideWeather(override: object): Promise<void> {
  await sendRequest({ method: 'POST', url: '/dev/weather', data: override });
  await sendRequest({ method: 'POST', url: '/dev/jobs/refresh-shoot-scores' });
  await queryClient.invalidateQueries();
}

/** Leaves the other hours unchanged, so that the shoot gets better options. */
async function forecastRainOnNextShoot(): Promise<void> {
  const shoots = await listShoots();
  const [nextShoot] = shoots
    .filter(shoot => shoot.status !== 'cancelled' && Date.parse(shoot.start) > Date.now())
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  if (!nextShoot) {
    throw new Error('No shoot has a start in the future.');
  }
  await overrideWeather({ scenario: 'rain', from: nextShoot.start, to: nextShoot.end });
}

async function overrideKp(override: object): Promise<void> {
  await sendRequest({ method: 'POST', url: '/dev/kp', data: override });
  await queryClient.invalidateQueries();
}

/** Adds the panel entries that act on the dev server. */
export function defineServerActions(): void {
  for (const [planName, credentials] of Object.entries(testLogins)) {
    defineAction(`Sign in as ${planName}`, async () => {
      await signOut();
      startSession(await signInWithPassword(credentials));
    });
  }
  defineAction('Rain on the next shoot', forecastRainOnNextShoot);
  for (const scenario of weatherScenarios) {
    defineAction(`Weather: ${scenario}`, () => overrideWeather({ scenario }));
  }
  for (const [name, override] of Object.entries(kpScenarios)) {
    defineAction(`Kp: ${name}`, () => overrideKp(override));
  }
}
