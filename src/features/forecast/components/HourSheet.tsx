import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Badge,
  Banner,
  Button,
  Column,
  joinPhrases,
  Row,
  ScoreBadge,
  Sheet,
  StatTile,
  Text,
  TileGrid,
  useIsStacked,
} from '../../../components/ui';
import { explainScore, type ScoredHour, WARNING_LABELS } from '../../../domain/scoring';
import { formatDayLabel } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LoadedForecast, PlanHandler } from '../types';
import { getHourPlanRange, isInBestWindow } from '../utils/hourSections';
import { getHourStats } from '../utils/hourStats';
import { describeHourLight } from '../utils/lightText';
import { CloudLayers } from './CloudLayers';
import { FactorRow } from './FactorRow';

interface HourSheetProps {
  forecast: LoadedForecast;
  hour: ScoredHour;
  /** The place's current date. */
  today: string;
  onPlan: PlanHandler;
  onClose: () => void;
}

export function HourSheet({
  forecast: { scored, isStale },
  hour,
  today,
  onPlan,
  onClose,
}: HourSheetProps) {
  const { location, profile } = scored;
  const { clock, units, formatTimeRange } = useFormatters(location.timezone);
  const title = `${formatDayLabel(hour.localDate, today)}, ${formatTimeRange(hour)}`;
  const isMuted = isStale || hour.isLowConfidence;
  const isStacked = useIsStacked();
  const light = (
    <Text variant="small" color="textMuted">
      {joinPhrases(describeHourLight(location, hour, clock))}
    </Text>
  );

  function planShoot() {
    onClose();
    onPlan(getHourPlanRange(scored, hour));
  }

  return (
    <Sheet
      visible
      label={title}
      onClose={onClose}
      footer={<Button label="Plan a shoot" onPress={planShoot} />}
    >
      <Column gap="xs">
        <Row gap="md">
          <Column flex>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!isStacked && light}
          </Column>
          <ScoreBadge
            size="large"
            score={hour.score}
            solid={isInBestWindow(scored, hour)}
            muted={isMuted || hour.warnings.includes('light')}
          />
        </Row>
        {isStacked && light}
      </Column>
      {(hour.warnings.length > 0 || hour.isLowConfidence) && (
        <Row wrap gap="sm">
          {hour.isLowConfidence && <Badge label="Low confidence" />}
          {hour.warnings.map(warning => (
            <Badge
              key={warning}
              tone="danger"
              icon={TriangleAlert}
              label={WARNING_LABELS[warning]}
            />
          ))}
        </Row>
      )}
      {hour.score === null && (
        <Banner
          tone="neutral"
          message="Part of the forecast is missing for this hour, so it has no score."
        />
      )}
      {explainScore(hour, profile, units).map(explanation => (
        <FactorRow key={explanation.factor} explanation={explanation} muted={isMuted} />
      ))}
      <Column gap="sm">
        <TileGrid>
          {getHourStats(location, hour, units).map(stat => (
            <StatTile key={stat.label} inset {...stat} />
          ))}
        </TileGrid>
        <CloudLayers weather={hour.weather} />
      </Column>
    </Sheet>
  );
}
