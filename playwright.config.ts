import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '50%',
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'timing', testDir: 'e2e/timing', testMatch: '*.timing.ts' },
    { name: 'conformance', testDir: 'conformance' },
  ],
});
