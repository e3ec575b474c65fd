import type { StoryModule } from './listStories';

/** Metro resolves require.context while it bundles. */
declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    pattern: RegExp,
  ): { (path: string): StoryModule; keys(): string[] };
};

export const storyFiles = require.context('../../src', true, /\.stories\.tsx$/);
