import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { getAccessToken, refreshTokens } from './authentication';
import { getBackoffDelay } from './backoff';
import { LiveEventType, type LiveCredentials, type LiveEvent } from './generated';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

const liveEventSchema = z.object({ type: z.enum(LiveEventType), shootId: z.string().optional() });

const listeners = new Set<(event: LiveEvent) => void>();

/**
 * Calls `listener` with each event from the server. A `ready` event follows every connection, so
 * a listener catches up by refetching on it. Returns the function that unsubscribes.
 */
export function subscribeToLiveEvents(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Returns undefined for malformed data and for an event type of a newer server. */
function parseLiveEvent(data: string): LiveEvent | undefined {
  try {
    return liveEventSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Keeps a socket open while the app is online and in the foreground. Returns the stop function. */
export function startLiveUpdates(apiUrl: string): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  function openSocket() {
    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    newSocket.onopen = () => {
      const credentials: LiveCredentials = { accessToken: getAccessToken() ?? '' };
      newSocket.send(JSON.stringify(credentials));
    };
    newSocket.onmessage = ({ data }) => {
      const event = parseLiveEvent(data);
      if (event) {
        retryCount = 0;
        listeners.forEach(listener => listener(event));
      }
    };
    newSocket.onclose = ({ code }) => scheduleReconnect(code);
    socket = newSocket;
  }

  function closeSocket() {
    if (socket) {
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
      socket = undefined;
    }
  }

  async function scheduleReconnect(closeCode: number | undefined) {
    socket = undefined;
    if (closeCode === TOKEN_REFUSED_CLOSE_CODE) {
      // After a failed refresh the next connection is refused too, which repeats the refresh.
      await Promise.allSettled([refreshTokens()]);
    }
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(updateConnection, getBackoffDelay(retryCount));
    retryCount += 1;
  }

  function updateConnection() {
    clearTimeout(reconnectTimer);
    if (isStopped || !onlineManager.isOnline() || !focusManager.isFocused()) {
      closeSocket();
    } else if (!socket) {
      openSocket();
    }
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    isStopped = true;
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    updateConnection();
  };
}
