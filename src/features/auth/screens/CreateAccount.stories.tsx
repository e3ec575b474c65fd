import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import {
  buildInvalidSubmission,
  idleSubmission,
  offlineSubmission,
  pendingSubmission,
} from '../../../../dev/fixtures/submission';
import { CreateAccountView } from './CreateAccountScreen.view';

const meta = {
  title: 'Auth/Create account',
  component: CreateAccountView,
  args: {
    submission: idleSubmission,
    googleSubmission: idleSubmission,
    onBack: noop,
  },
} satisfies Meta<typeof CreateAccountView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Submitting: Story = { args: { submission: pendingSubmission } };

export const EmailTaken: Story = {
  args: { submission: buildInvalidSubmission({ email: 'This email already has an account.' }) },
};

export const Offline: Story = { args: { submission: offlineSubmission } };
