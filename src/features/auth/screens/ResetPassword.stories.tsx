import type { Meta, StoryObj } from '@storybook/react-native';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildInvalidSubmission, idleSubmission } from '../../../../dev/fixtures/submission';
import { ResetPasswordView } from './ResetPasswordScreen.view';

const flow = {
  codeRecipient: 'maya@example.com',
  requestSubmission: idleSubmission,
  codeSubmission: idleSubmission,
  restart: noop,
};

const meta = {
  title: 'Auth/Reset password',
  component: ResetPasswordView,
  args: {
    title: 'Reset your password',
    initialEmail: 'maya@example.com',
    isEmailEditable: true,
    flow,
    onBack: noop,
  },
} satisfies Meta<typeof ResetPasswordView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Email: Story = { args: { flow: { ...flow, codeRecipient: '' } } };

export const Code: Story = {};

export const WrongCode: Story = {
  args: {
    flow: {
      ...flow,
      codeSubmission: buildInvalidSubmission({ code: 'This code is wrong or has expired.' }),
    },
  },
};

export const LongEmail: Story = { args: { flow: { ...flow, codeRecipient: LONG_TEXT.email } } };

export const SignedIn: Story = {
  args: { title: 'Set a password', isEmailEditable: false, flow: { ...flow, codeRecipient: '' } },
};
