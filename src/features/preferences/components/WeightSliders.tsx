import styled from 'styled-components/native';
import type { Weights } from '../../../api/generated';
import { FACTOR_ICONS } from '../../../components/factorIcons';
import { Column, Icon, ListGroup, Row, Text } from '../../../components/ui';
import { Slider } from '../../../components/ui/Slider';
import { FACTOR_LABELS, FACTORS } from '../../../domain/scoring';

export const MAX_WEIGHT = 10;

interface WeightSlidersProps {
  weights: Weights;
  onChange: (weights: Weights) => void;
}

export function WeightSliders({ weights, onChange }: WeightSlidersProps) {
  return (
    <ListGroup>
      {FACTORS.map(factor => (
        <WeightRow key={factor} wrap>
          <FactorLabel gap="md" aria-hidden>
            <Icon icon={FACTOR_ICONS[factor]} color="textMuted" />
            <Text weight="medium">{FACTOR_LABELS[factor]}</Text>
          </FactorLabel>
          <Control gap="xs">
            <Column flex>
              <Slider
                label={FACTOR_LABELS[factor]}
                value={weights[factor]}
                valueText={`${weights[factor]} of ${MAX_WEIGHT}`}
                min={0}
                max={MAX_WEIGHT}
                onChange={weight => onChange({ ...weights, [factor]: weight })}
              />
            </Column>
            <Weight aria-hidden variant="heading" align="right">
              {weights[factor]}
            </Weight>
          </Control>
        </WeightRow>
      ))}
    </ListGroup>
  );
}

const WeightRow = styled(Row)`
  padding: 5px ${({ theme }) => theme.spacing.lg}px;
`;

const FactorLabel = styled(Row)`
  min-width: 138px;
`;

// With large text the slider wraps below its label instead of shrinking.
const Control = styled(Row)`
  flex: 1 1 112px;
`;

const Weight = styled(Text)`
  min-width: 24px;
`;
