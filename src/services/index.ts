import { createContext, useContext, type ComponentType } from 'react';
import type { BackgroundFetch } from './backgroundFetch';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { Countdown } from './countdown';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceCalendar } from './deviceCalendar';
import type { Directions } from './directions';
import type { Geolocation } from './geolocation';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { IncomingLinks } from './incomingLinks';
import type { LinearGradientProps } from './linearGradient';
import type { Motion } from './motion';
import type { PhotoLibrary } from './photoLibrary';
import type { Push } from './push';
import type { RadarMapProps } from './radarMap';
import type { RegionalSettings } from './regionalSettings';
import type { Sharing } from './sharing';
import type { SystemSettings } from './systemSettings';
import type { TokenVault } from './tokenVault';
import type { ViewCapture } from './viewCapture';

/** Everything the app needs from its host. The entry point chooses the implementations. */
export interface Services {
  /** Base address of the Sunslate server, without a trailing slash. */
  apiUrl: string;
  backgroundFetch: BackgroundFetch;
  billing: Billing;
  camera: Camera;
  connectivity: Connectivity;
  countdown: Countdown;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceCalendar: DeviceCalendar;
  directions: Directions;
  geolocation: Geolocation;
  googleSignIn: GoogleSignIn;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  LinearGradient: ComponentType<LinearGradientProps>;
  motion: Motion;
  photoLibrary: PhotoLibrary;
  push: Push;
  RadarMap: ComponentType<RadarMapProps>;
  regionalSettings: RegionalSettings;
  sharing: Sharing;
  systemSettings: SystemSettings;
  tokenVault: TokenVault;
  viewCapture: ViewCapture;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
