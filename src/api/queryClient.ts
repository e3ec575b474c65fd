import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isTimeoutError, isTransientError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's result off the phone's storage. */
    queryMeta: { persist?: boolean };
  }
}

/** 20 days. setTimeout, which collects unused queries, overflows above 24.8 days. */
export const CACHE_MAX_AGE_MS = 20 * 24 * 60 * 60 * 1000;
const DEFAULT_STALE_TIME_MS = 60 * 1000;

function shouldRetry(failureCount: number, error: Error): boolean {
  // A retry after a timeout would keep the user waiting for a second timeout.
  return (
    failureCount < 1 &&
    onlineManager.isOnline() &&
    isTransientError(error) &&
    !isTimeoutError(error)
  );
}

// With networkMode 'always' an offline request fails instead of pausing, so screens can say why.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetry,
      staleTime: DEFAULT_STALE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
