import type { ThemeName } from '../../src/theme';
import type { Activity } from '../controls/activity';

export const CONTROLS_STORAGE_KEY = 'sunslate.controls';

/** What the preview exposes to the end-to-end tests, which load the phone without the panel. */
export interface PreviewBridge {
  setControl(label: string, option: string): void;
  runAction(label: string): Promise<void>;
  openLink(url: string): void;
  getActivities(): Activity[];
}

/** What the stories page exposes to the screenshot script. */
export interface StoriesBridge {
  storyIds: string[];
  showStory(storyId: string, themeName: ThemeName): void;
}

declare global {
  interface Window {
    sunslateApiUrl: string;
    sunslatePreview: PreviewBridge;
    sunslateStories: StoriesBridge;
  }
}
