import type { ReactNode } from 'react';
import type { LoadState } from '../hooks/useLoadState';
import { ErrorState, ListSkeleton, OfflineState } from './ui';

/** The offline, error or loading state of a list with nothing cached. `subject` is a plural noun. */
export function PendingList({
  subject,
  skeleton,
  errorMessage,
  isOnline,
  onRetry,
}: LoadState & { subject: string; skeleton?: ReactNode }) {
  if (!isOnline) {
    return <OfflineState message={`Connect to load your ${subject}.`} onRetry={onRetry} />;
  }
  if (errorMessage) {
    return (
      <ErrorState
        title={`Couldn’t load your ${subject}`}
        message={errorMessage}
        onRetry={onRetry}
      />
    );
  }
  return skeleton ?? <ListSkeleton label={`Loading your ${subject}`} />;
}
