import Calendar from 'lucide-react-native/icons/calendar';
import { useWindowDimensions } from 'react-native';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Column, Icon, Row } from '../../../components/ui';
import { Slider } from '../../../components/ui/Slider';
import { describeMarker } from '../../../domain/scout';
import { formatDayLabel, getLocalDate, MINUTE_MS } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { withOpacity } from '../../../theme';
import type { Scene } from '../types';
import { HudPanel, HudTarget, HudText, useMaxHudFontScale } from './Hud';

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
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxHudFontScale());
  const { formatTime, formatZoneLabel } = useFormatters(place.timezone);
  const dayLabel = formatDayLabel(path.localDate, getLocalDate(now, place.timezone), 'monthDay');
  const zoneLabel = formatZoneLabel(marker.time);
  const toMinuteOfDay = (time: number) => Math.floor((time - path.range.start) / MINUTE_MS);
  const sliderColors = {
    ...theme.colors,
    primary: theme.colors.onSkyGolden,
    track: withOpacity(theme.colors.onSky, 0.25),
  };

  return (
    <Panel>
      <Row gap="xs">
        <HudTarget aria-label={`Date, ${dayLabel}`} onPress={onPickDate}>
          <Icon icon={Calendar} size={16} color="onSky" />
          <HudText>{dayLabel}</HudText>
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
        <HudText align="right" style={{ minWidth: CLOCK_WIDTH * fontScale }}>
          {formatTime(marker.time)}
        </HudText>
      </Row>
      <Caption variant="caption" color="onSkyMuted" align="center">
        {describeMarker(marker)}
        {zoneLabel && `\n${zoneLabel}`}
      </Caption>
    </Panel>
  );
}

const Panel = styled(HudPanel)`
  padding: 0 14px ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.sm}px`};
`;

const Caption = styled(HudText)`
  margin-top: -6px;
`;
