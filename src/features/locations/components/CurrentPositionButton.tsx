import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Banner, Button } from '../../../components/ui';
import type { PositionFailure } from '../../../services/geolocation';

export interface CurrentPositionProps {
  isLocating: boolean;
  failure?: PositionFailure;
  onLocate: () => void;
  onOpenSettings: () => void;
}

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: 'Location access is off. Allow it in Settings, or search instead.',
  unavailable: 'Couldn’t find your position. Check that location is on, or search instead.',
};

export function CurrentPositionButton({
  isLocating,
  failure,
  onLocate,
  onOpenSettings,
}: CurrentPositionProps) {
  return (
    <>
      <Button
        label={isLocating ? 'Finding your position' : 'Use current position'}
        variant="secondary"
        icon={LocateFixed}
        loading={isLocating}
        onPress={onLocate}
      />
      {failure && (
        <Banner
          tone="warning"
          icon={LocateOff}
          message={FAILURE_MESSAGES[failure]}
          action={failure === 'denied' ? { label: 'Settings', onPress: onOpenSettings } : undefined}
        />
      )}
    </>
  );
}
