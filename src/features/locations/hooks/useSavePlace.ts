import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/errors';
import { createLocation, type Location, type Place } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { showToast } from '../../../components/ui';
import { usePaywall } from '../../../hooks/usePaywall';
import { savedLocationsQuery } from '../../../hooks/useSavedLocations';
import { toPlace } from '../../../utils/toPlace';
import { upsertById } from '../../../utils/upsertById';

const MUTATION_KEY = ['createLocation'];

async function addLocation(place: Place): Promise<Location> {
  const location = await createLocation(toPlace(place));
  const { queryKey } = savedLocationsQuery;
  queryClient.setQueryData(queryKey, (locations = []) => upsertById(locations, location));
  void queryClient.invalidateQueries({ queryKey });
  showToast({ message: `Saved ${location.name}`, tone: 'success' });
  return location;
}

export function useSavePlace() {
  const { runWithPaywall } = usePaywall();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (place: Place) => runWithPaywall(() => addLocation(place)),
  });

  /** Resolves to undefined when nothing was saved; a toast or the Paywall has then said why. */
  async function savePlace(place: Place): Promise<Location | undefined> {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) {
      return undefined;
    }
    try {
      return await mutateAsync(place);
    } catch (error) {
      showToast({ message: `Not saved. ${getErrorMessage(error)}`, tone: 'danger' });
      return undefined;
    }
  }

  return { savePlace, isSaving: isPending, savingPlace: isPending ? variables : undefined };
}
