import type { Meta, StoryObj } from '@storybook/react-native';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { DeleteAccountView } from './DeleteAccountScreen.view';

const meta = {
  title: 'Settings/Delete account',
  component: DeleteAccountView,
  args: {
    email: 'maya@example.com',
    submission: idleSubmission,
    onBack: noop,
  },
} satisfies Meta<typeof DeleteAccountView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Offline: Story = { args: { submission: offlineSubmission } };

export const LongEmail: Story = { args: { email: LONG_TEXT.email } };

export const Confirmation: Story = {
  render: args => (
    <>
      <DeleteAccountView {...args} />
      <DeleteAccountDialog visible onConfirm={noop} onCancel={noop} />
    </>
  ),
};
