import { create } from 'zustand';
import type { Session, User } from '../api/generated';

interface SessionState {
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null }));

/** Stores a newer copy of the signed-in user. A late response for another account is ignored. */
export function setSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) {
    useSessionStore.setState({ session: { ...session, user } });
  }
}
