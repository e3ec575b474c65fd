import { test as base, expect } from '@playwright/test';

export * from './api';
export * from './phone';
export { startDevServer } from './devServer';
export { expect };

const EXPECTED_MESSAGE_PREFIXES = [
  // Chromium's own reports of failed requests, which flows with refusals and outages cause.
  'Failed to load resource',
  'WebSocket connection to',
  // The tests run with reduced motion.
  '[Reanimated] Reduced motion setting is enabled',
];

/** Playwright's `test`, which also fails when the app logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (
        isProblem &&
        !EXPECTED_MESSAGE_PREFIXES.some(prefix => message.text().startsWith(prefix))
      ) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});
