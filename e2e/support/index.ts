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
  context: async ({ context }, runTest) => {
    const messages: string[] = [];
    context.on('weberror', webError => {
      const { stack, message } = webError.error();
      messages.push(stack ?? message);
    });
    context.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (
        isProblem &&
        !EXPECTED_MESSAGE_PREFIXES.some(prefix => message.text().startsWith(prefix))
      ) {
        messages.push(message.text());
      }
    });
    await runTest(context);
    expect(messages).toEqual([]);
  },
});
