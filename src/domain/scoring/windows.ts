import type { NoWindowReason, ScoredHour, ShootingWindow, TimeBand } from './types';
import { collectWarnings } from './warnings';

export const WINDOW_MIN_SCORE = 70;
const WINDOW_MIN_HOURS = 2;
const BEST_WINDOW_MAX_HOURS = 4;
const NEIGHBOUR_TOLERANCE_POINTS = 10;

/** Returns the score of an hour that may be selected, and null for any other. */
type ScoreSelector = (hour: ScoredHour) => number | null;

function getTimeBand(localHour: number): TimeBand {
  if (localHour < 4 || localHour >= 22) {
    return 'night';
  }
  if (localHour < 12) {
    return localHour < 8 ? 'earlyMorning' : 'morning';
  }
  return localHour < 16 ? 'afternoon' : 'evening';
}

export function isInTimeBands(hour: ScoredHour, timeBands: readonly TimeBand[]): boolean {
  return timeBands.length === 0 || timeBands.includes(getTimeBand(hour.localHour));
}

function isWindowHour(hour: ScoredHour): boolean {
  return (hour.score ?? 0) >= WINDOW_MIN_SCORE && !hour.isLowConfidence;
}

/** Returns the earliest hour with the highest score, or null when no hour has a score. */
export function findPeakHour(hours: readonly ScoredHour[]): ScoredHour | null {
  let peakHour: ScoredHour | null = null;
  let peakScore = -1;
  for (const hour of hours) {
    if (hour.score !== null && hour.score > peakScore) {
      peakHour = hour;
      peakScore = hour.score;
    }
  }
  return peakHour;
}

function createWindow(hours: ScoredHour[]): ShootingWindow | null {
  const first = hours[0];
  const last = hours[hours.length - 1];
  const peakHour = findPeakHour(hours);
  if (hours.length < WINDOW_MIN_HOURS || !first || !last || !peakHour) {
    return null;
  }
  return { start: first.start, end: last.end, hours, peakHour, peakScore: peakHour.score ?? 0 };
}

/** Returns every run of two or more consecutive hours that score 70 or more. */
export function findWindows(hours: readonly ScoredHour[]): ShootingWindow[] {
  const runs: ScoredHour[][] = [];
  let run: ScoredHour[] = [];
  let runEnd = NaN;
  for (const hour of hours.filter(isWindowHour)) {
    if (hour.start !== runEnd) {
      run = [];
      runs.push(run);
    }
    run.push(hour);
    runEnd = hour.end;
  }
  return runs.map(createWindow).filter(window => window !== null);
}

/** Finds the two consecutive selected hours with the highest mean; the earliest wins a tie. */
function findBestPair(
  hours: readonly ScoredHour[],
  selectScore: ScoreSelector,
): { index: number; mean: number } | null {
  let best: { index: number; mean: number } | null = null;
  const scores = hours.map(selectScore);
  for (let index = 0; index < hours.length - 1; index++) {
    const first = scores[index] ?? null;
    const second = scores[index + 1] ?? null;
    if (first === null || second === null || hours[index]?.end !== hours[index + 1]?.start) {
      continue;
    }
    const mean = (first + second) / 2;
    if (!best || mean > best.mean) {
      best = { index, mean };
    }
  }
  return best;
}

/** Extends the best pair by neighbours that score close to it, the higher (or earlier) one first. */
function selectBestWindow(
  hours: readonly ScoredHour[],
  selectScore: ScoreSelector,
): ShootingWindow | null {
  const pair = findBestPair(hours, selectScore);
  if (!pair) {
    return null;
  }

  const getNeighbourScore = (hour: ScoredHour | undefined, edge: ScoredHour | undefined) => {
    const isAdjacent = hour && edge && (hour.end === edge.start || hour.start === edge.end);
    const score = isAdjacent ? selectScore(hour) : null;
    return score !== null && Math.abs(score - pair.mean) <= NEIGHBOUR_TOLERANCE_POINTS ? score : -1;
  };

  let firstIndex = pair.index;
  let lastIndex = pair.index + 1;
  while (lastIndex - firstIndex + 1 < BEST_WINDOW_MAX_HOURS) {
    const scoreBefore = getNeighbourScore(hours[firstIndex - 1], hours[firstIndex]);
    const scoreAfter = getNeighbourScore(hours[lastIndex + 1], hours[lastIndex]);
    if (scoreBefore < 0 && scoreAfter < 0) {
      break;
    }
    if (scoreBefore >= scoreAfter) {
      firstIndex--;
    } else {
      lastIndex++;
    }
  }
  return createWindow(hours.slice(firstIndex, lastIndex + 1));
}

/** Returns the best two to four of `hours` that score 70 or more, carry no warning and are in `timeBands`. */
export function findBestWindow(
  hours: readonly ScoredHour[],
  timeBands: readonly TimeBand[],
): ShootingWindow | null {
  return selectBestWindow(hours, hour =>
    hour.warnings.length === 0 && isWindowHour(hour) && isInTimeBands(hour, timeBands)
      ? hour.score
      : null,
  );
}

/** Returns the part of `window` that prefills a shoot: all of a short window, the best of a long one. */
export function findBestPart(
  window: ShootingWindow,
  timeBands: readonly TimeBand[] = [],
): ShootingWindow {
  if (window.hours.length <= BEST_WINDOW_MAX_HOURS) {
    return window;
  }
  return (
    findBestWindow(window.hours, timeBands) ??
    findBestWindow(window.hours, []) ??
    selectBestWindow(window.hours, hour => hour.score) ??
    window
  );
}

/** Explains why findBestWindow found nothing in `hours`. */
export function findNoWindowReason(hours: readonly ScoredHour[]): NoWindowReason {
  if (findBestWindow(hours, [])) {
    return 'timeBands';
  }
  const litHours = hours.filter(hour => !hour.warnings.includes('light'));
  if (litHours.length < WINDOW_MIN_HOURS) {
    return 'light';
  }
  const pair = findBestPair(litHours, hour => hour.score);
  if (!pair) {
    return litHours.some(hour => hour.score === null) ? 'noData' : 'light';
  }
  return collectWarnings(litHours.slice(pair.index, pair.index + 2))[0] ?? 'lowScore';
}
