import type { TimeRange } from '../../domain/time';
import type { Formatters } from '../../hooks/useFormatters';
import type { TideExtreme } from './tideDays';

/** Opens the shoot editor for a high or low, prefilled with `range`. */
export type PlanTide = (kind: TideExtreme['kind'], range: TimeRange) => void;

export interface ExtremesProps {
  extremes: readonly TideExtreme[];
  now: number;
  formatters: Formatters;
  onPlan: PlanTide;
}
