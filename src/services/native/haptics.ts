import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const NATIVE_FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
  impact: 'impactMedium',
} as const;

export const nativeHaptics: Haptics = {
  playFeedback: feedback => trigger(NATIVE_FEEDBACK_TYPES[feedback]),
};
