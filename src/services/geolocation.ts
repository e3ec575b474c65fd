import type { Coordinates } from '../domain/geo';

/** 'unavailable' means that location services are off or that no fix arrived in time. */
export type PositionFailure = 'denied' | 'unavailable';

export type PositionResult =
  { status: 'located'; position: Coordinates } | { status: PositionFailure };

export interface Geolocation {
  /** Asks for the location permission when it is undecided, then reads one position. */
  requestPosition(): Promise<PositionResult>;
}
