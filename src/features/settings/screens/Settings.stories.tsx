import type { Meta, StoryObj } from '@storybook/react-native';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildUser } from '../../../../dev/fixtures/user';
import { SignOutDialog } from '../components/SignOutDialog';
import { UnitsSheet } from '../components/UnitsSheet';
import { SettingsView } from './SettingsScreen.view';

const meta = {
  title: 'Settings/Main',
  component: SettingsView,
  args: {
    user: buildUser(),
    themeName: 'system',
    onOpen: noop,
    onChangeUnits: noop,
    onSignOut: noop,
  },
} satisfies Meta<typeof SettingsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = {};

export const ProWithLongName: Story = {
  args: {
    user: buildUser({
      plan: 'pro',
      displayName: LONG_TEXT.displayName,
      email: LONG_TEXT.email,
    }),
    proStatus: 'Active until Oct 12, 2028',
  },
};

export const Units: Story = {
  render: args => (
    <>
      <SettingsView {...args} />
      <UnitsSheet visible value={args.user.units} onSelect={noop} onClose={noop} />
    </>
  ),
};

export const SignOut: Story = {
  render: args => (
    <>
      <SettingsView {...args} />
      <SignOutDialog visible unsyncedEditCount={0} onConfirm={noop} onCancel={noop} />
    </>
  ),
};

export const SignOutWithUnsyncedEdits: Story = {
  render: args => (
    <>
      <SettingsView {...args} />
      <SignOutDialog visible unsyncedEditCount={3} onConfirm={noop} onCancel={noop} />
    </>
  ),
};
