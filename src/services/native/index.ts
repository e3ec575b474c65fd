import LinearGradient from 'react-native-linear-gradient';
import { getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Services } from '..';
import { unavailableBilling } from './billing';
import { createNativeConnectivity } from './connectivity';
import { nativeIncomingLinks } from './incomingLinks';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDirections } from './directions';
import { nativeGeolocation } from './geolocation';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { nativeSharing } from './sharing';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenVault } from './tokenVault';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: unavailableBilling,
    connectivity: createNativeConnectivity(apiUrl),
    DateTimePicker: NativeDateTimePicker,
    directions: nativeDirections,
    geolocation: nativeGeolocation,
    googleSignIn: nativeGoogleSignIn,
    haptics: nativeHaptics,
    incomingLinks: nativeIncomingLinks,
    LinearGradient,
    regionalSettings: { getTimeZone, uses24HourClock, usesMetricSystem },
    sharing: nativeSharing,
    systemSettings: nativeSystemSettings,
    tokenVault: nativeTokenVault,
  };
}
