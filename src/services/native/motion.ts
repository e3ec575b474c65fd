import { Platform } from 'react-native';
import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import { convertCoreMotionAttitude } from '../../domain/projection';
import type { Motion } from '../motion';

const UPDATE_INTERVAL_MS = 20;

export const nativeMotion: Motion = {
  watchAttitude(onReading, onUnavailable) {
    // The library leaves the sensor on when it is unsubscribed during its availability check,
    // so a stop before the first reading waits for that reading.
    let hasReading = false;
    let isStopped = false;

    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next({ qx: x, qy: y, qz: z, qw: w }) {
        hasReading = true;
        if (isStopped) {
          subscription.unsubscribe();
          return;
        }
        // On iOS, a Core Motion error arrives as a quaternion of zeros.
        if (Math.hypot(x, y, z, w) > 0) {
          const quaternion = { x, y, z, w };
          onReading(Platform.OS === 'ios' ? convertCoreMotionAttitude(quaternion) : quaternion);
        }
      },
      error: onUnavailable,
    });

    return () => {
      isStopped = true;
      if (hasReading) {
        subscription.unsubscribe();
      }
    };
  },
};
