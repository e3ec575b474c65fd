import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/errors';
import { reorderLocations, type Location } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { showToast } from '../../../components/ui';
import { savedLocationsQuery } from '../../../hooks/useSavedLocations';
import { updateCachedLocations } from '../mutations';

const REORDER_MUTATION_KEY = ['reorderLocations'];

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
        void queryClient.invalidateQueries(savedLocationsQuery);
        showToast({ message: `Order not saved. ${getErrorMessage(error)}`, tone: 'danger' });
      }
    },
  });
}
