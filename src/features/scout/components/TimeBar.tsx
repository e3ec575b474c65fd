import Calendar from 'lucide-react-native/icons/calendar';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Column, Icon, Row, useFontScale, useIsStacked } from '../../../components/ui';
import { Slider } from '../../../components/ui/Slider';
import { describeMarker } from '../../../domain/scout';
import { formatDayLabel, getLocalDate, MINUTE_MS } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { withOpacity } from '../../../theme';
import type { Scene } from '../types';
import { HudCaption, HudPanel, HudTarget, HudText } from './Hud';

/** A constant width keeps the slider still while the time changes. */
const CLOCK_WIDTH = 68;

interface TimeBarProps {
  scene: Scene;
  now: number;
  onChangeTime: (time: number) => void;
  onPickDate: () => void;
}

export function TimeBar({
  scene: { place, path, marker },
  now,
  onChangeTime,
  onPickDate,
}: TimeBarProps) {
  const theme = useTheme();
  const fontScale = useFontScale();
  const isStacked = useIsStacked();
  const { formatTime, formatZoneLabel } = useFormatters(place.timezone);
  const dayLabel = formatDayLabel(path.localDate, getLocalDate(now, place.timezone), 'monthDay');
  const zoneLabel = formatZoneLabel(marker.time);
  const toMinuteOfDay = (time: number) => Math.floor((time - path.range.start) / MINUTE_MS);
  const sliderColors = {
    ...theme.colors,
    primary: theme.colors.onSkyGolden,
    track: withOpacity(theme.colors.onSky, 0.25),
  };
  const clock = (
    <HudText align={isStacked ? 'left' : 'right'} style={{ minWidth: CLOCK_WIDTH * fontScale }}>
      {formatTime(marker.time)}
    </HudText>
  );

  return (
    <HudPanel>
      <Controls gap="xs" $isStacked={isStacked}>
        <HudTarget aria-label={`Date, ${dayLabel}`} onPress={onPickDate}>
          <Icon icon={Calendar} size={16} color="onSky" />
          <Column>
            <HudText>{dayLabel}</HudText>
            {isStacked && clock}
          </Column>
        </HudTarget>
        <Column flex>
          <ThemeProvider theme={{ ...theme, colors: sliderColors }}>
            <Slider
              label="Time of day"
              value={toMinuteOfDay(marker.time)}
              valueText={formatTime(marker.time)}
              min={0}
              max={toMinuteOfDay(path.range.end) - 1}
              onChange={minute => onChangeTime(path.range.start + minute * MINUTE_MS)}
            />
          </ThemeProvider>
        </Column>
        {!isStacked && clock}
      </Controls>
      <HudCaption>
        {describeMarker(marker)}
        {zoneLabel && `\n${zoneLabel}`}
      </HudCaption>
    </HudPanel>
  );
}

const Controls = styled(Row)<{ $isStacked: boolean }>`
  margin: ${({ $isStacked }) => ($isStacked ? '4px 14px 0 8px' : '0 14px -6px 8px')};
`;
