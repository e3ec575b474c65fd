import styled, { useTheme } from 'styled-components/native';
import type { Shoot } from '../../../../api/generated';
import { ColorDot } from '../../../../components/ColorDot';
import {
  Column,
  joinPhrases,
  ListGroup,
  Row,
  SectionTitle,
  StatTile,
  Text,
  TileGrid,
  useFontScale,
  useIsStacked,
  useWidthClass,
} from '../../../../components/ui';
import { buildLightTimeline, describeSunDay, toTimeRange } from '../../../../domain/shoots';
import { formatCompactTime, getLocalDate } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';
import { withOpacity } from '../../../../theme';

interface EntryProps {
  dotColor: string;
  time: string;
  label: string;
  detail: string;
}

function Entry({ dotColor, time, label, detail }: EntryProps) {
  const fontScale = useFontScale();
  const isStacked = useIsStacked();
  const EntryText = useWidthClass() === 'regular' ? Row : Column;
  const detailText = (
    <Text variant="small" color="textMuted">
      {joinPhrases(detail)}
    </Text>
  );
  return (
    <EntryCell accessible>
      <Row gap="md">
        <PhaseDot $color={dotColor} $size={10 * fontScale} />
        <EntryTime variant="label" $minWidth={isStacked ? 0 : 42 * fontScale}>
          {time}
        </EntryTime>
        <EntryText flex justify="space-between">
          <Text variant="small">{label}</Text>
          {!isStacked && detailText}
        </EntryText>
      </Row>
      {isStacked && detailText}
    </EntryCell>
  );
}

export function LightTimeline({ shoot }: { shoot: Shoot }) {
  const { location } = shoot;
  const { clock } = useFormatters(location.timezone);
  const { colors, illustration, lightPhases } = useTheme();
  const dotColors = { ...lightPhases, horizon: illustration.horizon, end: colors.track };

  return (
    <>
      <SectionTitle title="Light during the shoot" />
      <ListGroup>
        {buildLightTimeline(location, toTimeRange(shoot)).map(({ time, kind, label, detail }) => (
          <Entry
            key={`${kind}-${time}`}
            dotColor={dotColors[kind]}
            time={formatCompactTime(time, clock)}
            label={label}
            detail={detail}
          />
        ))}
      </ListGroup>
      <TileGrid>
        {describeSunDay(location, getLocalDate(shoot.start, location.timezone), clock).map(stat => (
          <StatTile key={stat.label} {...stat} />
        ))}
      </TileGrid>
    </>
  );
}

const EntryCell = styled(Column)`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;

// Without the border, night is invisible on a dark card and daylight on a light one.
const PhaseDot = styled(ColorDot)`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.text, 0.2)};
`;

const EntryTime = styled(Text)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
  flex-shrink: 0;
`;
