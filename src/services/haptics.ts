export type HapticFeedback = 'success' | 'error' | 'selection' | 'impact';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
