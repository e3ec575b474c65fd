import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import styled from 'styled-components/native';
import { Column, getScoreTone, Icon, type IconComponent, Row, Text } from '../../../components/ui';
import { type Factor, FACTOR_LABELS, type FactorExplanation } from '../../../domain/scoring';
import { Meter } from './Meter';

const FACTOR_ICONS: Record<Factor, IconComponent> = {
  light: Sunset,
  cloud: Cloud,
  rain: CloudRain,
  wind: Wind,
  temp: Thermometer,
};

export function FactorRow({
  explanation,
  muted,
}: {
  explanation: FactorExplanation;
  muted: boolean;
}) {
  const { factor, reason, points, maxPoints } = explanation;
  const percent = maxPoints === 0 ? 0 : (100 * points) / maxPoints;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${FACTOR_LABELS[factor]}: ${reason}, ${points} of ${maxPoints} points`}
      gap="md"
    >
      <Icon icon={FACTOR_ICONS[factor]} />
      <Column flex={3}>
        <Text variant="label">{FACTOR_LABELS[factor]}</Text>
        <Text variant="caption" color="textMuted">
          {reason}
        </Text>
      </Column>
      <Column flex={2}>
        <Meter percent={percent} color={muted ? 'neutral' : getScoreTone(percent)} />
      </Column>
      <Points variant="small" color="textMuted" align="right">
        <Text variant="small" weight="bold">
          {points}
        </Text>
        {` / ${maxPoints}`}
      </Points>
    </Row>
  );
}

const Points = styled(Text)`
  min-width: 50px;
`;
