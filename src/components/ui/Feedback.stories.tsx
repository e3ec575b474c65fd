import type { Meta, StoryObj } from '@storybook/react-native';
import { useEffect } from 'react';
import { LONG_TEXT } from '../../../dev/fixtures/longText';
import { noop } from '../../../dev/fixtures/noop';
import {
  Dialog,
  ErrorState,
  ListSkeleton,
  OfflineState,
  OptionSheet,
  ProLockedState,
  Screen,
  showToast,
  ToastHost,
} from '.';

export default {
  title: 'Components/Feedback',
  decorators: [
    Story => (
      <Screen>
        <Story />
      </Screen>
    ),
  ],
} satisfies Meta;

function ShownToast({ options }: { options: Parameters<typeof showToast>[0] }) {
  useEffect(() => showToast(options), [options]);
  return <ToastHost />;
}

const UNDO_ACTION = { label: 'Undo', onPress: noop };

export const Toast: StoryObj = {
  render: () => (
    <ShownToast
      options={{ message: 'Baker Beach deleted', tone: 'success', action: UNDO_ACTION }}
    />
  ),
};

export const ToastWithLongName: StoryObj = {
  render: () => (
    <ShownToast options={{ message: `${LONG_TEXT.placeName} deleted`, action: UNDO_ACTION }} />
  ),
};

export const FailureToast: StoryObj = {
  render: () => (
    <ShownToast options={{ message: 'Couldn’t schedule your shoot reminders.', tone: 'danger' }} />
  ),
};

export const Loading: StoryObj = { render: () => <ListSkeleton label="Loading" /> };

export const Failed: StoryObj = {
  render: () => <ErrorState message="The server took too long to answer." onRetry={noop} />,
};

export const Offline: StoryObj = {
  render: () => <OfflineState message="Radar needs a connection." />,
};

export const ProLocked: StoryObj = {
  render: () => (
    <ProLockedState
      title="Radar is part of Pro"
      message="See rain coming before it reaches your shoot."
      onUpgrade={noop}
    />
  ),
};

export const Confirmation: StoryObj = {
  render: () => (
    <Dialog
      visible
      destructive
      title="Delete this shoot?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={noop}
      onCancel={noop}
    />
  ),
};

export const Options: StoryObj = {
  render: () => (
    <OptionSheet
      visible
      title="Units"
      value="metric"
      options={[
        { value: 'metric', label: 'Metric', description: '°C, km/h' },
        { value: 'imperial', label: 'Imperial', description: '°F, mph' },
      ]}
      onSelect={noop}
      onClose={noop}
    />
  ),
};
