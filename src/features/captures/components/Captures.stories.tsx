import type { Meta, StoryObj } from '@storybook/react-native';
import { captureItems } from '../../../../dev/fixtures/captures';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { clearShoot, wetShoot } from '../../../../dev/fixtures/shoots';
import { Button, Screen } from '../../../components/ui';
import { DeleteCaptureDialog, RemoveCaptureDialog } from './CaptureDialogs';
import { CaptureListSheet } from './CaptureListSheet';
import { CaptureSheet } from './CaptureSheet';
import { ShootCapturesView } from './ShootCaptures.view';
import { ShootPickerSheet } from './ShootPickerSheet';
import { StoredCaptureActions } from './StoredCaptureActions';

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
const dialogProps = { onConfirm: async () => {}, onClose: noop };
const [firstItem] = captureItems;
const longNameItem = {
  ...firstItem,
  capture: { ...firstItem.capture, locationName: LONG_TEXT.placeName },
};
const longNameShoot = {
  ...wetShoot,
  title: LONG_TEXT.shootTitle,
  location: { ...wetShoot.location, name: LONG_TEXT.placeName },
};
const removeButton = <Button label="Remove from shoot" variant="dangerTinted" />;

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
      item={firstItem}
      footer={<StoredCaptureActions onDelete={noop} onAttach={noop} />}
      onClose={noop}
    />
  ),
};
export const DetailLongNames: Story = {
  render: () => (
    <CaptureSheet
      item={longNameItem}
      uploaderName={LONG_TEXT.displayName}
      footer={removeButton}
      onClose={noop}
    />
  ),
};
export const DetailFailed: Story = {
  render: () => (
    <CaptureSheet
      item={{ ...firstItem, imageUri: null }}
      uploaderName="Maya Lindqvist"
      footer={removeButton}
      onClose={noop}
    />
  ),
};
export const Delete: Story = { render: () => <DeleteCaptureDialog {...dialogProps} /> };
export const Remove: Story = { render: () => <RemoveCaptureDialog {...dialogProps} /> };
export const ShootsLongNames: Story = {
  render: () => <ShootPickerSheet {...pickerProps} shoots={[longNameShoot, clearShoot]} />,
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
