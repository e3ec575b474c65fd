import MapPin from 'lucide-react-native/icons/map-pin';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  OfflineState,
  Screen,
  ScreenHeader,
} from '../../../components/ui';

interface NoPlaceViewProps {
  isLoading: boolean;
  isOnline: boolean;
  /** Why the saved locations could not be loaded. */
  errorMessage?: string;
  onRetry: () => void;
  onSearch: () => void;
}

/** The Forecast tab before any place is selected. */
export function NoPlaceView({
  isLoading,
  isOnline,
  errorMessage,
  onRetry,
  onSearch,
}: NoPlaceViewProps) {
  function renderContent() {
    if (isLoading) {
      return <ListSkeleton label="Loading your locations" rowCount={6} />;
    }
    if (errorMessage) {
      return isOnline ? (
        <ErrorState title="Your locations did not load" message={errorMessage} onRetry={onRetry} />
      ) : (
        <OfflineState message="Connect to load your locations." onRetry={onRetry} />
      );
    }
    return (
      <EmptyState
        icon={MapPin}
        title="Where are you shooting?"
        message="Pick a place to see its light, its weather and the best hours to be there."
        action={{ label: 'Find a place', onPress: onSearch }}
      />
    );
  }

  return <Screen header={<ScreenHeader large title="Forecast" />}>{renderContent()}</Screen>;
}
