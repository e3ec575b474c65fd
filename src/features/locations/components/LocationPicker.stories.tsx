import type { Meta, StoryObj } from '@storybook/react-native';
import { bakerBeach, mountTamalpais, savedLocations } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { LocationPickerSheetView } from './LocationPickerSheet.view';

const meta = {
  title: 'Locations/Picker',
  component: LocationPickerSheetView,
  args: {
    place: bakerBeach,
    locations: savedLocations.slice(0, 3),
    isLoading: false,
    position: { isLocating: false, onLocate: noop, onOpenSettings: noop },
    onSelectLocation: noop,
    onSave: noop,
    onSearch: noop,
    onOpenSavedLocations: noop,
    onRetry: noop,
    onClose: noop,
  },
} satisfies Meta<typeof LocationPickerSheetView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const SavedPlace: Story = {};
export const UnsavedPlace: Story = { args: { place: savedLocations[3] } };
export const Empty: Story = { args: { place: undefined, locations: [] } };
export const Loading: Story = { args: { locations: [], isLoading: true } };

export const Failed: Story = {
  args: { locations: [], errorMessage: 'No connection. Check your signal and try again.' },
};

export const PositionUnavailable: Story = {
  args: { position: { ...meta.args.position, failure: 'unavailable' } },
};

export const LongName: Story = {
  args: {
    place: { ...mountTamalpais, name: LONG_TEXT.placeName },
    locations: [{ ...bakerBeach, name: LONG_TEXT.placeName }],
  },
};
