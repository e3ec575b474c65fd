import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../../api/errors';
import type { Place } from '../../../api/generated';
import { useSavedLocations } from '../../../hooks/useSavedLocations';
import { toPlace } from '../../../utils/toPlace';
import { useCurrentPlace } from '../hooks/useCurrentPlace';
import { useSavePlace } from '../hooks/useSavePlace';
import { pickerRequestStore, type SelectPlaceHandler } from '../pickerRequest';
import { LocationPickerSheetView } from './LocationPickerSheet.view';

interface LocationPickerProps {
  /** The caller's current place. */
  place?: Place;
  /** Called after `onClose`, also for a place that the user picks on the search screen. */
  onSelect: SelectPlaceHandler;
  onClose: () => void;
  /** Adds links to Saved Locations and Compare, which lead to the forecast, away from the caller. */
  canManage?: boolean;
}

/** Picks a saved location, the current position or a search result. It stores no selection. */
export function LocationPickerSheet({
  visible,
  ...pickerProps
}: LocationPickerProps & { visible: boolean }) {
  return visible ? <VisiblePicker {...pickerProps} /> : null;
}

function VisiblePicker({ place, onSelect, onClose, canManage }: LocationPickerProps) {
  const navigation = useNavigation();
  const { locations, isLoading, error, refetch } = useSavedLocations();
  const { savePlace } = useSavePlace();
  const { locatePlace, isLocating, failure, openSettings } = useCurrentPlace();

  async function handleLocate() {
    const currentPlace = await locatePlace();
    if (currentPlace) {
      onClose();
      onSelect(currentPlace);
    }
  }

  function openSavedLocations(view: 'list' | 'compare') {
    onClose();
    navigation.navigate('SavedLocations', { view });
  }

  return (
    <LocationPickerSheetView
      place={place}
      locations={locations}
      isLoading={isLoading}
      errorMessage={error ? getErrorMessage(error) : undefined}
      position={{ isLocating, failure, onLocate: handleLocate, onOpenSettings: openSettings }}
      onSelectLocation={location => {
        onClose();
        onSelect(toPlace(location));
      }}
      onSave={unsavedPlace => {
        // The sheet would cover the Paywall.
        onClose();
        void savePlace(unsavedPlace);
      }}
      onSearch={() => {
        onClose();
        pickerRequestStore.setState({ onSelect });
        navigation.navigate('LocationSearch');
      }}
      onOpenSavedLocations={canManage ? openSavedLocations : undefined}
      onRetry={() => refetch()}
      onClose={onClose}
    />
  );
}
