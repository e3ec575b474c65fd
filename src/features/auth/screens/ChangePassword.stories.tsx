import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { buildInvalidSubmission, idleSubmission } from '../../../../dev/fixtures/submission';
import { ChangePasswordView } from './ChangePasswordScreen.view';

const meta = {
  title: 'Auth/Change password',
  component: ChangePasswordView,
  args: {
    submission: idleSubmission,
    onForgotPassword: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ChangePasswordView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const WrongPassword: Story = {
  args: { submission: buildInvalidSubmission({ currentPassword: 'This password is incorrect.' }) },
};
