import styled from 'styled-components/native';
import { ScoreRing } from '../../../components/charts/ScoreRing';
import { Button, Column, Row, Text } from '../../../components/ui';
import { useWidthClass } from '../hooks/useWidthClass';
import type { PlanHandler } from '../types';
import type { Headline } from '../utils/dayText';

interface HeroProps {
  score: number | null;
  caption: string;
  muted?: boolean;
  headline: Headline;
  onPlan: PlanHandler;
}

/** The score ring and the best window, on the sky of a header. */
export function Hero({ headline, onPlan, ...ringProps }: HeroProps) {
  const isCompact = useWidthClass() !== 'regular';
  const { label, title, detail, window } = headline;
  return (
    <Container gap="lg">
      <ScoreRing size={isCompact ? 96 : 118} {...ringProps} />
      <Column flex align="flex-start">
        <Text variant="caption" weight="semibold" color="onSkyMuted">
          {label}
        </Text>
        <Text variant={isCompact ? 'title' : 'largeTitle'} color="onSky">
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'small'} weight="medium" color="onSky">
          {detail}
        </Text>
        {window && (
          <PlanButton
            label="Plan this shoot"
            variant="onSky"
            size="small"
            onPress={() => onPlan(window)}
          />
        )}
      </Column>
    </Container>
  );
}

const Container = styled(Row)`
  min-height: 122px;
  padding: 0 20px;
`;

const PlanButton = styled(Button)`
  margin-top: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;
