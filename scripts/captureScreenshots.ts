// Usage: npm run screenshots -- [text in a story id ...] [--themes light,dark] [--width 390] [--height 844]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/browser/chromium';
import { startStaticPreview } from '../dev/browser/staticPreview';
import type { ThemeName } from '../src/theme';

/** Longer than the delay of a skeleton and the opening of a sheet. */
const SETTLE_DELAY_MS = 450;

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    themes: { type: 'string', default: 'light,dark' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
  },
});

function matchesFilters(storyId: string): boolean {
  return (
    filters.length === 0 || filters.some(text => storyId.toLowerCase().includes(text.toLowerCase()))
  );
}

async function captureScreenshots(): Promise<void> {
  const preview = await startStaticPreview('stories');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: Number(options.width), height: Number(options.height) },
      reducedMotion: 'reduce',
      timezoneId: 'America/Los_Angeles',
    });
    page.on('pageerror', error => {
      console.error(error);
      process.exitCode = 1;
    });
    await page.goto(`${preview.url}/stories.html`, { timeout: 120_000 });
    const storyIds = await page.evaluate(() => window.sunslateStories.storyIds);

    for (const storyId of storyIds.filter(matchesFilters)) {
      for (const themeName of options.themes.split(',') as ThemeName[]) {
        await page.evaluate(story => window.sunslateStories.showStory(...story), [
          storyId,
          themeName,
        ] as const);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const path = `screenshots/${storyId.replace(/\W+/g, '-')}.${themeName}.png`;
        await page.screenshot({ path });
        console.log(path);
      }
    }
  } finally {
    await browser.close();
    preview.stop();
  }
}

void captureScreenshots();
