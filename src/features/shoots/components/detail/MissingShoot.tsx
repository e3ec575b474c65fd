import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { PendingList } from '../../../../components/PendingList';
import { EmptyState, Screen, ScreenHeader } from '../../../../components/ui';
import type { LoadState } from '../../../../hooks/useLoadState';

interface MissingShootProps extends LoadState {
  /** False while the list that may contain the shoot has not loaded. */
  isGone: boolean;
  onBack: () => void;
}

export function MissingShoot({ isGone, onBack, ...loadState }: MissingShootProps) {
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      {isGone ? (
        <EmptyState
          icon={CalendarOff}
          sky="overcast"
          title="This shoot is gone"
          message="It was deleted, or it is on a board that you no longer belong to."
          action={{ label: 'Go back', onPress: onBack }}
        />
      ) : (
        <PendingList subject="shoots" {...loadState} />
      )}
    </Screen>
  );
}
