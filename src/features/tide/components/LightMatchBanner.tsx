import Sunset from 'lucide-react-native/icons/sunset';
import { Banner } from '../../../components/ui';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { getShootRange } from '../lightMatch';
import { LIGHT_TONES } from '../screens/TideScreen.styles';
import type { ExtremesProps } from '../types';

/** Points out the next high or low that falls in golden or blue hour, if there is one. */
export function LightMatchBanner({ extremes, now, formatters, onPlan }: ExtremesProps) {
  const next = extremes.find(extreme => extreme.lightMatch && extreme.time >= now);
  if (!next?.lightMatch) {
    return null;
  }
  const { phase } = next.lightMatch;
  const shootRange = getShootRange(next.time, next.lightMatch);
  const { timezone } = formatters.clock;
  const dayLabel = formatDayLabel(getLocalDate(next.time, timezone), getLocalDate(now, timezone));
  return (
    <Banner
      tone={LIGHT_TONES[phase]}
      icon={Sunset}
      title={`${next.kind} tide meets ${phase} hour`}
      message={`${dayLabel} at ${formatters.formatTime(next.time)}`}
      action={{ label: 'Plan', onPress: () => onPlan(next.kind, shootRange) }}
    />
  );
}
