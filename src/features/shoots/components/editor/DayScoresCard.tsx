import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import styled from 'styled-components/native';
import { ScoreBars } from '../../../../components/charts/ScoreBars';
import { ScoreBarsSkeleton } from '../../../../components/charts/ScoreBarsSkeleton';
import {
  AdaptiveRow,
  Banner,
  Card,
  Column,
  joinPhrases,
  Row,
  ScoreBadge,
  Text,
  TextButton,
  useIsStacked,
} from '../../../../components/ui';
import {
  NO_WINDOW_LABELS,
  scoreRange,
  WARNING_LABELS,
  type ScoredForecast,
} from '../../../../domain/scoring';
import { getPrefillRange, needsBetterOption } from '../../../../domain/shoots';
import { formatDate, intersectRanges, type TimeRange } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';

const HOURS_PER_AXIS_LABEL = 6;

const OUT_OF_RANGE = {
  icon: Hourglass,
  title: 'No score yet',
  message: 'Scores cover the next 15 days. The light times are ready as soon as you save.',
};

const NO_FORECAST = {
  icon: CloudOff,
  title: 'No forecast right now',
  message: 'You can still save the shoot.',
};

export interface EditorForecast {
  scored?: ScoredForecast;
  isLoading: boolean;
  isStale: boolean;
}

interface DayScoresCardProps {
  forecast: EditorForecast;
  range: TimeRange;
  now: number;
  onSelectRange: (range: TimeRange) => void;
}

/** The hourly scores of the shoot's day, with the shoot's own hours highlighted. */
export function DayScoresCard({ forecast, range, now, onSelectRange }: DayScoresCardProps) {
  const { scored, isLoading, isStale } = forecast;
  const { formatHour, formatTimeRange } = useFormatters(scored?.location.timezone);
  const isStacked = useIsStacked();
  if (isLoading) {
    return <ScoreBarsSkeleton label="Loading the day’s scores" />;
  }

  const day = scored?.days.find(({ start, end }) => start <= range.start && range.start < end);
  if (!scored || !day || day.isLowConfidence) {
    return <Banner tone="neutral" {...(scored ? OUT_OF_RANGE : NO_FORECAST)} />;
  }

  const { bestWindow, noWindowReason } = day;
  const bestRange = bestWindow && getPrefillRange(bestWindow, now);
  const isBestRange = bestRange?.start === range.start && bestRange.end === range.end;
  const { score, warnings } = scoreRange(scored.hours, range);
  const warningLabels = warnings.map(warning => WARNING_LABELS[warning]);
  const windowSummary = bestWindow
    ? `Best window ${formatTimeRange(bestWindow)}`
    : `No window · ${NO_WINDOW_LABELS[noWindowReason ?? 'noData']}`;
  const bars = day.hours.map((hour, index) => ({
    score: hour.score,
    highlighted: intersectRanges(hour, range) !== null,
    label: index % HOURS_PER_AXIS_LABEL === 0 && index < 24 ? formatHour(hour.start) : undefined,
  }));

  return (
    <Card>
      <Column gap="md">
        <AdaptiveRow gap="sm">
          <Column flex={!isStacked}>
            <Text variant="label">{formatDate(day.localDate, 'long')}</Text>
            <Text variant="caption" color="textMuted">
              {joinPhrases(windowSummary)}
            </Text>
          </Column>
          {bestRange && !isBestRange && (
            <InlineButton label="Use best window" onPress={() => onSelectRange(bestRange)} />
          )}
        </AdaptiveRow>
        <ScoreBars
          bars={bars}
          muted={isStale || needsBetterOption({ score, warnings })}
          summary={`Hourly scores. ${windowSummary}.`}
        />
        {score !== null && (
          <Row gap="sm">
            <ScoreBadge score={score} size="small" muted={isStale} />
            <Text variant="small" color={warnings.length > 0 ? 'danger' : 'textMuted'}>
              {joinPhrases([formatTimeRange(range), ...warningLabels].join(' · '))}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const InlineButton = styled(TextButton)`
  align-items: flex-start;
  margin: -${({ theme }) => theme.spacing.xs}px 0;
`;
