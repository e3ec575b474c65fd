import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { startStaticPreview } from '../dev/browser/staticPreview';
import { openStories, showStory } from '../dev/browser/storiesPage';
import { expect, test } from './support';

const ALL_STORIES_TIMEOUT_MS = 30 * 60 * 1000;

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

test('no story has a serious or critical accessibility violation', async ({ page }) => {
  test.setTimeout(ALL_STORIES_TIMEOUT_MS);
  const preview = await startStaticPreview('stories');
  const storyIds = await openStories(page, preview.url, process.env.STORY_FILTERS?.split(','));
  await page.addScriptTag({ content: axe.source });

  const violations: string[] = [];
  for (const storyId of storyIds) {
    await showStory(page, storyId, 'light');
    const storyViolations = await findSeriousViolations(page);
    violations.push(...storyViolations.map(violation => `${storyId}: ${violation}`));
  }
  preview.stop();

  expect(violations).toEqual([]);
});
