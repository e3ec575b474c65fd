import { WARNING_LABELS } from '../../domain/scoring';
import type { Formatters } from '../../hooks/useFormatters';
import type { DayPeak } from './dayCells';

/** Returns the recommended time, such as "4 – 7 PM", or else why there is none. */
export function describePeak(peak: DayPeak, formatters: Formatters): string {
  if (peak.recommendedRange) {
    return formatters.formatTimeRange(peak.recommendedRange);
  }
  return peak.warning ? WARNING_LABELS[peak.warning] : 'No window';
}
