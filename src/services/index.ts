import { createContext, useContext, type ComponentType } from 'react';
import type { Connectivity } from './connectivity';
import type { LinearGradientProps } from './linearGradient';
import type { RegionalSettings } from './regionalSettings';
import type { TokenVault } from './tokenVault';

/** Everything the app needs from its host. The entry point chooses the implementations. */
export interface Services {
  /** Base address of the Sunslate server, without a trailing slash. */
  apiUrl: string;
  connectivity: Connectivity;
  LinearGradient: ComponentType<LinearGradientProps>;
  regionalSettings: RegionalSettings;
  tokenVault: TokenVault;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
