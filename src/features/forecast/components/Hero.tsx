import styled from 'styled-components/native';
import { ScoreRing } from '../../../components/charts/ScoreRing';
import {
  Button,
  Column,
  joinPhrases,
  Row,
  Text,
  useIsStacked,
  useWidthClass,
} from '../../../components/ui';
import type { PlanHandler } from '../types';
import type { Headline } from '../utils/dayText';

/** The label shares its line with the ring. */
const MAX_LABEL_FONT_SCALE = 1.4;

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
  const isStacked = useIsStacked();
  const { label, title, detail, window } = headline;
  const details = (
    <>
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
    </>
  );

  return (
    <Container gap="sm" justify="center" $endsWithText={isStacked && !window}>
      <Row gap={isCompact ? 'md' : 'lg'}>
        <ScoreRing size={isCompact ? 104 : 118} {...ringProps} />
        <Column flex>
          <Text
            variant="caption"
            weight="semibold"
            color="onSkyMuted"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {joinPhrases(label)}
          </Text>
          <Text
            variant={isCompact ? 'title' : 'largeTitle'}
            color="onSky"
            numberOfLines={isStacked ? 1 : undefined}
            adjustsFontSizeToFit={isStacked}
          >
            {title}
          </Text>
          {!isStacked && details}
        </Column>
      </Row>
      {isStacked && <Column>{details}</Column>}
    </Container>
  );
}

// The bottom padding keeps a last line of text off the bright horizon.
const Container = styled(Column)<{ $endsWithText: boolean }>`
  min-height: 122px;
  padding: 0 20px ${({ $endsWithText }) => ($endsWithText ? 40 : 0)}px;
`;

const PlanButton = styled(Button)`
  align-self: flex-start;
  margin-top: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;
