import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { ToolsView } from './ToolsScreen.view';

const meta = {
  title: 'Tools/Grid',
  component: ToolsView,
  args: { isPro: true, onOpen: noop },
} satisfies Meta<typeof ToolsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Pro: Story = {};

export const Free: Story = { args: { isPro: false } };
