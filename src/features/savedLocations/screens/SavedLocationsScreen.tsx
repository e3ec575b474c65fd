import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { getErrorMessage } from '../../../api/errors';
import type { Location } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSavedLocations } from '../../../hooks/useSavedLocations';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { toPlace } from '../../../utils/toPlace';
import { DeleteLocationDialog } from '../components/DeleteLocationDialog';
import { LocationMenu, type LocationAction } from '../components/LocationMenu';
import { RenameLocationDialog } from '../components/RenameLocationDialog';
import type { LightFilter } from '../dayCells';
import { useComparison } from '../hooks/useComparison';
import { useReorderLocations } from '../hooks/useReorderLocations';
import { SavedLocationsView, type ViewMode } from './SavedLocationsScreen.view';

interface Overlay {
  kind: 'menu' | 'rename' | 'delete';
  location: Location;
}

export function SavedLocationsScreen({ navigation, route }: ScreenProps<'SavedLocations'>) {
  const [mode, setMode] = useState<ViewMode>(route.params?.view ?? 'list');
  const [filter, setFilter] = useState<LightFilter>('any');
  const [overlay, setOverlay] = useState<Overlay>();
  const { limits } = useCurrentUser();
  const isOnline = useIsOnline();
  const { selectPlace } = useSelectedPlace();
  const { locations, isLoading, error: listError, refetch } = useSavedLocations();
  const comparison = useComparison(locations, mode === 'list' ? 'any' : filter);
  const reorder = useReorderLocations();
  const refresh = useSubmission(() => Promise.all([refetch(), comparison.refetch()]));

  const error = listError ?? comparison.error;
  const closeOverlay = () => setOverlay(undefined);
  const findIndex = (location: Location) => locations.findIndex(({ id }) => id === location.id);

  const handleOpenDay = useCallback(
    (location: Location, date: string) =>
      navigation.navigate('Day', { place: toPlace(location), date }),
    [navigation],
  );

  function handleOpen(location: Location) {
    selectPlace(location);
    navigation.popTo('Main', { screen: 'Forecast' });
  }

  function handleMove(fromIndex: number, toIndex: number) {
    reorder.mutate(reorderItems(locations, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${locations.length}`,
    );
  }

  function handleAction(location: Location, action: LocationAction) {
    if (action === 'rename' || action === 'delete') {
      setOverlay({ kind: action, location });
    } else {
      const index = findIndex(location);
      handleMove(index, action === 'moveUp' ? index - 1 : index + 1);
    }
  }

  return (
    <>
      <SavedLocationsView
        mode={mode}
        filter={filter}
        rows={comparison.rows}
        now={comparison.now}
        locationLimit={limits.locations}
        attributions={comparison.attributions}
        scoresNightLight={comparison.scoresNightLight}
        isLoading={isLoading}
        isOnline={isOnline}
        isRefreshing={refresh.isPending}
        errorMessage={error ? getErrorMessage(error) : undefined}
        onChangeMode={setMode}
        onChangeFilter={setFilter}
        onOpen={handleOpen}
        onOpenMenu={location => setOverlay({ kind: 'menu', location })}
        onAction={handleAction}
        onMove={handleMove}
        onOpenDay={handleOpenDay}
        onOpenPreferences={() => navigation.navigate('Preferences')}
        onRefresh={() => refresh.submit()}
        onAdd={() => navigation.navigate('LocationSearch')}
        onBack={navigation.goBack}
      />
      {overlay?.kind === 'menu' && (
        <LocationMenu
          title={overlay.location.name}
          index={findIndex(overlay.location)}
          locationCount={locations.length}
          onSelect={action => handleAction(overlay.location, action)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'rename' && (
        <RenameLocationDialog location={overlay.location} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'delete' && (
        <DeleteLocationDialog location={overlay.location} onClose={closeOverlay} />
      )}
    </>
  );
}
