import type { Attribution, Place } from '../../api/generated';
import type { ScoredForecast } from '../../domain/scoring';
import type { TimeRange } from '../../domain/time';
import type { ShootPrefill } from '../../types/routes';

export type ForecastTab = 'Hourly' | 'Week' | 'Month';

export interface LoadedForecast {
  scored: ScoredForecast;
  fetchedAt: string;
  attributions: Attribution[];
  isStale: boolean;
}

/** Opens the shoot editor, prefilled with `range` and `details`. */
export type PlanHandler = (
  range: TimeRange,
  details?: Pick<ShootPrefill, 'title' | 'shootType'>,
) => void;

/** The state of one place's forecast, and the actions on it. */
export interface PlaceForecast {
  place: Place;
  now: number;
  /** Undefined while nothing usable is cached. */
  forecast?: LoadedForecast;
  isOnline: boolean;
  /** The cause of the latest failed request. */
  errorMessage?: string;
  onRefresh: () => Promise<unknown>;
  onPlan: PlanHandler;
}

export interface DayListProps {
  forecast: LoadedForecast;
  now: number;
  onOpenDay: (localDate: string) => void;
  onPlan: PlanHandler;
}
