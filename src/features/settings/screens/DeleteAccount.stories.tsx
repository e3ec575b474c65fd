import type { Meta, StoryObj } from '@storybook/react-native';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import { DeleteAccountView } from './DeleteAccountScreen.view';

const meta = {
  title: 'Settings/Delete account',
  component: DeleteAccountView,
  args: {
    email: 'maya@example.com',
    submission: idleSubmission,
    onBack: () => {},
  },
} satisfies Meta<typeof DeleteAccountView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Offline: Story = { args: { submission: offlineSubmission } };
