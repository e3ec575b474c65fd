import { useMemo } from 'react';
import styled from 'styled-components/native';
import { MoonDisc } from '../../../components/MoonDisc';
import { Sky } from '../../../components/Sky';
import { Column, Row, Text, useIsStacked, useWidthClass } from '../../../components/ui';
import { getNight } from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import { formatDuration, type TimeRange } from '../../../domain/time';
import { formatPercent } from '../../../domain/units';
import { useFormatters } from '../../../hooks/useFormatters';
import { withOpacity } from '../../../theme';

interface NightCardProps {
  title: string;
  location: GeoLocation;
  /** The date of the night's evening. */
  localDate: string;
}

export function NightCard({ title, location, localDate }: NightCardProps) {
  const { formatTimeRange } = useFormatters(location.timezone);
  const isNarrow = useWidthClass() === 'narrow';
  const isStacked = useIsStacked();
  const { darkness, moonlessDarkness, milkyWayCore, moon } = useMemo(
    () => getNight(location, localDate),
    [location, localDate],
  );
  // A waxing moon is lit from the right in the northern hemisphere, and from the left in the southern.
  const litSideAngle = moon.isWaxing === location.lat >= 0 ? 90 : 270;

  const moonPhase = (
    <Text variant="small" color="onSkyMuted">
      {`${moon.name}, ${formatPercent(moon.illumination)}\u00a0lit`}
    </Text>
  );

  function renderRange(label: string, range: TimeRange | null, absenceReason: string) {
    return (
      <RangeSummary accessible $isNarrow={isNarrow}>
        <Text variant="small" color="onSkyMuted">
          {label}
        </Text>
        <Text variant="label" color={range ? 'onSky' : 'onSkyBlue'}>
          {range ? formatTimeRange(range) : absenceReason}
        </Text>
      </RangeSummary>
    );
  }

  return (
    <Container sky="night" ridgeHeight={0}>
      <Summary>
        <Row gap="lg">
          <Column flex>
            <Text variant="caption" weight="semibold" color="onSkyBlue">
              {title}
            </Text>
            <Text
              role="heading"
              variant={isNarrow ? 'heading' : 'title'}
              weight="bold"
              color="onSky"
            >
              {moonlessDarkness
                ? `${formatDuration(moonlessDarkness.end - moonlessDarkness.start)} of dark sky`
                : 'No fully dark sky'}
            </Text>
            {!isStacked && moonPhase}
          </Column>
          <MoonDisc size={52} illumination={moon.illumination} litSideAngle={litSideAngle} />
        </Row>
        {isStacked && moonPhase}
      </Summary>
      {renderRange('Darkness', darkness, 'Too bright all night')}
      {darkness && renderRange('Dark and moonless', moonlessDarkness, 'Moon up throughout')}
      {darkness && renderRange('Milky Way core', milkyWayCore, 'Below the horizon')}
    </Container>
  );
}

const Container = styled(Sky)`
  padding: ${({ theme }) => `0px ${theme.spacing.lg}px ${theme.spacing.xs}px`};
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

const Summary = styled.View`
  padding: 14px 0;
`;

const RangeSummary = styled.View<{ $isNarrow: boolean }>`
  flex-direction: ${({ $isNarrow }) => ($isNarrow ? 'column' : 'row')};
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 10px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => withOpacity(theme.colors.onSky, 0.14)};
`;
