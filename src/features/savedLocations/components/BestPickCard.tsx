import { useState } from 'react';
import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import { Column, joinPhrases, Row, Text, Touchable, useIsStacked } from '../../../components/ui';
import { getHints, WARNING_LABELS } from '../../../domain/scoring';
import { formatDayLabel, formatUpdatedAgo, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BestPick } from '../comparison';

export const BEST_PICK_HEIGHT = 132;
const DETAILS_LINE_HEIGHT = 20;
const RIDGE_PADDING = 16;

interface BestPickCardProps {
  pick: BestPick;
  now: number;
  onPress: () => void;
}

function describeConditions({ row, peak }: BestPick, now: number): string | undefined {
  if (row.staleFetchedAt) {
    return formatUpdatedAgo(row.staleFetchedAt, now);
  }
  if (peak.warning) {
    return WARNING_LABELS[peak.warning];
  }
  const hint = getHints(peak.hour).find(({ headline }) => headline);
  return hint && `${hint.headline} (estimate)`;
}

export function BestPickCard({ pick, now, onPress }: BestPickCardProps) {
  // The ridge grows with the details, which would be unreadable on the bright horizon.
  const [detailsHeight, setDetailsHeight] = useState(DETAILS_LINE_HEIGHT);
  const isStacked = useIsStacked();
  const { row, peak } = pick;
  const { name, timezone } = row.location;
  const { formatTimeRange, formatZoneLabel } = useFormatters(timezone);
  const range = peak.recommendedRange ?? peak.hour;
  const day = formatDayLabel(
    getLocalDate(range.start, timezone),
    getLocalDate(now, timezone),
    'weekday',
  );
  const details = [
    `${day} ${formatTimeRange(range)}`,
    formatZoneLabel(range.start),
    describeConditions(pick, now),
  ];
  const isMuted = Boolean(row.staleFetchedAt ?? peak.warning);
  const title = (
    <Text variant="title" color="onSky" numberOfLines={2}>
      {name}
    </Text>
  );

  return (
    <Touchable onPress={onPress}>
      <Scene
        sky={isMuted ? 'overcast' : peak.hour.phase}
        ridgeHeight={detailsHeight + RIDGE_PADDING}
        sceneryScale={0.5}
      >
        <Column>
          <Row gap="md" align={isStacked ? 'center' : 'flex-start'}>
            <Column flex gap="xs">
              <Text variant="caption" weight="semibold" color="onSky">
                {peak.recommendedRange ? 'Best this week' : 'No window this week. Closest:'}
              </Text>
              {!isStacked && title}
            </Column>
            <Text variant="display" color="onSky">
              {peak.score}
            </Text>
          </Row>
          {isStacked && title}
        </Column>
        <Text
          variant="small"
          weight="medium"
          color="onSky"
          onLayout={event => setDetailsHeight(event.nativeEvent.layout.height)}
        >
          {joinPhrases(details.filter(Boolean).join(' · '))}
        </Text>
      </Scene>
    </Touchable>
  );
}

const Scene = styled(Sky)`
  min-height: ${BEST_PICK_HEIGHT}px;
  justify-content: space-between;
  gap: ${({ theme }) => theme.spacing.xxl}px;
  padding: ${({ theme }) => `14px ${theme.spacing.lg}px 10px`};
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;
