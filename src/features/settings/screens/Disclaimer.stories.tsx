import type { Meta, StoryObj } from '@storybook/react-native';
import { DisclaimerScreen } from './DisclaimerScreen';

const meta = {
  title: 'Settings/Disclaimer',
  component: DisclaimerScreen,
} satisfies Meta<typeof DisclaimerScreen>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
