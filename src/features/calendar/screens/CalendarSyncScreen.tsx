import { useQuery } from '@tanstack/react-query';
import type { Category, Shoot } from '../../../api/generated';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { useInstantSetting } from '../../../hooks/useInstantSetting';
import { useLoadState } from '../../../hooks/useLoadState';
import { usePaywall } from '../../../hooks/usePaywall';
import type { ScreenProps } from '../../../types/routes';
import { useCategories } from '../../categories';
import { useShoots } from '../../shoots';
import { calendarFeedQuery, saveFilter } from '../feed';
import { useDeviceCalendars } from '../hooks/useDeviceCalendars';
import { useFeedSubscription } from '../hooks/useFeedSubscription';
import { useSyncState } from '../syncState';
import { CalendarSyncView } from './CalendarSyncScreen.view';

/** Appends the categories that other members' shoots have, which can share a name with the user's. */
function listExportableCategories(ownCategories: Category[], shoots: Shoot[]): Category[] {
  const categoriesById = new Map(ownCategories.map(category => [category.id, category]));
  for (const { category, boardId } of shoots) {
    if (boardId && category && !categoriesById.has(category.id)) {
      categoriesById.set(category.id, { ...category, name: `${category.name} (shared)` });
    }
  }
  return [...categoriesById.values()];
}

export function CalendarSyncScreen({ navigation }: ScreenProps<'CalendarSync'>) {
  const isPro = useIsPro();
  const { openPaywall } = usePaywall();
  const { problem } = useSyncState();
  const { shoots } = useShoots();
  const ownCategories = useCategories();
  const feedResult = useQuery(calendarFeedQuery);
  const loadState = useLoadState(feedResult);
  const [filter, setFilter] = useInstantSetting(feedResult.data?.filter, saveFilter);
  const device = useDeviceCalendars();
  const subscription = useFeedSubscription(feedResult.data?.path);

  return (
    <CalendarSyncView
      isPro={isPro}
      problem={problem}
      device={device}
      subscription={subscription}
      categories={listExportableCategories(ownCategories, shoots)}
      filter={filter}
      loadState={loadState}
      onChangeFilter={setFilter}
      onUpgrade={() => openPaywall('Calendar Sync is part of Sunslate Pro.')}
      onBack={navigation.goBack}
    />
  );
}
