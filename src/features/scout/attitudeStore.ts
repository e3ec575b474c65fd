import { createStore, type StoreApi } from 'zustand';
import { smoothAttitude, rotateAttitude, type Attitude } from '../../domain/projection';
import type { Motion } from '../../services/motion';

interface AttitudeState {
  /** Smoothed, and relative to magnetic north. Null until the first reading. */
  reading: Attitude | null;
  declination: number;
  /** The user's correction of the compass, in degrees. */
  correction: number;
}

/** Changes with every frame, so only the components that draw it subscribe. */
export type AttitudeStore = StoreApi<AttitudeState>;

export function createAttitudeStore(reading: Attitude | null = null): AttitudeStore {
  return createStore<AttitudeState>(() => ({ reading, declination: 0, correction: 0 }));
}

/** Returns the attitude relative to true north. */
export function getTrueAttitude({ reading, declination, correction }: AttitudeState) {
  return reading && rotateAttitude(reading, declination + correction);
}

export function addCorrection(store: AttitudeStore, degrees: number): void {
  store.setState(({ correction }) => ({ correction: correction + degrees }));
}

/**
 * Smooths every reading, but updates `store` at most once a frame, so that a phone that draws more
 * slowly than its sensors report builds no backlog. Returns the stop function.
 */
export function streamReadings(motion: Motion, store: AttitudeStore, onUnavailable: () => void) {
  let reading: Attitude | null = null;
  let isUpdateScheduled = false;

  function updateStore() {
    isUpdateScheduled = false;
    store.setState({ reading });
  }

  return motion.watchAttitude(attitude => {
    reading = smoothAttitude(reading ?? attitude, attitude);
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      requestAnimationFrame(updateStore);
    }
  }, onUnavailable);
}
