import { Badge, ListRow, useIsStacked } from '../../../components/ui';
import type { AuroraChance, AuroraNight } from '../../../domain/aurora';
import {
  type ClockFormat,
  formatDate,
  formatTimeRange,
  type TimeRange,
} from '../../../domain/time';
import type { Tone } from '../../../theme';
import { describeLimit, getChanceLabel } from '../nightText';

const CHANCE_TONES: Record<AuroraChance, Tone> = {
  good: 'success',
  fair: 'warning',
  low: 'neutral',
  none: 'neutral',
};

interface NightRowProps {
  night: AuroraNight;
  clock: ClockFormat;
  onPlan: (window: TimeRange) => void;
}

export function NightRow({ night, clock, onPlan }: NightRowProps) {
  const { localDate, window, bestHour } = night;
  const isStacked = useIsStacked();
  const dateLabel = formatDate(localDate);
  const chanceLabel = getChanceLabel(night);
  const details = [window && `Best ${formatTimeRange(window, clock)}`, describeLimit(night)];
  return (
    <ListRow
      title={isStacked ? `${dateLabel}\n${chanceLabel}` : dateLabel}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        !isStacked && <Badge label={chanceLabel} tone={CHANCE_TONES[bestHour?.chance ?? 'none']} />
      }
      onPress={window ? () => onPlan(window) : undefined}
    />
  );
}
