import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { getErrorMessage } from '../api/errors';
import { showToast } from '../components/ui';

/**
 * Backs switches that have no Save button. A new value shows at once, saves run in order, and a
 * failure restores `savedValue` with a message. `saveValue` must update the source of `savedValue`.
 */
export function useInstantSetting<Value>(
  savedValue: Value | undefined,
  saveValue: (value: Value) => Promise<unknown>,
) {
  const mutation = useMutation({
    mutationFn: (value: Value) => saveValue(value),
    scope: { id: useId() },
    onError: error =>
      showToast({ tone: 'danger', message: `Not changed. ${getErrorMessage(error)}` }),
  });
  const setValue: (value: Value) => void = mutation.mutate;
  return [mutation.isPending ? mutation.variables : savedValue, setValue] as const;
}
