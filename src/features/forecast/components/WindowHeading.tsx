import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon, Row, Text } from '../../../components/ui';
import type { ScoredHour, ShootingWindow } from '../../../domain/scoring';
import { formatDuration } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LoadedForecast, PlanHandler } from '../types';
import { getWindowPlanRange } from '../utils/hourSections';
import { getRowFill } from './HourRow';
import { WindowButton } from './HourTable.styles';

interface WindowHeadingProps {
  window: ShootingWindow;
  /** The hours of `window` that are listed under this heading. */
  hours: readonly ScoredHour[];
  forecast: LoadedForecast;
  onPlan: PlanHandler;
}

export function WindowHeading({
  window,
  hours,
  forecast: { scored, isStale },
  onPlan,
}: WindowHeadingProps) {
  const { formatTimeRange } = useFormatters(scored.location.timezone);
  const bestPart = getWindowPlanRange(scored, window, hours);
  const title = `Shooting window · ${formatDuration(window.end - window.start)}`;
  const planLabel = `Plan ${formatTimeRange(bestPart)}`;
  const color = isStale ? 'neutral' : 'success';

  return (
    <WindowButton
      aria-label={`${title}, ${planLabel}`}
      $fill={getRowFill('window', isStale)}
      $hasDivider
      onPress={() => onPlan(bestPart)}
    >
      <Text variant="caption" weight="semibold" color={color}>
        {title}
      </Text>
      <Row>
        <Text variant="caption" weight="bold" color={color}>
          {planLabel}
        </Text>
        <Icon icon={ChevronRight} size={16} color={color} />
      </Row>
    </WindowButton>
  );
}
