import { useQuery } from '@tanstack/react-query';
import { getMe } from '../api/generated';
import { setSessionUser, useSessionStore } from '../store/useSessionStore';

async function refreshUser({ signal }: { signal: AbortSignal }) {
  const userBeforeRequest = useSessionStore.getState().session?.user;
  const user = await getMe({ signal });
  // A user stored while the request was in flight is newer than its response.
  if (useSessionStore.getState().session?.user === userBeforeRequest) {
    setSessionUser(user);
  }
  return user;
}

/** Reloads the signed-in user on launch, resume and reconnect. */
export function useUserRefresh(): void {
  useQuery({
    queryKey: ['me'],
    queryFn: refreshUser,
    meta: { persist: false },
    notifyOnChangeProps: [],
    staleTime: 0,
  });
}
