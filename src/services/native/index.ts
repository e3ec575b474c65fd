import LinearGradient from 'react-native-linear-gradient';
import { getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Services } from '..';
import { nativeBackgroundFetch } from './backgroundFetch';
import { unavailableBilling } from './billing';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { nativeCountdown } from './countdown';
import { nativeDeviceCalendar } from './deviceCalendar';
import { createNativeIncomingLinks } from './incomingLinks';
import { nativeMotion } from './motion';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDirections } from './directions';
import { nativeGeolocation } from './geolocation';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { nativePhotoLibrary } from './photoLibrary';
import { createNativePush } from './push';
import { NativeRadarMap } from './NativeRadarMap';
import { nativeSharing } from './sharing';
import { nativeSystemSettings } from './systemSettings';
import { nativeTokenVault } from './tokenVault';
import { nativeViewCapture } from './viewCapture';

export function createNativeServices(configuredApiUrl: string): Services {
  const apiUrl = configuredApiUrl.trim().replace(/\/+$/, '');
  return {
    apiUrl,
    backgroundFetch: nativeBackgroundFetch,
    billing: unavailableBilling,
    camera: nativeCamera,
    connectivity: createNativeConnectivity(apiUrl),
    countdown: nativeCountdown,
    DateTimePicker: NativeDateTimePicker,
    deviceCalendar: nativeDeviceCalendar,
    directions: nativeDirections,
    geolocation: nativeGeolocation,
    googleSignIn: nativeGoogleSignIn,
    haptics: nativeHaptics,
    incomingLinks: createNativeIncomingLinks(),
    LinearGradient,
    motion: nativeMotion,
    photoLibrary: nativePhotoLibrary,
    push: createNativePush(),
    RadarMap: NativeRadarMap,
    regionalSettings: { getTimeZone, uses24HourClock, usesMetricSystem },
    sharing: nativeSharing,
    systemSettings: nativeSystemSettings,
    tokenVault: nativeTokenVault,
    viewCapture: nativeViewCapture,
  };
}
