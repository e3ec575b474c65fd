import { useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { ColorDot } from '../../../components/ColorDot';
import { AdaptiveRow, ListGroup, Row, StatTile, Text, TileGrid } from '../../../components/ui';
import {
  getLightIntervals,
  getMoonEvents,
  getMoonPosition,
  getSunDay,
  getSunPosition,
  type Direction,
  LIGHT_PHASE_LABELS,
} from '../../../domain/astronomy';
import { formatBearing, type GeoLocation } from '../../../domain/geo';
import { getDayRange } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatInterval } from '../utils/lightText';

/** Every phase of light on `localDate`, and the rises and sets of the sun and the moon. */
export function LightSchedule({
  location,
  localDate,
}: {
  location: GeoLocation;
  localDate: string;
}) {
  const { lightPhases } = useTheme();
  const { clock, formatTime, formatEventTime } = useFormatters(location.timezone);
  const moonEvents = useMemo(() => getMoonEvents(location, localDate), [location, localDate]);
  const day = getDayRange(localDate, location.timezone);
  const { sunrise, sunset } = getSunDay(location, localDate);
  const intervals = getLightIntervals(location, localDate).filter(({ phase }) => phase !== 'night');

  function renderSunTile(label: string, time: number | null) {
    return time === null ? (
      <StatTile label={label} value="None" detail={`No ${label.toLowerCase()} on this day`} />
    ) : (
      <StatTile
        label={label}
        value={formatEventTime(time, localDate)}
        detail={formatBearing(getSunPosition(location, time).azimuth)}
      />
    );
  }

  function renderMoonTile(label: string, direction: Direction) {
    const times = moonEvents.filter(event => event.direction === direction).map(({ time }) => time);
    const bearings = times.map(time => formatBearing(getMoonPosition(location, time).azimuth));
    return (
      <StatTile
        label={label}
        value={times.map(formatTime).join(', ') || 'None'}
        detail={bearings.join(', ') || `No ${label.toLowerCase()} on this day`}
      />
    );
  }

  return (
    <>
      {intervals.length > 0 && (
        <ListGroup>
          {intervals.map(interval => (
            <PhaseRow key={interval.start} accessible gap="md">
              <ColorDot $color={lightPhases[interval.phase]} $size={10} />
              <AdaptiveRow flex justify="space-between">
                <Text variant="label">{LIGHT_PHASE_LABELS[interval.phase]}</Text>
                <Text variant="small">{formatInterval(interval, day, clock)}</Text>
              </AdaptiveRow>
            </PhaseRow>
          ))}
        </ListGroup>
      )}
      <TileGrid>
        {renderSunTile('Sunrise', sunrise)}
        {renderSunTile('Sunset', sunset)}
        {renderMoonTile('Moonrise', 'rising')}
        {renderMoonTile('Moonset', 'setting')}
      </TileGrid>
    </>
  );
}

const PhaseRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;
