import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import {
  AdaptiveRow,
  Button,
  Card,
  Column,
  IconTile,
  Text,
  useIsStacked,
  useWidthClass,
} from '../../../components/ui';
import { findNextMilkyWayWindow } from '../../../domain/astronomy';
import { scoreRange, WINDOW_MIN_SCORE } from '../../../domain/scoring';
import { formatShootDate } from '../../../domain/shoots';
import { HOUR_MS, type TimeRange } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LoadedForecast, PlanHandler } from '../types';
import { Footnote } from './Footnote';

interface MilkyWayCardProps {
  forecast: LoadedForecast;
  now: number;
  onPlan: PlanHandler;
}

/** The next Milky Way night that the forecast does not rule out. */
export function MilkyWayCard({ forecast: { scored, isStale }, now, onPlan }: MilkyWayCardProps) {
  const { location, hours, days } = scored;
  const { formatTimeRange } = useFormatters(location.timezone);
  const isNarrow = useWidthClass() === 'narrow';
  const isStacked = useIsStacked();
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
    return <Footnote>This far north, the Milky Way core is never up for two dark hours.</Footnote>;
  }

  const { score } = scoreRange(hours, window);
  const isTonight = window.start < (days[0]?.end ?? now);
  return (
    <Card>
      <AdaptiveRow gap="md">
        {!isNarrow && <IconTile icon={Sparkles} gradient="indigo" size={52} />}
        <Column accessible role="group" flex={!isStacked}>
          <Text variant="caption" weight="semibold" color="textMuted">
            Next Milky Way night
          </Text>
          <Text variant="title">
            {isTonight ? 'Tonight' : formatShootDate(window.start, location.timezone, now)}
          </Text>
          <Text variant="small">{formatTimeRange(window)}</Text>
          <Text variant="small" color={score === null || isStale ? 'textMuted' : 'success'}>
            {score === null ? 'No forecast yet' : `Scores ${score}`}
          </Text>
        </Column>
        <Button
          label="Plan"
          aria-label="Plan the Milky Way night"
          variant="tinted"
          size="small"
          onPress={() => onPlan(window, { title: 'Milky Way', shootType: 'astro' })}
        />
      </AdaptiveRow>
    </Card>
  );
}
