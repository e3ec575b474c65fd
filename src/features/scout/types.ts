import type { Place } from '../../api/generated';
import type { SkyMarker, SkyPath } from '../../domain/scout';

/** One body's path at a place, with its position at the chosen time. */
export interface Scene {
  place: Place;
  path: SkyPath;
  marker: SkyMarker;
}

export type CameraStatus = 'pending' | 'ready' | 'denied' | 'failed' | 'absent';

export type SheetName = 'date' | 'dateTime' | 'countdown' | 'captures';
