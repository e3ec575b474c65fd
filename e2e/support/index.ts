import { test as base, expect } from '@playwright/test';

export * from './api';
export * from './phone';
export { startDevServer } from './devServer';
export { expect };

/** Chromium's own reports of failed requests, which flows with refusals and outages expect. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's `test`, which also fails when the app logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});
