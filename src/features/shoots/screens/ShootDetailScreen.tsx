import { useNavigation } from '@react-navigation/native';
import { useIsFetching, useQuery } from '@tanstack/react-query';
import type { Location } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import {
  buildCallSheet,
  formatShootTime,
  toTimeRange,
  type BetterOption,
} from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLoadState } from '../../../hooks/useLoadState';
import { useNow } from '../../../hooks/useNow';
import { useSavedLocations } from '../../../hooks/useSavedLocations';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import type { ScreenProps } from '../../../types/routes';
import { toPlace } from '../../../utils/toPlace';
import { useBoards } from '../../boards';
import { ShootCaptures } from '../../captures';
import { MissingShoot } from '../components/detail/MissingShoot';
import { useBetterOptions } from '../hooks/useBetterOptions';
import { useRefusals } from '../hooks/useRefusals';
import { useShootActions } from '../hooks/useShootActions';
import { useShootOutlook } from '../hooks/useShootOutlook';
import { useShoots } from '../hooks/useShoots';
import { getScoreHistoryQuery, shootListQuery } from '../queries';
import { toScheduleFields } from '../shootForm';
import type { LocalShoot } from '../sync/applyEdits';
import type { ShootChanges } from '../sync/editQueue';
import { ShootDetailView } from './ShootDetailScreen.view';

function getNoScoreReason({
  isLoading,
  error,
  scored,
  outlook,
}: ReturnType<typeof useShootOutlook>) {
  if (isLoading) {
    return 'loading';
  }
  return (error && !scored) || outlook.hours.length > 0 ? 'unavailable' : 'tooEarly';
}

function ShootDetail({ shoot }: { shoot: LocalShoot }) {
  const navigation = useNavigation();
  const { directions, haptics, sharing } = useServices();
  const now = useNow();
  const user = useCurrentUser();
  const { clock, units } = useFormatters(shoot.location.timezone);
  const { shoots: allShoots, refetch: refetchShoots } = useShoots();
  const { locations: savedLocations } = useSavedLocations();
  const board = useBoards().find(({ id }) => id === shoot.boardId);
  const refusal = useRefusals().find(({ shootId }) => shootId === shoot.id);
  const { updateShoot } = useShootActions();
  const outlookResult = useShootOutlook(shoot);
  const { outlook, scored } = outlookResult;
  const betterOptions = useBetterOptions({ shoot, outlook, scored, allShoots, savedLocations });
  // An unsynced change of time or place clears `lastScore`, and makes the history obsolete too.
  const hasHistory = shoot.lastScore !== null;
  const { data: history = [] } = useQuery({
    ...getScoreHistoryQuery(shoot.id),
    enabled: hasHistory,
  });
  const refresh = useSubmission(() => Promise.all([refetchShoots(), outlookResult.refetch()]));

  async function moveShoot(destination: string, changes: ShootChanges, undoChanges: ShootChanges) {
    await updateShoot(shoot, changes);
    haptics.playFeedback('success');
    showToast({
      tone: 'success',
      message: `Moved to ${destination}`,
      action: { label: 'Undo', onPress: () => updateShoot(shoot, undoChanges) },
    });
  }

  function handleMove(option: BetterOption<Location>) {
    return option.kind === 'nearby'
      ? moveShoot(
          option.location.name,
          { location: toPlace(option.location), locationId: option.location.id },
          { location: shoot.location, locationId: shoot.locationId },
        )
      : moveShoot(
          formatShootTime(option, clock, now),
          toScheduleFields(option),
          toScheduleFields(toTimeRange(shoot)),
        );
  }

  function handleShareCallSheet() {
    const { title, location } = shoot;
    const range = toTimeRange(shoot);
    const { is24Hour } = clock;
    const message = buildCallSheet({
      title,
      range,
      location,
      forecast: outlook,
      is24Hour,
      units,
      now,
    });
    sharing
      .shareText({ title: `Call sheet: ${title}`, message })
      .catch(() => showToast({ tone: 'danger', message: 'Couldn’t open the share sheet.' }));
  }

  function handleOpenDirections() {
    directions
      .openDirections(shoot.location)
      .catch(() => showToast({ tone: 'danger', message: 'No maps app was found on this phone.' }));
  }

  return (
    <ShootDetailView
      shoot={shoot}
      outlook={outlook}
      noScoreReason={getNoScoreReason(outlookResult)}
      scoreHistory={hasHistory ? history.map(({ score }) => score) : []}
      betterOptions={betterOptions}
      attributions={outlookResult.forecast?.attributions}
      isForecastStale={outlookResult.isStale}
      boardName={board?.name}
      refusal={refusal}
      userId={user.id}
      now={now}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.submit()}
      onMove={handleMove}
      onRestore={() => updateShoot(shoot, { cancelled: false })}
      onChangeNotification={(name, isOn) => updateShoot(shoot, { [name]: isOn })}
      onShareCallSheet={handleShareCallSheet}
      onOpenDirections={handleOpenDirections}
      onEdit={() => navigation.navigate('ShootEditor', { shootId: shoot.id })}
      onBack={navigation.goBack}
    >
      <ShootCaptures shootId={shoot.id} canEdit={shoot.canEdit} isSynced={!shoot.syncState} />
    </ShootDetailView>
  );
}

export function ShootDetailScreen({ navigation, route }: ScreenProps<'ShootDetail'>) {
  const shootsResult = useShoots();
  const loadState = useLoadState(shootsResult);
  const isFetching = useIsFetching(shootListQuery) > 0;
  const shoot = shootsResult.shoots.find(({ id }) => id === route.params.shootId);

  return shoot ? (
    <ShootDetail shoot={shoot} />
  ) : (
    <MissingShoot
      {...loadState}
      isGone={shootsResult.isLoaded && !isFetching}
      onBack={navigation.goBack}
    />
  );
}
