import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Link from 'lucide-react-native/icons/link';
import Mountain from 'lucide-react-native/icons/mountain';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';
import type { Location, Place, PlaceSearchResults } from '../../../api/generated';
import { IconList } from '../../../components/IconList';
import {
  Attribution,
  Banner,
  Card,
  Column,
  EmptyState,
  ErrorState,
  ListGroup,
  ListSkeleton,
  OfflineState,
  SearchField,
  SectionTitle,
} from '../../../components/ui';
import { findSamePosition } from '../../../domain/coordinates';
import type { SearchState } from '../hooks/usePlaceSearch';
import { CurrentPositionButton, type CurrentPositionProps } from './CurrentPositionButton';
import { PlaceRow } from './PlaceRow';

const SEARCH_TIPS = [
  { icon: Mountain, title: 'A name', detail: 'Moab, Utah' },
  { icon: Crosshair, title: 'Coordinates', detail: '37.79, -122.48 or 37°47′N\u00a0122°29′W' },
  { icon: Link, title: 'A map link', detail: 'From Google or Apple Maps' },
];

interface PlaceListProps {
  savedLocations: Location[];
  savingPlace?: Place;
  onSelect: (place: Place) => void;
  onSave?: (place: Place) => void;
}

interface PlaceSearchViewProps extends PlaceListProps {
  text: string;
  autoFocus?: boolean;
  state: SearchState;
  position: CurrentPositionProps;
  /** The phone's position, once it is known. */
  currentPlace?: Place;
  onChangeText: (text: string) => void;
  onRetry: () => void;
}

export function PlaceSearchView(props: PlaceSearchViewProps) {
  return (
    <Column flex gap="md">
      <SearchField
        autoFocus={props.autoFocus}
        label="Search for a place"
        value={props.text}
        onChangeText={props.onChangeText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      >
        <Column gap="md">
          <SearchContent {...props} />
        </Column>
      </ScrollView>
    </Column>
  );
}

function SearchContent({
  state,
  position,
  currentPlace,
  onRetry,
  ...listProps
}: PlaceSearchViewProps) {
  switch (state.status) {
    case 'idle':
      return (
        <>
          <CurrentPositionButton {...position} />
          {currentPlace && <PlaceList results={[currentPlace]} {...listProps} />}
          <SearchTips />
        </>
      );
    case 'loading':
      return <ListSkeleton label="Searching" />;
    case 'invalid':
      return <Banner tone="warning" icon={CircleAlert} message={state.message} />;
    case 'offline':
      return (
        <OfflineState
          message="Searching by name needs a connection. Coordinates and map links still work."
          onRetry={onRetry}
        />
      );
    case 'failed':
      return <ErrorState title="Search failed" message={state.message} onRetry={onRetry} />;
    case 'loaded':
      return state.results.length === 0 ? (
        <EmptyState
          icon={SearchX}
          sky="blue"
          title="No places found"
          message="Check the spelling, try a nearby town, or paste the spot’s coordinates."
        />
      ) : (
        <>
          <PlaceList results={state.results} {...listProps} />
          <Attribution sources={state.attributions} />
        </>
      );
  }
}

function PlaceList({
  results,
  savedLocations,
  savingPlace,
  onSelect,
  onSave,
}: PlaceListProps & Pick<PlaceSearchResults, 'results'>) {
  return (
    <ListGroup>
      {results.map((place, index) => (
        <PlaceRow
          key={index}
          place={place}
          isSaved={findSamePosition(savedLocations, place) !== undefined}
          isSaving={place === savingPlace}
          onPress={() => onSelect(place)}
          onSave={onSave && (() => onSave(place))}
        />
      ))}
    </ListGroup>
  );
}

function SearchTips() {
  return (
    <>
      <SectionTitle title="Ways to search" />
      <Card>
        <IconList items={SEARCH_TIPS} />
      </Card>
    </>
  );
}
