// Usage: npm run screenshots -- [text in a story id ...] [--themes light,dark] [--width 390] [--height 844]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/browser/chromium';
import { startStaticPreview } from '../dev/browser/staticPreview';
import { openStories, showStory } from '../dev/browser/storiesPage';
import type { ThemeName } from '../src/theme';

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    themes: { type: 'string', default: 'light,dark' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
  },
});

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
    for (const storyId of await openStories(page, preview.url, filters)) {
      for (const themeName of options.themes.split(',') as ThemeName[]) {
        await showStory(page, storyId, themeName);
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
