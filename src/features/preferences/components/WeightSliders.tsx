import styled from 'styled-components/native';
import type { Weights } from '../../../api/generated';
import { FACTOR_ICONS } from '../../../components/factorIcons';
import {
  Column,
  Icon,
  ListGroup,
  Row,
  Text,
  useFontScale,
  useIsStacked,
  useWidthClass,
} from '../../../components/ui';
import { Slider } from '../../../components/ui/Slider';
import { FACTOR_LABELS, FACTORS } from '../../../domain/scoring';

export const MAX_WEIGHT = 10;
/** Fits the longest label at the default text size, so that the sliders align. */
const LABEL_WIDTH = 140;

interface WeightSlidersProps {
  weights: Weights;
  onChange: (weights: Weights) => void;
}

export function WeightSliders({ weights, onChange }: WeightSlidersProps) {
  const isNarrow = useWidthClass() === 'narrow';
  const isStacked = useIsStacked();
  const fontScale = useFontScale();
  return (
    <ListGroup>
      {FACTORS.map(factor => {
        const slider = (
          <Slider
            label={FACTOR_LABELS[factor]}
            value={weights[factor]}
            valueText={`${weights[factor]} of ${MAX_WEIGHT}`}
            min={0}
            max={MAX_WEIGHT}
            onChange={weight => onChange({ ...weights, [factor]: weight })}
          />
        );
        return (
          <WeightRow key={factor} $isNarrow={isNarrow}>
            <Row gap="xs" justify="space-between">
              <FactorLabel gap="md" aria-hidden $minWidth={isNarrow ? 0 : LABEL_WIDTH * fontScale}>
                {!isStacked && <Icon icon={FACTOR_ICONS[factor]} color="textMuted" />}
                <Text weight="medium">{FACTOR_LABELS[factor]}</Text>
              </FactorLabel>
              {!isNarrow && <Column flex>{slider}</Column>}
              <Weight aria-hidden variant="heading" align="right">
                {weights[factor]}
              </Weight>
            </Row>
            {isNarrow && slider}
          </WeightRow>
        );
      })}
    </ListGroup>
  );
}

const WeightRow = styled.View<{ $isNarrow: boolean }>`
  padding: ${({ theme: { spacing }, $isNarrow }) => ($isNarrow ? `10px ${spacing.lg}px 0px` : `5px ${spacing.lg}px`)};
`;

const FactorLabel = styled(Row)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
`;

const Weight = styled(Text)`
  min-width: 24px;
`;
