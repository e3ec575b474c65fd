import type { Sharing } from '../../src/services/sharing';
import { recordActivity } from '../controls';

export const fakeSharing: Sharing = {
  shareText: async ({ message }) => recordActivity({ kind: 'Share sheet', text: message }),
  copyText: text => recordActivity({ kind: 'Clipboard', text }),
};
