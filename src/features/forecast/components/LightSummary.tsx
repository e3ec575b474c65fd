import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { LightStrip } from '../../../components/charts/LightStrip';
import { Column, Icon, type IconComponent, Row, Text, useWidthClass } from '../../../components/ui';
import { getLightIntervals } from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import { getDayRange } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme';
import { describeIntervals, getLightLabels, type LightLabel } from '../utils/lightText';

/** Two labels must fit on a line of the narrowest screen. */
const MAX_FONT_SCALE = 1.6;

const APPEARANCES: Record<
  LightLabel['kind'],
  { color: ColorName; icon?: IconComponent; iconName?: string }
> = {
  sunrise: { color: 'onSky', icon: Sunrise, iconName: 'Sunrise' },
  sunset: { color: 'onSky', icon: Sunset, iconName: 'Sunset' },
  golden: { color: 'onSkyGolden' },
  blue: { color: 'onSkyBlue' },
  polar: { color: 'onSky' },
};

interface LightSummaryProps {
  location: GeoLocation;
  localDate: string;
  now: number;
}

/** The light-phase strip and its times. It needs no forecast, so it is never stale or missing. */
export function LightSummary({ location, localDate, now }: LightSummaryProps) {
  const { clock } = useFormatters(location.timezone);
  const intervals = getLightIntervals(location, localDate);
  const day = getDayRange(localDate, location.timezone);
  const labels = getLightLabels(location, localDate, now, clock);
  const hasTwoColumns = useWidthClass() === 'narrow' && labels.length > 2;

  return (
    <Ground gap="xs">
      <LightStrip
        intervals={intervals}
        now={now}
        summary={describeIntervals(intervals, day, clock)}
      />
      <Row wrap gap="xs" justify="space-between">
        {labels.map(({ kind, text }, index) => {
          const { color, icon, iconName } = APPEARANCES[kind];
          return (
            <Label
              key={kind}
              accessible
              role="group"
              aria-label={iconName && `${iconName} ${text}`}
              gap="xs"
              justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}
              $isHalfWidth={hasTwoColumns}
            >
              {icon && <Icon fixed icon={icon} size={15} color={color} />}
              <Text
                variant="caption"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {text}
              </Text>
            </Label>
          );
        })}
      </Row>
    </Ground>
  );
}

const Ground = styled(Column)`
  margin-top: -1px;
  padding: ${({ theme }) => `0px 20px ${theme.spacing.lg}px`};
  background-color: ${({ theme }) => theme.illustration.ridge};
`;

const Label = styled(Row)<{ $isHalfWidth: boolean }>`
  min-width: ${({ $isHalfWidth }) => ($isHalfWidth ? 40 : 0)}%;
  max-width: 100%;
`;
