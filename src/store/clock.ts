import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/time';

const listeners = new Set<() => void>();
let stopTimer: (() => void) | undefined;

/** Returns the start of the current minute in Unix milliseconds. */
export function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function startTimer(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(handleTick, getCurrentMinute() + MINUTE_MS - Date.now());
  }
  function handleTick() {
    clearTimeout(timer);
    scheduleTick();
    listeners.forEach(listener => listener());
  }
  scheduleTick();
  // Timers do not run while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Calls `listener` at each new minute. All listeners share one timer. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  stopTimer ??= startTimer();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTimer?.();
      stopTimer = undefined;
    }
  };
}
