import { useSyncExternalStore } from 'react';
import { getCurrentMinute, subscribeToClock } from '../store/clock';

/** Returns the start of the current minute in Unix milliseconds, and re-renders when it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
