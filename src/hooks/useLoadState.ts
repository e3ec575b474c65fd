import { getErrorMessage } from '../api/errors';
import { useIsOnline } from './useIsOnline';

export interface LoadState {
  /** Why the last request failed. */
  errorMessage?: string;
  isOnline: boolean;
  onRetry: () => void;
}

/** Turns a query's result into the props that a view needs for its failure states. */
export function useLoadState({
  error,
  refetch,
}: {
  error: Error | null;
  refetch(): unknown;
}): LoadState {
  return {
    errorMessage: error ? getErrorMessage(error) : undefined,
    isOnline: useIsOnline(),
    onRetry: () => refetch(),
  };
}
