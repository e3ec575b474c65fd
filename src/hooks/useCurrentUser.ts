import { useMemo, useSyncExternalStore } from 'react';
import type { User } from '../api/generated';
import { subscribeToClock } from '../store/clock';
import { useSessionStore } from '../store/useSessionStore';

export function hasActivePro(user: User | undefined): boolean {
  return user?.plan === 'pro' && (!user.proExpiresAt || Date.parse(user.proExpiresAt) > Date.now());
}

export function useIsPro(): boolean {
  const user = useSessionStore(state => state.session?.user);
  return useSyncExternalStore(subscribeToClock, () => hasActivePro(user));
}

/** Returns the signed-in user. `plan` turns 'free' when `proExpiresAt` passes, also offline. */
export function useCurrentUser(): User {
  const user = useSessionStore(state => state.session?.user);
  const isPro = useIsPro();
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in session.');
  }
  return useMemo(() => ({ ...user, plan: isPro ? 'pro' : 'free' }), [user, isPro]);
}
