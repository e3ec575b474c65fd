import styled, { useTheme } from 'styled-components/native';
import type { Shoot } from '../../../../api/generated';
import { ColorDot } from '../../../../components/ColorDot';
import { ListGroup, Row, SectionTitle, StatTile, Text, TileGrid } from '../../../../components/ui';
import { buildLightTimeline, describeSunDay, toTimeRange } from '../../../../domain/shoots';
import { formatCompactTime, getLocalDate } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';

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
          <EntryRow key={`${kind}-${time}`} accessible wrap justify="space-between">
            <Row gap="md">
              <ColorDot $color={dotColors[kind]} $size={10} />
              <EntryTime variant="label">{formatCompactTime(time, clock)}</EntryTime>
              <Text variant="small">{label}</Text>
            </Row>
            <Text variant="small" color="textMuted">
              {detail}
            </Text>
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
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;

const EntryTime = styled(Text)`
  min-width: 42px;
`;
