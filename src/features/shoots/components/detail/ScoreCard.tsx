import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Shoot } from '../../../../api/generated';
import { IconList } from '../../../../components/IconList';
import { Badge, Card, Column, Row, Skeleton, SkeletonBlock, Text } from '../../../../components/ui';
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
    return 'The forecast has warnings';
  }
  return score >= WINDOW_MIN_SCORE ? 'Conditions look good' : 'Conditions could be better';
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
          {isActive ? describeOutlook(score, outlook, units) : 'Last recorded score'}
        </Text>
        {isActive && <ShootBadges warnings={warnings} />}
        {isActive && fetchedAt && (
          <Text variant="caption" color="textMuted">
            {formatUpdatedAgo(fetchedAt, now)}
            {!isOwnShoot && ' · Owner’s preferences'}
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
    detail: 'It arrives 15 days before the shoot. The light times below won’t change.',
  },
  unavailable: {
    icon: CloudOff,
    title: 'No forecast right now',
    detail: 'The score appears as soon as the forecast loads. Light times need no connection.',
  },
};

export function NoScoreCard({ reason }: { reason: keyof typeof NO_SCORE_COPY }) {
  return (
    <Card>
      <IconList items={[NO_SCORE_COPY[reason]]} tone="neutral" />
    </Card>
  );
}

export function ScoreCardSkeleton() {
  return (
    <Skeleton label="Loading the score">
      <Card>
        <Column gap="md">
          <Row justify="space-between">
            <SkeletonBlock width={56} height={40} />
            <SkeletonBlock width={104} height={52} radius={12} />
          </Row>
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="35%" height={10} />
        </Column>
      </Card>
    </Skeleton>
  );
}
