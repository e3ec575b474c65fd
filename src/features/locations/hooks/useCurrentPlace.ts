import { useEffect, useRef, useState } from 'react';
import type { Place } from '../../../api/generated';
import { roundCoordinates } from '../../../domain/coordinates';
import { useServices } from '../../../services';
import type { PositionFailure } from '../../../services/geolocation';
import { toPlace } from '../../../utils/toPlace';
import { resolvePosition } from '../resolvePosition';

/** Turns the phone's position into a named place. */
export function useCurrentPlace() {
  const { geolocation, systemSettings } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestPlace(): Promise<Place | undefined> {
    const result = await geolocation.requestPosition();
    if (result.status !== 'located') {
      setFailure(result.status);
      return undefined;
    }
    return toPlace(await resolvePosition(roundCoordinates(result.position)));
  }

  /**
   * Resolves to undefined after a failure. It also does so after the component has unmounted, so
   * that a slow fix cannot replace a place that the user has chosen since.
   */
  async function locatePlace(): Promise<Place | undefined> {
    setFailure(undefined);
    setIsLocating(true);
    const place = await requestPlace().finally(() => setIsLocating(false));
    return isMounted.current ? place : undefined;
  }

  return { locatePlace, isLocating, failure, openSettings: () => systemSettings.openAppSettings() };
}
