import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { Banner } from '../../../components/ui';
import { findNextMilkyWayWindow } from '../../../domain/astronomy';
import { scoreRange, WINDOW_MIN_SCORE, type ScoredForecast } from '../../../domain/scoring';
import { formatShootDate } from '../../../domain/shoots';
import { HOUR_MS, type TimeRange } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PlanHandler } from '../types';

interface MilkyWayBannerProps {
  scored: ScoredForecast;
  now: number;
  onPlan: PlanHandler;
}

/** The next Milky Way night that the forecast does not rule out. */
export function MilkyWayBanner({ scored: { location, hours }, now, onPlan }: MilkyWayBannerProps) {
  const { formatTimeRange } = useFormatters(location.timezone);
  // The search can cover a year, so it runs once an hour rather than once a minute.
  const nextHour = Math.ceil(now / HOUR_MS) * HOUR_MS;
  const window = useMemo(() => {
    function isUsable(range: TimeRange) {
      const { score } = scoreRange(hours, range);
      return score === null || score >= WINDOW_MIN_SCORE;
    }
    return findNextMilkyWayWindow(location, nextHour, isUsable);
  }, [location, hours, nextHour]);
  if (!window) {
    return null;
  }

  const { score } = scoreRange(hours, window);
  const date = formatShootDate(window.start, location.timezone, now);
  const outlook = score === null ? 'No forecast for it yet' : `Scores ${score}`;
  return (
    <Banner
      icon={Sparkles}
      title="Next Milky Way night"
      message={`${date} · ${formatTimeRange(window)}\n${outlook}`}
      action={{
        label: 'Plan',
        onPress: () => onPlan(window, { title: 'Milky Way', shootType: 'astro' }),
      }}
    />
  );
}
