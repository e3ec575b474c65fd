import LinearGradient from 'react-native-linear-gradient';
import { getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Services } from '..';
import { nativeBackgroundFetch } from './backgroundFetch';
import { unavailableBilling } from './billing';
import { createNativeConnectivity } from './connectivity';
import { nativeDeviceCalendar } from './deviceCalendar';
import { nativeIncomingLinks } from './incomingLinks';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDirections } from './directions';
import { nativeGeolocation } from './geolocation';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { createNativePush } from './push';
import { nativeSharing } from './sharing';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenVault } from './tokenVault';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    backgroundFetch: nativeBackgroundFetch,
    billing: unavailableBilling,
    connectivity: createNativeConnectivity(apiUrl),
    DateTimePicker: NativeDateTimePicker,
    deviceCalendar: nativeDeviceCalendar,
    directions: nativeDirections,
    geolocation: nativeGeolocation,
    googleSignIn: nativeGoogleSignIn,
    haptics: nativeHaptics,
    incomingLinks: nativeIncomingLinks,
    LinearGradient,
    push: createNativePush(),
    regionalSettings: { getTimeZone, uses24HourClock, usesMetricSystem },
    sharing: nativeSharing,
    systemSettings: nativeSystemSettings,
    tokenVault: nativeTokenVault,
  };
}
