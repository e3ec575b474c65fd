import type { Directions } from '../../src/services/directions';
import { recordActivity } from '../controls';

export const fakeDirections: Directions = {
  openDirections: async ({ name, lat, lon }) =>
    recordActivity({ kind: 'Directions', text: `${name} (${lat}, ${lon})` }),
};
