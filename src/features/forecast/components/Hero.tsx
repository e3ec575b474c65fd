import styled from 'styled-components/native';
import { ScoreRing } from '../../../components/charts/ScoreRing';
import { Button, Column, Row, Text } from '../../../components/ui';
import { useIsNarrow } from '../hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const { label, title, detail, window } = headline;
  return (
    <Container gap="lg">
      <ScoreRing size={isNarrow ? 96 : 118} {...ringProps} />
      <Column flex align="flex-start">
        <Text variant="caption" weight="semibold" color="onSkyMuted">
          {label}
        </Text>
        <Text variant={isNarrow ? 'title' : 'largeTitle'} color="onSky">
          {title}
        </Text>
        <Text variant="small" weight="medium" color="onSky">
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
