import Columns3 from 'lucide-react-native/icons/columns-3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { Location, Place } from '../../../api/generated';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  ListSkeleton,
  SectionTitle,
  Sheet,
  Text,
} from '../../../components/ui';
import { findSamePosition } from '../../../domain/coordinates';
import { CurrentPositionButton, type CurrentPositionProps } from './CurrentPositionButton';
import { PlaceRow } from './PlaceRow';

interface LocationPickerSheetViewProps {
  place?: Place;
  locations: Location[];
  isLoading: boolean;
  errorMessage?: string;
  position: CurrentPositionProps;
  onSelectLocation: (location: Location) => void;
  onSave: (place: Place) => void;
  onSearch: () => void;
  /** Omit to hide the links to Saved Locations and Compare. */
  onOpenSavedLocations?: (view: 'list' | 'compare') => void;
  onRetry: () => void;
  onClose: () => void;
}

export function LocationPickerSheetView({
  place,
  locations,
  isLoading,
  errorMessage,
  position,
  onSelectLocation,
  onSave,
  onSearch,
  onOpenSavedLocations,
  onRetry,
  onClose,
}: LocationPickerSheetViewProps) {
  const isLoaded = !isLoading && !errorMessage;
  const selectedLocation = place && findSamePosition(locations, place);
  const footer = onOpenSavedLocations && locations.length > 1 && (
    <Button
      label="Compare locations"
      variant="tinted"
      icon={Columns3}
      onPress={() => onOpenSavedLocations('compare')}
    />
  );
  return (
    <Sheet visible title="Choose a location" footer={footer} onClose={onClose}>
      <Button label="Search for a place" variant="tinted" icon={Search} onPress={onSearch} />
      <CurrentPositionButton {...position} />

      {isLoaded && place && !selectedLocation && (
        <>
          <SectionTitle title="Selected" />
          <ListGroup>
            <PlaceRow place={place} onPress={onClose} onSave={() => onSave(place)} />
          </ListGroup>
        </>
      )}

      <SectionTitle
        title="Saved locations"
        action={
          onOpenSavedLocations && locations.length > 0
            ? { label: 'Manage', onPress: () => onOpenSavedLocations('list') }
            : undefined
        }
      />
      {isLoading && <ListSkeleton label="Loading saved locations" rowCount={3} />}
      {errorMessage ? (
        <Banner
          tone="danger"
          message={errorMessage}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ) : null}
      {isLoaded && locations.length === 0 && (
        <Text color="textMuted">Save the places you shoot often and they’ll be one tap away.</Text>
      )}
      {locations.length > 0 && (
        <ListGroup>
          {locations.map(location => (
            <ListRow
              key={location.id}
              role="radio"
              aria-checked={location === selectedLocation}
              icon={MapPin}
              title={location.name}
              accessory={location === selectedLocation ? 'check' : 'none'}
              onPress={() => onSelectLocation(location)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
