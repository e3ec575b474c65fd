import type { Attitude } from '../domain/projection';

export interface Motion {
  /**
   * Reports the phone's attitude relative to magnetic north, or calls `onUnavailable` when the
   * phone lacks the sensors. Returns the function that stops them.
   */
  watchAttitude(onReading: (attitude: Attitude) => void, onUnavailable: () => void): () => void;
}
