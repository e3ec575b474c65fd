import MapPin from 'lucide-react-native/icons/map-pin';
import { PendingList } from '../../../components/PendingList';
import { EmptyState, Screen, ScreenHeader } from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';

interface NoPlaceViewProps extends LoadState {
  isLoading: boolean;
  onSearch: () => void;
}

/** The Forecast tab before any place is selected. */
export function NoPlaceView({ isLoading, onSearch, ...loadState }: NoPlaceViewProps) {
  return (
    <Screen header={<ScreenHeader large title="Forecast" />}>
      {isLoading || loadState.errorMessage ? (
        <PendingList subject="locations" {...loadState} />
      ) : (
        <EmptyState
          icon={MapPin}
          title="Where are you shooting?"
          message="Pick a place to see its light, its weather and the best hours to be there."
          action={{ label: 'Find a place', onPress: onSearch }}
        />
      )}
    </Screen>
  );
}
