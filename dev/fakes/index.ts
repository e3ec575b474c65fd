import type { Services } from '../../src/services';
import { fakeConnectivity } from './connectivity';
import { fakeRegionalSettings } from './regionalSettings';
import { SvgLinearGradient } from './SvgLinearGradient';
import { fakeTokenVault } from './tokenVault';

/** Stand-ins for everything native, for the browser preview, the stories and the tests. */
export const fakeServices: Services = {
  apiUrl: 'http://127.0.0.1:8080',
  connectivity: fakeConnectivity,
  LinearGradient: SvgLinearGradient,
  regionalSettings: fakeRegionalSettings,
  tokenVault: fakeTokenVault,
};
