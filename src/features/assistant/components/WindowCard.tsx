import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {
  Card,
  Column,
  Icon,
  joinPhrases,
  Row,
  ScoreBadge,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ReplyWindow } from '../useChatStore';

interface WindowCardProps {
  window: ReplyWindow;
  isBest: boolean;
  now: number;
  onPlan: (window: ReplyWindow) => void;
}

export function WindowCard({ window, isBest, now, onPlan }: WindowCardProps) {
  const { name, timezone } = window.place;
  const { formatTimeRange, formatZoneLabel } = useFormatters(timezone);
  const isStacked = useIsStacked();
  const range = formatTimeRange(window);
  const day = formatDayLabel(getLocalDate(window.start, timezone), getLocalDate(now, timezone));
  const zoneLabel = formatZoneLabel(window.start);
  const isOver = Date.parse(window.end) <= now;

  // A window beyond the forecast has no score.
  const badge =
    window.peakScore === undefined ? (
      <Icon icon={CalendarClock} size={24} />
    ) : (
      <ScoreBadge score={window.peakScore} solid={isBest && !isOver} muted={isOver} />
    );
  const details = (
    <Column flex={!isStacked}>
      <Text variant="heading">{range}</Text>
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {joinPhrases(`${day} · ${name}`)}
      </Text>
      {zoneLabel ? (
        <Text variant="caption" color="textMuted">
          {zoneLabel}
        </Text>
      ) : null}
    </Column>
  );
  const action = (
    <Row>
      <Text variant="label" color={isOver ? 'textMuted' : 'primary'}>
        {isOver ? 'Passed' : 'Plan'}
      </Text>
      {!isOver && <Icon icon={ChevronRight} size={16} color="primary" />}
    </Row>
  );

  return (
    <Container onPress={isOver ? undefined : () => onPlan(window)}>
      {isStacked && details}
      <Row gap="md" justify="space-between">
        {badge}
        {!isStacked && details}
        {action}
      </Row>
    </Container>
  );
}

const Container = styled(Card)`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.md}px;
`;
