import styled from 'styled-components/native';
import { FACTOR_ICONS } from '../../../components/factorIcons';
import { Column, getScoreTone, Icon, Row, Text } from '../../../components/ui';
import { FACTOR_LABELS, type FactorExplanation } from '../../../domain/scoring';
import { Meter } from './Meter';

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
