import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import styled from 'styled-components/native';
import { Card, Column, Icon, Row, ScoreBadge, Text, useIsStacked } from '../../../../components/ui';
import { formatScoreDelta, isShootActive } from '../../../../domain/shoots';
import { formatDayLabel, getLocalDate, isStale } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { ShootOutlook } from '../../outlook';
import type { LocalShoot } from '../../sync/applyEdits';
import { CategoryLine, IconLine, ShootBadges } from '../ShootLabels';
import { ShootTimeAndPlace } from '../ShootTimeAndPlace';

interface ShootCardProps {
  shoot: LocalShoot;
  outlook: ShootOutlook;
  /** The best other time for a shoot that needs one. */
  betterTime?: { start: number; score: number };
  boardName?: string;
  now: number;
  onPress: () => void;
}

function BetterTimeHint({ shoot, outlook, betterTime, now }: ShootCardProps) {
  const { timezone } = shoot.location;
  const { formatHour } = useFormatters(timezone);
  if (!betterTime) {
    return null;
  }
  const { start, score } = betterTime;
  const day = formatDayLabel(
    getLocalDate(start, timezone),
    getLocalDate(now, timezone),
    'weekdayDay',
  );
  const delta = outlook.trend?.delta ?? 0;
  return (
    <Hint gap="sm">
      <Icon icon={delta < 0 ? TrendingDown : CalendarClock} size={16} color="warning" />
      <Column flex>
        <Text variant="caption" weight="semibold" color="warning">
          {delta < 0 && `${formatScoreDelta(delta)}. `}
          {day} at {formatHour(start)} scores {score}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={16} fixed color="warning" />
    </Hint>
  );
}

export function ShootCard(props: ShootCardProps) {
  const { shoot, outlook, boardName, now, onPress } = props;
  const { score, warnings, fetchedAt } = outlook;
  const isActive = isShootActive(shoot, now);
  const isStacked = useIsStacked();
  const title = (
    <Text variant="heading" numberOfLines={isStacked ? 3 : 2}>
      {shoot.title}
    </Text>
  );
  return (
    <Card onPress={onPress}>
      <Column gap="sm">
        <Column gap="xs">
          <Row gap="md" align={isStacked ? 'center' : 'flex-start'}>
            <Column flex gap="xs">
              <CategoryLine
                category={shoot.category}
                boardName={isStacked ? undefined : boardName}
              />
              {!isStacked && title}
            </Column>
            {score !== null && (
              <ScoreBadge score={score} muted={!isActive || isStale(fetchedAt ?? now, now)} />
            )}
          </Row>
          {isStacked && title}
          <ShootTimeAndPlace shoot={shoot} now={now} maxPlaceLineCount={2} />
          {isStacked && boardName && <IconLine icon={Users} text={boardName} numberOfLines={1} />}
        </Column>
        <ShootBadges
          warnings={isActive ? warnings : []}
          syncState={shoot.syncState}
          isCancelled={shoot.status === 'cancelled'}
        />
        <BetterTimeHint {...props} />
      </Column>
    </Card>
  );
}

const Hint = styled(Row)`
  padding: 10px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.warningTint};
`;
