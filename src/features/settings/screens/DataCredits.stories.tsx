import type { Meta, StoryObj } from '@storybook/react-native';
import { DataCreditsScreen } from './DataCreditsScreen';

const meta = {
  title: 'Settings/Data credits',
  component: DataCreditsScreen,
} satisfies Meta<typeof DataCreditsScreen>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
