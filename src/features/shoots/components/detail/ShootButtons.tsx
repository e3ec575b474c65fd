import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { AdaptiveRow, Button, Column, useIsStacked } from '../../../../components/ui';

export interface ShootButtonsProps {
  onShareCallSheet: () => void;
  onOpenDirections: () => void;
}

export function ShootButtons({ onShareCallSheet, onOpenDirections }: ShootButtonsProps) {
  const isStacked = useIsStacked();
  return (
    <AdaptiveRow gap="sm">
      <Column flex={!isStacked}>
        <Button label="Call sheet" icon={Share} variant="secondary" onPress={onShareCallSheet} />
      </Column>
      <Column flex={!isStacked}>
        <Button
          label="Directions"
          icon={Navigation}
          variant="secondary"
          onPress={onOpenDirections}
        />
      </Column>
    </AdaptiveRow>
  );
}
