import LinearGradient from 'react-native-linear-gradient';
import { getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Services } from '..';
import { createNativeConnectivity } from './connectivity';
import { nativeTokenVault } from './tokenVault';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivity: createNativeConnectivity(apiUrl),
    LinearGradient,
    regionalSettings: { getTimeZone, uses24HourClock, usesMetricSystem },
    tokenVault: nativeTokenVault,
  };
}
