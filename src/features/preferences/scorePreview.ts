import type { ScoreBar } from '../../components/charts/ScoreBars';
import {
  findPeakHour,
  findWindows,
  isInTimeBands,
  type ScoredForecast,
} from '../../domain/scoring';

const HOURS_PER_AXIS_LABEL = 6;

export interface ScorePreview {
  title: string;
  caption: string;
  peakScore: number | null;
  /** Empty when there is nothing to score; `caption` then says why. */
  bars: ScoreBar[];
}

export function buildEmptyPreview(caption: string): ScorePreview {
  return { title: 'Today’s scores', caption, peakScore: null, bars: [] };
}

/** Covers the whole day, past hours included, so that the preview is as useful late at night. */
export function buildScorePreview(
  placeName: string,
  { days, profile }: ScoredForecast,
  formatHour: (instant: number) => string,
): ScorePreview {
  const hours = days[0]?.hours ?? [];
  const eligibleHours = hours.filter(hour => isInTimeBands(hour, profile.preferences.timeBands));
  const peakHour = findPeakHour(eligibleHours);
  if (!peakHour) {
    return buildEmptyPreview(`No data for ${placeName} today.`);
  }

  const windowHours = new Set(findWindows(eligibleHours).flatMap(window => window.hours));
  return {
    title: `${profile.shootType === 'astro' ? 'Tonight' : 'Today'} at ${placeName}`,
    caption: `Peaks at ${formatHour(peakHour.start)} with these settings`,
    peakScore: peakHour.score,
    bars: hours.map(hour => ({
      score: hour.score,
      highlighted: windowHours.has(hour),
      label: hour.localHour % HOURS_PER_AXIS_LABEL === 0 ? formatHour(hour.start) : undefined,
    })),
  };
}
