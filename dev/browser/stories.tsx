import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { listStories } from '../stories/listStories';
import { StoryCanvas } from '../stories/StoryCanvas';
import { storyFiles } from '../stories/storyFiles';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const stories = storyFiles.keys().flatMap(path => listStories(storyFiles(path)));
const root = createRoot(document.getElementById('root')!);

window.sunslateStories = {
  storyIds: stories.map(story => story.id),
  showStory(storyId, themeName) {
    const { Component } = stories.find(story => story.id === storyId)!;
    const frame = { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight };
    flushSync(() =>
      root.render(
        <SafeAreaFrameContext key={`${storyId} ${themeName}`} value={frame}>
          <SafeAreaInsetsContext value={PHONE_INSETS}>
            <StoryCanvas themeName={themeName}>
              <Component />
            </StoryCanvas>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>,
      ),
    );
  },
};
