import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Shoot } from '../../../../api/generated';
import { ColorDot } from '../../../../components/ColorDot';
import {
  Column,
  ListGroup,
  Row,
  SectionTitle,
  StatTile,
  Text,
  TileGrid,
} from '../../../../components/ui';
import { buildLightTimeline, describeSunDay, toTimeRange } from '../../../../domain/shoots';
import { formatCompactTime, getLocalDate } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';

const SINGLE_LINE_MIN_WIDTH = 375;

export function LightTimeline({ shoot }: { shoot: Shoot }) {
  const { location } = shoot;
  const { clock } = useFormatters(location.timezone);
  const { colors, illustration, lightPhases } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < SINGLE_LINE_MIN_WIDTH;
  const dotColors = { ...lightPhases, horizon: illustration.horizon, end: colors.track };

  return (
    <>
      <SectionTitle title="Light during the shoot" />
      <ListGroup>
        {buildLightTimeline(location, toTimeRange(shoot)).map(({ time, kind, label, detail }) => (
          <EntryRow key={`${kind}-${time}`} accessible gap="md">
            <ColorDot $color={dotColors[kind]} $size={10} />
            <EntryTime variant="label">{formatCompactTime(time, clock)}</EntryTime>
            <Text variant="small">{label}</Text>
            <Column flex>
              <Text variant={isNarrow ? 'caption' : 'small'} color="textMuted" align="right">
                {isNarrow ? detail.replace(' · ', '\n') : detail}
              </Text>
            </Column>
          </EntryRow>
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

const EntryRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;

const EntryTime = styled(Text)`
  min-width: 42px;
`;
