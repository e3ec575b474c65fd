import History from 'lucide-react-native/icons/history';
import styled from 'styled-components/native';
import { Icon, Row, Text, useIsStacked } from '../../../components/ui';
import { formatUpdatedAgo } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PlaceForecast } from '../types';

/** The age of the data, as a badge when it cannot be refreshed, and the place's time zone. */
export function ForecastCaption({ state }: { state: PlaceForecast }) {
  const { place, now, forecast, isOnline, errorMessage } = state;
  const zoneLabel = useFormatters(place.timezone).formatZoneLabel(now);
  const isStacked = useIsStacked();
  const age = forecast && (
    <Text variant="caption" color="onSkyMuted">
      {formatUpdatedAgo(forecast.fetchedAt, now)}
    </Text>
  );
  const isOutdated = forecast && (forecast.isStale || !isOnline || errorMessage !== undefined);

  return (
    <Container wrap $isStacked={isStacked}>
      {isOutdated ? (
        <AgeBadge gap="xs">
          <Icon icon={History} size={13} color="onSkyGolden" />
          {age}
        </AgeBadge>
      ) : (
        age
      )}
      {zoneLabel && (
        <Text variant="caption" weight="semibold" color="onSkyMuted">
          {zoneLabel}
        </Text>
      )}
    </Container>
  );
}

const Container = styled(Row)<{ $isStacked: boolean }>`
  min-height: 22px;
  margin-top: ${({ $isStacked }) => ($isStacked ? 0 : -8)}px;
  pointer-events: none;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;

const AgeBadge = styled(Row)`
  padding: 3px ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;
