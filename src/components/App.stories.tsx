import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../dev/fixtures/noop';
import { ErrorFallback } from './AppErrorBoundary';
import { LaunchScreen } from './LaunchScreen';

export default { title: 'Components/App' } satisfies Meta;

export const Launch: StoryObj = { render: () => <LaunchScreen /> };

export const RenderError: StoryObj = {
  render: () => <ErrorFallback error={new Error('Render failed.')} resetErrorBoundary={noop} />,
};
