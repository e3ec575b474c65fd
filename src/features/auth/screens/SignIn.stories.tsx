import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import {
  buildInvalidSubmission,
  idleSubmission,
  offlineSubmission,
  pendingSubmission,
} from '../../../../dev/fixtures/submission';
import { SignInView } from './SignInScreen.view';

const meta = {
  title: 'Auth/Sign in',
  component: SignInView,
  args: {
    submission: idleSubmission,
    googleSubmission: idleSubmission,
    onForgotPassword: noop,
    onCreateAccount: noop,
  },
} satisfies Meta<typeof SignInView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const WithoutGoogle: Story = { args: { googleSubmission: undefined } };

export const Submitting: Story = { args: { submission: pendingSubmission } };

export const WrongPassword: Story = {
  args: { submission: buildInvalidSubmission({ password: 'Email or password is incorrect.' }) },
};

export const Offline: Story = { args: { submission: offlineSubmission } };

export const GoogleFailed: Story = { args: { googleSubmission: offlineSubmission } };
