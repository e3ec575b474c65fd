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
  useWidthClass,
} from '../../../../components/ui';
import { buildLightTimeline, describeSunDay, toTimeRange } from '../../../../domain/shoots';
import { formatCompactTime, getLocalDate } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';

export function LightTimeline({ shoot }: { shoot: Shoot }) {
  const { location } = shoot;
  const { clock } = useFormatters(location.timezone);
  const { colors, illustration, lightPhases } = useTheme();
  const fontScale = useFontScale();
  const EntryText = useWidthClass() === 'regular' ? Row : Column;
  const dotColors = { ...lightPhases, horizon: illustration.horizon, end: colors.track };

  return (
    <>
      <SectionTitle title="Light during the shoot" />
      <ListGroup>
        {buildLightTimeline(location, toTimeRange(shoot)).map(({ time, kind, label, detail }) => (
          <EntryRow key={`${kind}-${time}`} accessible gap="md">
            <ColorDot $color={dotColors[kind]} $size={10} />
            <EntryTime variant="label" $fontScale={fontScale}>
              {formatCompactTime(time, clock)}
            </EntryTime>
            <EntryText flex justify="space-between">
              <Text variant="small">{label}</Text>
              <Text variant="small" color="textMuted">
                {joinPhrases(detail)}
              </Text>
            </EntryText>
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

const EntryTime = styled(Text)<{ $fontScale: number }>`
  min-width: ${({ $fontScale }) => 42 * $fontScale}px;
`;
