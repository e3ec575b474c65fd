import 'react-native-get-random-values';
import '@storybook/addon-ondevice-actions/register';
import '@storybook/addon-ondevice-controls/register';
import { start, type Preview } from '@storybook/react-native';
import type { PropsWithChildren } from 'react';
import { AppRegistry, useColorScheme } from 'react-native';
import { name as appName } from '../../app.json';
import { deviceStorage } from '../../src/store/storage';
import { StoryCanvas } from '../stories/StoryCanvas';
import { storyFiles } from '../stories/storyFiles';

function SystemThemeCanvas({ children }: PropsWithChildren) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <StoryCanvas themeName={themeName}>{children}</StoryCanvas>;
}

const preview: Preview = {
  decorators: [
    Story => (
      <SystemThemeCanvas>
        <Story />
      </SystemThemeCanvas>
    ),
  ],
};

const storybook = start({
  annotations: [preview, require('@storybook/react-native/preview')],
  storyEntries: [
    {
      titlePrefix: '',
      directory: './src',
      files: '**/*.stories.tsx',
      importPathMatcher: /\.stories\.tsx$/,
      req: storyFiles,
    },
  ],
});

AppRegistry.registerComponent(appName, () => storybook.getStorybookUI({ storage: deviceStorage }));
