import { ScoreBars } from '../../../components/charts/ScoreBars';
import { Card, Column, Row, ScoreBadge, Text, useIsStacked } from '../../../components/ui';
import type { ScorePreview } from '../scorePreview';

const CHART_HEIGHT = 48;
// The blank label reserves the axis row, so that the sliders below do not move under a finger.
const EMPTY_BARS = Array.from({ length: 24 }, () => ({ score: null, label: ' ' }));

export function ScorePreviewCard({ title, caption, peakScore, bars }: ScorePreview) {
  const hasScores = peakScore !== null;
  const lineCount = useIsStacked() ? 2 : 1;
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <Column flex>
            <Text variant="label" numberOfLines={lineCount}>
              {title}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={lineCount}
              adjustsFontSizeToFit
            >
              {caption}
            </Text>
          </Column>
          {hasScores && <ScoreBadge score={peakScore} />}
        </Row>
        <ScoreBars
          bars={hasScores ? bars : EMPTY_BARS}
          height={CHART_HEIGHT}
          summary={hasScores ? `Hourly scores, highest ${peakScore}` : 'No hourly scores'}
        />
      </Column>
    </Card>
  );
}
