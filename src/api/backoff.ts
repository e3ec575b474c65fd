const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay in milliseconds before retry number `retryIndex` (from 0). It doubles up to a
 * maximum, and its upper half is random so that phones do not return together after an outage.
 */
export function getBackoffDelay(retryIndex: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return (delay / 2) * (1 + Math.random());
}
