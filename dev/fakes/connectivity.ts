import type { Connectivity } from '../../src/services/connectivity';
import { defineControl } from '../controls';

export const networkControl = defineControl('Network', ['online', 'offline']);

export const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    listener(networkControl.getValue() === 'online');
    return networkControl.subscribe(value => listener(value === 'online'));
  },
};
