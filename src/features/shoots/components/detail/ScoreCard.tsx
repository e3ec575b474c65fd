import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Shoot } from '../../../../api/generated';
import { Badge, Card, Column, IconTile, Row, Text } from '../../../../components/ui';
import { WINDOW_MIN_SCORE } from '../../../../domain/scoring';
import { describeFactorChange, formatScoreDelta, isShootActive } from '../../../../domain/shoots';
import { formatUpdatedAgo, isStale } from '../../../../domain/time';
import type { Units } from '../../../../domain/units';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { ShootOutlook } from '../../outlook';
import { ShootBadges } from '../ShootLabels';
import { ScoreSparkline } from './ScoreSparkline';
import { SkyThumbnail } from './SkyThumbnail';

interface ScoreCardProps {
  shoot: Shoot;
  score: number;
  outlook: ShootOutlook;
  /** Earlier scores, oldest first. */
  history: number[];
  isOwnShoot: boolean;
  now: number;
}

function describeOutlook(score: number, { trend, warnings }: ShootOutlook, units: Units): string {
  if (trend?.cause) {
    return describeFactorChange(trend.cause, units);
  }
  if (warnings.length > 0) {
    return 'Some of its hours need a second look';
  }
  return score >= WINDOW_MIN_SCORE ? 'Conditions look good' : 'Short of a good window';
}

export function ScoreCard({ shoot, score, outlook, history, isOwnShoot, now }: ScoreCardProps) {
  const { units } = useFormatters();
  const { trend, warnings, fetchedAt } = outlook;
  const isActive = isShootActive(shoot, now);
  const isCurrent = isActive && !isStale(fetchedAt ?? now, now);
  const scores = history.at(-1) === score ? history : [...history, score];
  const deltaTone = (trend?.delta ?? 0) < 0 ? 'danger' : 'success';
  const tone = trend && isCurrent ? deltaTone : 'neutral';

  return (
    <Card>
      <Column gap="sm">
        <Column gap="xs">
          <Row gap="sm" justify="space-between">
            <Row flex wrap gap="sm">
              <Text
                variant="display"
                color={isCurrent ? 'text' : 'textMuted'}
                aria-label={`Score ${score}`}
                role="img"
              >
                {score}
              </Text>
              {trend && <Badge label={formatScoreDelta(trend.delta)} tone={tone} />}
            </Row>
            {scores.length > 1 ? (
              <ScoreSparkline scores={scores} tone={tone} />
            ) : (
              <SkyThumbnail shoot={shoot} isWet={warnings.includes('rain')} />
            )}
          </Row>
          <Text color="textMuted">
            {isActive ? describeOutlook(score, outlook, units) : 'The last score it had'}
          </Text>
        </Column>
        {isActive && <ShootBadges warnings={warnings} />}
        {isActive && fetchedAt && (
          <Text variant="caption" color="textMuted">
            {formatUpdatedAgo(fetchedAt, now)}
            {!isOwnShoot && ' · By its owner’s preferences'}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const NO_SCORE_COPY = {
  tooEarly: {
    icon: Hourglass,
    title: 'No score yet',
    message: 'It arrives 15 days before the shoot. The light times below won’t change.',
  },
  unavailable: {
    icon: CloudOff,
    title: 'No forecast right now',
    message: 'The score appears as soon as the forecast loads. Light times need no connection.',
  },
};

export function NoScoreCard({ reason }: { reason: keyof typeof NO_SCORE_COPY }) {
  const { icon, title, message } = NO_SCORE_COPY[reason];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="neutral" />
        <Column flex>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
