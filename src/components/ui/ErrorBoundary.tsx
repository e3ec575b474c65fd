import type { PropsWithChildren } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

function Fallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState
        message="Sunslate could not show this screen. Everything you have saved is still there."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Replaces children that throw while rendering with an error state that can remount them. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  return <Boundary FallbackComponent={Fallback}>{children}</Boundary>;
}
