import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updatePreferences, type PreferencesUpdate } from '../../../api/generated';
import { preferencesQuery } from '../../../hooks/usePreferences';
import { setSessionUser, useSessionStore } from '../../../store/useSessionStore';

export function useUpdatePreferences() {
  const queryClient = useQueryClient();
  const user = useSessionStore(state => state.session?.user);

  return useMutation({
    mutationFn: (update: PreferencesUpdate) => updatePreferences(update),
    async onSuccess(preferences) {
      // A refetch that started before the update would restore the old values.
      await queryClient.cancelQueries({ queryKey: preferencesQuery.queryKey });
      queryClient.setQueryData(preferencesQuery.queryKey, preferences);
      if (user) {
        setSessionUser({ ...user, shootType: preferences.shootType });
      }
    },
  });
}
