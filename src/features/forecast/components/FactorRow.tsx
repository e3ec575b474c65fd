import styled from 'styled-components/native';
import { FACTOR_ICONS } from '../../../components/factorIcons';
import {
  Column,
  getScoreTone,
  Icon,
  Row,
  Text,
  useFontScale,
  useIsStacked,
} from '../../../components/ui';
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
  const fontScale = useFontScale();
  const isStacked = useIsStacked();
  const meterAndPoints = (
    <>
      <Column flex={2}>
        <Meter percent={percent} color={muted ? 'neutral' : getScoreTone(percent)} />
      </Column>
      <Points variant="small" color="textMuted" align="right" $fontScale={fontScale}>
        <Text variant="small" weight="bold">
          {points}
        </Text>
        {` / ${maxPoints}`}
      </Points>
    </>
  );

  return (
    <Column
      accessible
      role="group"
      aria-label={`${FACTOR_LABELS[factor]}: ${reason}, ${points} of ${maxPoints} points`}
    >
      <Row gap="md">
        <Icon icon={FACTOR_ICONS[factor]} />
        <Column flex={3}>
          <Text variant="label">{FACTOR_LABELS[factor]}</Text>
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        </Column>
        {!isStacked && meterAndPoints}
      </Row>
      {isStacked && <Row gap="md">{meterAndPoints}</Row>}
    </Column>
  );
}

const Points = styled(Text)<{ $fontScale: number }>`
  min-width: ${({ $fontScale }) => 50 * $fontScale}px;
`;
