import type { ScoreTrend, Shoot } from '../../api/generated';
import { scoreRange, type RangeScore, type ScoredHour } from '../../domain/scoring';
import { toMillis } from '../../domain/time';

/** What the latest known forecast says about a shoot. */
export interface ShootOutlook extends RangeScore {
  trend?: ScoreTrend;
  /** When the forecast behind `score` was fetched from its provider. */
  fetchedAt: string | null;
}

export function hasNewerForecast(shoot: Shoot, localFetchedAt: string): boolean {
  return toMillis(shoot.forecastFetchedAt ?? 0) > toMillis(localFetchedAt);
}

/** Extends the server's trend to `score`, which may come from a forecast that it has not scored. */
function extendTrend({ lastScore, trend }: Shoot, score: number | null): ScoreTrend | undefined {
  if (lastScore === null || score === null) {
    return undefined;
  }
  const serverDelta = trend?.delta ?? 0;
  const delta = serverDelta + score - lastScore;
  const cause = Math.sign(delta) === Math.sign(serverDelta) ? trend?.cause : undefined;
  return delta === 0 ? undefined : { delta, cause };
}

/**
 * Scores the user's own shoot on the phone, so that edits and preferences apply at once and
 * offline. Another member's shoot has the server's score, which uses that owner's preferences.
 */
export function getShootOutlook(
  shoot: Shoot,
  userId: string,
  forecast?: { hours: ScoredHour[]; fetchedAt: string },
): ShootOutlook {
  const localScore = scoreRange(forecast?.hours ?? [], shoot);
  const isLocalScoreCurrent =
    forecast && localScore.score !== null && !hasNewerForecast(shoot, forecast.fetchedAt);
  if (isLocalScoreCurrent && shoot.ownerId === userId) {
    return {
      ...localScore,
      trend: extendTrend(shoot, localScore.score),
      fetchedAt: forecast.fetchedAt,
    };
  }
  return {
    score: shoot.lastScore,
    warnings: shoot.warnings,
    hours: localScore.hours,
    trend: shoot.trend,
    fetchedAt: shoot.forecastFetchedAt,
  };
}
