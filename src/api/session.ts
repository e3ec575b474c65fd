import { z } from 'zod';
import type { TokenVault } from '../services/tokenVault';
import { useSessionStore } from '../store/useSessionStore';
import { useThemeStore } from '../store/useThemeStore';
import { revokeSession, type Session } from './generated';
import { clearQueryCache } from './queryPersistence';

interface SessionEnd {
  userId: string;
  /** After 'expired' the same user is expected back, so their unsynced edits must be kept. */
  reason: 'signedOut' | 'expired';
}

const sessionEndListeners = new Set<(sessionEnd: SessionEnd) => void>();

const storedSessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), limits: z.object({}) }),
});

function isSession(value: unknown): value is Session {
  return storedSessionSchema.safeParse(value).success;
}

export async function restoreSession(tokenVault: TokenVault): Promise<void> {
  const storedValue: unknown = JSON.parse((await tokenVault.readSecret()) ?? 'null');
  if (isSession(storedValue)) {
    useSessionStore.setState({ session: storedValue });
  }
}

/** Writes every later change of the session to `tokenVault`. */
export function startSessionPersistence(tokenVault: TokenVault): void {
  useSessionStore.subscribe(({ session }) =>
    session ? tokenVault.writeSecret(JSON.stringify(session)) : tokenVault.deleteSecret(),
  );
}

export function startSession(session: Session): void {
  // A response that arrived after the last sign-out can have cached the previous account's data.
  if (!useSessionStore.getState().session) {
    void clearQueryCache();
  }
  useThemeStore.setState({ themeName: session.user.theme });
  useSessionStore.setState({ session });
}

/** Registers a cleanup of account data on the phone. Returns the function that unregisters it. */
export function onSessionEnd(listener: (sessionEnd: SessionEnd) => void): () => void {
  sessionEndListeners.add(listener);
  return () => {
    sessionEndListeners.delete(listener);
  };
}

/** Ends the session on this phone without a request. */
export async function endSession(reason: SessionEnd['reason']): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) {
    return;
  }
  useSessionStore.setState({ session: null });
  sessionEndListeners.forEach(listener => listener({ userId: session.user.id, reason }));
  await clearQueryCache();
}

/** Signs out at once. Offline, the refresh token is only deleted, and expires on the server. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    await Promise.allSettled([
      revokeSession({ refreshToken: session.refreshToken }),
      endSession('signedOut'),
    ]);
  }
}
