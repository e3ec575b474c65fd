import type { Page } from '@playwright/test';
import type { ThemeName } from '../../src/theme';

/** Longer than the delay of a skeleton and the opening of a sheet. */
const SETTLE_DELAY_MS = 450;
const LOAD_TIMEOUT_MS = 120_000;

/** Opens the stories page. Returns the ids that contain one of `filters`, or all without any. */
export async function openStories(page: Page, previewUrl: string, filters: string[] = []) {
  await page.goto(`${previewUrl}/stories.html`, { timeout: LOAD_TIMEOUT_MS });
  const storyIds = await page.evaluate(() => window.sunslateStories.storyIds);
  return storyIds.filter(
    storyId =>
      filters.length === 0 ||
      filters.some(text => storyId.toLowerCase().includes(text.toLowerCase())),
  );
}

export async function showStory(page: Page, storyId: string, themeName: ThemeName): Promise<void> {
  await page.evaluate(story => window.sunslateStories.showStory(story.storyId, story.themeName), {
    storyId,
    themeName,
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  // react-native-web gives a Modal its role when the fade ends, which is later on a busy machine.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
}
