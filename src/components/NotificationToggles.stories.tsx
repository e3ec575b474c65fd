import type { Meta, StoryObj } from '@storybook/react-native';
import type { ComponentProps } from 'react';
import { NotificationToggles } from './NotificationToggles';
import { Screen } from './ui';

function TogglesStory(props: ComponentProps<typeof NotificationToggles>) {
  return (
    <Screen>
      <NotificationToggles {...props} />
    </Screen>
  );
}

const meta: Meta<typeof TogglesStory> = {
  title: 'Notifications/Shoot switches',
  component: TogglesStory,
  args: { value: { preShoot: true, scoreChange: true }, isDenied: false },
};
export default meta;

type Story = StoryObj<typeof TogglesStory>;

export const Denied: Story = { args: { isDenied: true } };
export const OffInSettings: Story = {
  args: { accountSettings: { preShoot: false, scoreChange: true } },
};
