import { Card, Column, Row, Skeleton, SkeletonBlock } from '../../../../components/ui';

const CARD_COUNT = 3;

export function ShootCardsSkeleton() {
  return (
    <Skeleton label="Loading your shoots">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md" align="flex-start">
            <Column flex gap="md">
              <SkeletonBlock width="30%" height={10} />
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="65%" height={12} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
            <SkeletonBlock width={42} height={30} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
