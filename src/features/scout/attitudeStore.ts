import { createStore, type StoreApi } from 'zustand';
import { turnAttitude, type Attitude } from '../../domain/projection';

interface AttitudeState {
  /** Smoothed, and relative to magnetic north. Null until the first reading. */
  reading: Attitude | null;
  declination: number;
  /** The user's correction of the compass, in degrees. */
  correction: number;
}

/** Changes with every sensor reading, so only the components that draw it subscribe. */
export type AttitudeStore = StoreApi<AttitudeState>;

export function createAttitudeStore(reading: Attitude | null = null): AttitudeStore {
  return createStore<AttitudeState>(() => ({ reading, declination: 0, correction: 0 }));
}

/** Returns the attitude relative to true north. */
export function getTrueAttitude({ reading, declination, correction }: AttitudeState) {
  return reading && turnAttitude(reading, declination + correction);
}

export function addCorrection(store: AttitudeStore, degrees: number): void {
  store.setState(({ correction }) => ({ correction: correction + degrees }));
}
