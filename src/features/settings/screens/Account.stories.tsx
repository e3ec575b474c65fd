import type { Meta, StoryObj } from '@storybook/react-native';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildUser } from '../../../../dev/fixtures/user';
import { NameDialog } from '../components/NameDialog';
import { AccountView } from './AccountScreen.view';

const meta = {
  title: 'Settings/Account',
  component: AccountView,
  args: {
    user: buildUser(),
    onEditName: noop,
    onChangePassword: noop,
    onBack: noop,
  },
} satisfies Meta<typeof AccountView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithPassword: Story = {};

export const GoogleOnly: Story = { args: { user: buildUser({ hasPassword: false }) } };

export const EditingName: Story = {
  render: args => (
    <>
      <AccountView {...args} />
      <NameDialog displayName={args.user.displayName} onSave={async () => {}} onCancel={noop} />
    </>
  ),
};

export const LongName: Story = {
  args: { user: buildUser({ displayName: LONG_TEXT.displayName, email: LONG_TEXT.email }) },
};
