import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Attribution as AttributionSource, Location } from '../../../api/generated';
import { PendingList } from '../../../components/PendingList';
import {
  Attribution,
  Banner,
  Chip,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components/ui';
import type { ComparisonRow } from '../comparison';
import { CompareGrid } from '../components/CompareGrid';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { LightFilterChip } from '../components/LightFilterChip';
import type { LocationHandlers } from '../components/LocationCard';
import { LocationList } from '../components/LocationList';
import type { LightFilter } from '../dayCells';
import { Footer, ListArea } from './SavedLocationsScreen.styles';

export type ViewMode = 'list' | 'compare';

interface SavedLocationsViewProps extends LocationHandlers {
  mode: ViewMode;
  filter: LightFilter;
  rows: ComparisonRow[];
  now: number;
  locationLimit: number;
  attributions: AttributionSource[];
  scoresNightLight: boolean;
  isLoading: boolean;
  isOnline: boolean;
  isRefreshing: boolean;
  /** Why the list, or else a forecast, failed to load. */
  errorMessage?: string;
  onChangeMode: (mode: ViewMode) => void;
  onChangeFilter: (filter: LightFilter) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenDay: (location: Location, date: string) => void;
  onOpenPreferences: () => void;
  onRefresh: () => void;
  onAdd: () => void;
  onBack: () => void;
}

const NIGHT_NOTE =
  'Nights score low with your preferences. Choose the Astro shoot type to score dark, clear skies.';

export function SavedLocationsView(props: SavedLocationsViewProps) {
  const addButton = (
    <IconButton icon={Plus} label="Add a location" color="primary" onPress={props.onAdd} />
  );
  const hasLocations = props.rows.length > 0;
  return (
    <Screen
      scroll={!hasLocations}
      header={<ScreenHeader title="Saved Locations" right={addButton} onBack={props.onBack} />}
    >
      {hasLocations ? <Locations {...props} /> : <NoLocations {...props} />}
    </Screen>
  );
}

function NoLocations({
  isLoading,
  isOnline,
  errorMessage,
  onRefresh,
  onAdd,
}: SavedLocationsViewProps) {
  if (isLoading || errorMessage) {
    return (
      <PendingList
        subject="saved locations"
        isOnline={isOnline}
        errorMessage={errorMessage}
        onRetry={onRefresh}
      />
    );
  }
  return (
    <EmptyState
      icon={MapPinPlus}
      title="No saved locations"
      message="Save the places you shoot to compare their week side by side."
      action={{ label: 'Find a location', onPress: onAdd }}
    />
  );
}

function Locations(props: SavedLocationsViewProps) {
  const { mode, filter, rows, now, errorMessage, isOnline, onChangeMode, onRefresh } = props;
  const insets = useSafeAreaInsets();
  const footer = (
    <Footer $bottomInset={insets.bottom}>
      <Text variant="caption" color="textMuted" align="center">
        {mode === 'list'
          ? 'Best scores for the rest of today.'
          : 'Bold scores have a window, and the filled one is that location’s best. A triangle marks a warning. Tap any score for its hours.'}
      </Text>
      <Attribution sources={props.attributions} />
    </Footer>
  );
  const header = (
    <ConnectionBanner isOnline={isOnline} errorMessage={errorMessage} onRetry={onRefresh} />
  );
  const listProps = { rows, now, header, footer, isRefreshing: props.isRefreshing, onRefresh };
  return (
    <>
      <Row wrap gap="xs" justify="space-between">
        <Row role="radiogroup" aria-label="View" gap="sm">
          <Chip
            role="radio"
            label="List"
            selected={mode === 'list'}
            onPress={() => onChangeMode('list')}
          />
          <Chip
            role="radio"
            label="Compare"
            selected={mode === 'compare'}
            onPress={() => onChangeMode('compare')}
          />
        </Row>
        {mode === 'compare' ? (
          <LightFilterChip filter={filter} onChange={props.onChangeFilter} />
        ) : (
          <Text variant="small" color="textMuted">
            {rows.length > props.locationLimit
              ? `${rows.length} saved`
              : `${rows.length} of ${props.locationLimit} saved`}
          </Text>
        )}
      </Row>

      <ListArea $bottomInset={insets.bottom}>
        {mode === 'list' ? (
          <LocationList
            {...listProps}
            onOpen={props.onOpen}
            onOpenMenu={props.onOpenMenu}
            onAction={props.onAction}
            onMove={props.onMove}
          />
        ) : (
          <CompareGrid
            {...listProps}
            note={
              filter === 'night' &&
              !props.scoresNightLight && (
                <Banner
                  message={NIGHT_NOTE}
                  action={{ label: 'Preferences', onPress: props.onOpenPreferences }}
                />
              )
            }
            onOpenDay={props.onOpenDay}
          />
        )}
      </ListArea>
    </>
  );
}
