import type { Meta, StoryObj } from '@storybook/react-native';
import { sampleCalendars } from '../../../../dev/fakes/deviceCalendar';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { categories, longNameCategory } from '../../../../dev/fixtures/shoots';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import type { DeviceCalendarsProps } from '../components/DeviceCalendars';
import type { FeedSubscriptionProps } from '../components/FeedSubscription';
import { RevokeFeedDialog } from '../components/RevokeFeedDialog';
import { CalendarSyncView } from './CalendarSyncScreen.view';

const device: DeviceCalendarsProps = {
  permission: 'granted',
  calendars: sampleCalendars,
  selectedIds: ['bookings'],
  onToggle: noop,
  onRequestPermission: noop,
  onOpenSettings: noop,
};

const subscription: FeedSubscriptionProps = {
  providers: ['apple', 'google'],
  creation: idleSubmission,
  onSubscribe: noop,
  onCopy: noop,
  async onRevoke() {},
};
const activeSubscription = { ...subscription, feedUrl: 'https://example.com/feeds/K7/shoots.ics' };

const loadState = { isOnline: true, onRetry: noop };

const meta: Meta<typeof CalendarSyncView> = {
  title: 'Calendar/Sync',
  component: CalendarSyncView,
  args: {
    isPro: true,
    device,
    subscription,
    categories: [],
    filter: { excludedCategoryIds: ['aerial'], includeUncategorised: true },
    loadState,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof CalendarSyncView>;

export const NotConnected: Story = { args: { device: { ...device, permission: 'undetermined' } } };
export const Syncing: Story = { args: { categories } };
export const WithPrivateLink: Story = { args: { subscription: activeSubscription } };
export const RevokeConfirmation: Story = {
  render: () => <RevokeFeedDialog onConfirm={subscription.onRevoke} onClose={noop} />,
};
export const AccessRevoked: Story = {
  args: { problem: 'accessRevoked', device: { ...device, permission: 'denied' } },
};
export const WriteFailed: Story = { args: { problem: 'writeFailed' } };
export const NoCalendarsAndLinkFailed: Story = {
  args: {
    device: { ...device, calendars: [] },
    subscription: { ...subscription, creation: offlineSubmission },
  },
};
export const Locked: Story = { args: { isPro: false } };
export const ProEnded: Story = {
  args: { isPro: false, problem: 'proEnded', subscription: activeSubscription },
};
export const Loading: Story = { args: { filter: undefined } };
export const Offline: Story = {
  args: { filter: undefined, loadState: { ...loadState, isOnline: false } },
};
export const Failed: Story = {
  args: {
    filter: undefined,
    loadState: { ...loadState, errorMessage: 'The server took too long to answer. Try again.' },
  },
};
export const LongNames: Story = {
  args: {
    categories: [longNameCategory],
    device: {
      ...device,
      calendars: [
        { ...sampleCalendars[0]!, title: LONG_TEXT.calendarTitle, accountName: LONG_TEXT.email },
      ],
    },
  },
};
