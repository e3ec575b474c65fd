import { isAxiosError } from 'axios';
import { useSessionStore } from '../store/useSessionStore';
import { getErrorBody } from './errors';
import { refreshSession, type Session } from './generated';
import { httpClient } from './httpClient';
import { endSession } from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Returns a 401 to the caller instead of refreshing the tokens and retrying. */
    skipTokenRefresh?: boolean;
    /** The account that the request was sent for. It is never retried for another. */
    userId?: string;
  }
}

let pendingRefresh: Promise<void> | null = null;

/** False for the 401 of a wrong password or of a captive portal. */
function isTokenRefusal(error: unknown): boolean {
  return getErrorBody(error)?.code === 'unauthenticated';
}

export function getAccessToken(): string | undefined {
  return useSessionStore.getState().session?.accessToken;
}

async function exchangeRefreshToken({ refreshToken }: Session): Promise<void> {
  // The user can sign out, or sign in again, while the request is in flight.
  const isCurrentSession = () => useSessionStore.getState().session?.refreshToken === refreshToken;
  try {
    const session = await refreshSession({ refreshToken }, { skipTokenRefresh: true });
    if (isCurrentSession()) {
      useSessionStore.setState({ session });
    }
  } catch (error) {
    if (isTokenRefusal(error) && isCurrentSession()) {
      await endSession('expired');
    }
    throw error;
  }
}

/** Renews the tokens. Concurrent callers share one request. */
export async function refreshTokens(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    pendingRefresh ??= exchangeRefreshToken(session).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
}

async function retryAfterRefresh(error: unknown) {
  const request = isAxiosError(error) ? error.config : undefined;
  const { session } = useSessionStore.getState();
  const canRetry = session && request?.userId === session.user.id && !request.skipTokenRefresh;
  if (!isTokenRefusal(error) || !canRetry) {
    throw error;
  }
  if (request.headers.Authorization === `Bearer ${session.accessToken}`) {
    await refreshTokens();
  }
  return httpClient.request({ ...request, skipTokenRefresh: true });
}

export function installAuthInterceptors(): void {
  httpClient.interceptors.request.use(request => {
    const { session } = useSessionStore.getState();
    request.headers.Authorization = session ? `Bearer ${session.accessToken}` : undefined;
    request.userId = session?.user.id;
    return request;
  });
  httpClient.interceptors.response.use(undefined, retryAfterRefresh);
}
