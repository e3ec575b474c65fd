import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isTransientError } from '../../../api/errors';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/useSessionStore';
import { useThemeStore } from '../../../store/useThemeStore';
import { applyReceipt } from '../applyReceipt';
import { usePlanChangeEffect } from './usePlanChangeEffect';

const MAX_RETRY_COUNT = 5;

/** A sign-in without Pro stores 'system' on the phone in place of the account's specialty theme. */
function restoreAccountTheme(): void {
  const { session } = useSessionStore.getState();
  if (session && useThemeStore.getState().themeName === 'system') {
    useThemeStore.setState({ themeName: session.user.theme });
  }
}

/** Forwards the store's plan changes to the server, and reloads data that depends on the plan. */
export function usePlanSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { mutate: sendReceipt } = useMutation({
    mutationFn: applyReceipt,
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(() => billing.onPlanChanged(sendReceipt), [billing, sendReceipt]);
  usePlanChangeEffect(isPro => {
    if (isPro) {
      restoreAccountTheme();
    }
    void queryClient.invalidateQueries();
  });
}
