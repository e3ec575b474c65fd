import { onlineManager } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { clearQueryCache } from '../api/queryPersistence';
import { ErrorState, Screen } from './ui';

/** An error this soon after mounting comes from the first screen, and would recur on Retry. */
const LAUNCH_DURATION_MS = 5_000;

export function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState
        message="Sunslate could not show this screen. Everything you have saved is still there."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/**
 * Replaces children that throw while rendering with an error state that can remount them.
 * Malformed cached data would throw again before it is refetched, so the query cache is cleared
 * too, except offline in a running app, which could not replace it. A failed launch retries once.
 */
export function AppErrorBoundary({ children }: PropsWithChildren) {
  const [mountTime] = useState(Date.now);
  const [hasLaunchFailed, setHasLaunchFailed] = useState(false);

  function handleError() {
    const isLaunching = Date.now() - mountTime < LAUNCH_DURATION_MS;
    if (isLaunching || onlineManager.isOnline()) {
      void clearQueryCache();
    }
    if (isLaunching) {
      setHasLaunchFailed(true);
    }
  }

  return (
    <ErrorBoundary
      key={String(hasLaunchFailed)}
      FallbackComponent={ErrorFallback}
      onError={handleError}
    >
      {children}
    </ErrorBoundary>
  );
}
