import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { NotificationSettingsView } from './NotificationSettingsScreen.view';

const meta: Meta<typeof NotificationSettingsView> = {
  title: 'Notifications/Settings',
  component: NotificationSettingsView,
  args: {
    settings: { preShoot: true, scoreChange: true },
    permission: 'granted',
    isOnline: true,
    onRetry: noop,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof NotificationSettingsView>;

export const Allowed: Story = {};
export const NotYetAsked: Story = { args: { permission: 'undetermined' } };
export const Denied: Story = { args: { permission: 'denied' } };
export const Loading: Story = { args: { settings: undefined } };
export const Offline: Story = { args: { settings: undefined, isOnline: false } };
export const Failed: Story = {
  args: { settings: undefined, errorMessage: 'The server took too long to answer. Try again.' },
};
