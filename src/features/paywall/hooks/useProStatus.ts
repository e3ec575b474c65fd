import { formatDate, getLocalDate } from '../../../domain/time';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useServices } from '../../../services';

/** Returns "Active until Oct 12, 2028" for a Pro user, and undefined for a Free one. */
export function useProStatus(): string | undefined {
  const { plan, proExpiresAt } = useCurrentUser();
  const timezone = useServices().regionalSettings.getTimeZone();
  if (plan === 'free') {
    return undefined;
  }
  return proExpiresAt
    ? `Active until ${formatDate(getLocalDate(proExpiresAt, timezone), 'withYear')}`
    : 'Active';
}
