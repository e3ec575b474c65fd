import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { AppearanceView } from './AppearanceScreen.view';

const meta = {
  title: 'Settings/Theme',
  component: AppearanceView,
  args: {
    selectedThemeName: 'system',
    isPro: false,
    onSelect: noop,
    onBack: noop,
  },
} satisfies Meta<typeof AppearanceView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = {};

export const Pro: Story = { args: { isPro: true } };
