import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isTransientError } from '../../../api/errors';
import { useServices } from '../../../services';
import { applyReceipt } from '../applyReceipt';
import { usePlanChangeEffect } from './usePlanChangeEffect';

const MAX_RETRY_COUNT = 5;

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
  usePlanChangeEffect(() => queryClient.invalidateQueries());
}
