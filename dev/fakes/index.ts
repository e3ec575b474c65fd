import type { Services } from '../../src/services';
import { fakeBackgroundFetch } from './backgroundFetch';
import { fakeBilling } from './billing';
import { fakeCamera } from './camera';
import { fakeConnectivity } from './connectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { fakeCountdown } from './countdown';
import { fakeDeviceCalendar } from './deviceCalendar';
import { fakeDirections } from './directions';
import { fakeGeolocation } from './geolocation';
import { fakeGoogleSignIn } from './googleSignIn';
import { fakeHaptics } from './haptics';
import { fakeIncomingLinks } from './incomingLinks';
import { fakeMotion } from './motion';
import { fakePhotoLibrary } from './photoLibrary';
import { PreviewRadarMap } from './PreviewRadarMap';
import { fakePush } from './push';
import { fakeRegionalSettings } from './regionalSettings';
import { fakeSharing } from './sharing';
import { SvgLinearGradient } from './SvgLinearGradient';
import { fakeSystemSettings } from './systemSettings';
import { fakeTokenVault } from './tokenVault';
import { fakeViewCapture } from './viewCapture';

/** Stand-ins for everything native, for the browser preview, the stories and the tests. */
export const fakeServices: Services = {
  apiUrl: 'http://127.0.0.1:8080',
  backgroundFetch: fakeBackgroundFetch,
  billing: fakeBilling,
  camera: fakeCamera,
  connectivity: fakeConnectivity,
  countdown: fakeCountdown,
  DateTimePicker: BrowserDateTimePicker,
  deviceCalendar: fakeDeviceCalendar,
  directions: fakeDirections,
  geolocation: fakeGeolocation,
  googleSignIn: fakeGoogleSignIn,
  haptics: fakeHaptics,
  incomingLinks: fakeIncomingLinks,
  LinearGradient: SvgLinearGradient,
  motion: fakeMotion,
  photoLibrary: fakePhotoLibrary,
  push: fakePush,
  RadarMap: PreviewRadarMap,
  regionalSettings: fakeRegionalSettings,
  sharing: fakeSharing,
  systemSettings: fakeSystemSettings,
  tokenVault: fakeTokenVault,
  viewCapture: fakeViewCapture,
};
