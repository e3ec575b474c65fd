import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  createAccount,
  expect,
  launchApp,
  startDevServer,
  test,
  type TestAccount,
} from '../e2e/support';
import type { DevServer } from '../e2e/support/devServer';
import { createLocation, getForecast } from '../src/api/generated';
import { getReferencePath } from './referenceData';

const RECORDING_PATH = 'samples/open_meteo/forecast_16_days_unixtime.json';
/** 8:05 AM in Paris on the day of the recording. */
const RECORDING_TIME = '2026-10-13T06:05:00Z';
const PARIS = { name: 'Paris', lat: 48.84, lon: 2.34, timezone: 'Europe/Paris' };

// Each score is 100 × (10 light + 6 cloud + 9 rain + 3 wind + 1 temp) / 29, the landscape preset.
// Wind and temperature are within its limits. Rain is the value stamped at the end of the hour.
const EXPECTED_ROWS = [
  // 10 + 6 + 8.73 + 3 + 1 = 28.73
  'Now, score 99, Golden hour, rain 3%, cloud 38%, wind 1 km/h, temperature 9°',
  // 5 + 1.2 + 8.64 + 3 + 1 = 18.84
  '9 AM, score 65, Daylight, rain 4%, cloud 92%, wind 4 km/h, temperature 8°',
  // 5 + 6 + 8.73 + 3 + 1 = 23.73
  '11 AM, score 82, Daylight, rain 3%, cloud 35%, wind 3 km/h, temperature 15°',
  // 10 + 3 + 9 + 3 + 1 = 26. Reading 23.9 km/h as m/s would give 79.
  '6 PM, score 90, Golden hour, rain 0%, cloud 0%, wind 24 km/h, temperature 23°',
  // 0 + 6 + 9 + 3 + 1 = 19
  '10 PM, score 66, Night, No usable light, rain 0%, cloud 55%, wind 14 km/h, temperature 18°',
];

const recording = readFileSync(getReferencePath(RECORDING_PATH));
const provider = createServer((_request, response) => {
  response.setHeader('Content-Type', 'application/json').end(recording);
});

let server: DevServer;
let account: TestAccount;

test.beforeAll(async () => {
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  server = await startDevServer('recording', {
    DEV_CLOCK_START: RECORDING_TIME,
    OPEN_METEO_FORECAST_URL: `http://127.0.0.1:${(provider.address() as AddressInfo).port}`,
  });
  account = await createAccount({ apiUrl: server.url, units: 'metric' });
  await createLocation(PARIS, account.requestOptions);
});

test.afterAll(async () => {
  await server.stop();
  provider.close();
});

test('the API converts the recorded km/h to m/s and leaves absent variables null', async () => {
  const { hours } = await getForecast({ lat: PARIS.lat, lon: PARIS.lon }, account.requestOptions);

  // The recording has a wind of 23.9 km/h at 16:00 and gusts of 38.5 km/h stamped 17:00.
  expect(hours.find(({ time }) => time === '2026-10-13T16:00:00Z')).toMatchObject({
    wind: 6.64,
    gust: 10.69,
    uv: null,
    weatherCode: null,
  });
});

test.describe('Home', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(RECORDING_TIME);
    await launchApp(page, { account });
  });

  test('scores the recorded hours', async ({ page }) => {
    await expect(page.getByRole('button', { name: /, score \d+, .*humidity/ })).toHaveCount(48);
    for (const name of EXPECTED_ROWS) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
  });

  test('finds the windows of the recorded day', async ({ page }) => {
    await expect(page.getByText('6 – 8 PM', { exact: true })).toBeVisible();
    await expect(page.getByText('Peaks at 90 in golden hour')).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Shooting window/ }).first(),
    ).toHaveAccessibleName('Shooting window · 10 h, Plan 6 – 8 PM');
  });
});
