import type { SystemSettings } from '../../src/services/systemSettings';
import { recordActivity } from '../controls';

export const fakeSystemSettings: SystemSettings = {
  openAppSettings: async () => recordActivity({ kind: 'System settings', text: 'Opened' }),
};
