import { useEffect, useState } from 'react';
import type { Coordinates } from '../../../domain/geo';
import { getDeclination, smoothAttitude } from '../../../domain/projection';
import { useServices } from '../../../services';
import { createAttitudeStore } from '../attitudeStore';

/** Runs the motion sensors while `isActive`. Their readings do not re-render the caller. */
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
    return motion.watchAttitude(
      attitude =>
        attitudeStore.setState(({ reading }) => ({
          reading: smoothAttitude(reading ?? attitude, attitude),
        })),
      () => setHasSensors(false),
    );
  }, [attitudeStore, motion, isActive]);

  return { attitudeStore, hasSensors };
}
