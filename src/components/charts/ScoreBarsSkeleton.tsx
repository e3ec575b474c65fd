import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

const BAR_HEIGHTS = [24, 24, 28, 56, 46, 40, 36, 40, 48, 56, 28, 24];

/** The loading state of a card with a title and ScoreBars. */
export function ScoreBarsSkeleton({ label }: { label: string }) {
  return (
    <Skeleton label={label}>
      <Card>
        <Column gap="md">
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="60%" height={10} />
          <Row gap="xs" align="flex-end">
            {BAR_HEIGHTS.map((height, index) => (
              <Column key={index} flex>
                <SkeletonBlock height={height} radius={4} />
              </Column>
            ))}
          </Row>
          <SkeletonBlock width="35%" height={14} />
        </Column>
      </Card>
    </Skeleton>
  );
}
