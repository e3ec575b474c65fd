import styled from 'styled-components/native';
import { AdaptiveRow, Card, Column, Text, useIsStacked } from '../../../components/ui';
import type { WeatherHour } from '../../../domain/scoring';
import { formatPercent } from '../../../domain/units';
import { Meter } from './Meter';

/** Renders nothing when the provider reports no layers. */
export function CloudLayers({ weather }: { weather: WeatherHour }) {
  const isStacked = useIsStacked();
  const layers = [
    { label: 'Low cloud', percent: weather.cloudLow },
    { label: 'Mid cloud', percent: weather.cloudMid },
    { label: 'High cloud', percent: weather.cloudHigh },
  ];
  if (layers.every(({ percent }) => percent === null)) {
    return null;
  }
  return (
    <Tile>
      <AdaptiveRow gap="lg">
        {layers.map(({ label, percent }) => (
          <Column key={label} accessible flex={!isStacked} gap="xs">
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="heading" weight="bold">
              {formatPercent(percent)}
            </Text>
            <Meter percent={percent ?? 0} color="primary" />
          </Column>
        ))}
      </AdaptiveRow>
    </Tile>
  );
}

const Tile = styled(Card)`
  padding: ${({ theme }) => theme.spacing.md}px 14px 14px;
  background-color: ${({ theme }) => theme.colors.background};
`;
