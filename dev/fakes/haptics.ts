import type { Haptics } from '../../src/services/haptics';
import { recordActivity } from '../controls';

export const fakeHaptics: Haptics = {
  playFeedback: feedback => recordActivity({ kind: 'Haptics', text: feedback }),
};
