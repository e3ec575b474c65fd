import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { LightStrip } from '../../../components/charts/LightStrip';
import { Column, Icon, type IconComponent, Row, Text } from '../../../components/ui';
import { getLightIntervals } from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import { getDayRange } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme';
import { describeIntervals, getLightLabels, type LightLabel } from '../utils/lightText';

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

  return (
    <Ground gap="xs">
      <LightStrip
        intervals={intervals}
        now={now}
        summary={describeIntervals(intervals, day, clock)}
      />
      <Row wrap gap="xs" justify="space-between">
        {getLightLabels(location, localDate, now, clock).map(({ kind, text }) => {
          const { color, icon, iconName } = APPEARANCES[kind];
          return (
            <Row
              key={kind}
              accessible
              role="group"
              aria-label={iconName && `${iconName} ${text}`}
              gap="xs"
            >
              {icon && <Icon icon={icon} size={15} color={color} />}
              <Text variant="caption" weight="medium" color={color}>
                {text}
              </Text>
            </Row>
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
