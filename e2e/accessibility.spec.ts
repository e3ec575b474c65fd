import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { startStaticPreview } from '../dev/browser/staticPreview';
import { openStories, showStory } from '../dev/browser/storiesPage';
import type { ThemeName } from '../src/theme';
import { expect, test } from './support';

const THEME_NAMES = (process.env.STORY_THEMES ?? 'light').split(',') as ThemeName[];
const TIMEOUT_PER_THEME_MS = 15 * 60 * 1000;
/** A story mostly waits to settle, so several pages check stories concurrently. */
const PAGE_COUNT = 4;

// axe reads only what is inside the window, and takes a row that its edge cuts for a mislabelled one.
test.use({ viewport: { width: 390, height: 3600 } });

declare global {
  interface Window {
    axe: typeof axe;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

/** Checks every `PAGE_COUNT`th story, starting at `pageIndex`. */
async function checkStories(page: Page, previewUrl: string, pageIndex: number): Promise<string[]> {
  const storyIds = await openStories(page, previewUrl, process.env.STORY_FILTERS?.split(','));
  await page.addScriptTag({ content: axe.source });

  const violations: string[] = [];
  for (const storyId of storyIds.filter((_, index) => index % PAGE_COUNT === pageIndex)) {
    for (const themeName of THEME_NAMES) {
      await showStory(page, storyId, themeName);
      const storyViolations = await findSeriousViolations(page);
      violations.push(
        ...storyViolations.map(violation => `${storyId}, ${themeName}: ${violation}`),
      );
    }
  }
  return violations;
}

test('no story has a serious or critical accessibility violation', async ({ context }) => {
  test.setTimeout(THEME_NAMES.length * TIMEOUT_PER_THEME_MS);
  const preview = await startStaticPreview('stories');

  const violationsByPage = await Promise.all(
    Array.from({ length: PAGE_COUNT }, async (_, pageIndex) =>
      checkStories(await context.newPage(), preview.url, pageIndex),
    ),
  );
  preview.stop();

  expect(violationsByPage.flat()).toEqual([]);
});
