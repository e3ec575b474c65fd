import { getScoreTone } from '../../components/ui';
import type { Tone } from '../../theme';
import type { DayPeak } from './dayCells';

/** Green is kept for a time that can be recommended, however high the score of another is. */
export function getPeakTone({ score, warning, recommendedRange }: DayPeak): Tone {
  if (warning) {
    return 'neutral';
  }
  const tone = getScoreTone(score);
  return tone === 'success' && !recommendedRange ? 'warning' : tone;
}
