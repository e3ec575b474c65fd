import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { idleSubmission } from '../../../../dev/fixtures/submission';
import { JoinBoardView } from './JoinBoardScreen.view';

const meta: Meta<typeof JoinBoardView> = {
  title: 'Boards/Join',
  component: JoinBoardView,
  args: { initialCode: '', isOnline: true, submission: idleSubmission, onBack: noop },
};
export default meta;

type Story = StoryObj<typeof JoinBoardView>;

export const Blank: Story = {};
export const UnknownCode: Story = {
  args: {
    initialCode: 'K7QM2XPD',
    submission: { ...idleSubmission, failure: { message: 'No board has this invite code.' } },
  },
};
export const Offline: Story = { args: { isOnline: false } };
