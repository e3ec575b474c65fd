import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Place } from '../../../api/generated';
import { findSamePosition } from '../../../domain/coordinates';
import { useSavedLocations } from '../../../hooks/useSavedLocations';
import { toPlace } from '../../../utils/toPlace';
import { useCurrentPlace } from '../hooks/useCurrentPlace';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useSavePlace } from '../hooks/useSavePlace';
import type { SelectPlaceHandler } from '../pickerRequest';
import { PlaceSearchView } from './PlaceSearch.view';

interface PlaceSearchProps {
  onSelectPlace: SelectPlaceHandler;
  /** Adds Save buttons, and lists the current position as a result instead of selecting it. */
  canSave?: boolean;
  autoFocus?: boolean;
}

/** A search field above its scrolling results. It fills its parent and has no padding. */
export function PlaceSearch({ onSelectPlace, canSave, autoFocus }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const [currentPlace, setCurrentPlace] = useState<Place>();
  const { state, retry } = usePlaceSearch(text);
  const { locations } = useSavedLocations();
  const { savePlace, savingPlace } = useSavePlace();
  const { locatePlace, isLocating, failure, openSettings } = useCurrentPlace();

  function handleSelect(place: Place) {
    onSelectPlace(toPlace(findSamePosition(locations, place) ?? place));
  }

  function handleSave(place: Place) {
    // The keyboard would cover the toast that reports the outcome.
    Keyboard.dismiss();
    void savePlace(place);
  }

  async function handleLocate() {
    const place = await locatePlace();
    if (canSave) {
      setCurrentPlace(place);
    } else if (place) {
      handleSelect(place);
    }
  }

  return (
    <PlaceSearchView
      text={text}
      autoFocus={autoFocus}
      state={state}
      position={{ isLocating, failure, onLocate: handleLocate, onOpenSettings: openSettings }}
      currentPlace={currentPlace}
      savedLocations={locations}
      savingPlace={savingPlace}
      onChangeText={setText}
      onRetry={retry}
      onSelect={handleSelect}
      onSave={canSave ? handleSave : undefined}
    />
  );
}
