import type { Meta, StoryObj } from '@storybook/react-native';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildInvalidSubmission, idleSubmission } from '../../../../dev/fixtures/submission';
import { LinkGoogleView } from './LinkGoogleScreen.view';

const meta = {
  title: 'Auth/Link Google',
  component: LinkGoogleView,
  args: {
    email: 'maya@example.com',
    submission: idleSubmission,
    onForgotPassword: noop,
    onBack: noop,
  },
} satisfies Meta<typeof LinkGoogleView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const WrongPassword: Story = {
  args: { submission: buildInvalidSubmission({ password: 'This password is incorrect.' }) },
};

export const LongEmail: Story = { args: { email: LONG_TEXT.email } };
