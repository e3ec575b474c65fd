import type { Meta, StoryObj } from '@storybook/react-native';
import { captureItems } from '../../../../dev/fixtures/captures';
import { noop } from '../../../../dev/fixtures/noop';
import { clearShoot, wetShoot } from '../../../../dev/fixtures/shoots';
import { Button, Screen } from '../../../components/ui';
import { CaptureListSheet } from './CaptureListSheet';
import { CaptureSheet } from './CaptureSheet';
import { ShootCapturesView } from './ShootCaptures.view';
import { ShootPickerSheet } from './ShootPickerSheet';

const meta: Meta<typeof ShootCapturesView> = {
  title: 'SunScout/Captures',
  args: { items: captureItems, canEdit: true, isOnline: true, isSynced: true },
  render: args => (
    <Screen>
      <ShootCapturesView {...args} />
    </Screen>
  ),
};
export default meta;

type Story = StoryObj<typeof ShootCapturesView>;

const handlers = { onSelect: noop, onClose: noop };
const listProps = {
  ...handlers,
  title: 'Captures',
  emptyAction: { label: 'Open SunScout', onPress: noop },
};
const pickerProps = { ...handlers, shoots: [wetShoot, clearShoot], onPlanShoot: noop };

export const OnShoot: Story = {};
export const OnShootWithoutImages: Story = {
  args: {
    items: captureItems.map((item, index) => ({ ...item, imageUri: index ? null : undefined })),
  },
};
export const OnShootEmpty: Story = { args: { items: [] } };
export const OnShootLoading: Story = { args: { items: undefined } };
export const OnShootOffline: Story = { args: { items: undefined, isOnline: false } };
export const OnShootUnsynced: Story = { args: { items: undefined, isSynced: false } };
export const OnShootFailed: Story = {
  args: { items: undefined, errorMessage: 'The server took too long to answer. Try again.' },
};
export const List: Story = {
  render: () => <CaptureListSheet {...listProps} items={captureItems} />,
};
export const ListEmpty: Story = { render: () => <CaptureListSheet {...listProps} items={[]} /> };
export const Uploading: Story = {
  render: () => (
    <CaptureListSheet {...listProps} items={captureItems} upload={{ isPending: true }} />
  ),
};
export const Detail: Story = {
  render: () => (
    <CaptureSheet
      item={captureItems[0]}
      uploaderName="Maya Lindqvist"
      footer={<Button label="Remove from shoot" variant="dangerTinted" />}
      onClose={handlers.onClose}
    />
  ),
};
export const UploadRefused: Story = {
  render: () => (
    <ShootPickerSheet
      {...pickerProps}
      upload={{ failure: { message: 'A shoot holds up to 12 captures. Remove one first.' } }}
    />
  ),
};
export const NoShoots: Story = { render: () => <ShootPickerSheet {...pickerProps} shoots={[]} /> };
