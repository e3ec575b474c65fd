import { useEffect, useEffectEvent, useState } from 'react';
import type { Place } from '../../../api/generated';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { useCurrentPlace } from '../../locations';

/**
 * `place` is the one that the user chose, or else the phone's position, or else the forecast's
 * place. The position, `currentPlace`, is read again each time `canLocate` turns true.
 */
export function useScoutPlace(canLocate: boolean) {
  const { place: forecastPlace, isLoading } = useSelectedPlace();
  const { locatePlace, isLocating, failure } = useCurrentPlace();
  const [chosenPlace, choosePlace] = useState<Place>();
  const [currentPlace, setCurrentPlace] = useState<Place>();

  const updatePosition = useEffectEvent(async () => {
    if (!isLocating && !failure) {
      const locatedPlace = await locatePlace();
      setCurrentPlace(previousPlace => locatedPlace ?? previousPlace);
    }
  });

  useEffect(() => {
    if (canLocate) {
      void updatePosition();
    }
  }, [canLocate]);

  return {
    place: chosenPlace ?? currentPlace ?? forecastPlace,
    currentPlace,
    isPending: isLoading || !failure,
    choosePlace,
  };
}
