import { act, waitFor } from '@testing-library/react-native';
import { bakerBeach, mountTamalpais } from '../../../dev/fixtures/locations';
import { renderHookWithProviders } from '../../../dev/testing/renderWithProviders';
import type { Location } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { endSession } from '../../api/session';
import { deviceStorage } from '../../store/storage';
import { useSelectedPlaceStore } from '../../store/useSelectedPlaceStore';
import { savedLocationsQuery } from '../useSavedLocations';
import { useSelectedPlace } from '../useSelectedPlace';

const reykjavik = { name: 'Reykjavik', lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };

function setSavedLocations(locations: Location[]) {
  queryClient.setQueryData(savedLocationsQuery.queryKey, locations);
}

async function restoreStoredValue(storedValue: string) {
  useSelectedPlaceStore.setState({}, true);
  await deviceStorage.setItem('selectedPlace', storedValue);
  await useSelectedPlaceStore.persist.rehydrate();
}

beforeEach(() => {
  useSelectedPlaceStore.setState({}, true);
  setSavedLocations([bakerBeach, mountTamalpais]);
});

test('defaults to the first saved location', () => {
  const { result } = renderHookWithProviders(useSelectedPlace);

  expect(result.current.locationId).toBe(bakerBeach.id);
});

test('selects a place that is not saved', () => {
  const { result } = renderHookWithProviders(useSelectedPlace);

  act(() => result.current.selectPlace(reykjavik));

  expect(result.current).toMatchObject({ place: reykjavik, locationId: undefined });
});

test('follows a rename of the selected location', async () => {
  const { result } = renderHookWithProviders(useSelectedPlace);
  act(() => result.current.selectPlace(mountTamalpais));

  setSavedLocations([bakerBeach, { ...mountTamalpais, name: 'East Peak' }]);

  await waitFor(() => expect(result.current.place?.name).toBe('East Peak'));
});

test('returns to the first saved location when the selected one is deleted', async () => {
  const { result } = renderHookWithProviders(useSelectedPlace);
  act(() => result.current.selectPlace(mountTamalpais));

  setSavedLocations([bakerBeach]);

  await waitFor(() => expect(result.current.place?.name).toBe('Baker Beach'));
});

test('restores the selection after a restart', async () => {
  const { result } = renderHookWithProviders(useSelectedPlace);
  act(() => result.current.selectPlace(reykjavik));
  const storedValue = await deviceStorage.getItem('selectedPlace');

  await act(() => restoreStoredValue(storedValue ?? ''));

  expect(result.current.place).toEqual(reykjavik);
});

test.each(['{"state":{"place":{"lat":"north"}},"version":0}', '{"state":'])(
  'ignores the corrupt stored value %s',
  async storedValue => {
    await restoreStoredValue(storedValue);

    const { result } = renderHookWithProviders(useSelectedPlace);

    expect(result.current.place?.name).toBe('Baker Beach');
  },
);

test('clears the selection at sign-out', async () => {
  const { result, unmount } = renderHookWithProviders(useSelectedPlace);
  act(() => result.current.selectPlace(reykjavik));
  unmount();

  await endSession('signedOut');

  expect(useSelectedPlaceStore.getState()).toEqual({});
});
