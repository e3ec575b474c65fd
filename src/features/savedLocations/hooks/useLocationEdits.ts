import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, getErrorStatus } from '../../../api/errors';
import {
  deleteLocation,
  reorderLocations,
  updateLocation,
  type Location,
} from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { showToast } from '../../../components/ui';
import { savedLocationsQuery } from '../../../hooks/useSavedLocations';

const { queryKey } = savedLocationsQuery;
const REORDER_MUTATION_KEY = ['reorderLocations'];

function updateCachedLocations(update: (locations: Location[]) => Location[]): void {
  // A request that started before this change would bring back the old list.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, locations => locations && update(locations));
}

export function useRenameLocation(id: string) {
  return useMutation({
    mutationFn: (name: string) => updateLocation(id, { name }),
    onSuccess: ({ name }) =>
      updateCachedLocations(locations =>
        locations.map(location => (location.id === id ? { ...location, name } : location)),
      ),
  });
}

export function useDeleteLocation(id: string) {
  return useMutation({
    mutationFn: () =>
      deleteLocation(id).catch((error: unknown) => {
        // 404 means that another phone, or a request whose response was lost, has deleted it.
        if (getErrorStatus(error) !== 404) {
          throw error;
        }
      }),
    onSuccess: () =>
      updateCachedLocations(locations => locations.filter(location => location.id !== id)),
  });
}

/** Shows the new order at once, and returns to the last confirmed one when saving fails. */
export function useReorderLocations() {
  const isLastReorder = () => queryClient.isMutating({ mutationKey: REORDER_MUTATION_KEY }) === 1;
  return useMutation({
    mutationKey: REORDER_MUTATION_KEY,
    // Requests of one scope are sent one after another, so the last move wins on the server too.
    scope: { id: 'reorderLocations' },
    mutationFn: (locations: Location[]) => reorderLocations({ ids: locations.map(({ id }) => id) }),
    onMutate: locations => updateCachedLocations(() => locations),
    onSuccess: locations => {
      if (isLastReorder()) {
        updateCachedLocations(() => locations);
      }
    },
    onError: error => {
      if (isLastReorder()) {
        updateCachedLocations(locations =>
          [...locations].sort((first, second) => first.order - second.order),
        );
        void queryClient.invalidateQueries({ queryKey });
        showToast({ message: `Order not saved. ${getErrorMessage(error)}`, tone: 'danger' });
      }
    },
  });
}
