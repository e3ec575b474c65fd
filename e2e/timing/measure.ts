import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { fillFields } from '../support/forms';
import { getButton } from '../support/shoots';

/** Lets the previous screen finish its animations and background renders. */
const IDLE_DELAY_MS = 500;
/** Near a corner, because a sheet covers the centre of its backdrop. */
const EXIT_TAP_POSITION = { x: 12, y: 12 };

export interface Step {
  screen: string;
  /** The texts to type before the tap, by field label. */
  fields?: Record<string, string>;
  tap: [role: 'button' | 'tab', name: string | RegExp];
  /** Part of a text or an accessibility label that shows only once the screen has its data. */
  content: string;
  /** The buttons that lead back to where the next step starts. */
  exit?: string[];
}

export interface Timing {
  screen: string;
  ms: number;
}

/** Runs in the page. Returns `performance.now()` if the focused screen shows `content`, or else 0. */
function getTimeIfShown(content: string): number {
  const matches = document.evaluate(
    `//*[text()[contains(., "${content}")] or contains(@aria-label, "${content}")]` +
      '[not(ancestor::*[@aria-hidden="true"])]',
    document,
  );
  return matches.iterateNext() ? performance.now() : 0;
}

async function waitForContent(page: Page, content: string): Promise<number> {
  const shownAt = await page.waitForFunction(getTimeIfShown, content, { polling: 'raf' });
  return shownAt.jsonValue();
}

/** Call it before the page loads. */
export async function recordTaps(page: Page): Promise<void> {
  await page.addInitScript(() =>
    window.addEventListener('pointerup', () => performance.mark('tap'), { capture: true }),
  );
}

/** Measures from the start of the latest page load. */
export async function measureLaunch(page: Page, screen: string, content: string): Promise<Timing> {
  return { screen, ms: Math.round(await waitForContent(page, content)) };
}

/** Both times are read in the page, which keeps Playwright's own latency out of the result. */
async function measureTap(page: Page, { tap: [role, name], content }: Step): Promise<number> {
  await page.waitForTimeout(IDLE_DELAY_MS);
  expect(await page.evaluate(getTimeIfShown, content), `"${content}" before the tap`).toBe(0);
  const [shownAt] = await Promise.all([
    waitForContent(page, content),
    page.getByRole(role, { name, exact: true }).first().click(),
  ]);
  const tappedAt = await page.evaluate(() => performance.getEntriesByName('tap').at(-1)!.startTime);
  return shownAt - tappedAt;
}

export async function measureSteps(page: Page, steps: Step[]): Promise<Timing[]> {
  const timings: Timing[] = [];
  for (const step of steps) {
    await test.step(step.screen, async () => {
      await fillFields(page, step.fields ?? {});
      timings.push({ screen: step.screen, ms: Math.round(await measureTap(page, step)) });
      for (const name of step.exit ?? []) {
        await getButton(page, name).click({ position: EXIT_TAP_POSITION });
      }
    });
  }
  return timings;
}
