import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from '../services';
import { useSessionStore } from '../store/useSessionStore';
import { installAuthInterceptors } from './authentication';
import { httpClient } from './httpClient';
import {
  clearQueryCache,
  restoreQueriesExceptForecasts,
  startQueryPersistence,
} from './queryPersistence';
import { restoreSession, startSessionPersistence } from './session';

/** Configures the HTTP client and restores the session and the cache. Call it once. */
export async function startApi({ apiUrl, connectivity, tokenVault }: Services): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  installAuthInterceptors();
  onlineManager.setEventListener(connectivity.subscribe);
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));

  // With unreadable storage the app starts signed out, or with an empty cache.
  await Promise.allSettled([restoreSession(tokenVault)]);
  const isSignedIn = useSessionStore.getState().session !== null;
  await Promise.allSettled([isSignedIn ? restoreQueriesExceptForecasts() : clearQueryCache()]);
  startSessionPersistence(tokenVault);
  startQueryPersistence();
}
