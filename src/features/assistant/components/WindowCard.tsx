import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import type { AssistantWindow } from '../../../api/generated';
import { Card, Column, Icon, joinPhrases, Row, ScoreBadge, Text } from '../../../components/ui';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';

interface WindowCardProps {
  window: AssistantWindow;
  isBest: boolean;
  now: number;
  onPlan: (window: AssistantWindow) => void;
}

export function WindowCard({ window, isBest, now, onPlan }: WindowCardProps) {
  const { name, timezone } = window.place;
  const { formatTimeRange, formatZoneLabel } = useFormatters(timezone);
  const range = formatTimeRange(window);
  const day = formatDayLabel(getLocalDate(window.start, timezone), getLocalDate(now, timezone));
  const zoneLabel = formatZoneLabel(window.start);
  const isOver = Date.parse(window.end) <= now;

  return (
    <Card padded={false} onPress={isOver ? undefined : () => onPlan(window)}>
      <Content gap="md">
        <ScoreBadge score={window.peakScore} solid={isBest && !isOver} muted={isOver} />
        <Column flex>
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
        <Row>
          <Text variant="label" color={isOver ? 'textMuted' : 'primary'}>
            {isOver ? 'Passed' : 'Plan'}
          </Text>
          {!isOver && <Icon icon={ChevronRight} size={16} color="primary" />}
        </Row>
      </Content>
    </Card>
  );
}

const Content = styled(Row)`
  padding: ${({ theme }) => theme.spacing.md}px;
`;
