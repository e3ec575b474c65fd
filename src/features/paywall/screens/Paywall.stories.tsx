import type { Meta, StoryObj } from '@storybook/react-native';
import { fakeProducts } from '../../../../dev/fakes/billing';
import { noop } from '../../../../dev/fixtures/noop';
import { buildUser } from '../../../../dev/fixtures/user';
import { PaywallView } from './PaywallScreen.view';

const meta = {
  title: 'Paywall',
  component: PaywallView,
  args: {
    reason: 'You have used all 3 free locations.',
    plans: {
      free: buildUser().limits,
      pro: { locations: 50, activeShoots: 500, categories: 50, assistantMessagesPerDay: 100 },
    },
    offer: { status: 'ready', products: fakeProducts },
    checkout: { status: 'idle' },
    onPurchase: noop,
    onRestore: noop,
    onClose: noop,
  },
} satisfies Meta<typeof PaywallView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Offer: Story = {};

export const Loading: Story = { args: { plans: undefined, offer: { status: 'loading' } } };

export const Purchasing: Story = { args: { checkout: { status: 'purchasing' } } };

export const Pending: Story = { args: { checkout: { status: 'pending' } } };

export const Cancelled: Story = { args: { checkout: { status: 'cancelled' } } };

export const PurchaseFailed: Story = { args: { checkout: { status: 'purchaseFailed' } } };

export const ActivationFailed: Story = {
  args: { checkout: { status: 'activationFailed', receipt: 'receipt' } },
};

export const Activating: Story = { args: { checkout: { status: 'activating' } } };

export const NothingToRestore: Story = { args: { checkout: { status: 'nothingToRestore' } } };

export const PricesFailed: Story = { args: { offer: { status: 'failed', retry: noop } } };

export const Unavailable: Story = { args: { offer: { status: 'unavailable' } } };

export const Offline: Story = { args: { offer: { status: 'offline' } } };

export const AlreadyPro: Story = {
  args: { reason: undefined, proStatus: 'Active until Oct 12, 2028' },
};
