import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useNow } from '../../../../hooks/useNow';
import { useBetterOptions } from '../../hooks/useBetterOptions';
import { useShootOutlook } from '../../hooks/useShootOutlook';
import type { LocalShoot } from '../../sync/applyEdits';
import { ShootCard } from './ShootCard';

interface ScoredShootCardProps {
  shoot: LocalShoot;
  allShoots: LocalShoot[];
  boardName?: string;
}

/** Each card scores its own shoot, so only the visible ones cost anything. */
export const ScoredShootCard = memo(({ shoot, allShoots, boardName }: ScoredShootCardProps) => {
  const navigation = useNavigation();
  const now = useNow();
  const { outlook, scored } = useShootOutlook(shoot);
  const betterTimes = useBetterOptions({ shoot, outlook, scored, allShoots, savedLocations: [] });
  return (
    <ShootCard
      shoot={shoot}
      outlook={outlook}
      betterTime={betterTimes?.[0]}
      boardName={boardName}
      now={now}
      onPress={() => navigation.navigate('ShootDetail', { shootId: shoot.id })}
    />
  );
});
