import { useEffect, useState } from 'react';
import type { Place } from '../../../api/generated';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import type { ScreenProps } from '../../../types/routes';
import { PlaceSearch } from '../components/PlaceSearch';
import { pickerRequestStore } from '../pickerRequest';
import { LocationSearchView } from './LocationSearchScreen.view';

/** Returns the chosen place to the picker that opened this screen, or else shows its forecast. */
export function LocationSearchScreen({ navigation }: ScreenProps<'LocationSearch'>) {
  const { selectPlace } = useSelectedPlace();
  // Taken once, so that a request never outlives the screen that it opened.
  const [{ onSelect }] = useState(pickerRequestStore.getState);
  useEffect(() => pickerRequestStore.setState({ onSelect: undefined }), []);

  function handleSelect(place: Place) {
    if (onSelect) {
      navigation.goBack();
      onSelect(place);
    } else {
      selectPlace(place);
      navigation.popTo('Main', { screen: 'Forecast' });
    }
  }

  return (
    <LocationSearchView onBack={navigation.goBack}>
      <PlaceSearch canSave autoFocus onSelectPlace={handleSelect} />
    </LocationSearchView>
  );
}
