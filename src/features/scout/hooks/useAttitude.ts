import { useEffect, useState } from 'react';
import type { Coordinates } from '../../../domain/geo';
import { getDeclination } from '../../../domain/projection';
import { useServices } from '../../../services';
import { createAttitudeStore, streamReadings } from '../attitudeStore';

/**
 * Runs the motion sensors of a phone at `lat` and `lon` while `isActive`. Their readings do not
 * re-render the caller.
 */
export function useAttitude({ lat, lon }: Coordinates, isActive: boolean) {
  const { motion } = useServices();
  const [attitudeStore] = useState(() => createAttitudeStore());
  const [hasSensors, setHasSensors] = useState(true);

  useEffect(() => {
    attitudeStore.setState({ declination: getDeclination({ lat, lon }, Date.now()) });
  }, [attitudeStore, lat, lon]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return streamReadings(motion, attitudeStore, () => setHasSensors(false));
  }, [attitudeStore, motion, isActive]);

  return { attitudeStore, hasSensors };
}
